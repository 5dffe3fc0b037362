import { millisecondsInDay } from 'date-fns/constants';

import {
  BillingError,
  type Billing,
  type Entitlement,
  type Product,
} from '../app/services/billing/Billing';
import type { Clock } from '../app/services/clock/Clock';

export const BILLING_MODES = ['succeed', 'slow', 'unreachable', 'refuse'] as const;
export type BillingMode = (typeof BILLING_MODES)[number];

const SLOW_DELAY_MS = 3_000;
const PERIOD_DAYS = { monthly: 30, yearly: 365 };

const PRODUCTS: readonly Product[] = [
  { id: 'premium.monthly', period: 'monthly', price: 4.99, formattedPrice: '£4.99' },
  { id: 'premium.yearly', period: 'yearly', price: 29.99, formattedPrice: '£29.99' },
];

/** A store that keeps the entitlement in memory. `refuse` declines purchases only. */
export class FakeBilling implements Billing {
  mode: BillingMode = 'succeed';
  entitlement: Entitlement = { isPremium: false, expiresAt: null };
  readonly purchasedProductIds: string[] = [];
  private readonly clock: Clock;

  constructor(clock: Clock = { getNow: () => new Date() }) {
    this.clock = clock;
  }

  async getProducts(): Promise<Product[]> {
    await this.simulateConnection();
    return [...PRODUCTS];
  }

  async purchase(productId: string): Promise<void> {
    await this.simulateConnection();
    const product = PRODUCTS.find(({ id }) => id === productId);
    if (!product || this.mode === 'refuse') throw new BillingError('declined');
    this.purchasedProductIds.push(productId);
    const expiresAt =
      this.clock.getNow().getTime() + PERIOD_DAYS[product.period] * millisecondsInDay;
    this.entitlement = { isPremium: true, expiresAt };
  }

  restore(): Promise<void> {
    return this.simulateConnection();
  }

  async getEntitlement(): Promise<Entitlement> {
    await this.simulateConnection();
    return this.entitlement;
  }

  private async simulateConnection(): Promise<void> {
    if (this.mode === 'unreachable') throw new BillingError('offline');
    if (this.mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
  }
}
