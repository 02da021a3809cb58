import type { Dice } from './dice';
import { countWhere, sortedBy } from './lists';
import { isCyclic, type Move } from './move';
import { MAX_REST_SHARE, restsSec } from './rules/numbers';
import type { Outline } from './rules/outlines';
import type { Attempt } from './search';
import type { Part } from './sizing/part';

/** Cyclic work leads, and movements of one pattern sit as far apart as they can. */
function inBoardOrder(moves: readonly Move[], dice: Dice): Move[] {
  const shuffled = dice.shuffle(moves);
  const grouped = sortedBy(shuffled, (move) => {
    const alike = countWhere(moves, (other) => other.pattern === move.pattern);
    const firstAlike = shuffled.findIndex((other) => other.pattern === move.pattern);
    return -100 * alike + (isCyclic(move) ? -10 : firstAlike);
  });
  // Dealing to every other place, then to the gaps, parts each group.
  const half = Math.ceil(moves.length / 2);
  return sortedBy(grouped, (move) => {
    const index = grouped.indexOf(move);
    return index < half ? 2 * index : 2 * (index - half) + 1;
  });
}

/** Hands out `count` moves at a time, least used first, so that every one gets a block. */
function dealerOf(moves: readonly Move[], count: number, dice: Dice): () => Move[] {
  const dealt: Move[] = [];
  return () => {
    const timesDealt = (move: Move) => countWhere(dealt, (other) => other === move);
    const hand = sortedBy(dice.shuffle(moves), timesDealt).slice(0, count);
    dealt.push(...hand);
    return hand;
  };
}

/** The rests between `blockCount` blocks that stay within their share of the plan, shortest first. */
export const restChoicesSec = (blockCount: number, budgetSec: number): number[] =>
  restsSec.filter((sec) => sec * (blockCount - 1) <= budgetSec * MAX_REST_SHARE);

function restSecFor(blockCount: number, { brief, dice }: Attempt): number {
  if (blockCount === 1) return 0;
  // About a minute of rest for every three to six of work.
  const wanted = (brief.budgetSec / blockCount) * dice.between(0.15, 0.33);
  const choices = restChoicesSec(blockCount, brief.budgetSec);
  return sortedBy(choices, (sec) => Math.abs(sec - wanted))[0] ?? 0;
}

/** Spreads the cast over the outline's blocks and shares out the time. */
export function layOut(outline: Outline, cast: readonly Move[], attempt: Attempt): Part[] {
  const { brief, dice } = attempt;
  const { blocks, copies = 1 } = outline;
  const blockCount = blocks.length * copies;
  const restAfterSec = restSecFor(blockCount, attempt);
  const sec = (brief.budgetSec - restAfterSec * (blockCount - 1)) / blockCount;

  const cyclic = cast.filter(isCyclic);
  const others = cast.filter((move) => !isCyclic(move));
  const cyclicEach = Math.max(Math.ceil(cyclic.length / blocks.length), 2 - others.length);
  const othersEach = Math.max(Math.ceil(others.length / blocks.length), cyclic.length > 0 ? 2 : 3);
  const dealers = [dealerOf(cyclic, cyclicEach, dice), dealerOf(others, othersEach, dice)];

  return blocks.map((kind) => {
    const moves = inBoardOrder(
      dealers.flatMap((deal) => deal()),
      dice,
    );
    return { kind, moves, sec, copies, restAfterSec };
  });
}
