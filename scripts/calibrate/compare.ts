import { levels, type Block, type Level, type Reference } from '@workout-timer/catalog';
import { predictorOf, type PaceModel } from '@workout-timer/generator';

type Referenced = Pick<Reference, 'measure' | 'given'> & { blocks: readonly Block[] };
export type Band = readonly [number, number];

/** The share by which a prediction may miss its reference. */
export const TOLERANCE = 0.1;

export const clampTo = (value: number, [low, high]: Band): number =>
  Math.min(Math.max(value, low), high);

/** The score that a model expects, in the reference's own measure. */
export const predictedScore = (
  model: PaceModel,
  { blocks, measure }: Referenced,
  level: Level,
): number => predictorOf(model, level, 'men').score(blocks, measure);

/** A prediction beside each figure that the source gives. `miss` is 0 inside a band, 0.1 at 10% over. */
export function compare(model: PaceModel, reference: Referenced) {
  return levels.flatMap((level) => {
    const band = reference.given[level];
    if (!band) return [];
    const predicted = predictedScore(model, reference, level);
    return { level, band, predicted, miss: predicted / clampTo(predicted, band) - 1 };
  });
}
