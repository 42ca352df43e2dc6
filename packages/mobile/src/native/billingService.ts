import {
  getEntitlement,
  getUser,
  listPlans,
  type StoreName,
  submitPurchase,
} from '../data/api/generated';
import type { BillingService } from '../runtime/services';
import type { Spec, StorePurchase } from './specs/NativeStoreBilling';

export function createBillingService(storeName: StoreName, store: Spec): BillingService {
  /** A transaction stays unfinished, and so is delivered again, until the server has it. */
  async function completePurchase({ transactionId, proof }: StorePurchase): Promise<void> {
    await submitPurchase({ store: storeName, proof });
    await store.finishTransaction(transactionId);
  }

  async function completeAllPurchases(forceRefresh: boolean): Promise<void> {
    await Promise.all((await store.listPurchases(forceRefresh)).map(completePurchase));
  }

  return {
    async getPlans() {
      const { items, stores } = await listPlans();
      // Without prices, the tiers can be compared but not bought.
      const products = stores.includes(storeName)
        ? await store.getProducts(items.map((plan) => plan.productId)).catch(() => [])
        : [];
      return items.map((plan) => ({
        ...plan,
        price: products.find(({ productId }) => productId === plan.productId)?.price ?? null,
      }));
    },

    async purchase(tier) {
      const [{ items }, user] = await Promise.all([listPlans(), getUser()]);
      const plan = items.find((item) => item.tier === tier);
      if (!plan) {
        throw new Error(`tier must be a paid plan, got ${tier}`);
      }
      const { status, purchase } = await store.purchaseProduct(plan.productId, user.id);
      if (purchase) {
        await completePurchase(purchase);
      }
      return status;
    },

    restore: () => completeAllPurchases(true),

    currentEntitlement: () => getEntitlement(),

    observePurchases() {
      // After a failure, the next launch or the store's notice to the server applies the purchase.
      completeAllPurchases(false).catch(() => undefined);
      const subscription = store.onPurchaseUpdated((purchase) =>
        completePurchase(purchase).catch(() => undefined),
      );
      return () => subscription.remove();
    },
  };
}
