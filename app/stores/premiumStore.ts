import { createStore, useStore, type StoreApi } from 'zustand';

import { entitlementCacheSchema, isPremiumActive } from '../domain/premium/entitlement';
import { BillingError, type BillingErrorCode } from '../services/billing/Billing';
import type { Services } from '../services/Services';
import { useAppContext } from './AppContext';
import { readJson } from './readJson';

const ENTITLEMENT_KEY = 'entitlement';

export type BillingFailure = BillingErrorCode | 'nothingToRestore' | 'failed';
export type BillingOutcome = 'unlocked' | BillingFailure;

interface PremiumState {
  isPremium: boolean;
  /** Evaluates the cached entitlement at the current time, and returns `isPremium`. */
  checkCachedEntitlement: () => boolean;
  /** Asks the store. While it is unreachable, the cached entitlement applies. */
  refreshEntitlement: () => Promise<void>;
  /** While a purchase is pending, returns its outcome instead of starting another. */
  purchaseProduct: (productId: string) => Promise<BillingOutcome>;
  restorePurchases: () => Promise<BillingOutcome>;
}

export type PremiumStore = StoreApi<PremiumState>;

export function getBillingFailure(error: unknown): BillingFailure {
  return error instanceof BillingError ? error.code : 'failed';
}

export async function loadPremiumStore(services: Services): Promise<PremiumStore> {
  const { billing, clock, keyValueStorage } = services;
  const storedValue = await readJson(keyValueStorage, ENTITLEMENT_KEY);
  let cache = entitlementCacheSchema.safeParse(storedValue).data ?? null;
  let requestCount = 0;
  let cachedRequestNumber = 0;
  let pendingPurchase: Promise<BillingOutcome> | undefined;

  return createStore<PremiumState>((set) => {
    function checkCachedEntitlement(): boolean {
      const isPremium = isPremiumActive(cache, clock.getNow());
      set({ isPremium });
      return isPremium;
    }

    async function fetchEntitlement(): Promise<boolean> {
      const requestNumber = ++requestCount;
      const { isPremium, expiresAt } = await billing.getEntitlement();
      // A slow response to an earlier request must not undo a purchase.
      if (requestNumber < cachedRequestNumber) return checkCachedEntitlement();

      cachedRequestNumber = requestNumber;
      cache = { isPremium, expiresAt, checkedAt: clock.getNow().getTime() };
      // Nor must a full disk. The store reports the purchase again at the next launch.
      await keyValueStorage.setItem(ENTITLEMENT_KEY, JSON.stringify(cache)).catch(() => undefined);
      return checkCachedEntitlement();
    }

    async function runPurchase(productId: string): Promise<BillingOutcome> {
      await billing.purchase(productId);
      // The payment is made, so a failed check must not be reported as a failure to connect or pay.
      return (await fetchEntitlement().catch(() => false)) ? 'unlocked' : 'failed';
    }

    async function runRestore(): Promise<BillingOutcome> {
      await billing.restore();
      return (await fetchEntitlement()) ? 'unlocked' : 'nothingToRestore';
    }

    return {
      isPremium: isPremiumActive(cache, clock.getNow()),
      checkCachedEntitlement,
      refreshEntitlement: async () => {
        checkCachedEntitlement();
        await fetchEntitlement().catch(() => undefined);
      },
      purchaseProduct: (productId) =>
        (pendingPurchase ??= runPurchase(productId)
          .catch(getBillingFailure)
          .finally(() => (pendingPurchase = undefined))),
      restorePurchases: () => runRestore().catch(getBillingFailure),
    };
  });
}

export function useIsPremium(): boolean {
  return useStore(useAppContext().premiumStore, (state) => state.isPremium);
}
