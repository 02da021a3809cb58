import {
  blockClockSec,
  loadKgFor,
  loadStandardFactor,
  movementById,
  pacing,
  type Block,
  type Item,
  type Level,
  type LoadStandard,
  type Reference,
} from '@workout-timer/catalog';
import { levelFactor, paceOf, planSec, sumOf, totalAmount } from './formula';

/** Everything that `npm run calibrate` fits. */
export type PaceModel = typeof pacing & { paceOf: (item: Item) => number };

/** Paces are those of a block this long. Shorter ones go faster, longer ones slower. */
const PACE_BLOCK_SEC = 15 * 60;
/** The profile holds no bodyweight, so a bodyweight load assumes these. */
const BODYWEIGHT_KG: Record<LoadStandard, number> = { men: 80, women: 62 };
/** The rest taken after each set when a workout is untimed sets to failure. */
const MAX_SET_REST_SEC = 90;

/** The prediction under a given model. Calibration tries many; the product uses the fitted one. */
export function predictorOf(model: PaceModel, level: Level, loadStandard: LoadStandard) {
  /** 1 at the level's usual load. */
  function loadFactor(item: Item): number {
    const usual = movementById(item.movementId)?.loadRx;
    const kg = item.bodyweightMultiple
      ? item.bodyweightMultiple * BODYWEIGHT_KG[loadStandard]
      : loadKgFor(item, loadStandard);
    if (!usual || !kg) return 1;
    const menKg = kg / loadStandardFactor[loadStandard];
    // The level factor already holds much of the gap between this level's load and an
    // intermediate's, so the kilos inside that gap count for less.
    const gap = [usual[level], usual.intermediate];
    const inGapKg = Math.min(Math.max(menKg, Math.min(...gap)), Math.max(...gap));
    return (inGapKg / usual[level]) ** model.gapPower * (menKg / inGapKg) ** model.loadPower;
  }

  const maxSetReps = model.maxSetReps / levelFactor[level];

  /** A block's work at the 15-minute pace, apart from its holds, which nothing speeds or slows. */
  function effortSec(block: Block): number {
    return sumOf(block.items, (item) => {
      if (item.unit === 'seconds') return 0;
      const amount = item.maxReps ? maxSetReps * (block.rounds ?? 1) : totalAmount(block, item);
      return amount * model.paceOf(item) * levelFactor[level] * loadFactor(item);
    });
  }

  /** The time to get through a block's rounds without a clock, which need not be whole. */
  function workSec(block: Block): number {
    const holdSec = sumOf(block.items, (item) =>
      item.unit === 'seconds' ? totalAmount(block, item) : 0,
    );
    const effort = effortSec(block);
    const slowing = ((effort + holdSec) / PACE_BLOCK_SEC) ** (model.fatiguePower - 1);
    return effort * slowing + holdSec;
  }

  const recoverySec = (block: Block) =>
    sumOf(block.items, (item) => (item.maxReps ? MAX_SET_REST_SEC * (block.rounds ?? 1) : 0));

  /** The rounds that fill a block's clock time. Holds rule out a closed form, so it closes in. */
  function rounds(block: Block): number {
    const clockSec = blockClockSec(block);
    if (clockSec === undefined) return block.rounds ?? 1;
    let guess = 1;
    for (let step = 0; step < 4; step++) {
      guess *= (clockSec / workSec({ ...block, rounds: guess })) ** (1 / model.fatiguePower);
    }
    return guess;
  }

  const sec = (blocks: readonly Block[]) =>
    planSec(blocks, (block) => workSec(block) + recoverySec(block));

  /** The likely result in seconds, in rounds, or in the reps of the sets to failure. */
  function score(blocks: readonly Block[], measure: Reference['measure']): number {
    if (measure === 'sec') return sec(blocks);
    return sumOf(blocks, (block) => {
      const maxSets = block.items.filter((item) => item.maxReps).length;
      return rounds(block) * (measure === 'reps' ? maxSets * maxSetReps : 1);
    });
  }

  return { sec, rounds, score };
}

export const fittedModel: PaceModel = { ...pacing, paceOf };

/** The plain estimate corrected for load and for slowing as a block lengthens. */
export const predictSec = (
  blocks: readonly Block[],
  level: Level,
  loadStandard: LoadStandard = 'men',
): number => predictorOf(fittedModel, level, loadStandard).sec(blocks);

/** The rounds, with their fraction, that an athlete is likely to get in an AMRAP. */
export const predictRounds = (
  block: Block,
  level: Level,
  loadStandard: LoadStandard = 'men',
): number => predictorOf(fittedModel, level, loadStandard).rounds(block);
