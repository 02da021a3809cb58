import { carryReps, limits, type Block, type LogEntry } from '@workout-timer/catalog';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { localDayOf } from '../stats/days';

/** Athletes count a part of a run or a hold in different ways, so only plain reps can be carried. */
const countsPlainReps = (block: Block): boolean =>
  block.items.every(({ unit }) => unit === 'reps' || unit === 'calories');

/** With 30 reps to a round, 5 + 40 is 6 + 10. PRs compare rounds first, so it must be stored so. */
export function carrySurplusReps(entry: LogEntry): LogEntry {
  const { planSnapshot, scoreRounds, scoreReps = 0 } = entry;
  if (scoreRounds === undefined || !planSnapshot.blocks.every(countsPlainReps)) return entry;
  const { rounds, reps } = carryReps(planSnapshot.blocks, { rounds: scoreRounds, reps: scoreReps });
  const isCarried = rounds > scoreRounds && rounds <= limits.count.max;
  return isCarried ? { ...entry, scoreRounds: rounds, scoreReps: reps } : entry;
}

/** `completedAt` moves with the day, because it orders the log and decides which result came first. */
export function moveToDay(entry: LogEntry, day: string, now: Date): LogEntry {
  const days = differenceInCalendarDays(parseISO(day), parseISO(localDayOf(entry)));
  if (days === 0) return entry;
  const moved = addDays(parseISO(entry.completedAt), days);
  return { ...entry, localDate: day, completedAt: (moved < now ? moved : now).toISOString() };
}
