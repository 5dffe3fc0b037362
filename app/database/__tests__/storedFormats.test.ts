import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { openSqlJsConnection } from '../../../dev/stand-ins/openSqlJsConnection';
import { MIGRATIONS } from '../migrations';
import { openDatabase } from '../openDatabase';
import { loadStoredData } from './loadStoredData';
import { countRows } from './storageHelpers';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../test/fixtures/storage');
const SCHEMA_QUERY = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

function readFixture(fixtureName, fileName) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, fixtureName, fileName), 'utf8');
}

async function openFixture(fixtureName) {
  const connection = await openSqlJsConnection();
  await connection.execAsync(readFixture(fixtureName, 'database.sql'));
  return { connection, database: await openDatabase(connection) };
}

const fixtureNames = readdirSync(FIXTURE_DIRECTORY).filter((name) => name.startsWith('version-'));

describe.each(fixtureNames)('the stored format %s', (fixtureName) => {
  test('opens with all its data', async () => {
    const [settings, entitlement, expectedData] = ['settings', 'entitlement', 'expected'].map(
      (name) => JSON.parse(readFixture(fixtureName, `${name}.json`)),
    );
    const { database } = await openFixture(fixtureName);

    const data = await loadStoredData(database, settings, entitlement);

    expect(data).toMatchObject(expectedData);
  });

  test('migrates to the schema of a new database', async () => {
    const newConnection = await openSqlJsConnection();
    await openDatabase(newConnection);

    const { connection } = await openFixture(fixtureName);

    expect(await connection.getAllAsync(SCHEMA_QUERY, [])).toEqual(
      await newConnection.getAllAsync(SCHEMA_QUERY, []),
    );
  });
});

test('the current format has a fixture with a row in every table', async () => {
  const { database } = await openFixture(`version-${MIGRATIONS.length}`);

  expect(Object.values(await countRows(database))).not.toContain(0);
});
