import { BillingError, type Billing } from './Billing';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('unavailable'));
}

/** The `Billing` of a build that is not connected to a store. See docs/release.md. */
export const unavailableBilling: Billing = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
