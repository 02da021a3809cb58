import type { Block } from '@workout-timer/catalog';
import type { Brief } from './brief';
import type { Dice } from './dice';
import { draftOf, isSound, type Draft } from './draft';
import { faultsOf } from './review';

export type Attempt = {
  brief: Brief;
  dice: Dice;
  /** Counts from 0. */
  number: number;
  /** Set ranges give way, because the earlier attempts found nothing good. */
  loose: boolean;
};

/** The search is bounded, which is what keeps a plan inside half a frame. */
const ATTEMPTS = { strict: 10, toImprove: 13, toFindAny: 26 };
/** The faults that are put up with at first, and how many more after each attempt. */
const PATIENCE = { first: 0.2, perAttempt: 0.045 };

/** Drafts plans until one is good enough, and otherwise gives the sound one with the fewest faults. */
export function bestDraft(
  brief: Brief,
  dice: Dice,
  propose: (attempt: Attempt) => readonly Block[] | undefined,
  attemptsToImprove = ATTEMPTS.toImprove,
): Draft | undefined {
  let best: Draft | undefined;
  let fewestFaults = Infinity;
  for (let number = 0; number < (best ? attemptsToImprove : ATTEMPTS.toFindAny); number++) {
    const blocks = propose({ brief, dice, number, loose: number >= ATTEMPTS.strict });
    const draft = blocks && draftOf(blocks, brief);
    const faults = draft && isSound(draft) ? faultsOf(draft) : Infinity;
    if (faults < fewestFaults) [best, fewestFaults] = [draft, faults];
    if (fewestFaults <= PATIENCE.first + PATIENCE.perAttempt * number) break;
  }
  return best;
}
