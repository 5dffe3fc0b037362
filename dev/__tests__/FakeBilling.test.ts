import { millisecondsInDay } from 'date-fns/constants';

import { FakeBilling } from '../FakeBilling';

function createBilling(mode) {
  return Object.assign(new FakeBilling({ getNow: () => new Date(0) }), { mode });
}

afterEach(() => jest.useRealTimers());

test.each([
  ['monthly', 30],
  ['yearly', 365],
])('sells a %s product that lasts %i days', async (period, dayCount) => {
  const billing = createBilling('succeed');
  const product = (await billing.getProducts()).find((candidate) => candidate.period === period);

  await billing.purchase(product.id);

  expect(await billing.getEntitlement()).toEqual({
    isPremium: true,
    expiresAt: dayCount * millisecondsInDay,
  });
});

test('restores nothing without a purchase', async () => {
  const billing = createBilling('succeed');

  await billing.restore();

  expect(await billing.getEntitlement()).toEqual({ isPremium: false, expiresAt: null });
});

test('completes a slow purchase after three seconds', async () => {
  jest.useFakeTimers();
  const billing = createBilling('slow');

  void billing.purchase('premium.yearly');

  await jest.advanceTimersByTimeAsync(2_999);
  expect(billing.purchasedProductIds).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect(billing.purchasedProductIds).toEqual(['premium.yearly']);
});

test.each(['getProducts', 'purchase', 'restore', 'getEntitlement'])(
  'rejects %s as offline while unreachable',
  async (methodName) => {
    const billing = createBilling('unreachable');

    await expect(billing[methodName]('premium.yearly')).rejects.toMatchObject({ code: 'offline' });
  },
);

test.each([
  ['refuse', 'premium.yearly'],
  ['succeed', 'premium.unknown'],
])('in the mode "%s", declines %s and grants nothing', async (mode, productId) => {
  const billing = createBilling(mode);

  await expect(billing.purchase(productId)).rejects.toMatchObject({ code: 'declined' });

  expect(await billing.getEntitlement()).toMatchObject({ isPremium: false });
});
