import type { LogEntry } from '@workout-timer/catalog';
import { dayNumberOf, dayText, localDayOf } from './days';
import { reindex, type EntryIndex } from './entry-index';

const HEATMAP_DAYS = 84;

export type HeatmapDay = { day: string; count: number };
type MonthStats = {
  workouts: number;
  minutes: number;
  /** Absent in a month without workouts. */
  rxPercent?: number;
};

/** Live entries by the `dayNumberOf` their local day. */
export type Calendar = EntryIndex<number>;

export const calendarKeys = (entry: LogEntry) => [dayNumberOf(localDayOf(entry))];

const entriesOn = (calendar: Calendar, day: number) => calendar.get(day) ?? [];

/** Consecutive calendar days with a workout. A `today` without one is still open, and breaks nothing. */
function streakOf(calendar: Calendar, today: string): number {
  const trained = (day: number) => entriesOn(calendar, day).length > 0;
  const open = dayNumberOf(today);
  const latest = trained(open) ? open : open - 1;
  let streak = 0;
  while (trained(latest - streak)) streak += 1;
  return streak;
}

/** The streak of entries in any order. */
export function currentStreak(entries: readonly LogEntry[], today: string): number {
  const added = entries.filter((entry) => !entry.deleted);
  return streakOf(reindex(new Map(), calendarKeys, { removed: [], added }), today);
}

const daysFrom = (first: number, length: number) =>
  Array.from({ length }, (_, index) => first + index);

/** The twelve weeks that end with `today`, oldest day first. */
const heatmapOf = (calendar: Calendar, today: string): HeatmapDay[] =>
  daysFrom(dayNumberOf(today) + 1 - HEATMAP_DAYS, HEATMAP_DAYS).map((day) => ({
    day: dayText(day),
    count: entriesOn(calendar, day).length,
  }));

const secondsSpent = (entry: LogEntry): number =>
  entry.durationSec ?? entry.scoreTimeSec ?? entry.planSnapshot.estMin * 60;

/** Totals for the calendar month that `today` falls in. */
function monthOf(calendar: Calendar, today: string): MonthStats {
  const month = today.slice(0, 'YYYY-MM'.length);
  const done = daysFrom(dayNumberOf(`${month}-01`), 31)
    .filter((day) => dayText(day).startsWith(month))
    .flatMap((day) => entriesOn(calendar, day));
  if (done.length === 0) return { workouts: 0, minutes: 0 };
  return {
    workouts: done.length,
    minutes: Math.round(done.reduce((sum, entry) => sum + secondsSpent(entry), 0) / 60),
    rxPercent: Math.round((100 * done.filter((entry) => entry.rx).length) / done.length),
  };
}

/** What the Log shows above its list. It reads only the days that it counts. */
export const activityOf = (calendar: Calendar, today: string) => ({
  streak: streakOf(calendar, today),
  month: monthOf(calendar, today),
  heatmap: heatmapOf(calendar, today),
});
