import { openApp, openTab, pressControl, setOptions, waitForText } from '../previewActions';

export async function showSettingsStates(page, captureState) {
  await openApp(page, { options: { billing: 'unreachable' } });
  await openTab(page, 'Progress');
  await captureState('progress-empty');
  await openTab(page, 'Settings');
  await pressControl(page, /^Readlark Premium/);
  await waitForText(page, 'Connect to buy');
  await captureState('paywall-offline');
  await setOptions(page, { billing: 'refuse' });
  await pressControl(page, 'Retry');
  await pressControl(page, 'Buy');
  await captureState('paywall-declined');
  await setOptions(page, { billing: 'slow' });
  await pressControl(page, 'Restore');
  await captureState('paywall-slow');
  await waitForText(page, 'no Premium purchase');
  await captureState('paywall-nothing-to-restore');
  await pressControl(page, 'Close');
  await pressControl(page, 'About Readlark');
  await captureState('about');
  await pressControl(page, 'Credits and licences');
  await captureState('credits');
  await pressControl(page, 'Back');
  await pressControl(page, 'Back');
  await pressControl(page, 'Delete all data');
  await captureState('delete-all');
  await pressControl(page, 'Delete everything');
  await waitForText(page, 'has been deleted');
  await captureState('settings-end');
}

export async function showStartupFailure(page, captureState) {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function readItem(key) {
      if (key === 'settings') throw new Error('Storage is unreadable.');
      return getItem.call(this, key);
    };
  });
  await page.goto('/?app');
  await page.getByText('Readlark could not start').waitFor({ timeout: 120_000 });
  await captureState('startup-failure');
}
