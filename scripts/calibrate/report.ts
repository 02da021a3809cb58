import { benchmarkById, formatDuration, type Reference } from '@workout-timer/catalog';
import type { PaceModel } from '@workout-timer/generator';
import { compare, TOLERANCE } from './compare';
import type { ReferenceRow } from './evidence';

export const percent = (share: number): string => `${(share * 100).toFixed(1)}%`;

const scoreText = (value: number, measure: Reference['measure']) =>
  measure === 'sec' ? formatDuration(value) : `${Number(value.toFixed(1))} ${measure}`;

const comparisons = (model: PaceModel, rows: readonly ReferenceRow[]) =>
  rows.flatMap((row) => compare(model, row).map((comparison) => ({ ...row, ...comparison })));

/** A Markdown table of every reference, with misses past the tolerance in bold. */
export function referenceTable(model: PaceModel, rows: readonly ReferenceRow[]): string {
  const lines = comparisons(model, rows).map(
    ({ id, level, evidence, measure, band, predicted, miss }) => {
      const source = [...new Set(band)].map((value) => scoreText(value, measure)).join(' to ');
      const missText = Math.abs(miss) > TOLERANCE ? `**${percent(miss)}**` : percent(miss);
      return `| ${benchmarkById(id)?.name} | ${level} | ${evidence} | ${source} | ${scoreText(predicted, measure)} | ${missText} |`;
    },
  );
  return [
    '| Benchmark | Level | Evidence | Source | Predicted | Miss |',
    '|-|-|-|-|-|-|',
    ...lines,
  ].join('\n');
}

/** "23 of 23": how many references a model gets within the tolerance. */
export function hitCount(model: PaceModel, rows: readonly ReferenceRow[]): string {
  const all = comparisons(model, rows);
  return `${all.filter(({ miss }) => Math.abs(miss) <= TOLERANCE).length} of ${all.length}`;
}
