import { deleteCheckpoint, listCheckpoints, saveCheckpoint } from '../checkpointRepository';
import { listActiveDates, listDailyTotals } from '../progressRepository';
import { getEarlierScores, listSessions, listWordResults } from '../sessionRepository';
import {
  addPassage,
  addSession,
  CHECKPOINT,
  openTestDatabase,
  WORD_RESULTS,
} from './storageHelpers';

let database;

beforeEach(async () => {
  database = await openTestDatabase();
  await addPassage(database);
});

test('stores a session once, with its word results', async () => {
  await addSession(database, { id: 'session' });

  await expect(addSession(database, { id: 'session' })).rejects.toThrow('UNIQUE');

  expect(await listWordResults(database, 'session')).toEqual(WORD_RESULTS);
});

test('pages through sessions in the reverse order of storing, whatever the clock said', async () => {
  for (const endedAt of [3, 1, 2]) await addSession(database, { endedAt });

  expect(await listSessions(database, 2)).toMatchObject([{ endedAt: 2 }, { endedAt: 1 }]);
  expect(await listSessions(database, 2, 2)).toMatchObject([{ endedAt: 3 }]);
});

test('compares a session only with earlier ones of the same passage and range', async () => {
  await addPassage(database, { id: 'other' });
  await addSession(database, { id: 'first', accuracy: 80 });
  await addSession(database, { accuracy: 60 });
  await addSession(database, { accuracy: 100, tokenEnd: 1 });
  await addSession(database, { accuracy: 100, passageId: 'other' });
  await addSession(database, { id: 'compared', accuracy: 90 });
  await addSession(database, { accuracy: 100 });

  expect(await getEarlierScores(database, 'compared')).toEqual({
    bestAccuracy: 80,
    previousAccuracy: 60,
  });
  expect(await getEarlierScores(database, 'first')).toEqual({
    bestAccuracy: null,
    previousAccuracy: null,
  });
});

test('totals every session of a day, including a short one', async () => {
  await addSession(database, { localDate: '2026-03-25' });
  await addSession(database, { localDate: '2026-03-25', durationSec: 2, correctWords: 2 });
  await addSession(database, { localDate: '2026-03-24' });

  expect(await listDailyTotals(database, '2026-03-25')).toEqual([
    { date: '2026-03-25', sessionCount: 2, correctWords: 3, totalWords: 4 },
  ]);
});

test('lists each active date once, in ascending order', async () => {
  await addSession(database, { localDate: '2026-03-25' });
  await addSession(database, { localDate: '2026-03-25', durationSec: 2 });
  await addSession(database, { localDate: '2026-03-24' });

  expect(await listActiveDates(database)).toEqual(['2026-03-24', '2026-03-25']);
});

test('a later checkpoint replaces the earlier one', async () => {
  const laterCheckpoint = {
    ...CHECKPOINT,
    matchTimes: new Map([...CHECKPOINT.matchTimes, [1, 1500]]),
  };
  await saveCheckpoint(database, CHECKPOINT);

  await saveCheckpoint(database, laterCheckpoint);

  expect(await listCheckpoints(database)).toEqual([laterCheckpoint]);
});

test('deletes one checkpoint', async () => {
  await saveCheckpoint(database, CHECKPOINT);
  await saveCheckpoint(database, { ...CHECKPOINT, id: 'other' });

  await deleteCheckpoint(database, 'other');

  expect(await listCheckpoints(database)).toEqual([CHECKPOINT]);
});
