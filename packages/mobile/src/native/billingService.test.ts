import { createFakeServices, type FakeServices } from '../../dev/testing/fakeServices';
import { buildEntitlement, buildPlanOffer } from '../../dev/testing/fixtures/billing';
import { NO_RESPONSE } from '../../dev/testing/inMemoryServer';
import { provideServices } from '../runtime/services';
import { createBillingService } from './billingService';

let services: FakeServices;
const unfinishedIds = new Set<string>();

const billing = createBillingService('app_store', {
  getProducts: async (productIds) => productIds.map((productId) => ({ productId, price: '£30' })),
  async purchaseProduct() {
    unfinishedIds.add('1');
    return { status: 'purchased', purchase: { transactionId: '1', proof: 'signed' } };
  },
  listPurchases: async () => [],
  finishTransaction: async (id) => void unfinishedIds.delete(id),
  onPurchaseUpdated: jest.fn(),
});

beforeEach(() => {
  unfinishedIds.clear();
  services = createFakeServices();
  services.server.on('GET /plans', () => ({ items: [buildPlanOffer()], stores: ['app_store'] }));
  provideServices(services);
});

it('takes prices from the store', async () => {
  expect(await billing.getPlans()).toMatchObject([{ price: '£30' }]);
});

it('offers no price when the server cannot verify this store', async () => {
  services.server.on('GET /plans', () => ({ items: [buildPlanOffer()], stores: [] }));

  expect(await billing.getPlans()).toMatchObject([{ price: null }]);
});

it('finishes a transaction that the server has verified', async () => {
  services.server.on('POST /purchases', () => buildEntitlement({ plan: 'pro' }));

  await billing.purchase('pro');

  expect(unfinishedIds.size).toBe(0);
});

it('leaves a transaction unfinished when the server is unreachable', async () => {
  services.server.on('POST /purchases', () => NO_RESPONSE);

  await expect(billing.purchase('pro')).rejects.toThrow('network_error');

  expect(unfinishedIds.size).toBe(1);
});
