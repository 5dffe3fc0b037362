import {
  listFrequentWords,
  listUnresolvedWords,
  resolveMissedWords,
} from '../missedWordRepository';
import { addPassage, addSession, openTestDatabase } from './storageHelpers';

let database;

beforeEach(async () => {
  database = await openTestDatabase();
  await addPassage(database);
  await addPassage(database, { id: 'french', language: 'fr' });
  await addSession(database, { missedWords: ['Pain', 'nap'] });
  await addSession(database, { missedWords: ['pain', 'cat'] });
  await addSession(database, { passageId: 'french', language: 'fr', missedWords: ['pain'] });
});

test('ranks the words of a passage by misses and then by recency, resolved or not', async () => {
  await resolveMissedWords(database, 'en', ['pain']);

  expect(await listFrequentWords(database, 'passage')).toMatchObject([
    { word: 'pain', missCount: 2 },
    { word: 'cat', missCount: 1 },
    { word: 'nap', missCount: 1 },
  ]);
});

test('reading a word correctly resolves it in its own language only', async () => {
  await resolveMissedWords(database, 'en', ['PAIN', 'nap']);

  expect(await listUnresolvedWords(database)).toMatchObject([
    { word: 'pain', language: 'fr' },
    { word: 'cat' },
  ]);
});

test('a resolved word that is missed again starts a new count', async () => {
  await resolveMissedWords(database, 'en', ['pain']);

  await addSession(database, { missedWords: ['pain'] });

  expect((await listUnresolvedWords(database))[0]).toMatchObject({
    word: 'pain',
    language: 'en',
    missCount: 1,
  });
});

test('lists at most 10 words to practise', async () => {
  await addSession(database, { missedWords: [...'abcdefghijkl'] });

  expect(await listUnresolvedWords(database)).toHaveLength(10);
});
