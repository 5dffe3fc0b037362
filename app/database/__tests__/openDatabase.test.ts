import { openSqlJsConnection } from '../../../dev/stand-ins/openSqlJsConnection';
import { MIGRATIONS } from '../migrations';
import { NewerDatabaseError, openDatabase } from '../openDatabase';
import { findPassage } from '../passageRepository';
import { addPassage, addSession, countRows, openTestDatabase } from './storageHelpers';

test('opening a database again keeps its rows', async () => {
  const connection = await openSqlJsConnection();
  const passage = await addPassage(await openDatabase(connection));

  const database = await openDatabase(await openSqlJsConnection(connection.sqlite.export()));

  expect(await findPassage(database, passage.id)).toEqual(passage);
});

test('opening a database again enforces foreign keys', async () => {
  const connection = await openSqlJsConnection();
  await openDatabase(connection);

  const database = await openDatabase(await openSqlJsConnection(connection.sqlite.export()));

  await expect(addSession(database, { passageId: 'missing' })).rejects.toThrow('FOREIGN KEY');
});

test('a database from a newer version is refused and stays byte for byte the same', async () => {
  const connection = await openSqlJsConnection();
  await connection.execAsync(
    `CREATE TABLE future (id); PRAGMA user_version = ${MIGRATIONS.length + 1}`,
  );
  const fileContent = connection.sqlite.export();

  await expect(openDatabase(connection)).rejects.toBeInstanceOf(NewerDatabaseError);

  expect(connection.sqlite.export()).toEqual(fileContent);
});

test('a migration that fails leaves nothing behind, so it can run again', async () => {
  const connection = await openSqlJsConnection();
  await connection.execAsync('PRAGMA max_page_count = 5');
  await expect(openDatabase(connection)).rejects.toThrow('full');
  await connection.execAsync('PRAGMA max_page_count = 1000');

  const database = await openDatabase(connection);

  expect(await countRows(database)).toMatchObject({ passages: 0, allowanceRecord: 0 });
});

test('a transaction that throws is rolled back, and a concurrent write is kept', async () => {
  const database = await openTestDatabase();

  const failedTransaction = database.runTransaction(async (transaction) => {
    await addPassage(transaction, { id: 'rolledBack' });
    await addSession(transaction, { passageId: 'rolledBack' });
    throw new Error('Task failed.');
  });
  const concurrentWrite = addPassage(database, { id: 'kept' });

  await expect(failedTransaction).rejects.toThrow('Task failed.');
  expect(await concurrentWrite).toEqual(await findPassage(database, 'kept'));
  expect(await countRows(database)).toMatchObject({ passages: 1, sessions: 0, wordResults: 0 });
});

test('a full disk is reported as such, stores nothing and leaves the database usable', async () => {
  const database = await openTestDatabase();
  await database.runScript('PRAGMA max_page_count = 40');

  const failedTransaction = database.runTransaction(async (transaction) => {
    await addPassage(transaction, { id: 'small' });
    await addPassage(transaction, { id: 'large', text: 'a'.repeat(500_000) });
  });

  await expect(failedTransaction).rejects.toThrow('full');
  await database.runTransaction(addPassage);
  expect(await countRows(database)).toMatchObject({ passages: 1 });
});

test('a row with an unknown value is rejected on reading', async () => {
  const database = await openTestDatabase();

  await addPassage(database, { language: 'xx' });

  await expect(findPassage(database, 'passage')).rejects.toThrow('language');
});
