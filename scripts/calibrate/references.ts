import type { ByLevel, Level, Reference } from '@workout-timer/catalog';
import { predictorOf, type PaceModel } from '@workout-timer/generator';
import { clampTo, compare, predictedScore, TOLERANCE, type Band } from './compare';
import type { Evidence, ReferenceRow } from './evidence';

const byLevel = (valueOf: (level: Level) => number): ByLevel<number> => ({
  novice: valueOf('novice'),
  intermediate: valueOf('intermediate'),
  advanced: valueOf('advanced'),
});

/**
 * The source's figure where it has one; otherwise the model's, kept inside the guide band and the
 * usual spread between levels. A guide band that the model misses by over 10% is not trusted.
 */
export function referenceOf(
  model: PaceModel,
  row: ReferenceRow,
  spread: Evidence['spread'],
): Reference {
  const { measure, given, blocks } = row;
  const isModelled =
    row.evidence === 'guide' && compare(model, row).some(({ miss }) => Math.abs(miss) > TOLERANCE);
  const predicted = (level: Level) => predictedScore(model, row, level);
  const scale = measure === 'rounds' ? 10 : 1;
  /** Rounds the band inward, so that the rounded figure still lies in it. */
  const within = (value: number, [low, high]: Band) =>
    clampTo(Math.round(value * scale), [Math.ceil(low * scale), Math.floor(high * scale)]) / scale;

  const intermediate = within(
    predicted('intermediate'),
    isModelled ? [0, Infinity] : given.intermediate,
  );
  const typical = byLevel((level) => {
    if (level === 'intermediate') return intermediate;
    const [low, high] = spread[level];
    const usual: Band =
      measure === 'sec'
        ? [intermediate * low, intermediate * high]
        : [intermediate / high, intermediate / low];
    return within(predicted(level), given[level] ?? usual);
  });

  return {
    evidence: isModelled ? 'modelled' : row.evidence,
    measure,
    given,
    typical,
    sec:
      measure === 'sec'
        ? typical
        : byLevel((level) => Math.round(predictorOf(model, level, 'men').sec(blocks))),
  };
}
