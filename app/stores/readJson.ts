import type { KeyValueStorage } from '../services/key-value-storage/KeyValueStorage';

/** Returns the JSON value stored under `key`, or null if it is missing or malformed. */
export async function readJson(storage: KeyValueStorage, key: string): Promise<unknown> {
  const json = await storage.getItem(key);
  try {
    return JSON.parse(json ?? 'null');
  } catch {
    return null;
  }
}
