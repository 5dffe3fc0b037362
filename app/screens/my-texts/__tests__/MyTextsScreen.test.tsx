import { fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../../test/harness/createTestDevice';
import { countRows } from '../../../../test/harness/databaseQueries';
import { setStorageFull } from '../../../../test/harness/deviceState';
import { advanceTime, renderApp } from '../../../../test/harness/renderApp';
import { addPassage, addSession } from '../../../../test/harness/seedData';
import {
  confirmDeletion,
  pressControl,
  scanPage,
  typeText,
} from '../../../../test/harness/userActions';

/** Stores an older "Cat story" and a newer "Moon poem", runs `arrangeDevice`, and launches the app. */
async function renderList(arrangeDevice = async (_device, _olderPassage) => {}) {
  const device = await createTestDevice();
  const olderPassage = await addPassage(device);
  jest.advanceTimersByTime(60_000);
  await addPassage(device, { title: 'Moon poem', text: 'The moon is bright.' });
  jest.advanceTimersByTime(60_000);
  await arrangeDevice(device, olderPassage);
  return renderApp(device);
}

function queryRow(name) {
  return screen.queryByRole('button', { name });
}

test('invites a first text when there is none', async () => {
  await renderApp();

  expect(screen.getByText('Scan or paste your first text')).toBeOnTheScreen();
});

test('lists the newest text first', async () => {
  await renderList();

  const [firstRow, secondRow] = screen.getAllByRole('button', { name: /, English, / });

  expect(firstRow).toHaveAccessibleName('Moon poem, English, 4 words, Today, New');
  expect(secondRow).toHaveAccessibleName('Cat story, English, 10 words, Today, New');
});

test('shows the last score, not the best', async () => {
  await renderList(async (device, passage) => {
    await addSession(device, passage);
    await addSession(device, passage, { missedTokenIndexes: [1, 2] });
  });

  expect(queryRow(/^Cat story,.*last score 80%$/)).toBeOnTheScreen();
});

test('offers the newest text on the resume card', async () => {
  await renderList();

  expect(screen.getByText(/Start reading\s+Moon poem/)).toBeOnTheScreen();
});

test('resumes an older text that was read more recently', async () => {
  await renderList((device, passage) => addSession(device, passage));

  await pressControl('Read');

  expect(screen.getByRole('button', { name: 'mat' })).toBeOnTheScreen();
});

test('renames a text', async () => {
  await renderList();

  await pressControl('Rename Cat story');
  await typeText('Title', '  Homework  ');
  await pressControl('Save');

  expect(queryRow(/^Homework, English/)).toBeOnTheScreen();
  expect(queryRow(/^Cat story,/)).toBeNull();
});

test('refuses a blank title', async () => {
  await renderList();

  await pressControl('Rename Cat story');
  await typeText('Title', '   ');
  await pressControl('Save');

  expect(screen.getByText('Type a title.')).toBeOnTheScreen();
  expect(queryRow(/^Cat story,/)).toBeOnTheScreen();
});

test('keeps the typed title when storage is full', async () => {
  const device = await renderList();
  setStorageFull(device, true);

  await pressControl('Rename Cat story');
  await typeText('Title', 'Homework');
  await pressControl('Save');

  expect(screen.getByText(/The title was not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Homework');
});

test('offers Delete to screen readers without a swipe', async () => {
  await renderList();

  fireEvent(queryRow(/^Cat story,/), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'Delete “Cat story”?' })).toBeOnTheScreen();
});

test('keeps a text when its deletion is cancelled', async () => {
  const device = await renderList();

  await pressControl('Delete Cat story');
  await pressControl('Cancel');

  expect(countRows(device, 'passages')).toBe(2);
});

test('deletes a text with its recording and word results, and keeps its session', async () => {
  const device = await renderList((device, passage) =>
    addSession(device, passage, { hasRecording: true }),
  );
  const fileCount = device.fileStorage.listFiles().length;

  await pressControl('Delete Cat story');
  await confirmDeletion();

  expect(queryRow(/^Cat story,/)).toBeNull();
  expect([fileCount, device.fileStorage.listFiles().length]).toEqual([1, 0]);
  expect([countRows(device, 'wordResults'), countRows(device, 'sessions')]).toEqual([0, 1]);
});

test('deletes a photographed text with its image and boxes', async () => {
  const device = await renderApp();
  await scanPage();
  await pressControl('Save');

  await pressControl('Delete Text 13 Jan 2027');
  await confirmDeletion();

  expect(screen.getByText('Scan or paste your first text')).toBeOnTheScreen();
  expect(device.fileStorage.listFiles()).toEqual([]);
  expect([countRows(device, 'wordBoxes'), countRows(device, 'sentenceBoxes')]).toEqual([0, 0]);
});

test('says so when a deletion fails', async () => {
  const device = await renderList();
  setStorageFull(device, true);

  await pressControl('Delete Cat story');
  await confirmDeletion();

  expect(screen.getByText(/Deleting did not finish/)).toBeOnTheScreen();
  expect(countRows(device, 'passages')).toBe(2);
});
