import { randomUUID } from 'node:crypto';

import { getBoxes, insertBoxes } from '../boxRepository';
import {
  findLibraryPassageId,
  getLibraryScores,
  listPassages,
  updatePassageTitle,
} from '../passageRepository';
import { findSession } from '../sessionRepository';
import { addPassage, addSession, BOXES, openTestDatabase } from './storageHelpers';

const SENTENCE_READING = { sentenceIndex: 0, tokenEnd: 1, totalWords: 1 };

let database;

beforeEach(async () => {
  database = await openTestDatabase();
  await addPassage(database);
});

test('lists the latest passage first, even if the clock was set back, and no library passage', async () => {
  await addPassage(database, { id: 'later', createdAt: 5 });
  await addPassage(database, { id: 'library', source: 'library', libraryItemId: 'item' });

  expect(await listPassages(database)).toMatchObject([
    { id: 'later', lastAccuracy: null, lastUsedAt: 5 },
    { id: 'passage' },
  ]);
});

test('the last score is that of the last whole reading', async () => {
  await addSession(database, { accuracy: 90 });
  await addSession(database, { accuracy: 33.3 });
  await addSession(database, { ...SENTENCE_READING, accuracy: 100, endedAt: 7 });

  expect(await listPassages(database)).toMatchObject([{ lastAccuracy: 33.3, lastUsedAt: 7 }]);
});

test('without a whole reading, the last score is that of the last sentence', async () => {
  await addSession(database, { ...SENTENCE_READING, accuracy: 100 });
  await addSession(database, { ...SENTENCE_READING, accuracy: 40 });

  expect(await listPassages(database)).toMatchObject([{ lastAccuracy: 40 }]);
});

test('a library item has its best whole reading as its score', async () => {
  await addPassage(database, { id: 'library', source: 'library', libraryItemId: 'item' });
  await addSession(database, { passageId: 'library', accuracy: 80 });
  await addSession(database, { passageId: 'library', accuracy: 60 });
  await addSession(database, { ...SENTENCE_READING, passageId: 'library', accuracy: 100 });
  await addSession(database);

  expect(await getLibraryScores(database)).toEqual({ item: 80 });
});

test('finds the passage of a library item', async () => {
  await addPassage(database, { id: 'library', source: 'library', libraryItemId: 'item' });

  expect(await findLibraryPassageId(database, 'item')).toBe('library');
});

test('renaming a passage renames its sessions', async () => {
  const { id } = await addSession(database);

  await updatePassageTitle(database, { id: 'passage', title: 'Kittens', updatedAt: 1 });

  expect(await findSession(database, id)).toMatchObject({ title: 'Kittens' });
});

test('stores more boxes than one statement can have parameters, in their order', async () => {
  const wordBoxes = Array.from({ length: 5000 }, (_, index) => ({
    ...BOXES.wordBoxes[0],
    charStart: index,
    charEnd: index + 1,
  }));

  await insertBoxes(database, 'passage', { ...BOXES, wordBoxes }, randomUUID);

  expect(await getBoxes(database, 'passage')).toEqual({ ...BOXES, wordBoxes });
});
