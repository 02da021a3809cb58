import type { LogEntry } from '@workout-timer/catalog';
import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** The calendar day of a moment in this device's time zone, as YYYY-MM-DD. */
export const dayOf = (moment: Date | number): string =>
  formatISO(moment, { representation: 'date' });

export const shiftDay = (day: string, days: number): string => dayOf(addDays(parseISO(day), days));

/** Days since 1970. A bare date parses as UTC, where every day is equally long. */
export const dayNumberOf = (day: string): number => Date.parse(day) / millisecondsInDay;

export const dayText = (dayNumber: number): string =>
  new Date(dayNumber * millisecondsInDay).toISOString().slice(0, 10);

/**
 * The calendar day where a workout was done. Without `localDate`, a timestamp with an offset still
 * names that day; one in UTC does not, so this device's time zone stands in.
 */
export function localDayOf({ localDate, completedAt }: LogEntry): string {
  if (localDate) return localDate;
  return completedAt.endsWith('Z') ? dayOf(parseISO(completedAt)) : completedAt.slice(0, 10);
}
