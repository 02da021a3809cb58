import type { Block, WorkoutPlan } from '@workout-timer/catalog';
import { briefOf, movementIdsOf, type Brief, type PlanRequest } from './brief';
import { mayJoin, suits } from './cast';
import { deckOf, type Deck, type Wish } from './deck';
import { diceFrom } from './dice';
import { estimateSec, sumOf } from './estimate';
import { allDefined } from './lists';
import { messages } from './messages';
import { worksAny, type Move } from './move';
import { planOf, type PlanResult } from './plan';
import { movesFor, sizeCourse } from './race';
import { goesWith, spreadsTheWork } from './rules/company';
import type { BlockKind } from './rules/outlines';
import { raceRun, raceStations } from './rules/race';
import { bestDraft, type Attempt } from './search';
import { sizeParts } from './sizing';
import type { Part } from './sizing/part';

type SwapRequest = Pick<PlanRequest, 'profile' | 'history' | 'seed'> &
  Partial<Pick<PlanRequest, 'id' | 'createdAt'>> & { plan: WorkoutPlan; movementId: string };

/** Attempts that change nothing but the one line. */
const MINIMAL_ATTEMPTS = 6;

function kindOf({ format, rounds, repScheme, rotate, intervalSec = 60 }: Block): BlockKind {
  if (format === 'emom' && intervalSec > 60) return rotate ? 'spaced' : 'repeats';
  if (format !== 'forTime') return format;
  if (repScheme) return 'ladder';
  return rounds === 1 ? 'chipper' : 'rounds';
}

/** Reads a plan back into the parts it was sized from. */
function partsOf({ blocks, format }: WorkoutPlan, brief: Brief): Part[] {
  const secOf = (block: Block) => estimateSec([block], brief.level);
  const workOf = (block: Block) => JSON.stringify({ ...block, restAfterSec: 0 });
  const areCopies = new Set(blocks.map(workOf)).size === 1;
  const groups =
    format === 'tabata'
      ? [blocks]
      : blocks.slice(0, areCopies ? 1 : undefined).map((block) => [block]);
  // For Time blocks aim at the budget again, so that swap after swap does not drift from it.
  const racedSec = sumOf(blocks, (block) => (block.format === 'forTime' ? secOf(block) : 0));
  const stretch = 1 + (brief.budgetSec - estimateSec(blocks, brief.level)) / racedSec;

  return groups.flatMap((kept) =>
    kept.slice(0, 1).map((first) => ({
      kind: kindOf(first),
      moves: movementIdsOf(kept).flatMap((id) => brief.usable.get(id) ?? []),
      sec: secOf(first) * (first.format === 'forTime' ? stretch : 1),
      copies: areCopies ? blocks.length : 1,
      restAfterSec: first.restAfterSec,
      kept,
    })),
  );
}

/** Same pattern and target if there is one; failing that, anything that works the same parts. */
function likeMove(
  old: Move,
  others: readonly Move[],
  kinds: readonly BlockKind[],
  deck: Deck,
  attempt: Attempt,
) {
  const { brief, loose } = attempt;
  const isAllowed = (move: Move) =>
    move !== old &&
    kinds.every((kind) => suits(kind, move)) &&
    (brief.mode !== 'spin' || spreadsTheWork(move, others)) &&
    (move.pattern === old.pattern
      ? goesWith(move, others)
      : mayJoin(move, others, others.length + 1, brief));
  const keepsTarget = (move: Move) => brief.onTarget.has(move) || !brief.onTarget.has(old);
  const samePattern = (move: Move) => move.pattern === old.pattern;
  const isRelated = (move: Move) => samePattern(move) || worksAny(move, old.bodyParts);

  const isClosest = (move: Move) => samePattern(move) && keepsTarget(move);
  if (!loose) return deck.draw([isClosest, isRelated], isAllowed);
  // Otherwise a favourite that cannot be fitted would use up every attempt.
  const untried = (wish: Wish) => (move: Move) => wish(move) && !deck.wasDrawn(move);
  return deck.draw([untried(isClosest), untried(isRelated), isRelated], isAllowed);
}

function workoutWithout(
  old: Move,
  cast: readonly Move[],
  parts: readonly Part[],
  deck: Deck,
  attempt: Attempt,
) {
  const kinds = parts.filter((part) => part.moves.includes(old)).map((part) => part.kind);
  const others = cast.filter((move) => move !== old);
  const next = likeMove(old, others, kinds, deck, attempt);
  if (!next) return undefined;
  const isMinimal = attempt.number < MINIMAL_ATTEMPTS;
  const changed = parts.map((part) => ({
    ...part,
    moves: part.moves.map((move) => (move === old ? next : move)),
    kept: isMinimal || !(attempt.loose || part.moves.includes(old)) ? part.kept : undefined,
  }));
  return sizeParts(changed, attempt);
}

function raceWithout(old: Move, cast: readonly Move[], { blocks }: WorkoutPlan, attempt: Attempt) {
  const { brief, number } = attempt;
  const legs = blocks.map(({ items }) =>
    items.map(({ movementId, standInFor = movementId }) => {
      const stage = raceStations.find(({ id }) => id === standInFor) ?? raceRun;
      const moves = movesFor(stage, brief).filter((move) => !cast.includes(move));
      const move =
        movementId === old.id
          ? moves[Math.floor(number / 2) % moves.length]
          : brief.usable.get(movementId);
      return move && { stage, move };
    }),
  );
  if (!legs.every(allDefined)) return undefined;
  const course = {
    blocks: legs.map((block) => block.flatMap((leg) => leg ?? [])),
    restSec: blocks[0]?.restAfterSec ?? 0,
  };
  return sizeCourse(course, attempt);
}

/** Swaps one movement for a like one and refits the plan, changing as little else as it can. */
export function swapMovement({ plan, movementId, ...rest }: SwapRequest): PlanResult {
  const refuse = (message: string): PlanResult => ({ ok: false, message });
  if (plan.source === 'benchmark') return refuse(messages.fixedBenchmark);
  const ids = movementIdsOf(plan.blocks);
  if (!ids.includes(movementId)) return refuse(messages.notInPlan(movementId));

  const brief = briefOf({
    ...rest,
    id: rest.id ?? plan.id,
    createdAt: rest.createdAt ?? plan.createdAt,
    mode: plan.source,
    budgetMin: plan.budgetMin ?? Math.round(plan.estMin),
    bodyParts: plan.bodyParts,
    movementIds: plan.pickedMovementIds ?? ids,
    excludedEquipment: plan.excludedEquipment,
  });
  if (typeof brief === 'string') return refuse(brief);
  const cast = ids.map((id) => brief.usable.get(id));
  const old = brief.usable.get(movementId);
  if (!old || !allDefined(cast) || (plan.level ?? brief.level) !== brief.level)
    return refuse(messages.outgrown);

  const parts = partsOf(plan, brief);
  const dice = diceFrom(rest.seed);
  const deck = deckOf(brief.pool, dice);
  const draft = bestDraft(brief, dice, (attempt) =>
    plan.source === 'hyrox'
      ? raceWithout(old, cast, plan, attempt)
      : workoutWithout(old, cast, parts, deck, attempt),
  );
  if (!draft) return refuse(messages.noSwap(movementId));

  // A swapped pick hands its place to the new movement, so that Regenerate does not bring it back.
  const newcomers = draft.ids
    .filter((id) => !ids.includes(id))
    .flatMap((id) => brief.usable.get(id) ?? []);
  const picks = brief.picks.flatMap((pick) => (pick === old ? newcomers : pick));
  return { ok: true, plan: planOf({ ...draft, brief: { ...brief, picks } }) };
}
