const SHARD_COUNT = 256;

/**
 * The key that holds a record, such as `log/3f`. Android cannot read back a value over about
 * 2 MB, so a collection is spread by the FNV-1a hash of each id. This is part of the stored format.
 */
export function shardKey(collection: string, id: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < id.length; index++) {
    hash = Math.imul(hash ^ id.charCodeAt(index), 0x01000193) >>> 0;
  }
  return `${collection}/${(hash % SHARD_COUNT).toString(16).padStart(2, '0')}`;
}

/** Adds records to `shards`, under their keys. */
export function byShard<T extends { id: string }>(
  collection: string,
  records: readonly T[],
  shards = new Map<string, T[]>(),
) {
  for (const record of records) {
    const key = shardKey(collection, record.id);
    const shard = shards.get(key);
    if (shard) shard.push(record);
    else shards.set(key, [record]);
  }
  return shards;
}
