import { useMutation, useQuery } from '@tanstack/react-query';
import type { LogEntry } from '@workout-timer/catalog';
import {
  activityOf,
  applyToLog,
  buildLog,
  liveEntry,
  loadTrend,
  type Log,
} from '@workout-timer/logbook';
import { useDeferredValue } from 'react';
import { runJob } from '../../../lib/run-job';
import { logRepository } from '../data/log-repository';
import { liveQuery } from './live-query';

export type EntryDraft = Omit<LogEntry, 'updatedAt' | 'deleted' | 'isPR'>;

export const logQuery = liveQuery<Log>('log', {
  load: async () => runJob(buildLog(await logRepository.readAll())),
  follow: (update) =>
    logRepository.subscribe((changed) => update((log) => applyToLog(log, changed))),
});

const liveEntries = (log: Log) => log.entries;

/** Live entries, newest first, with `isPR` marked. */
export const useLog = () => useQuery({ ...logQuery, select: liveEntries });

/** Undefined while the log loads, and once the entry is deleted here or on another device. */
export const useEntry = (entryId: string) =>
  useQuery({ ...logQuery, select: (log) => liveEntry(log, entryId) }).data;

/** Follows the log between taps, so that a save does not wait for the screens behind it. */
const useSettledLog = () => useDeferredValue(useQuery(logQuery).data);

/** Most of a year of training. Older entries say little about today's workout. */
const RECENT_ENTRIES = 200;

export function useRecentEntries() {
  const log = useSettledLog();
  return log?.entries.slice(0, RECENT_ENTRIES);
}

export const useResultsByBenchmark = () => useSettledLog()?.byBenchmark;

/** The streak, this month's totals and the heatmap. */
export function useActivity(today: string) {
  const log = useSettledLog();
  return log && activityOf(log.calendar, today);
}

export const useLoadTrend = (movementId: string) =>
  useQuery({
    ...logQuery,
    select: (log) => loadTrend(log.byLoadedMovement.get(movementId) ?? [], movementId),
  });

/** Adds an entry, or replaces the one with its id. Resolves once it is on disk. */
export const useSaveEntry = () =>
  useMutation({
    mutationFn: (draft: EntryDraft) =>
      logRepository.save({ ...draft, isPR: false, deleted: false }),
  });

export const useDeleteEntry = () =>
  useMutation({ mutationFn: (entryId: string) => logRepository.delete(entryId) });
