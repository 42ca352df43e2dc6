import type { Entitlement, Plan, PlanDescription } from '../../data/api/generated';

export interface PlanOffer extends PlanDescription {
  /** Null when the plan cannot be bought on this device. */
  price: string | null;
}

export type PurchaseStatus = 'purchased' | 'pending' | 'cancelled';

export interface BillingService {
  getPlans(): Promise<PlanOffer[]>;
  /** Resolves with `purchased` once the server has verified the purchase. */
  purchase(tier: Plan): Promise<PurchaseStatus>;
  /** Submits the store account's subscriptions to the server. */
  restore(): Promise<void>;
  currentEntitlement(): Promise<Entitlement>;
  /** Submits purchases that complete outside `purchase`. Returns the unsubscribe function. */
  observePurchases(): () => void;
}

export type WebAuthnJson = Record<string, unknown>;

/** Each ceremony resolves with null when the user cancels it. */
export interface PasskeyService {
  isSupported(): boolean;
  createCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
  getAssertion(options: WebAuthnJson): Promise<WebAuthnJson | null>;
}
