import { millisecondsInDay } from 'date-fns/constants';

import { entitlementCacheSchema, isPremiumActive } from '../entitlement';

const CHECKED_AT = Date.UTC(2026, 2, 1);

test.each([
  ['on day 7 offline', null, 7 * millisecondsInDay, true],
  ['at the start of day 8 offline', null, 7 * millisecondsInDay + 1, false],
  [
    'on day 8 offline, before it expires',
    CHECKED_AT + 30 * millisecondsInDay,
    8 * millisecondsInDay,
    false,
  ],
  ['just before it expires', CHECKED_AT + millisecondsInDay, millisecondsInDay - 1, true],
  ['when it expires', CHECKED_AT + millisecondsInDay, millisecondsInDay, false],
  ['after the clock is set back', null, -millisecondsInDay, true],
])('evaluates Premium %s', (_name, expiresAt, elapsedMs, expectedResult) => {
  const cache = { isPremium: true, expiresAt, checkedAt: CHECKED_AT };

  expect(isPremiumActive(cache, new Date(CHECKED_AT + elapsedMs))).toBe(expectedResult);
});

test.each([null, { isPremium: false, expiresAt: null, checkedAt: CHECKED_AT }])(
  'the cache %j gives no Premium',
  (cache) => {
    expect(isPremiumActive(cache, new Date(CHECKED_AT))).toBe(false);
  },
);

test.each([
  true,
  { isPremium: true, expiresAt: null },
  { isPremium: 'false', expiresAt: null, checkedAt: 0 },
])('rejects the stored value %j', (storedValue) => {
  expect(entitlementCacheSchema.safeParse(storedValue).success).toBe(false);
});
