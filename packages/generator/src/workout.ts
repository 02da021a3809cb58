import type { Brief } from './brief';
import { castFor, suits } from './cast';
import type { Dice } from './dice';
import { layOut } from './layout';
import type { Draft } from './review';
import { lastResort, outlines, type Outline } from './rules/outlines';
import { bestDraft, type Attempt } from './search';
import { sizeParts } from './sizing';

/** Without a few tries each, the outlines that are easiest to fill would crowd out the rest. */
const TRIES_PER_OUTLINE = 3;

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

const build = (outline: Outline, attempt: Attempt) =>
  sizeParts(layOut(outline, castFor(outline, attempt), attempt), attempt);

/** Spin, Body Part and Movement: choose an outline, cast it, lay it out and size it. */
export function draftWorkout(brief: Brief, dice: Dice): Draft | undefined {
  const choices = outlinesFor(brief);
  let untried = choices;
  let outline: Outline | undefined;

  const draft = bestDraft(brief, dice, (attempt) => {
    if (attempt.number % TRIES_PER_OUTLINE === 0 || attempt.loose) {
      outline = dice.draw(untried);
      untried = untried.length > 1 ? untried.filter((other) => other !== outline) : choices;
    }
    return outline && build(outline, attempt);
  });
  return (
    draft ?? bestDraft(brief, dice, (attempt) => build(lastResort, { ...attempt, loose: true }))
  );
}
