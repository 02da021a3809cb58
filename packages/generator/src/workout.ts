import type { Block } from '@workout-timer/catalog';
import type { Brief } from './brief';
import { castFor, isLong, suits, workRate } from './cast';
import { deckOf, type Deck } from './deck';
import type { Dice } from './dice';
import { estimateSec } from './estimate';
import { layOut, restChoicesSec } from './layout';
import type { Draft } from './draft';
import { lastResort, outlines, type Outline } from './rules/outlines';
import { bestDraft, type Attempt } from './search';
import { sizeParts, withRestAfter } from './sizing';

/** Without a few tries each, the outlines that are easiest to fill would crowd out the rest. */
const TRIES_PER_OUTLINE = 4;
/** Long outlines fail mostly for want of volume, which another try will not find. */
const TRIES_PER_LONG_OUTLINE = 2;

function outlinesFor({ request: { budgetMin }, picks }: Brief): Outline[] {
  return outlines.filter(
    ({ minutes: [min, max], blocks, movements, picks: fewestPicks = 0 }) =>
      budgetMin >= min &&
      budgetMin <= max &&
      picks.length >= fewestPicks &&
      (!blocks.includes('tabata') || picks.length <= movements[1]) &&
      picks.every((pick) => blocks.every((kind) => suits(kind, pick))),
  );
}

/** Clock blocks come in whole minutes, so only their rests can close the gap to the budget. */
function withFittedRests(blocks: Block[], { budgetSec, level }: Brief): Block[] {
  const isAdjustable = ({ format }: Block) => format === 'amrap' || format === 'emom';
  if (blocks.length === 1 || !blocks.every(isAdjustable)) return blocks;
  const versions = restChoicesSec(blocks.length, budgetSec).map((restAfterSec) =>
    withRestAfter(
      blocks.map((block) => ({ ...block, restAfterSec })),
      0,
    ),
  );
  return (
    versions.filter((each) => estimateSec(each, level) <= budgetSec).at(-1) ?? versions[0] ?? blocks
  );
}

function build(outline: Outline, deck: Deck, attempt: Attempt): Block[] | undefined {
  const cast = castFor(outline, deck, attempt);
  const blocks = cast && sizeParts(layOut(outline, cast, attempt), attempt);
  return blocks && withFittedRests(blocks, attempt.brief);
}

/** Spin, Body Part and Movement: choose an outline, cast it, lay it out and size it. */
export function draftWorkout(brief: Brief, dice: Dice): Draft | undefined {
  const deck = deckOf(brief.pool, dice);
  const choices = outlinesFor(brief);
  // By the time that set ranges give way, what is usually lacking is volume.
  const lightFirst = choices.map((each) => ({
    ...each,
    weight: each.weight / workRate(each) ** 3,
  }));
  const tries = isLong(brief) ? TRIES_PER_LONG_OUTLINE : TRIES_PER_OUTLINE;
  let untried = choices;
  let outline: Outline | undefined;

  const draft = bestDraft(brief, dice, (attempt) => {
    if (attempt.loose) {
      outline = dice.draw(lightFirst);
    } else if (attempt.number % tries === 0) {
      outline = dice.draw(untried);
      untried = untried.length > 1 ? untried.filter((other) => other !== outline) : choices;
    }
    return outline && build(outline, deck, attempt);
  });
  return (
    draft ??
    bestDraft(brief, dice, (attempt) => build(lastResort, deck, { ...attempt, loose: true }), 0)
  );
}
