import {
  Avatar,
  Button,
  Card,
  Column,
  MIN_TOUCH_SIZE,
  ProgressBar,
  Row,
  Text,
  Touchable,
  useIsNarrow,
} from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describePlanStatus } from '../../components/billing/planStatus';
import type { UserResponse } from '../../data/api/generated';
import { useEntitlementQuery } from '../../data/billing';
import { useUserQuery } from '../../data/user';

function getTrialProgress({ createdAt, trialEndsAt }: UserResponse): number {
  const startMs = Date.parse(createdAt);
  return Math.min(1, Math.max(0, (Date.now() - startMs) / (Date.parse(trialEndsAt) - startMs)));
}

export function AccountCard(): ReactNode {
  const { t } = useTranslation(['billing', 'settings']);
  const navigation = useNavigation();
  const user = useUserQuery().data;
  const entitlement = useEntitlementQuery().data;
  const isNarrow = useIsNarrow();
  if (!user) {
    return null;
  }
  const displayName = user.name || user.email;
  const isSubscribed = Boolean(entitlement?.subscription);
  const planButton = (
    <Button
      label={t(isSubscribed ? 'managePlan' : 'upgrade')}
      variant={isSubscribed ? 'outline' : 'primary'}
      size="small"
      onPress={() => navigation.navigate('Plans')}
    />
  );
  return (
    <Card>
      <Row gap="sm">
        <Touchable
          accessibilityHint={t('settings:profile.title')}
          onPress={() => navigation.navigate('Profile')}
          style={styles.identity}
        >
          <Row gap="md">
            <Avatar name={displayName} />
            <Column flex>
              <Text variant="bodyStrong" numberOfLines={1}>
                {displayName}
              </Text>
              {entitlement && (
                <Text
                  variant="caption"
                  color={entitlement.plan === 'expired' ? 'warning' : 'textTertiary'}
                >
                  {describePlanStatus(entitlement)}
                </Text>
              )}
            </Column>
          </Row>
        </Touchable>
        {!isNarrow && planButton}
      </Row>
      {entitlement?.plan === 'trial' && (
        <ProgressBar label={t('plans.trial')} progress={getTrialProgress(user)} />
      )}
      {isNarrow && planButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
