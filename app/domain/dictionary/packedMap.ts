import { getHashIndex } from './getHashIndex';

/**
 * A read-only string map, stored as hash buckets of "\nkey\tvalue" lines. It parses many times
 * faster than a JSON object with the same keys, and takes a fraction of the memory.
 */
export type PackedMap = readonly string[];

const ENTRIES_PER_BUCKET = 12;

/** No key or value of `map` may contain a line feed, and no key a tab. */
export function createPackedMap(map: ReadonlyMap<string, string>): PackedMap {
  const buckets = new Array<string>(Math.ceil((map.size + 1) / ENTRIES_PER_BUCKET)).fill('\n');
  for (const [key, value] of map) {
    buckets[getHashIndex(key, buckets.length)] += `${key}\t${value}\n`;
  }
  return buckets;
}

export function getPackedValue(packedMap: PackedMap, key: string): string | undefined {
  const bucket = packedMap[getHashIndex(key, packedMap.length)] ?? '';
  const lineStart = bucket.indexOf(`\n${key}\t`);
  if (lineStart < 0) return undefined;
  const valueStart = lineStart + key.length + 2;
  return bucket.slice(valueStart, bucket.indexOf('\n', valueStart));
}
