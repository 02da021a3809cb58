import type { SyncRecord } from '../domain/sync-record';
import type { SyncStore } from '../domain/sync-store';

/** The local version of the store, for tests and development. */
export function memoryStore(): SyncStore {
  const batches = new Map<string, readonly SyncRecord[]>();
  return {
    async push(records) {
      batches.set(String(batches.size), records);
    },
    async pull(since) {
      const unseen = [...batches].filter(([name]) => !since.includes(name));
      return { records: unseen.flatMap(([, records]) => records), cursor: [...batches.keys()] };
    },
  };
}
