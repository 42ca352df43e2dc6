import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { getServices, type PlanOffer, type PurchaseStatus } from '../runtime/services';
import type { AllowanceBalance, AllowanceKind, Entitlement, Feature, Plan } from './api/generated';
import { useIsOnline } from './connectivity';
import { queryClient } from './queryClient';
import { useRealtimeEvent } from './realtimeEvents';

/** `deferred` is a change of plan that the store applies at the next renewal. */
type PurchaseOutcome = PurchaseStatus | 'deferred';

const entitlementQuery = queryOptions({
  queryKey: ['entitlement'],
  queryFn: () => getServices().billing.currentEntitlement(),
});

export function refetchEntitlement(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: entitlementQuery.queryKey });
}

/** A plan decides what most screens offer, so every query is refetched. */
async function applyPlanChange(): Promise<Entitlement> {
  const entitlement = await getServices().billing.currentEntitlement();
  queryClient.setQueryData(entitlementQuery.queryKey, entitlement);
  void queryClient.invalidateQueries();
  return entitlement;
}

export function useEntitlementQuery(): UseQueryResult<Entitlement> {
  return useQuery(entitlementQuery);
}

/** True until the entitlement has loaded, because the server enforces the plan anyway. */
export function useHasFeature(feature: Feature): boolean {
  return useEntitlementQuery().data?.features.includes(feature) ?? true;
}

export function useAllowance(kind: AllowanceKind): AllowanceBalance | undefined {
  return useEntitlementQuery().data?.allowances.find((allowance) => allowance.kind === kind);
}

export function usePlanOffersQuery(): UseQueryResult<PlanOffer[]> {
  return useQuery({
    queryKey: ['planOffers'],
    queryFn: () => getServices().billing.getPlans(),
    meta: { isEphemeral: true },
  });
}

export function usePurchaseMutation(): UseMutationResult<PurchaseOutcome, Error, Plan> {
  return useMutation({
    async mutationFn(tier) {
      const status = await getServices().billing.purchase(tier);
      if (status !== 'purchased') {
        return status;
      }
      return (await applyPlanChange()).plan === tier ? 'purchased' : 'deferred';
    },
    meta: { showsOwnError: true },
  });
}

export function useRestorePurchasesMutation(): UseMutationResult<Entitlement, Error, void> {
  return useMutation({
    mutationFn: () => getServices().billing.restore().then(applyPlanChange),
    meta: { showsOwnError: true },
  });
}

export function usePlanUpdates(): void {
  const isOnline = useIsOnline();
  useEffect(() => (isOnline ? getServices().billing.observePurchases() : undefined), [isOnline]);
  useRealtimeEvent('plan:updated', () => void queryClient.invalidateQueries());
}
