import type { JournalEntry, LogEntry } from '@workout-timer/catalog';
import { localDayOf } from './days';

export type LoadPoint = { day: string; loadKg: number };

/** A row per load, in the order given. A row shares its entry's `updatedAt` and `deleted`. */
export function journalOf(entries: readonly LogEntry[]): JournalEntry[] {
  const rows: JournalEntry[] = [];
  for (const { id: logEntryId, loads = [], completedAt: date, updatedAt, deleted } of entries) {
    for (const { movementId, loadKg } of loads) {
      const id = `${logEntryId}:${movementId}`;
      rows.push({ id, movementId, loadKg, logEntryId, date, updatedAt, deleted });
    }
  }
  return rows;
}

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
