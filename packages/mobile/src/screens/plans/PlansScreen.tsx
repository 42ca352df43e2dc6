import { Button, Card, Column, ProgressBar, Row, Screen, ScrollContent, Text } from '@courlis/ui';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { MailboxLimitBanner } from '../../components/billing/MailboxLimitBanner';
import { PlanPicker } from '../../components/billing/PlanPicker';
import { describePlanStatus, SUBSCRIPTION_PAGE_URLS } from '../../components/billing/planStatus';
import { OfflineBanner } from '../../components/OfflineBanner';
import { StackHeader } from '../../components/StackHeader';
import type { AllowanceBalance, Entitlement } from '../../data/api/generated';
import { useEntitlementQuery } from '../../data/billing';

function AllowanceMeter({
  allowance: { kind, limit, remaining },
}: {
  allowance: AllowanceBalance;
}): ReactNode {
  const { t } = useTranslation('billing');
  return (
    <Column gap="xs">
      <Row gap="sm">
        <Text variant="caption" color="textSecondary" flex>
          {t(`features.${kind}`)}
        </Text>
        <Text variant="figureSmall" color={remaining > 0 ? 'textSecondary' : 'warning'}>
          {t('remaining', { remaining, limit })}
        </Text>
      </Row>
      <ProgressBar label={t(`features.${kind}`)} progress={remaining / limit} />
    </Column>
  );
}

function CurrentPlanCard({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { t } = useTranslation('billing');
  const { plan, subscription, allowances } = entitlement;
  return (
    <Card>
      <Text variant="bodyStrong">{describePlanStatus(entitlement)}</Text>
      {plan === 'expired' && (
        <Text variant="bodySmall" color="textSecondary">
          {t('prompt.expired.message')}
        </Text>
      )}
      {allowances
        .filter(({ limit }) => limit > 0)
        .map((allowance) => (
          <AllowanceMeter key={allowance.kind} allowance={allowance} />
        ))}
      {subscription && (
        <Button
          label={t(`manage.${subscription.store}`)}
          icon={CreditCard}
          size="small"
          onPress={() => Linking.openURL(SUBSCRIPTION_PAGE_URLS[subscription.store])}
        />
      )}
    </Card>
  );
}

export function PlansScreen(): ReactNode {
  const { t } = useTranslation('billing');
  const entitlement = useEntitlementQuery().data;
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <OfflineBanner />
      <ScrollContent>
        {entitlement && <CurrentPlanCard entitlement={entitlement} />}
        <MailboxLimitBanner />
        <PlanPicker />
      </ScrollContent>
    </Screen>
  );
}
