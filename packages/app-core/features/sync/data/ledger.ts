import * as v from 'valibot';
import { storedDocument } from '../../records/data/stored-document';
import { keyOf, versionOf, type SyncRecord } from '../domain/sync-record';
import type { Cursor } from '../domain/sync-store';

const ledgerSchema = v.object({
  cursor: v.array(v.string()),
  /** The version of each record that the store is known to hold. */
  versions: v.record(v.string(), v.string()),
});

export type Ledger = v.InferOutput<typeof ledgerSchema>;

/**
 * The queue is whatever differs from this ledger. So a save joins the queue in the very write that
 * stores it, and neither a kill nor a spell with sync off can leave one out.
 */
export const ledgerDocument = storedDocument('sync/ledger', ledgerSchema);

export const isQueued = (record: SyncRecord, ledger: Ledger | null) =>
  ledger?.versions[keyOf(record)] !== versionOf(record);

export const markShared = (records: readonly SyncRecord[], cursor?: Cursor) =>
  ledgerDocument.update((ledger) => ({
    cursor: [...(cursor ?? ledger?.cursor ?? [])],
    versions: {
      ...ledger?.versions,
      ...Object.fromEntries(records.map((record) => [keyOf(record), versionOf(record)])),
    },
  }));
