import type { Level, LogEntry } from '@workout-timer/catalog';
import { usesKit, type Move } from './move';
import { FILLER, KIT_APPEAL, MAIN_PART_APPEAL, standByAppeal, standBys } from './rules/menu';

export type Candidate = { move: Move; weight: number; isStandBy: boolean };

const DAY_MS = 86_400_000;
const RECENT_DAYS = 3;
/** About what there is with no equipment. */
export const SMALL_POOL = 30;
/** What is left of a movement's appeal when the athlete has just done it, or just turned it down. */
const STALE_APPEAL = 0.02;

export function recentMovementIds(history: readonly LogEntry[], now: string): Set<string> {
  const sinceMs = Date.parse(now) - RECENT_DAYS * DAY_MS;
  // Comparing text skips years of entries unparsed. A day's slack allows for any time zone.
  const tooOld = new Date(sinceMs - DAY_MS).toJSON();
  const recent = history
    .filter((entry) => entry.completedAt >= tooOld)
    .filter(({ completedAt, deleted }) => !deleted && Date.parse(completedAt) >= sinceMs);
  const ids = new Set<string>();
  for (const { planSnapshot } of recent) {
    for (const { items } of planSnapshot.blocks) for (const item of items) ids.add(item.movementId);
  }
  return ids;
}

type Taste = { level: Level; bodyParts: readonly string[]; staleIds: ReadonlySet<string> };

/** The movements that may come up unasked, each weighted by how much a coach would want it. */
export function poolOf(usable: ReadonlyMap<string, Move>, taste: Taste): Candidate[] {
  const isOnOffer = (id: string) => Boolean(usable.get(id)?.appeal);

  function candidateOf(move: Move): Candidate {
    const isStandBy = standBys[move.id]?.some(isOnOffer) ?? false;
    const weight =
      // With few movements to choose from, favourites would soon be all there is.
      (usable.size < SMALL_POOL ? Math.sqrt(move.appeal) : move.appeal) *
      (usesKit(move) || move.skill ? KIT_APPEAL : 1) *
      (taste.bodyParts.includes(move.bodyParts[0] ?? '') ? MAIN_PART_APPEAL : 1) *
      (isStandBy ? standByAppeal[taste.level] : 1) *
      (taste.staleIds.has(move.id) ? STALE_APPEAL : 1);
    return { move, weight, isStandBy };
  }

  return [...usable.values()]
    .map(candidateOf)
    .filter(({ move, weight, isStandBy }) => weight > 0 && !(isStandBy && move.id === FILLER));
}
