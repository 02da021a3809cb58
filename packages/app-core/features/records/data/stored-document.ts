import type * as v from 'valibot';
import { createListeners, type Origin } from '../domain/listeners';
import { checkBeforeWrite, firstReadable } from '../domain/stored-value';
import { keyValue } from './key-value';
import { changeRecords, readRecords } from './storage';

export type StoredDocument<T> = ReturnType<typeof storedDocument<T>>;

/** One versioned, validated value under one key. Call it once per key, at module level. */
export function storedDocument<T>(key: string, schema: v.GenericSchema<unknown, T>) {
  const { subscribe, notify } = createListeners<[value: T | null, origin: Origin]>();

  /** Null if there is none, or none that can be read. */
  const read = async (): Promise<T | null> => (await readRecords(key, schema))[0] ?? null;

  /** Reads, changes and writes in one step. `change` returns its argument to write nothing. */
  async function update(change: (held: T | null) => T | null, origin: Origin = 'local') {
    let held: T | null = null;
    let next: T | null = null;
    await changeRecords(key, (stored) => {
      const readable = firstReadable(schema, stored);
      held = readable?.value ?? null;
      next = change(held);
      if (next === held) return stored;
      const setAside = stored.filter((record) => record !== readable?.found);
      return next === null ? setAside : [checkBeforeWrite(schema, next), ...setAside];
    });
    if (next !== held) notify(next, origin);
  }

  keyValue.onOtherTabWrite((written) => {
    if (written === key) void read().then((value) => notify(value, 'otherTab'));
  });

  return {
    key,
    read,
    update,
    write: (value: T) => update(() => value),
    remove: () => update(() => null),
    subscribe,
  };
}
