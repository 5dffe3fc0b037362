import type { BillingFailure } from '../stores/premiumStore';

export const BILLING_MESSAGES: Record<BillingFailure, string> = {
  offline: 'Connect to buy',
  declined: 'The store did not accept the payment. You have not been charged.',
  unavailable: 'The store is not available at the moment. Please try again later.',
  nothingToRestore: 'There is no Premium purchase to restore on this store account.',
  failed: 'The store did not finish. If you have paid, tap Restore.',
};

export function getRestoreMessage(failure: BillingFailure): string {
  return failure === 'offline'
    ? 'Connect to the internet to restore purchases.'
    : BILLING_MESSAGES[failure];
}
