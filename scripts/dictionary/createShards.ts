import {
  findShardName,
  getShardName,
  type ShardedTable,
} from '../../app/domain/dictionary/shardedTable';
import type { AssetContents } from './writeAssets';

/** Distributes `records` over the assets of `table`. A shard without records is still an asset. */
export function createShards<Value>(
  table: ShardedTable<Value>,
  records: ReadonlyMap<string, Value>,
): AssetContents {
  const shards = new Map<string, [string, Value][]>();
  for (let shardIndex = 0; shardIndex < table.shardCount; shardIndex += 1) {
    shards.set(getShardName(table, shardIndex), []);
  }
  for (const record of records) shards.get(findShardName(table, record[0]))?.push(record);
  return Object.fromEntries(
    Array.from(shards, ([shardName, shardRecords]) => [
      shardName,
      Object.fromEntries(shardRecords),
    ]),
  );
}
