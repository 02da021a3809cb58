import type { LogEntry } from '@workout-timer/catalog';
import { inSlices, type Job } from '../slices';
import { calendarKeys, type Calendar } from '../stats/activity';
import { reindex, type EntryIndex, type IndexChange } from '../stats/entry-index';
import { oldestFirst, placeOf, sortLive } from '../stats/order';
import { replay } from '../stats/personal-records';

type Indexes = {
  calendar: Calendar;
  byBenchmark: EntryIndex<string>;
  /** By each movement that an entry holds a load for. */
  byLoadedMovement: EntryIndex<string>;
  /** Not by the whole id, since each change copies an index's keys. */
  byIdEnding: EntryIndex<string>;
};

export type Log = Indexes & {
  /** Live entries, newest first. `isPR` is marked, here and in the indexes. */
  entries: LogEntry[];
  deleted: LogEntry[];
};

/** The most entries to apply to a log at once, if the screen is to keep answering. */
export const LOG_BATCH = 250;

const endingOf = (id: string) => id.slice(-2);
const benchmarkKeys = ({ benchmarkId }: LogEntry) => (benchmarkId ? [benchmarkId] : []);
const loadedMovements = ({ loads = [] }: LogEntry) => loads.map((load) => load.movementId);

const indexesAfter = (indexes: Indexes, change: IndexChange): Indexes => ({
  calendar: reindex(indexes.calendar, calendarKeys, change),
  byBenchmark: reindex(indexes.byBenchmark, benchmarkKeys, change),
  byLoadedMovement: reindex(indexes.byLoadedMovement, loadedMovements, change),
  byIdEnding: reindex(indexes.byIdEnding, ({ id }) => [endingOf(id)], change),
});

/** The log of stored entries, which come in any order. */
export function* buildLog(stored: readonly LogEntry[]): Job<Log> {
  const live = replay(yield* sortLive(stored));
  let indexes: Indexes = {
    calendar: new Map(),
    byBenchmark: new Map(),
    byLoadedMovement: new Map(),
    byIdEnding: new Map(),
  };
  const index = (added: LogEntry[]) => (indexes = indexesAfter(indexes, { removed: [], added }));
  yield* inSlices(live, index, LOG_BATCH);
  const deleted = stored.filter((entry) => entry.deleted);
  return { ...indexes, entries: live.reverse(), deleted };
}

export const liveEntry = (log: Log, id: string): LogEntry | undefined =>
  log.byIdEnding.get(endingOf(id))?.find((entry) => entry.id === id);

/**
 * The log after `changed` were added or replaced their earlier versions. Of the other entries it
 * replays only the results of the same benchmarks, whose PRs may have moved.
 */
export function applyToLog(log: Log, changed: readonly LogEntry[]): Log {
  const changedIds = new Set(changed.map((entry) => entry.id));
  const isKept = (entry: LogEntry) => !changedIds.has(entry.id);
  const heldFor = (list: readonly LogEntry[]) => list.flatMap(({ id }) => liveEntry(log, id) ?? []);

  const replaced = heldFor(changed);
  const benchmarkIds = new Set([...replaced, ...changed].flatMap(benchmarkKeys));
  const rivals = new Set(
    [...benchmarkIds].flatMap((id) => log.byBenchmark.get(id) ?? []).filter(isKept),
  );
  const added = replay(oldestFirst([...rivals, ...changed])).filter((entry) => !rivals.has(entry));
  const removed = [...replaced, ...heldFor(added.filter(isKept))];

  const entries = [...log.entries];
  for (const entry of removed) entries.splice(placeOf(entry, entries), 1);
  for (const entry of added) entries.splice(placeOf(entry, entries), 0, entry);
  return {
    ...indexesAfter(log, { removed, added }),
    entries,
    deleted: [...log.deleted.filter(isKept), ...changed.filter((entry) => entry.deleted)],
  };
}
