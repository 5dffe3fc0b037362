import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../../test/harness/createTestDevice';
import { countRows, selectRows } from '../../test/harness/databaseQueries';
import { renderApp } from '../../test/harness/renderApp';
import { addPassage, addSession } from '../../test/harness/seedData';
import { openTab, pressControl } from '../../test/harness/userActions';

const PASSAGE_ROW = { name: /^Cat story, English/ };

async function createDeviceWithData() {
  const device = await createTestDevice();
  await addSession(device, await addPassage(device), { hasRecording: true });
  return device;
}

test.each(['{"practiceLanguage":', 'null', '[]', '"text"', '{"speechRate":9,"isPremium":"yes"}'])(
  'starts with the defaults if the settings and the entitlement hold %s',
  async (json) => {
    const device = await createTestDevice();
    device.billing.mode = 'unreachable';
    device.keyValueStorage.values.set('settings', json).set('entitlement', json);

    await renderApp(device);

    await openTab('Settings');
    expect(screen.getByText('1.0×')).toBeOnTheScreen();
    expect(screen.getByText('5 of 5 free sessions left this week')).toBeOnTheScreen();
  },
);

test('asks for an update, and changes nothing, if the database is newer', async () => {
  const device = await createDeviceWithData();
  await device.connection.execAsync('PRAGMA user_version = 999');

  await renderApp(device);

  expect(screen.getByText('Please update Readlark')).toBeOnTheScreen();
  expect(await selectRows(device, 'PRAGMA user_version')).toEqual([{ user_version: 999 }]);
  expect(countRows(device, 'passages')).toBe(1);
  expect(device.fileStorage.listFiles()).toHaveLength(1);
});

test.each([
  ['the database', (device) => jest.spyOn(device, 'openConnection')],
  ['the settings', (device) => jest.spyOn(device.keyValueStorage, 'getItem')],
])('offers Retry, and deletes nothing, if %s cannot be opened', async (_name, spyOnService) => {
  const device = await createDeviceWithData();
  spyOnService(device).mockRejectedValueOnce(new Error('Input/output error.'));
  await renderApp(device);
  expect(screen.getByText('Readlark could not start')).toBeOnTheScreen();

  await pressControl('Retry');

  expect(await screen.findByRole('button', PASSAGE_ROW)).toBeOnTheScreen();
  expect(device.fileStorage.listFiles()).toHaveLength(1);
});

test('recovers from a rendering error with Retry', async () => {
  // React logs each error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = await createDeviceWithData();
  const getNow = jest.spyOn(device.clock, 'getNow');
  await renderApp(device);
  getNow.mockImplementation(() => {
    throw new Error('The clock is unreadable.');
  });
  await pressControl(/^Delete Cat story/);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  getNow.mockRestore();
  logError.mockRestore();
  await pressControl('Retry');

  expect(await screen.findByRole('button', PASSAGE_ROW)).toBeOnTheScreen();
});

test('offers Retry on a tab whose data does not load', async () => {
  const device = await renderApp(await createDeviceWithData());
  const query = jest.spyOn(device.connection, 'getAllAsync').mockRejectedValue(new Error('Busy.'));
  await openTab('Progress');
  expect(screen.getByText('This did not load')).toBeOnTheScreen();

  query.mockRestore();
  await pressControl('Retry');

  expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
});

test('removes orphaned and temporary files, and keeps the referenced ones', async () => {
  const device = await createDeviceWithData();
  const { fileStorage } = device;
  const referencedPaths = fileStorage.listFiles();
  await fileStorage.importFile(fileStorage.addTemporaryFile('page.jpg'), 'images');
  await fileStorage.importFile(fileStorage.addTemporaryFile('voice.wav'), 'recordings');

  await renderApp(device);

  expect(fileStorage.listFiles()).toEqual(referencedPaths);
  expect(fileStorage.temporaryUris.size).toBe(0);
});

test('starts even if the files cannot be listed', async () => {
  const device = await createDeviceWithData();
  jest.spyOn(device.fileStorage, 'listFiles').mockImplementation(() => {
    throw new Error('Input/output error.');
  });

  await renderApp(device);

  expect(screen.getByRole('button', PASSAGE_ROW)).toBeOnTheScreen();
});

test('does not wait for the store', async () => {
  const device = await createDeviceWithData();
  jest.spyOn(device.billing, 'getEntitlement').mockReturnValue(new Promise(() => {}));

  await renderApp(device);

  expect(screen.getByRole('button', PASSAGE_ROW)).toBeOnTheScreen();
});

test('reads no dictionary at launch', async () => {
  const device = await createDeviceWithData();
  const lookUpWord = jest.spyOn(device.dictionary, 'lookUpWord');
  const loadPronunciations = jest.spyOn(device.dictionary, 'loadPronunciations');

  await renderApp(device);

  expect(screen.getByRole('button', PASSAGE_ROW)).toBeOnTheScreen();
  expect(lookUpWord).not.toHaveBeenCalled();
  expect(loadPronunciations).not.toHaveBeenCalled();
});
