import { openSqlJsConnection } from '../../../dev/stand-ins/openSqlJsConnection';
import { getAllowanceUsage } from '../allowanceRepository';
import { deleteAllRows, eraseDeletedContent, listReferencedPaths } from '../maintenance';
import { openDatabase } from '../openDatabase';
import { deletePassageRows, listPassagePaths } from '../passageRepository';
import { listDailyTotals } from '../progressRepository';
import { findSession } from '../sessionRepository';
import {
  addPassage,
  addPracticedPassage,
  addSession,
  countRows,
  openTestDatabase,
} from './storageHelpers';

test('deleting a passage in a transaction leaves no dependent row, and keeps other passages', async () => {
  const database = await openTestDatabase();
  await addPracticedPassage(database, 'kept');
  const rowCounts = await countRows(database);
  await addPracticedPassage(database, 'deleted');

  await database.runTransaction((transaction) => deletePassageRows(transaction, 'deleted'));

  expect(await countRows(database)).toEqual({ ...rowCounts, sessions: 2 });
  expect([...(await listReferencedPaths(database))]).toEqual([
    'images/kept.jpg',
    'recordings/kept.wav',
  ]);
});

test('deleting a passage keeps its session, the charts and the allowance', async () => {
  const database = await openTestDatabase();
  const session = await addPracticedPassage(database, 'deleted');

  await deletePassageRows(database, 'deleted');

  expect(await findSession(database, session.id)).toEqual({
    ...session,
    passageId: null,
    recordingPaths: [],
  });
  expect(await listDailyTotals(database, '2026-01-01')).toMatchObject([{ sessionCount: 1 }]);
  expect(await getAllowanceUsage(database)).toMatchObject({ sessionCount: 1 });
});

test('lists the images and recordings of one passage', async () => {
  const database = await openTestDatabase();
  await addPracticedPassage(database, 'first');
  await addPracticedPassage(database, 'second');

  expect(await listPassagePaths(database, 'first')).toEqual([
    'images/first.jpg',
    'recordings/first.wav',
  ]);
});

test('deleting all rows leaves only the allowance record', async () => {
  const database = await openTestDatabase();
  const emptyCounts = await countRows(database);
  await addPracticedPassage(database, 'passage');

  await deleteAllRows(database);

  expect(await countRows(database)).toEqual({ ...emptyCounts, allowanceRecord: 1 });
});

test('erasing removes deleted text from the database file', async () => {
  const connection = await openSqlJsConnection();
  const database = await openDatabase(connection);
  await addPassage(database, { text: 'My secret diary. '.repeat(290) });
  await addSession(database, { title: 'A secret title' });
  await deleteAllRows(database);

  await eraseDeletedContent(database);

  expect(Buffer.from(connection.sqlite.export()).includes('secret')).toBe(false);
});
