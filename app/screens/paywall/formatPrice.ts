import type { Product } from '../../services/billing/Billing';

export function formatPrice({ formattedPrice, period }: Product): string {
  return `${formattedPrice} ${period === 'yearly' ? 'a year' : 'a month'}`;
}
