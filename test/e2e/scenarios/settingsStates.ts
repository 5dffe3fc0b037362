import { openApp, openTab, press, setOptions, waitForText } from '../previewActions';

export async function showSettingsStates(page, capture) {
  await openApp(page, { options: { billing: 'unreachable' } });
  await openTab(page, 'Progress');
  await capture('progress-empty');
  await openTab(page, 'Settings');
  await press(page, /^Readlark Premium/);
  await waitForText(page, 'Connect to buy');
  await capture('paywall-offline');
  await setOptions(page, { billing: 'refuse' });
  await press(page, 'Retry');
  await press(page, 'Buy');
  await capture('paywall-declined');
  await setOptions(page, { billing: 'slow' });
  await press(page, 'Restore');
  await capture('paywall-slow');
  await waitForText(page, 'no Premium purchase');
  await capture('paywall-nothing-to-restore');
  await press(page, 'Close');
  await press(page, 'About Readlark');
  await capture('about');
  await press(page, 'Credits and licences');
  await capture('credits');
  await press(page, 'Back');
  await press(page, 'Back');
  await press(page, 'Delete all data');
  await capture('delete-all');
  await press(page, 'Delete everything');
  await waitForText(page, 'has been deleted');
  await capture('settings-end');
}

export async function showStartupFailure(page, capture) {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function readItem(key) {
      if (key === 'settings') throw new Error('Storage is unreadable.');
      return getItem.call(this, key);
    };
  });
  await page.goto('/?app');
  await page.getByText('Readlark could not start').waitFor({ timeout: 120_000 });
  await capture('startup-failure');
}
