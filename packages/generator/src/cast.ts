import { limits } from '@workout-timer/catalog';
import { allowanceOf } from './allowance';
import type { Brief } from './brief';
import type { Deck, Wish } from './deck';
import { sumOf } from './estimate';
import { countWhere } from './lists';
import { isCyclic, usesKit, worksAny, type Move } from './move';
import { SMALL_POOL } from './pool';
import { goesWith, makesACouplet, mostOfAPattern, spreadsTheWork } from './rules/company';
import { LONG_PLAN_MIN, MAX_MOVEMENT_SHARE, MAX_MOVEMENTS } from './rules/numbers';
import { lastResort, workPerSec, type BlockKind, type Outline } from './rules/outlines';
import type { Attempt } from './search';

/** Six picks are already past the usual limit, and may need cyclic work beside them. */
const MAX_WITH_SIX_PICKS = 8;
/** Rests take about this much off a plan of several blocks. */
const WORKING_SHARE = 0.82;
/** The work that an outline needs is a rough figure, so only a clear shortfall rules a cast out. */
const HOPELESS_SHORTFALL = 0.2;

/** Across this much work, cyclic work goes from a possibility to a certainty. */
const CYCLIC_FROM_SEC = [600, 1700] as const;

/** Of a long budget: what its cyclic movement should be able to fill before reaching its cap. */
const LEAST_CYCLIC_SHARE = 1 / 6;

export const isLong = (brief: Brief): boolean => brief.budgetSec > LONG_PLAN_MIN * 60;

/** Whether a kind of block can hold the movement at all. */
export function suits(kind: BlockKind, move: Move): boolean {
  if (kind === 'tabata') return move.suitsTabata;
  if (kind === 'emom') return move.suitsMinute;
  if (kind === 'ladder')
    return (move.unit === 'reps' || move.unit === 'calories') && move.set[0] < 20;
  return true;
}

/** Whether a movement may join the others, unasked, in a plan of `size` movements. */
export function mayJoin(move: Move, others: readonly Move[], size: number, brief: Brief): boolean {
  // Two of a pattern can be kept apart among four, and a chosen body part asks for them.
  const mayRepeat = (isCyclic(move) && size >= 4) || brief.onTarget.has(move);
  const samePattern = countWhere(others, (other) => other.pattern === move.pattern);
  return (
    (samePattern === 0 || (mayRepeat && samePattern < (mostOfAPattern[move.pattern] ?? 2))) &&
    (brief.mode !== 'spin' || spreadsTheWork(move, others)) &&
    (size > 2 || brief.mode === 'bodyPart' || makesACouplet(move, others)) &&
    goesWith(move, others)
  );
}

/** The seconds of capped work that each second of the outline uses up. */
export function workRate({ blocks, copies = 1 }: Outline): number {
  const working = blocks.length * copies > 1 ? WORKING_SHARE : 1;
  return (working * sumOf(blocks, (kind) => workPerSec[kind])) / blocks.length;
}

/** The seconds of work that the cast cannot supply within its caps. */
function shortfallSec(cast: readonly Move[], workSec: number): number {
  const claims = cast.map((move) => ({ move, weight: 1 }));
  const supplied = sumOf(claims, (claim) =>
    Math.min(allowanceOf(claim, claims) * claim.move.unitSec, workSec * MAX_MOVEMENT_SHARE),
  );
  return workSec - supplied;
}

type Progress = { cast: readonly Move[]; size: number; shortSec: number; cyclicWanted: number };

/** What the next movement should be, most pressing first. The first that can be met is. */
function wishesOf({ cast, size, shortSec, cyclicWanted }: Progress, brief: Brief): Wish[] {
  const placesLeft = Math.max(1, size - cast.length);
  const missedParts = brief.bodyParts.filter(
    (part) => !cast.some((move) => worksAny(move, [part])),
  );
  const isOnTarget: Wish = (move) => brief.onTarget.has(move);
  const needsTarget =
    brief.mode === 'bodyPart' && countWhere(cast, isOnTarget) < Math.max(2, size - 1);
  const isShort = shortSec > 0 && (placesLeft === 1 || isLong(brief));
  // Early places need not carry their full share, since a later one can be cyclic work.
  const shareSec = (shortSec / placesLeft) * (placesLeft > 2 ? 0.6 : 1);
  const takenCaps = cast.flatMap((move) => move.caps);
  const lasts: Wish = ({ mostSec, caps }) =>
    mostSec >= shareSec && !caps.some((cap) => takenCaps.includes(cap));

  const hasRoomForCyclic = isLong(brief) || size > missedParts.length;
  const needsCyclic = hasRoomForCyclic && countWhere(cast, isCyclic) < cyclicWanted;
  const carriesThePlan: Wish = (move) =>
    isCyclic(move) && move.mostSec >= brief.budgetSec * LEAST_CYCLIC_SHARE;

  const wishes: [isWanted: boolean, wish: Wish][] = [
    [needsCyclic && isLong(brief), carriesThePlan],
    [needsCyclic, isCyclic],
    [missedParts.length > 0, (move) => worksAny(move, missedParts)],
    [needsTarget && isShort, (move) => isOnTarget(move) && lasts(move)],
    [needsTarget && !(isShort && placesLeft === 1), isOnTarget],
    [!cast.some(usesKit) && brief.picks.length < 2, usesKit],
    [isShort, lasts],
    [true, () => true],
  ];
  return wishes.filter(([isWanted]) => isWanted).map(([, wish]) => wish);
}

/** How many movements to start with, and how many there may be if their caps fall short. */
function sizesOf({ blocks, movements }: Outline, { brief, dice, loose }: Attempt) {
  const picks = brief.picks.length;
  if (picks < 2 || blocks.includes('tabata')) {
    // Few bodyweight triplets can fill a quarter of an hour, so the same ones would keep coming.
    const needsMore = brief.usable.size < SMALL_POOL && brief.budgetSec > 15 * 60;
    const size = needsMore
      ? movements[1]
      : Math.max(dice.whole(...movements), brief.bodyParts.length);
    return { size: Math.min(size, movements[1]), most: movements[1] };
  }
  const most = picks === limits.pickedMovements ? MAX_WITH_SIX_PICKS : MAX_MOVEMENTS;
  return { size: Math.min(most, picks + (loose ? dice.whole(0, 2) : 0)), most };
}

function cyclicCountFor(outline: Outline, size: number, { brief, dice }: Attempt): number {
  // One station in five is too little of a long EMOM, and it cannot grow past its minute.
  if (isLong(brief)) return brief.mode === 'spin' && outline.blocks.join() === 'emom' ? 2 : 1;
  const workSec = workRate(outline) * brief.budgetSec;
  return size > 2 && workSec > dice.between(...CYCLIC_FROM_SEC) ? 1 : 0;
}

/** A plan's movements: the picks, then what a coach would add. None if they cannot fill the time. */
export function castFor(outline: Outline, deck: Deck, attempt: Attempt): Move[] | undefined {
  const { brief } = attempt;
  const { size, most } = sizesOf(outline, attempt);
  const workSec = workRate(outline) * brief.budgetSec;
  const cyclicWanted = cyclicCountFor(outline, size, attempt);
  const cast = [...brief.picks];
  // Regenerate keeps at most half of the movements.
  const isFresh: Wish = ({ id }) =>
    !brief.previousIds.has(id) ||
    attempt.loose ||
    2 * (1 + countWhere(cast, (move) => brief.previousIds.has(move.id))) <=
      Math.min(size, brief.previousIds.size);
  const isAllowed: Wish = (move) =>
    isFresh(move) &&
    outline.blocks.every((kind) => suits(kind, move)) &&
    mayJoin(move, cast, Math.max(size, cast.length + 1), brief);

  while (cast.length < most) {
    const shortSec = shortfallSec(cast, workSec);
    if (cast.length >= size && shortSec <= 0) break;
    const wishes = wishesOf({ cast, size, shortSec, cyclicWanted }, brief);
    const next = deck.draw(wishes, isAllowed);
    if (!next) break;
    cast.push(next);
  }
  const isHopeless = shortfallSec(cast, workSec) > workSec * HOPELESS_SHORTFALL;
  return isHopeless && outline !== lastResort ? undefined : cast;
}
