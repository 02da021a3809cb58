import type { LogEntry } from '@workout-timer/catalog';

/** A finished, scored benchmark. A partial result neither earns a PR nor stands in the way of one. */
const isResult = (entry: LogEntry): boolean =>
  entry.benchmarkId !== undefined &&
  !entry.deleted &&
  !entry.partial &&
  (entry.scoreTimeSec ?? entry.scoreRounds ?? entry.scoreReps) !== undefined;

function beats(entry: LogEntry, best: LogEntry): boolean {
  if (entry.scoreTimeSec !== undefined && best.scoreTimeSec !== undefined) {
    return entry.scoreTimeSec < best.scoreTimeSec;
  }
  const moreRounds = (entry.scoreRounds ?? 0) - (best.scoreRounds ?? 0);
  const moreReps = (entry.scoreReps ?? 0) - (best.scoreReps ?? 0);
  return (moreRounds || moreReps) > 0;
}

/** Ids settle equal times, so that every device replays the log in the same order. */
export const oldestFirst = (entries: readonly LogEntry[]): LogEntry[] =>
  entries
    .map((entry) => ({ entry, atMs: Date.parse(entry.completedAt) }))
    .sort((a, b) => a.atMs - b.atMs || (a.entry.id < b.entry.id ? -1 : 1))
    .map(({ entry }) => entry);

/**
 * Sets `isPR` on each result that beats every earlier one of the same benchmark and RX flag. The
 * order is kept, and an entry whose flag was already right is returned as the same object.
 */
export function markPersonalRecords(entries: readonly LogEntry[]): LogEntry[] {
  const bests = new Map<string, LogEntry>();
  const records = new Set<LogEntry>();
  for (const entry of oldestFirst(entries.filter(isResult))) {
    const contest = `${entry.benchmarkId}:${entry.rx}`;
    const best = bests.get(contest);
    if (best && !beats(entry, best)) continue;
    if (best) records.add(entry);
    bests.set(contest, entry);
  }
  return entries.map((entry) =>
    entry.isPR === records.has(entry) ? entry : { ...entry, isPR: !entry.isPR },
  );
}

/** The best finished result of a benchmark. As on a leaderboard, any RX result outranks a scaled one. */
export function bestResult(
  entries: readonly LogEntry[],
  benchmarkId: string,
): LogEntry | undefined {
  const results = entries.filter((entry) => entry.benchmarkId === benchmarkId && isResult(entry));
  let best: LogEntry | undefined;
  for (const entry of oldestFirst(results)) {
    if (!best || (entry.rx === best.rx ? beats(entry, best) : entry.rx)) best = entry;
  }
  return best;
}
