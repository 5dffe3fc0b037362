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

  return createStore<PremiumState>((set) => {
    function checkCachedEntitlement(): boolean {
      const isPremium = isPremiumActive(cache, clock.getNow());
      set({ isPremium });
      return isPremium;
    }

    async function fetchEntitlement(): Promise<boolean> {
      const { isPremium, expiresAt } = await billing.getEntitlement();
      cache = { isPremium, expiresAt, checkedAt: clock.getNow().getTime() };
      // A full disk must not undo a purchase. The store reports it again at the next launch.
      await keyValueStorage.setItem(ENTITLEMENT_KEY, JSON.stringify(cache)).catch(() => undefined);
      return checkCachedEntitlement();
    }

    async function runTransaction(
      transaction: () => Promise<void>,
      outcomeWithoutPremium: BillingFailure,
    ): Promise<BillingOutcome> {
      try {
        await transaction();
        return (await fetchEntitlement()) ? 'unlocked' : outcomeWithoutPremium;
      } catch (error) {
        return getBillingFailure(error);
      }
    }

    return {
      isPremium: isPremiumActive(cache, clock.getNow()),
      checkCachedEntitlement,
      refreshEntitlement: async () => {
        checkCachedEntitlement();
        await fetchEntitlement().catch(() => undefined);
      },
      purchaseProduct: (productId) => runTransaction(() => billing.purchase(productId), 'failed'),
      restorePurchases: () => runTransaction(() => billing.restore(), 'nothingToRestore'),
    };
  });
}

export function useIsPremium(): boolean {
  return useStore(useAppContext().premiumStore, (state) => state.isPremium);
}
