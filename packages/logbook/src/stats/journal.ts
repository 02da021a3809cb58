import type { JournalEntry, LogEntry } from '@workout-timer/catalog';
import { localDayOf } from './days';

export type LoadPoint = { day: string; loadKg: number };

/** A row per load, in the order given. A row shares its entry's `updatedAt` and `deleted`. */
export const journalOf = (entries: readonly LogEntry[]): JournalEntry[] =>
  entries.flatMap(({ id, loads = [], completedAt, updatedAt, deleted }) =>
    loads.map(({ movementId, loadKg }) => ({
      id: `${id}:${movementId}`,
      movementId,
      loadKg,
      logEntryId: id,
      date: completedAt,
      updatedAt,
      deleted,
    })),
  );

/** The heaviest load of each day on which a movement was loaded, oldest day first. */
export function loadTrend(entries: readonly LogEntry[], movementId: string): LoadPoint[] {
  const heaviest = new Map<string, number>();
  for (const entry of entries) {
    const load = entry.loads?.find((lifted) => lifted.movementId === movementId);
    if (!load || entry.deleted) continue;
    const day = localDayOf(entry);
    heaviest.set(day, Math.max(load.loadKg, heaviest.get(day) ?? 0));
  }
  return [...heaviest]
    .map(([day, loadKg]) => ({ day, loadKg }))
    .sort((a, b) => (a.day < b.day ? -1 : 1));
}
