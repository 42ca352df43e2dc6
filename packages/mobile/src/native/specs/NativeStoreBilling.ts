import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type StoreProduct = {
  productId: string;
  /** The monthly price, formatted by the store in the buyer's currency. */
  price: string;
};

export type StorePurchase = {
  transactionId: string;
  /** StoreKit's signed transaction, or Google Play's purchase token. */
  proof: string;
};

export type StorePurchaseResult = {
  status: 'purchased' | 'pending' | 'cancelled';
  purchase?: StorePurchase;
};

export interface Spec extends TurboModule {
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** The store records `accountId` in the purchase, which ties it to that user. */
  purchaseProduct(productId: string, accountId: string): Promise<StorePurchaseResult>;
  /** Lists the active subscriptions. With `forceRefresh`, the store may ask for its password. */
  listPurchases(forceRefresh: boolean): Promise<StorePurchase[]>;
  finishTransaction(transactionId: string): Promise<void>;
  /** A purchase completed outside `purchaseProduct`: a renewal or a deferred payment. */
  readonly onPurchaseUpdated: CodegenTypes.EventEmitter<StorePurchase>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
