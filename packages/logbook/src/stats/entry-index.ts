import type { LogEntry } from '@workout-timer/catalog';

/** Live entries under their keys, in no order, so that a screen reads only those that it shows. */
export type EntryIndex<Key> = ReadonlyMap<Key, readonly LogEntry[]>;

export type IndexChange = { removed: readonly LogEntry[]; added: readonly LogEntry[] };

/** The index after a change. The one given is left as it was. */
export function reindex<Key>(
  index: EntryIndex<Key>,
  keysOf: (entry: LogEntry) => Key[],
  { removed, added }: IndexChange,
): EntryIndex<Key> {
  const removedIds = new Set(removed.map(({ id }) => id));
  const touched = new Map<Key, LogEntry[]>();
  // Without `localDate`, a change of time zone may have moved an entry's day since it was filed.
  const areKeysFixed = removed.every(({ localDate }) => localDate);
  for (const key of areKeysFixed ? new Set(removed.flatMap(keysOf)) : index.keys()) {
    touched.set(key, index.get(key)?.filter(({ id }) => !removedIds.has(id)) ?? []);
  }
  for (const entry of added) {
    for (const key of keysOf(entry)) {
      const list = touched.get(key) ?? index.get(key)?.slice() ?? [];
      list.push(entry);
      touched.set(key, list);
    }
  }
  const next = new Map(index);
  touched.forEach((list, key) => next.set(key, list));
  return next;
}
