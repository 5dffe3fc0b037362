export interface Product {
  id: string;
  period: 'monthly' | 'yearly';
  /** In the store's currency. It is used only to compare products. */
  price: number;
  /** As the store formats it: "£4.99". */
  formattedPrice: string;
}

export interface Entitlement {
  isPremium: boolean;
  /** Epoch milliseconds. */
  expiresAt: number | null;
}

export type BillingErrorCode = 'offline' | 'declined' | 'unavailable';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode) {
    super(code);
    this.code = code;
  }
}

/** The app store. Every function rejects with a `BillingError` on failure. */
export interface Billing {
  getProducts: () => Promise<Product[]>;
  purchase: (productId: string) => Promise<void>;
  restore: () => Promise<void>;
  getEntitlement: () => Promise<Entitlement>;
}
