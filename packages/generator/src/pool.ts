import type { Level, LogEntry } from '@workout-timer/catalog';
import type { Move } from './move';
import { KIT_APPEAL, standByAppeal, standBys } from './rules/menu';

export type Candidate = { move: Move; weight: number };

const DAY_MS = 86_400_000;
const RECENT_DAYS = 3;
/** What is left of a movement's appeal when the athlete has just done it, or just turned it down. */
const STALE_APPEAL = 0.02;

export function recentMovementIds(history: readonly LogEntry[], now: string): Set<string> {
  const sinceMs = Date.parse(now) - RECENT_DAYS * DAY_MS;
  // Comparing text skips years of entries unparsed. A day's slack allows for any time zone.
  const tooOld = new Date(sinceMs - DAY_MS).toJSON();
  const recent = history.filter(
    ({ completedAt, deleted }) =>
      completedAt >= tooOld && !deleted && Date.parse(completedAt) >= sinceMs,
  );
  const ids = new Set<string>();
  for (const { planSnapshot } of recent) {
    for (const { items } of planSnapshot.blocks) for (const item of items) ids.add(item.movementId);
  }
  return ids;
}

/** The movements that may come up unasked, each weighted by how much a coach would want it. */
export function poolOf(
  usable: ReadonlyMap<string, Move>,
  level: Level,
  isStale: (id: string) => boolean,
): Candidate[] {
  const isOnOffer = (id: string) => Boolean(usable.get(id)?.appeal);
  const weightOf = (move: Move) =>
    move.appeal *
    (move.equipment.length > 0 || move.skill ? KIT_APPEAL : 1) *
    (standBys[move.id]?.some(isOnOffer) ? standByAppeal[level] : 1) *
    (isStale(move.id) ? STALE_APPEAL : 1);
  return [...usable.values()]
    .filter((move) => move.appeal > 0)
    .map((move) => ({ move, weight: weightOf(move) }));
}
