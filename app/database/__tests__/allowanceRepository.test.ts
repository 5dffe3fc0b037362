import { getAllowanceUsage } from '../allowanceRepository';
import { deleteAllRows } from '../maintenance';
import { addPassage, addSession, openTestDatabase } from './storageHelpers';

let database;

beforeEach(async () => {
  database = await openTestDatabase();
  await addPassage(database);
});

async function addSessions(...localDates) {
  for (const localDate of localDates) await addSession(database, { localDate });
}

test('a session of 9 seconds is not counted, and does not advance the week', async () => {
  await addSession(database, { localDate: '2026-03-25', durationSec: 10 });
  await addSession(database, { localDate: '2026-03-25', durationSec: 9 });
  await addSession(database, { localDate: '2026-04-01', durationSec: 9 });

  expect(await getAllowanceUsage(database)).toEqual({
    lastResetWeekStart: '2026-03-23',
    sessionCount: 1,
  });
});

test.each([
  ['Monday to Sunday', ['2026-03-23', '2026-03-29'], '2026-03-23', 2],
  ['Sunday, then Monday', ['2026-03-29', '2026-03-29', '2026-03-30'], '2026-03-30', 1],
  ['a clock set back', ['2026-03-30', '2026-03-29', '2020-01-01'], '2026-03-30', 3],
])(
  'counts the latest week after %s',
  async (_name, localDates, lastResetWeekStart, sessionCount) => {
    await addSessions(...localDates);

    expect(await getAllowanceUsage(database)).toEqual({ lastResetWeekStart, sessionCount });
  },
);

test.each([
  ['the same week', '2026-03-26', '2026-03-23', 3],
  ['an earlier week', '2026-03-01', '2026-03-23', 3],
  ['the next week', '2026-03-30', '2026-03-30', 1],
])(
  'counts a session in %s after all data is deleted',
  async (_name, localDate, lastResetWeekStart, sessionCount) => {
    await addSessions('2026-03-24', '2026-03-25');
    await deleteAllRows(database);
    await addPassage(database);

    await addSessions(localDate);

    expect(await getAllowanceUsage(database)).toEqual({ lastResetWeekStart, sessionCount });
  },
);

test('deleting all data twice keeps the count', async () => {
  await addSessions('2026-03-24', '2026-03-25');

  await deleteAllRows(database);
  await deleteAllRows(database);

  expect(await getAllowanceUsage(database)).toMatchObject({ sessionCount: 2 });
});

test('deleting all data without a counted session leaves no usage', async () => {
  await deleteAllRows(database);

  expect(await getAllowanceUsage(database)).toBeNull();
});
