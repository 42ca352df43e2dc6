import type { BillingService, PasskeyService } from '../../src/runtime/services';
import { buildEntitlement, buildPlanOffer } from './fixtures/billing';

/** Grants the trial, and then whichever tier is bought. */
export function createMemoryBilling(initialEntitlement = buildEntitlement()): BillingService {
  let entitlement = initialEntitlement;
  return {
    getPlans: async () =>
      (['solo', 'pro', 'business'] as const).map((tier) => buildPlanOffer({ tier })),
    async purchase(plan) {
      entitlement = buildEntitlement({
        plan,
        subscription: { store: 'app_store', willRenew: true },
      });
      return 'purchased';
    },
    restore: async () => undefined,
    currentEntitlement: async () => entitlement,
    observePurchases: () => () => undefined,
  };
}

export function createFakePasskeys(): PasskeyService {
  return {
    isSupported: () => true,
    createCredential: async () => ({ id: 'credential-1' }),
    getAssertion: async () => ({ id: 'credential-1' }),
  };
}
