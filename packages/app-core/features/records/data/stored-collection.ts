import { inSlices, LOG_BATCH, mergeRecord, nextStamp, type Stamped } from '@workout-timer/logbook';
import type * as v from 'valibot';
import { runJob } from '../../../lib/run-job';
import { createListeners, type Origin } from '../domain/listeners';
import { byShard, shardKey } from '../domain/shard-key';
import { checkBeforeWrite, firstReadable } from '../domain/stored-value';
import { keyValue } from './key-value';
import { changeRecords, readRecords, storedKeys } from './storage';

/** The next version of a record, given the one held. Returning that one changes nothing. */
type Edit<T> = { id: string; next: (held: T | undefined) => Stamped | undefined };
type MergeOptions = { origin?: Origin; onProgress?: (mergedCount: number) => void };

/** An import in another tab writes every key. Gathering them spares this tab 256 redraws. */
const GATHER_MS = 200;

const hasId = (id: string) => (record: unknown) =>
  typeof record === 'object' && record !== null && 'id' in record && record.id === id;

const stampAfter = (held: Stamped | undefined) =>
  nextStamp(held?.updatedAt, new Date().toISOString());

/** Records with ids, spread over 256 keys. There is no index, so any change is a single write. */
export function storedCollection<T extends Stamped>(
  name: string,
  schema: v.GenericSchema<unknown, T>,
) {
  const { subscribe, notify } = createListeners<[changed: readonly T[], origin: Origin]>();
  const isShard = (key: string) => key.startsWith(`${name}/`);

  /** A shard that the device fails to read is reported, and must not hide the other 255. */
  const readShard = (key: string) => readRecords(key, schema).catch((): T[] => []);

  /** Only the edited records are checked; their neighbours are written back as they were found. */
  async function editShard(key: string, edits: readonly Edit<T>[]): Promise<T[]> {
    const changed = new Map<string, T>();
    await changeRecords(key, (stored) => {
      const records = [...stored];
      for (const { id, next } of edits) {
        const held = firstReadable(schema, records.filter(hasId(id)));
        const edited = next(held?.value);
        if (edited === held?.value || edited === undefined) continue;
        const checked = checkBeforeWrite(schema, edited);
        records[held ? records.indexOf(held.found) : records.length] = checked;
        changed.set(id, checked);
      }
      return changed.size > 0 ? records : stored;
    });
    return [...changed.values()];
  }

  async function editOne(edit: Edit<T>): Promise<void> {
    const changed = await editShard(shardKey(name, edit.id), [edit]);
    if (changed.length > 0) notify(changed, 'local');
  }

  const writtenElsewhere = new Set<string>();

  async function catchUp() {
    // Queued together, so that no write of this tab can come between the reads.
    const reads = [...writtenElsewhere].map(readShard);
    writtenElsewhere.clear();
    notify((await Promise.all(reads)).flat(), 'otherTab');
  }

  keyValue.onOtherTabWrite((key) => {
    if (!isShard(key)) return;
    if (writtenElsewhere.size === 0) setTimeout(catchUp, GATHER_MS);
    writtenElsewhere.add(key);
  });

  return {
    subscribe,

    /** Every record, deleted ones too. Taps and saves get their turn between shards. */
    async readAll(): Promise<T[]> {
      const records: T[] = [];
      for (const key of (await storedKeys()).filter(isShard)) {
        records.push(...(await readShard(key)));
      }
      return records;
    },

    /** Whether a record has this id, even a deleted one. */
    has: async (id: string) => (await readShard(shardKey(name, id))).some(hasId(id)),

    /** Adds a record, or replaces the one with its id, and stamps it. */
    save: (record: Omit<T, 'updatedAt'> & Stamped) =>
      editOne({ id: record.id, next: (held) => ({ ...record, updatedAt: stampAfter(held) }) }),

    /** The record stays, marked as deleted, so that the delete reaches other devices. */
    delete: (id: string) =>
      editOne({
        id,
        next: (held) =>
          held && !held.deleted ? { ...held, deleted: true, updatedAt: stampAfter(held) } : held,
      }),

    /** Takes each record that beats the one held. After a failure it is safe to call again. */
    async merge(records: readonly T[], { origin = 'sync', onProgress }: MergeOptions = {}) {
      const shards = new Map<string, T[]>();
      await runJob(inSlices(records, (slice) => byShard(name, slice, shards)));
      const changed: T[] = [];
      let mergedCount = 0;
      try {
        for (const [key, shard] of shards) {
          const edits = shard.map((incoming): Edit<T> => ({
            id: incoming.id,
            next: (held) => (held ? mergeRecord(held, incoming) : incoming),
          }));
          changed.push(...(await editShard(key, edits)));
          if (changed.length >= LOG_BATCH) notify(changed.splice(0), origin);
          mergedCount += shard.length;
          onProgress?.(mergedCount);
        }
      } finally {
        if (changed.length > 0) notify(changed, origin);
      }
    },
  };
}
