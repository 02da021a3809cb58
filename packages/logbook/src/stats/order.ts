import type { LogEntry } from '@workout-timer/catalog';
import { finish, inSlices, type Job } from '../slices';

type Timed = { entry: LogEntry; atMs: number };

const timed = (entry: LogEntry): Timed => ({ entry, atMs: Date.parse(entry.completedAt) });

/** Ids settle equal times, so that every device replays the log in the same order. */
const byTime = (a: Timed, b: Timed) => a.atMs - b.atMs || (a.entry.id < b.entry.id ? -1 : 1);

/** The live entries, oldest first. */
export function* sortLive(entries: readonly LogEntry[]): Job<LogEntry[]> {
  const live: Timed[] = [];
  yield* inSlices(entries, (slice) =>
    live.push(...slice.filter((entry) => !entry.deleted).map(timed)),
  );
  return live.sort(byTime).map(({ entry }) => entry);
}

export const oldestFirst = (entries: readonly LogEntry[]) => finish(sortLive(entries));

/** Where `entry` is or belongs in a list that is newest first, by binary search. */
export function placeOf(entry: LogEntry, list: readonly LogEntry[]): number {
  const sought = timed(entry);
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (byTime(sought, timed(list[middle] ?? entry)) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}
