import { millisecondsInDay } from 'date-fns/constants';

import { FakeBilling } from '../../../dev/FakeBilling';
import { createKeyValueStorage } from '../../../test/harness/createKeyValueStorage';
import { BillingError } from '../../services/billing/Billing';
import { loadPremiumStore } from '../premiumStore';

const PRODUCT_ID = 'premium.monthly';

function createServices() {
  const clock = { time: 0, getNow: () => new Date(clock.time) };
  return { clock, keyValueStorage: createKeyValueStorage(), billing: new FakeBilling(clock) };
}

test.each([
  [7 * millisecondsInDay, true],
  [7 * millisecondsInDay + 1, false],
])('launching offline %i ms after the last check sets isPremium to %s', async (time, isPremium) => {
  const services = createServices();
  await (await loadPremiumStore(services)).getState().purchaseProduct(PRODUCT_ID);
  services.billing.mode = 'unreachable';
  services.clock.time = time;

  const store = await loadPremiumStore(services);
  await store.getState().refreshEntitlement();

  expect(store.getState().isPremium).toBe(isPremium);
});

test('keeps a purchase that cannot be cached', async () => {
  const services = createServices();
  services.keyValueStorage.setItem = () => Promise.reject(new Error('No space left on device.'));
  const store = await loadPremiumStore(services);

  const outcome = await store.getState().purchaseProduct(PRODUCT_ID);

  expect(outcome).toBe('unlocked');
  expect(store.getState().isPremium).toBe(true);
});

test('keeps a purchase when an earlier check responds after it', async () => {
  const services = createServices();
  const store = await loadPremiumStore(services);
  let resolveCheck;
  jest
    .spyOn(services.billing, 'getEntitlement')
    .mockReturnValueOnce(new Promise((resolve) => (resolveCheck = resolve)));
  const earlierCheck = store.getState().refreshEntitlement();

  await store.getState().purchaseProduct(PRODUCT_ID);
  resolveCheck({ isPremium: false, expiresAt: null });
  await earlierCheck;

  expect(store.getState().isPremium).toBe(true);
  expect((await loadPremiumStore(services)).getState().isPremium).toBe(true);
});

test('does not report a paid purchase as offline if the check after it fails', async () => {
  const services = createServices();
  jest.spyOn(services.billing, 'getEntitlement').mockRejectedValue(new BillingError('offline'));
  const store = await loadPremiumStore(services);

  expect(await store.getState().purchaseProduct(PRODUCT_ID)).toBe('failed');
});

test('allows another purchase after a declined one', async () => {
  const services = createServices();
  const { purchaseProduct } = (await loadPremiumStore(services)).getState();
  services.billing.mode = 'refuse';
  const firstOutcome = await purchaseProduct(PRODUCT_ID);

  services.billing.mode = 'succeed';
  const secondOutcome = await purchaseProduct(PRODUCT_ID);

  expect([firstOutcome, secondOutcome]).toEqual(['declined', 'unlocked']);
});

test('reports an error that is not a BillingError as a failure', async () => {
  const services = createServices();
  jest.spyOn(services.billing, 'restore').mockRejectedValue(new Error('Unknown store error.'));
  const store = await loadPremiumStore(services);

  expect(await store.getState().restorePurchases()).toBe('failed');
});
