import { Banner, Button, CardListSkeleton, Column, showSnackbar, Text } from '@courlis/ui';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan } from '../../data/api/generated';
import { ApiError, getErrorMessage, isTransientError } from '../../data/apiError';
import {
  useEntitlementQuery,
  usePlanOffersQuery,
  usePurchaseMutation,
  useRestorePurchasesMutation,
} from '../../data/billing';
import { getServices } from '../../runtime/services';
import { LegalLinks } from '../LegalLinks';
import { QueryView } from '../QueryView';
import { PlanComparison } from './PlanComparison';
import { PlanOption } from './PlanOption';

function PurchaseErrorBanner({ error }: { error: Error }): ReactNode {
  const { t } = useTranslation('billing');
  const serverMessage = isTransientError(error)
    ? t('outcomes.unconfirmed')
    : getErrorMessage(error);
  return (
    <Banner
      icon={TriangleAlert}
      tone="error"
      message={error instanceof ApiError ? serverMessage : t('outcomes.failed')}
    />
  );
}

/** The three tiers, with purchase and restore. `onActivated` runs once a plan is active. */
export function PlanPicker({ onActivated }: { onActivated?: () => void }): ReactNode {
  const { t } = useTranslation(['billing', 'common']);
  const query = usePlanOffersQuery();
  const entitlement = useEntitlementQuery().data;
  const [chosenTier, setChosenTier] = useState<Plan>();
  const selectedTier = chosenTier ?? (entitlement?.subscription ? entitlement.plan : 'pro');
  const isAvailable = query.data?.some(
    ({ tier, price }) => tier === selectedTier && price !== null,
  );
  const purchase = usePurchaseMutation();
  const restore = useRestorePurchasesMutation();
  const error = purchase.error ?? restore.error;

  function announceActivation(plan: Plan): void {
    getServices().triggerHaptic('success');
    showSnackbar(t('outcomes.purchased', { plan: t(`plans.${plan}`) }));
    onActivated?.();
  }

  function startPurchase(): void {
    restore.reset();
    purchase.mutate(selectedTier, {
      onSuccess: (outcome) => outcome === 'purchased' && announceActivation(selectedTier),
    });
  }

  function startRestore(): void {
    purchase.reset();
    restore.mutate(undefined, {
      onSuccess: ({ plan, subscription }) =>
        subscription ? announceActivation(plan) : showSnackbar(t('outcomes.nothingToRestore')),
    });
  }

  return (
    <QueryView query={query} skeleton={<CardListSkeleton inset={false} />}>
      {(offers) => (
        <>
          <Column role="radiogroup" aria-label={t('choosePlan')} gap="sm">
            {offers.map((offer) => (
              <PlanOption
                key={offer.tier}
                offer={offer}
                isCurrent={offer.tier === entitlement?.plan}
                isSelected={offer.tier === selectedTier}
                onPress={() => setChosenTier(offer.tier)}
              />
            ))}
          </Column>
          {error && <PurchaseErrorBanner error={error} />}
          {purchase.data && purchase.data !== 'purchased' && (
            <Banner icon={Info} tone="neutral" message={t(`outcomes.${purchase.data}`)} />
          )}
          {!isAvailable && (
            <Banner
              icon={TriangleAlert}
              message={t('errors.store_unavailable')}
              action={{ label: t('common:retry'), onPress: query.refetch }}
            />
          )}
          <Column gap="sm">
            {selectedTier !== entitlement?.plan && (
              <Button
                label={t('subscribe', { plan: t(`plans.${selectedTier}`) })}
                variant="primary"
                size="large"
                disabled={!isAvailable || restore.isPending}
                loading={purchase.isPending}
                onPress={startPurchase}
              />
            )}
            <Text variant="caption" color="textTertiary" align="center">
              {t('renewalTerms')}
            </Text>
            <Button
              label={t('restore')}
              variant="text"
              disabled={purchase.isPending}
              loading={restore.isPending}
              onPress={startRestore}
            />
            <LegalLinks />
          </Column>
          <PlanComparison offers={offers} selectedTier={selectedTier} />
        </>
      )}
    </QueryView>
  );
}
