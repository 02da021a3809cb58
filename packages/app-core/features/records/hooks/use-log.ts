import { useMutation, useQuery } from '@tanstack/react-query';
import type { LogEntry } from '@workout-timer/catalog';
import { applyToLog, emptyLog, type Log } from '@workout-timer/logbook';
import { logRepository } from '../data/log-repository';
import { liveQuery } from './live-query';

export type EntryDraft = Omit<LogEntry, 'updatedAt' | 'deleted' | 'isPR'>;

export const logQuery = liveQuery<Log>('log', {
  load: async () => applyToLog(emptyLog, await logRepository.readAll()),
  follow: (update) =>
    logRepository.subscribe((changed) => update((log) => applyToLog(log, changed))),
});

const liveEntries = (log: Log) => log.entries;

/** Live entries, newest first, with `isPR` marked. */
export const useLog = () => useQuery({ ...logQuery, select: liveEntries });

/** Adds an entry, or replaces the one with its id. Resolves once it is on disk. */
export const useSaveEntry = () =>
  useMutation({
    mutationFn: (draft: EntryDraft) =>
      logRepository.save({ ...draft, isPR: false, deleted: false }),
  });

export const useDeleteEntry = () =>
  useMutation({ mutationFn: (entryId: string) => logRepository.delete(entryId) });
