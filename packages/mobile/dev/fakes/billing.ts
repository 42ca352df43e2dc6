import axios from 'axios';
import type { EventSubscription } from 'react-native';
import { getUser } from '../../src/data/api/generated';
import { formatMoney } from '../../src/i18n/formats';
import { createBillingService } from '../../src/native/billingService';
import type { StorePurchaseResult } from '../../src/native/specs/NativeStoreBilling';
import type { BillingService } from '../../src/runtime/services';

const PRODUCTS = [
  { productId: 'courlis.solo.monthly', amount: '14.99' },
  { productId: 'courlis.pro.monthly', amount: '39.99' },
  { productId: 'courlis.business.monthly', amount: '99.99' },
];

/** Buys from the dev server's fake store. The dev console decides how a purchase ends. */
export function createFakeBillingService(apiUrl: string): BillingService {
  const client = axios.create({ baseURL: `${apiUrl}/dev/store/accounts` });
  return createBillingService('app_store', {
    getProducts: async () =>
      PRODUCTS.map(({ productId, amount }) => ({ productId, price: formatMoney(amount, 'EUR') })),
    async purchaseProduct(productId, accountId) {
      const { data } = await client.post<StorePurchaseResult | { status: 'failed' }>(
        `/${accountId}/purchases/${productId}`,
      );
      if (data.status === 'failed') {
        throw new Error('The dev console set the purchase outcome to failed');
      }
      return data;
    },
    listPurchases: async () => (await client.get(`/${(await getUser()).id}/purchases`)).data,
    finishTransaction: async () => undefined,
    onPurchaseUpdated: () => ({ remove() {} }) as EventSubscription,
  });
}
