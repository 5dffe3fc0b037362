import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

const OFFLINE_TRUST_MS = 7 * millisecondsInDay;

/** Times are epoch milliseconds. */
export const entitlementCacheSchema = z.object({
  isPremium: z.boolean(),
  expiresAt: z.number().nullable(),
  checkedAt: z.number(),
});
export type EntitlementCache = z.infer<typeof entitlementCacheSchema>;

/** Premium holds until the earlier of `expiresAt` and 7 days after `checkedAt`. */
export function isPremiumActive(cache: EntitlementCache | null, now: Date): boolean {
  if (!cache?.isPremium) return false;
  const time = now.getTime();
  return time < (cache.expiresAt ?? Infinity) && time <= cache.checkedAt + OFFLINE_TRUST_MS;
}
