import type { LogEntry } from '@workout-timer/catalog';
import { oldestFirst } from './order';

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

/** An entry whose flag was already right stays the same object. */
const withFlag = (entry: LogEntry, isPR: boolean) =>
  entry.isPR === isPR ? entry : { ...entry, isPR };

/** Marks the PRs among entries that are oldest first. */
export function replay(entries: readonly LogEntry[]): LogEntry[] {
  const bests = { rx: new Map<unknown, LogEntry>(), scaled: new Map<unknown, LogEntry>() };
  function isRecord(result: LogEntry) {
    const division = result.rx ? bests.rx : bests.scaled;
    const best = division.get(result.benchmarkId);
    if (best && !beats(result, best)) return false;
    division.set(result.benchmarkId, result);
    return best !== undefined;
  }
  return entries.map((entry) => withFlag(entry, isResult(entry) && isRecord(entry)));
}

/**
 * Sets `isPR` on each result that beats every earlier one of the same benchmark and RX flag. The
 * entries may come in any order, and keep it.
 */
export function markPersonalRecords(entries: readonly LogEntry[]): LogEntry[] {
  const inOrder = oldestFirst(entries);
  const marked = new Map(replay(inOrder).map((entry, index) => [inOrder[index], entry]));
  return entries.map((entry) => marked.get(entry) ?? withFlag(entry, false));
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
