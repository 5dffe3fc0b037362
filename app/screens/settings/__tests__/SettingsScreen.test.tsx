import { fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import { createTestDevice } from '../../../../test/harness/createTestDevice';
import { countRows, selectRows } from '../../../../test/harness/databaseQueries';
import { grantPremium } from '../../../../test/harness/deviceState';
import { advanceTime, relaunchAfterCrash, renderApp } from '../../../../test/harness/renderApp';
import { addPassage, addSession } from '../../../../test/harness/seedData';
import { openTab, pressControl, sayWords, scanPage } from '../../../../test/harness/userActions';
import { DICTIONARY_CREDITS } from '../../../domain/dictionary/credits';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

async function openSettings(device) {
  const services = await renderApp(device);
  await openTab('Settings');
  return services;
}

function changeControl(label, eventName, value) {
  return advanceTime(0, () => fireEvent(screen.getByLabelText(label), eventName, value));
}

test.each([
  ['en', 'GB', 'English', 'UK'],
  ['en', 'US', 'English', 'US'],
  ['de', 'DE', 'English', 'UK'],
  ['ja', 'JP', 'Japanese', undefined],
])('takes its defaults from the locale %s-%s', async (languageCode, regionCode, name, accent) => {
  getLocales.mockReturnValueOnce([{ languageCode, regionCode }]);

  await openSettings();

  expect(screen.getByRole('button', { name: `Practice language, ${name}` })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { checked: true })?.props.accessibilityLabel).toBe(accent);
});

test('offers the accent only for English', async () => {
  await openSettings();

  await pressControl(/^Practice language/);
  await pressControl('French', 'radio');

  expect(screen.queryByText('English accent')).toBeNull();
});

test('remembers its settings after a restart', async () => {
  const device = await openSettings();
  await pressControl('US', 'radio');
  await changeControl('Speech rate', 'slidingComplete', 1.3);

  await relaunchAfterCrash(device);

  await openTab('Settings');
  expect(screen.getByRole('radio', { name: 'US' })).toBeChecked();
  expect(screen.getByText('1.3×')).toBeOnTheScreen();
});

test('speaks a sample at the new rate, rounded to a step', async () => {
  const { synthesizer } = await openSettings();

  await changeControl('Speech rate', 'slidingComplete', 0.699999988);

  expect(synthesizer.utterances).toMatchObject([{ text: 'This is how fast I read.', rate: 0.7 }]);
});

test.each([
  [true, 1],
  [false, 0],
])('with haptics set to %s, a correct word plays %i of them', async (isOn, callCount) => {
  const device = await createTestDevice();
  await addPassage(device);
  await openSettings(device);

  if (!isOn) await pressControl('Haptics', 'switch');
  await openTab('My Texts');
  await pressControl(/^Cat story/);
  await pressControl('Read');
  await sayWords(device, 'the');

  expect(selectionAsync).toHaveBeenCalledTimes(callCount);
});

test('applies a setting that cannot be stored, and says so', async () => {
  const { keyValueStorage } = await openSettings();
  jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(new Error('No space left on device.'));

  await pressControl('US', 'radio');

  expect(screen.getByRole('radio', { name: 'US' })).toBeChecked();
  expect(screen.getByText(/^That setting will not be remembered/)).toBeOnTheScreen();
});

test.each([
  ['succeed', true, 'Premium is restored.'],
  ['succeed', false, 'There is no Premium purchase to restore on this store account.'],
  ['unreachable', true, 'Connect to the internet to restore purchases.'],
])('reports Restore in the mode "%s" with isPremium %s', async (mode, isPremium, message) => {
  const { billing } = await openSettings();
  Object.assign(billing, { mode, entitlement: { isPremium, expiresAt: null } });

  await pressControl('Restore purchases');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test("opens the platform's subscription settings", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openSettings();

  await pressControl('Manage Premium');

  expect(openUrl).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});

test('shows the version and the privacy statement in About', async () => {
  await openSettings();

  await pressControl('About Readlark');

  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
  expect(screen.getByText('No account, no tracking')).toBeOnTheScreen();
});

test('credits every dictionary source and the model-written passages', async () => {
  await openSettings();

  await pressControl('Credits and licences');

  for (const { name } of DICTIONARY_CREDITS) expect(screen.getByText(name)).toBeOnTheScreen();
  expect(screen.getByText('Original passages, written by a language model')).toBeOnTheScreen();
});

describe('Delete all data', () => {
  async function openDialogWithData() {
    const device = await createTestDevice();
    grantPremium(device);
    const passage = await addPassage(device);
    await addSession(device, passage, { missedTokenIndexes: [1], hasRecording: true });
    await renderApp(device);
    await scanPage();
    await pressControl('Save');
    device.fileStorage.addTemporaryFile('page.jpg');
    await openTab('Settings');
    await pressControl('US', 'radio');
    await pressControl('Delete all data');
    return device;
  }

  async function listTablesWithRows(device) {
    const tables = await selectRows(device, "SELECT name FROM sqlite_schema WHERE type = 'table'");
    return tables.map(({ name }) => name).filter((name) => countRows(device, name) > 0);
  }

  async function expectOnlyEntitlementAndAllowance(device) {
    expect(await listTablesWithRows(device)).toEqual(['allowanceRecord']);
    expect(device.fileStorage.listFiles()).toEqual([]);
    expect(device.fileStorage.temporaryUris.size).toBe(0);
    expect([...device.keyValueStorage.values.keys()]).toEqual(['entitlement']);
  }

  test('deletes nothing on Cancel', async () => {
    const device = await openDialogWithData();

    await pressControl('Cancel');

    expect(countRows(device, 'passages')).toBe(2);
    expect(device.fileStorage.listFiles()).toHaveLength(2);
  });

  test('leaves only the entitlement and the allowance record', async () => {
    const device = await openDialogWithData();

    await pressControl('Delete everything');

    await expectOnlyEntitlementAndAllowance(device);
    expect(screen.getByRole('radio', { name: 'UK' })).toBeChecked();
    expect(screen.getByText('You have Premium. Thank you!')).toBeOnTheScreen();
  });

  test('leaves no deleted text in the database file', async () => {
    const device = await openDialogWithData();

    await pressControl('Delete everything');

    expect(Buffer.from(device.connection.sqlite.export()).includes('sat on the mat')).toBe(false);
  });

  test('is completed by the next launch if the app dies after the rows are deleted', async () => {
    const device = await openDialogWithData();
    const { getAllAsync } = device.connection;
    const neverSettled = new Promise(() => {});
    device.connection.getAllAsync = (statement, parameters) =>
      countRows(device, 'passages') === 0 && statement.includes('json_each(images)')
        ? neverSettled
        : getAllAsync(statement, parameters);
    await pressControl('Delete everything');
    expect(device.fileStorage.listFiles()).toHaveLength(2);

    const relaunchedDevice = await relaunchAfterCrash(device);

    await expectOnlyEntitlementAndAllowance(relaunchedDevice);
  });

  test('reports a failure, and finishes on a second try', async () => {
    const device = await openDialogWithData();
    jest.spyOn(device.fileStorage, 'deleteFiles').mockImplementationOnce(() => {
      throw new Error('Input/output error.');
    });
    await pressControl('Delete everything');
    expect(screen.getByText('Deleting did not finish. Please try again.')).toBeOnTheScreen();

    await pressControl('Delete everything');

    await expectOnlyEntitlementAndAllowance(device);
  });
});
