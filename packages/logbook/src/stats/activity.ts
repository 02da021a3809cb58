import type { LogEntry } from '@workout-timer/catalog';
import { millisecondsInDay } from 'date-fns/constants';
import { localDayOf, shiftDay } from './days';

const HEATMAP_DAYS = 84;

export type HeatmapDay = { day: string; count: number };
export type MonthStats = {
  workouts: number;
  minutes: number;
  /** Absent in a month without workouts. */
  rxPercent?: number;
};

function countByDay(entries: readonly LogEntry[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const entry of entries) {
    if (entry.deleted) continue;
    const day = localDayOf(entry);
    counts.set(day, (counts.get(day) ?? 0) + 1);
  }
  return counts;
}

/** Consecutive calendar days with a workout. A `today` without one is still open, and breaks nothing. */
export function currentStreak(entries: readonly LogEntry[], today: string): number {
  // A bare date parses as UTC, where every day is equally long.
  const todayMs = Date.parse(today);
  const daysAgo = (day: string) => (todayMs - Date.parse(day)) / millisecondsInDay;
  const trained = new Set(
    entries.filter((entry) => !entry.deleted).map((entry) => daysAgo(localDayOf(entry))),
  );
  const latest = trained.has(0) ? 0 : 1;
  let streak = 0;
  while (trained.has(latest + streak)) streak += 1;
  return streak;
}

/** The twelve weeks that end with `today`, oldest day first. */
export function heatmapDays(entries: readonly LogEntry[], today: string): HeatmapDay[] {
  const firstDay = shiftDay(today, 1 - HEATMAP_DAYS);
  const counts = countByDay(entries.filter((entry) => localDayOf(entry) >= firstDay));
  return Array.from({ length: HEATMAP_DAYS }, (_, index) => {
    const day = shiftDay(firstDay, index);
    return { day, count: counts.get(day) ?? 0 };
  });
}

const secondsSpent = (entry: LogEntry): number =>
  entry.durationSec ?? entry.scoreTimeSec ?? entry.planSnapshot.estMin * 60;

/** Totals for the calendar month that `today` falls in. */
export function monthStats(entries: readonly LogEntry[], today: string): MonthStats {
  const month = today.slice(0, 'YYYY-MM'.length);
  const done = entries.filter((entry) => !entry.deleted && localDayOf(entry).startsWith(month));
  if (done.length === 0) return { workouts: 0, minutes: 0 };
  return {
    workouts: done.length,
    minutes: Math.round(done.reduce((sum, entry) => sum + secondsSpent(entry), 0) / 60),
    rxPercent: Math.round((100 * done.filter((entry) => entry.rx).length) / done.length),
  };
}
