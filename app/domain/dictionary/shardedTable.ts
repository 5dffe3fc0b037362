import type { Language } from '../text/language';
import { getHashIndex } from './getHashIndex';

/** A map from strings to `Value`, split by key hash into assets that each hold one JSON object. */
export interface ShardedTable<Value> {
  name: `${Language}-${string}`;
  /** Chosen so that a shard is about 100 kB, which parses in a few milliseconds. */
  shardCount: number;
  /** Never set. It ties the builder and the look-up to one value type. */
  valueType?: Value;
}

export function getShardName(table: ShardedTable<unknown>, shardIndex: number): string {
  return `${table.name}-${shardIndex}`;
}

export function findShardName(table: ShardedTable<unknown>, key: string): string {
  return getShardName(table, getHashIndex(key, table.shardCount));
}
