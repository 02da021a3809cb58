import type { Dice } from './dice';
import { sumOf } from './estimate';
import { countWhere, sortedBy } from './lists';
import { isCyclic, type Move } from './move';
import { MAX_REST_SHARE, restsSec } from './rules/numbers';
import type { Outline } from './rules/outlines';
import type { Attempt } from './search';
import type { Part } from './sizing/part';

/** A fifth of an hour, and a tenth of half an hour. */
const REST_SHARE_PER_SEC = 0.2 / 3600;

/** Cyclic work leads, and movements of one pattern sit as far apart as they can. */
function inBoardOrder(moves: readonly Move[], dice: Dice): Move[] {
  const shuffled = dice.shuffle(moves);
  const grouped = sortedBy(shuffled, (move) => {
    const alike = countWhere(moves, (other) => other.pattern === move.pattern);
    const firstAlike = shuffled.findIndex((other) => other.pattern === move.pattern);
    return firstAlike - alike * moves.length;
  });
  // Dealing to every other place, then to the gaps, parts each group.
  const half = Math.ceil(moves.length / 2);
  const ring = sortedBy(grouped, (move) => {
    const index = grouped.indexOf(move);
    return index < half ? 2 * index : 2 * (index - half) + 1;
  });
  const lead = Math.max(0, ring.findIndex(isCyclic));
  return [...ring.slice(lead), ...ring.slice(0, lead)];
}

/** Hands out `count` moves at a time: the least used, in company that they have not had yet. */
function dealerOf(moves: readonly Move[], count: number, dice: Dice): () => readonly Move[] {
  if (count >= moves.length) return () => moves;
  const shuffled = dice.shuffle(moves);
  const hands: Move[][] = [];
  return () => {
    const hand: Move[] = [];
    const wear = (move: Move) =>
      sumOf(hands, (past) =>
        past.includes(move) ? 1 + countWhere(hand, (other) => past.includes(other)) / count : 0,
      );
    while (hand.length < count) {
      const rest = shuffled.filter((move) => !hand.includes(move));
      hand.push(...sortedBy(rest, wear).slice(0, 1));
    }
    hands.push(hand);
    return hand;
  };
}

/** The rests between `blockCount` blocks that stay within their share of the plan, shortest first. */
export const restChoicesSec = (blockCount: number, budgetSec: number): number[] =>
  restsSec.filter((sec) => sec * (blockCount - 1) <= budgetSec * MAX_REST_SHARE);

/** The longer the plan and the newer the athlete, the more of it is rest. */
function restSecFor(blockCount: number, { brief, dice, loose }: Attempt): number {
  if (blockCount === 1) return 0;
  const usualShare = brief.budgetSec * REST_SHARE_PER_SEC + (brief.level === 'novice' ? 0.04 : 0);
  const share = loose ? MAX_REST_SHARE : usualShare * dice.between(0.8, 1.25);
  const wantedSec = (brief.budgetSec * share) / (blockCount - 1);
  const choices = restChoicesSec(blockCount, brief.budgetSec);
  return sortedBy(choices, (sec) => Math.abs(sec - wantedSec))[0] ?? 0;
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
