import { limits } from '@workout-timer/catalog';
import { allowanceOf } from './allowance';
import { hitsChosenPart, type Brief } from './brief';
import type { Dice } from './dice';
import { sumOf } from './estimate';
import { countWhere } from './lists';
import { isCyclic, type Move } from './move';
import { goesWith, spreadsTheWork } from './rules/company';
import { LONG_PLAN_MIN, MAX_MOVEMENT_SHARE, MAX_MOVEMENTS } from './rules/numbers';
import { workPerSec, type BlockKind, type Outline } from './rules/outlines';
import type { Attempt } from './search';

type Wish = (move: Move) => boolean;

/** Six picks are already past the usual limit, and may need cyclic work beside them. */
const MAX_WITH_SIX_PICKS = 8;
/** Rests take about this much off a plan of several blocks. */
const WORKING_SHARE = 0.82;

export const isLong = (brief: Brief): boolean => brief.budgetSec > LONG_PLAN_MIN * 60;

/** Whether a kind of block can hold the movement at all. */
export function suits(kind: BlockKind, move: Move): boolean {
  if (kind === 'tabata') return move.suitsTabata;
  if (kind === 'ladder')
    return (move.unit === 'reps' || move.unit === 'calories') && move.set[0] < 20;
  return true;
}

/** Whether a movement may join the others, unasked, in a plan of `size` movements. */
export function mayJoin(move: Move, others: readonly Move[], size: number, brief: Brief): boolean {
  // Two of a pattern can be kept apart among four, and a chosen body part asks for them.
  const mayRepeat = (isCyclic(move) && size >= 4) || hitsChosenPart(move, brief);
  const samePattern = countWhere(others, (other) => other.pattern === move.pattern);
  return (
    (samePattern === 0 || (mayRepeat && samePattern < (move.pattern === 'core' ? 3 : 2))) &&
    (brief.mode !== 'spin' || spreadsTheWork(move, others)) &&
    goesWith(move, others)
  );
}

export function drawMove(
  { pool }: Brief,
  dice: Dice,
  wish: Wish,
  isAllowed: Wish,
): Move | undefined {
  let left = pool.filter(({ move }) => wish(move));
  // Testing only what is drawn is far cheaper than testing the whole pool.
  for (let drawn = dice.draw(left); drawn; drawn = dice.draw(left)) {
    if (isAllowed(drawn.move)) return drawn.move;
    left = left.filter((candidate) => candidate !== drawn);
  }
  return undefined;
}

function workSecOf({ blocks, copies = 1 }: Outline, brief: Brief): number {
  const clockSec = brief.budgetSec * (blocks.length * copies > 1 ? WORKING_SHARE : 1);
  return (clockSec * sumOf(blocks, (kind) => workPerSec[kind])) / blocks.length;
}

/** The seconds of work that the cast cannot supply within its caps. */
function shortfallSec(cast: readonly Move[], workSec: number): number {
  const claims = cast.map((move) => ({ move, weight: 1 }));
  const supplied = sumOf(claims, (claim) =>
    Math.min(allowanceOf(claim, claims) * claim.move.unitSec, workSec * MAX_MOVEMENT_SHARE),
  );
  return workSec - supplied;
}

/** What the cast still lacks, most pressing first. */
function wishesOf(cast: readonly Move[], size: number, shortSec: number, brief: Brief): Wish[] {
  const placesLeft = Math.max(1, size - cast.length);
  const missedPart = brief.bodyParts.filter(
    (part) => !cast.some((move) => hitsChosenPart(move, { bodyParts: [part] })),
  );
  const onTarget = countWhere(cast, (move) => hitsChosenPart(move, brief));
  const lasts: Wish = (move) =>
    move.caps.every((cap) => cap.most * move.unitSec >= shortSec / placesLeft);
  const wishes: [boolean, Wish][] = [
    [
      missedPart.length > 0 && placesLeft > 1,
      (move) => hitsChosenPart(move, { bodyParts: missedPart }),
    ],
    [isLong(brief) && !cast.some(isCyclic), isCyclic],
    [shortSec > 0 && placesLeft === 1, (move) => lasts(move) && hitsChosenPart(move, brief)],
    [shortSec > 0 && placesLeft === 1, lasts],
    [brief.mode === 'bodyPart' && onTarget <= size / 2, (move) => hitsChosenPart(move, brief)],
    [shortSec > 0 && placesLeft === 2, lasts],
    [cast.every((move) => move.equipment.length === 0), (move) => move.equipment.length > 0],
    [true, () => true],
  ];
  return wishes.filter(([isWanted]) => isWanted).map(([, wish]) => wish);
}

/** How many movements to start with, and how many there may be if their caps fall short. */
function sizesOf({ blocks, movements }: Outline, { brief, dice, loose }: Attempt) {
  const picks = brief.picks.length;
  if (picks < 2 || blocks.includes('tabata')) {
    return { size: dice.whole(...movements), most: movements[1] };
  }
  const most = picks === limits.pickedMovements ? MAX_WITH_SIX_PICKS : MAX_MOVEMENTS;
  return { size: Math.min(most, picks + (loose ? dice.whole(0, 2) : 0)), most };
}

/** Chooses a plan's movements: the picks, then what a coach would add. */
export function castFor(outline: Outline, attempt: Attempt): Move[] {
  const { brief, dice } = attempt;
  const { size, most } = sizesOf(outline, attempt);
  const workSec = workSecOf(outline, brief);
  const cast = [...brief.picks];
  const isAllowed: Wish = (move) =>
    outline.blocks.every((kind) => suits(kind, move)) &&
    mayJoin(move, cast, Math.max(size, cast.length + 1), brief);

  while (cast.length < most) {
    const shortSec = shortfallSec(cast, workSec);
    if (cast.length >= size && shortSec <= 0) break;
    let next: Move | undefined;
    for (const wish of wishesOf(cast, size, shortSec, brief)) {
      next ??= drawMove(brief, dice, wish, isAllowed);
    }
    if (!next) break;
    cast.push(next);
  }
  return cast;
}
