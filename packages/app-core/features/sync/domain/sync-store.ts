import type { SyncRecord } from './sync-record';

/** The names of the batches already read. A time would miss the files that arrive late. */
type Cursor = readonly string[];

/** Where devices leave records for each other. Either call may reject, and is then tried again. */
export type SyncStore = {
  /**
   * What was pushed beyond `since`, as found: the caller checks each record. `unread` names the
   * batches that could not be read this time.
   */
  pull(since: Cursor): Promise<{ records: unknown[]; cursor: Cursor; unread?: string[] }>;
  push(records: readonly SyncRecord[]): Promise<void>;
};

/** A failure that trying again will not mend. Its message tells the athlete what will. */
export class SyncRefusal extends Error {}
