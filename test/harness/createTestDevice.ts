import { readFileSync } from 'node:fs';

import { createDictionary } from '../../app/services/dictionary/createDictionary';
import { createStandIns } from '../../dev/stand-ins/createStandIns';
import { FakeFileStorage } from '../../dev/stand-ins/FakeFileStorage';
import { openSqlJsConnection } from '../../dev/stand-ins/openSqlJsConnection';
import { getAssetPath } from '../../scripts/dictionary/paths';
import { createKeyValueStorage } from './createKeyValueStorage';

/** Wednesday 13 January 2027, 16:00 local time. */
export const START_DATE = new Date(2027, 0, 13, 16);

// Advancing the fake timers does not wait for an asynchronous read, so tests would race with it.
const dictionary = createDictionary(async (name) => readFileSync(getAssetPath(name), 'utf8'));

/** Returns the services of a new device. Its data survives a restart of the app. */
export async function createTestDevice({ databaseFile } = {}) {
  const clock = { getNow: () => new Date() };
  const connection = await openSqlJsConnection(databaseFile);
  return {
    ...createStandIns(clock, new FakeFileStorage(), 'sample-page.jpg'),
    clock,
    connection,
    dictionary: { ...dictionary },
    keyValueStorage: createKeyValueStorage(),
    openConnection: async () => connection,
  };
}
