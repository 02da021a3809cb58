import type * as v from 'valibot';
import { createQueue } from '../../../lib/queue';
import { StorageError } from '../domain/storage-error';
import { checkStored, pack, unpack, type StoredRecords } from '../domain/stored-value';
import { keyValue } from './key-value';
import { unreadableReport } from './unreadable-report';

/** The one queue. Reads join it too, so a read sees every write that was asked for before it. */
const enqueue = createQueue();

export const storedKeys = () => enqueue(() => keyValue.keys());

/** The readable records under a key. The rest is reported. */
export function readRecords<T>(key: string, schema: v.GenericSchema<unknown, T>): Promise<T[]> {
  return enqueue(async () => {
    const text = await keyValue.get(key).catch((error: unknown) => {
      unreadableReport.replace(key, [{ key, reason: 'unavailable' }]);
      throw error;
    });
    const { records, unreadable } = checkStored(key, text, schema);
    unreadableReport.replace(key, unreadable);
    return records;
  });
}

/**
 * Replaces the records under a key in a single write; `change` returns its argument to write
 * nothing. Rejects with a StorageError, and the key then holds what it held before.
 */
export async function changeRecords(
  key: string,
  change: (stored: StoredRecords) => StoredRecords,
): Promise<void> {
  const changeText = (text: string | undefined) => {
    const before = unpack(text);
    if (before === 'newer') throw new StorageError('newer');
    const after = change(before);
    return after === before ? text : pack(after);
  };
  try {
    await enqueue(() => keyValue.update(key, changeText));
  } catch (error) {
    throw error instanceof StorageError ? error : new StorageError('failed', error);
  }
}
