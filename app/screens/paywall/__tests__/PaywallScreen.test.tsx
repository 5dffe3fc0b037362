import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { createTestDevice } from '../../../../test/harness/createTestDevice';
import { countRows } from '../../../../test/harness/databaseQueries';
import { grantPremium } from '../../../../test/harness/deviceState';
import { advanceTime, renderApp } from '../../../../test/harness/renderApp';
import { reopenApp } from '../../../../test/harness/reopenApp';
import { addPassage, addSession, addSessions } from '../../../../test/harness/seedData';
import { openTab, pressControl, pressButtonTwice } from '../../../../test/harness/userActions';
import { unavailableBilling } from '../../../services/billing/unavailableBilling';

const SLOW_REQUEST_MS = 3_000;
/** A purchase is followed by a request for the entitlement. */
const SLOW_PURCHASE_MS = 2 * SLOW_REQUEST_MS;
const PREMIUM_MESSAGE = 'You have Premium. Thank you!';

async function openPaywall(mode = 'succeed', serviceOverrides = {}) {
  const device = { ...(await createTestDevice()), ...serviceOverrides };
  await renderApp(device);
  if (mode !== 'succeed') device.billing.mode = mode;
  await openTab('Settings');
  await pressControl(/^Readlark Premium/);
  return device;
}

test('lists both products, with the yearly one selected', async () => {
  await openPaywall();

  expect(screen.getByRole('radio', { name: 'Yearly, £29.99 a year' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Monthly, £4.99 a month' })).not.toBeChecked();
  expect(screen.getByText('Save 49%')).toBeOnTheScreen();
});

test('buys the selected product and closes', async () => {
  const { billing } = await openPaywall();

  await pressControl(/^Monthly/, 'radio');
  await pressControl('Buy');

  expect(billing.purchasedProductIds).toEqual(['premium.monthly']);
  expect(screen.getByText(PREMIUM_MESSAGE)).toBeOnTheScreen();
});

test('disables Buy while the products load', async () => {
  await openPaywall('slow');

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
});

test('shows "Connect to buy" offline, and the products after Retry', async () => {
  const { billing } = await openPaywall('unreachable');
  expect(screen.getByText('Connect to buy')).toBeOnTheScreen();

  billing.mode = 'succeed';
  await pressControl('Retry');

  expect(screen.queryByText('Connect to buy')).toBeNull();
  expect(screen.getByRole('button', { name: 'Buy' })).toBeEnabled();
});

test('says that the store is unavailable in a build without one', async () => {
  await openPaywall('succeed', { billing: unavailableBilling });

  expect(screen.getByText(/^The store is not available/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
});

test.each([
  ['Buy', 'refuse', 'The store did not accept the payment. You have not been charged.'],
  ['Buy', 'unreachable', 'Connect to buy'],
  ['Restore', 'unreachable', 'Connect to the internet to restore purchases.'],
  ['Restore', 'succeed', 'There is no Premium purchase to restore on this store account.'],
])('explains a failed %s in the mode "%s", and allows a retry', async (name, mode, message) => {
  const { billing } = await openPaywall();
  billing.mode = mode;

  await pressControl(name);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name })).toBeEnabled();
});

test('restores an earlier purchase and closes', async () => {
  grantPremium(await openPaywall());

  await pressControl('Restore');

  expect(screen.getByText(PREMIUM_MESSAGE)).toBeOnTheScreen();
});

test('buys once on a double tap', async () => {
  const { billing } = await openPaywall();

  await pressButtonTwice('Buy');

  expect(billing.purchasedProductIds).toEqual(['premium.yearly']);
});

test('returns to the passage after a purchase at the weekly limit', async () => {
  const device = await createTestDevice();
  await addSessions(device, await addPassage(device), 5);
  await renderApp(device);
  await pressControl(/^Cat story/);
  await pressControl('Read');

  await pressControl('Buy');
  await pressControl('Read');

  expect(screen.getByText('Listening · 0 of 10 words')).toBeOnTheScreen();
});

describe('a slow purchase', () => {
  async function startSlowPurchase() {
    const device = await openPaywall();
    device.billing.mode = 'slow';
    await pressControl('Buy');
    return device;
  }

  test('shows that it is waiting, and disables Restore', async () => {
    await startSlowPurchase();

    expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeBusy();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  test('unlocks Premium after the learner has left, without closing their screen', async () => {
    await startSlowPurchase();
    await pressControl('Close');
    await pressControl('About Readlark');

    await advanceTime(SLOW_PURCHASE_MS);

    await pressControl('Back');
    expect(screen.getByText(PREMIUM_MESSAGE)).toBeOnTheScreen();
  });

  test('is not repeated by Buy on a reopened Paywall', async () => {
    const { billing } = await startSlowPurchase();
    await pressControl('Close');
    billing.mode = 'succeed';
    await pressControl(/^Readlark Premium/);

    await pressControl('Buy');
    await advanceTime(SLOW_PURCHASE_MS);

    expect(billing.purchasedProductIds).toEqual(['premium.yearly']);
  });
});

describe('offline', () => {
  async function launchOfflineWithPremium() {
    const device = await createTestDevice();
    grantPremium(device);
    await addSession(device, await addPassage(device), { hasRecording: true });
    await renderApp(device);
    device.billing.mode = 'unreachable';
    await openTab('Settings');
    return device;
  }

  test('keeps Premium on day 7', async () => {
    await launchOfflineWithPremium();

    await reopenApp(7 * millisecondsInDay - 60_000);

    expect(screen.getByText(PREMIUM_MESSAGE)).toBeOnTheScreen();
  });

  test('reverts to the free limits on day 8, and deletes nothing', async () => {
    const device = await launchOfflineWithPremium();

    await reopenApp(7 * millisecondsInDay + 60_000);

    expect(screen.getByText('5 of 5 free sessions left this week')).toBeOnTheScreen();
    expect(countRows(device, 'sessions')).toBe(1);
    expect(device.fileStorage.listFiles()).toHaveLength(1);
  });

  test('regains Premium at the next successful check', async () => {
    const { billing } = await launchOfflineWithPremium();
    await reopenApp(8 * millisecondsInDay);

    billing.mode = 'succeed';
    await reopenApp();

    expect(screen.getByText(PREMIUM_MESSAGE)).toBeOnTheScreen();
  });
});
