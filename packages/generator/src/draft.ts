import type { Block } from '@workout-timer/catalog';
import { expectedAmount, isWithinCaps } from './allowance';
import { movementIdsOf, type Brief } from './brief';
import { estimateSec, itemSec, sumOf } from './estimate';
import type { Move } from './move';
import { BUDGET_TOLERANCE, MAX_REST_SHARE } from './rules/numbers';
import { raceRun } from './rules/race';

/** A sized plan, with the figures that a coach judges it by. */
export type Draft = {
  blocks: readonly Block[];
  brief: Brief;
  sec: number;
  ids: readonly string[];
  /** The share of the working time spent on what passes the test. */
  shareOf: (test: (move: Move, standInFor?: string) => boolean) => number;
};

export function draftOf(blocks: readonly Block[], brief: Brief): Draft {
  const { level, usable } = brief;
  const work = blocks.flatMap((block) =>
    block.items.map((item) => ({
      item,
      move: usable.get(item.movementId),
      sec: itemSec(item, level, expectedAmount(block, item, level)),
    })),
  );
  const workSec = sumOf(work, ({ sec }) => sec);
  return {
    blocks,
    brief,
    sec: estimateSec(blocks, level),
    ids: movementIdsOf(blocks),
    shareOf: (test) =>
      sumOf(work, ({ item, move, sec }) => (move && test(move, item.standInFor) ? sec : 0)) /
      workSec,
  };
}

export const targetShare = ({ shareOf, brief }: Draft) =>
  shareOf((move) => brief.onTarget.has(move));

/** Whether a Body Part plan gives the chosen parts no clear majority of its work. */
export const missesTarget = (draft: Draft): boolean =>
  draft.brief.mode === 'bodyPart' && targetShare(draft) <= 0.52;

/** Whether a Hyrox session hands some legs to other work although the athlete can run. */
export const mixesRunning = ({ ids, blocks }: Draft): boolean =>
  ids.includes(raceRun.id) &&
  blocks.some(({ items }) => items.some((item) => item.standInFor === raceRun.id));

export const missOf = ({ sec, brief }: Draft) => Math.abs(sec / brief.budgetSec - 1);

/** The hard rules that choosing and sizing aim for but cannot promise. */
export function isSound(draft: Draft): boolean {
  const { blocks, brief, sec, ids } = draft;
  const restSec = sumOf(blocks, (block) => block.restAfterSec);
  return (
    ids.length >= 2 &&
    (brief.mode !== 'bodyPart' || targetShare(draft) > 0) &&
    // A hair inside, so that no rounding of the minutes can tip it over.
    missOf(draft) < BUDGET_TOLERANCE - 0.002 &&
    restSec <= Math.min(sec, brief.budgetSec) * MAX_REST_SHARE &&
    isWithinCaps(blocks, brief.level)
  );
}
