import { boardLoad } from '../loads';
import { movementById, movementName } from '../movements';
import type { Item, LoadStandard, WeightUnit } from '../records';
import { formatDuration } from './numbers';

/** Without a load standard, a benchmark shows both published figures: "95/65 lb". */
export type TextOptions = { weightUnit: WeightUnit; loadStandard?: LoadStandard };

export const METERS_PER_MILE = 1609;

const fractions: Record<number, string> = { 0.75: '¾ ', 1: '', 1.5: '1½ × ' };

export function pluralName(movementId: string): string {
  const movement = movementById(movementId);
  return movement?.plural ?? movementName(movementId) + (movement?.unit === 'reps' ? 's' : '');
}

/** "12 Thrusters", "400 m Run", "0:45 Plank". */
export function workText({ movementId, unit, maxReps }: Item, amount: number): string {
  if (maxReps) return `Max ${pluralName(movementId)}`;
  const name = movementName(movementId);
  switch (unit) {
    case 'reps':
      return `${amount} ${amount === 1 ? name : pluralName(movementId)}`;
    case 'seconds':
      return `${formatDuration(amount)} ${name}`;
    case 'meters':
      return amount === METERS_PER_MILE ? `1 mile ${name}` : `${amount} m ${name}`;
    case 'calories':
      return `${amount} cal ${name}`;
  }
}

function figures(pair: Record<LoadStandard, number>, standard: LoadStandard | undefined): string {
  if (standard) return String(pair[standard]);
  return pair.men === pair.women ? String(pair.men) : `${pair.men}/${pair.women}`;
}

export function weightText(
  {
    loadKg,
    womenLoadKg = loadKg,
    movementId,
  }: { loadKg: number; womenLoadKg?: number; movementId?: string },
  { weightUnit, loadStandard }: TextOptions,
): string {
  const men = boardLoad(loadKg, weightUnit, movementId);
  const women = boardLoad(womenLoadKg, weightUnit, movementId);
  return `${figures({ men, women }, loadStandard)} ${weightUnit}`;
}

function loadText(item: Item, options: TextOptions): string | undefined {
  const { movementId, loadKg, womenLoadKg, bodyweightMultiple: multiple } = item;
  if (multiple !== undefined) return `${fractions[multiple] ?? `${multiple} × `}bodyweight`;
  if (loadKg === undefined) return undefined;
  const count = item.implements ?? (movementById(movementId)?.paired ? 2 : 1);
  return (count === 2 ? '2 × ' : '') + weightText({ loadKg, womenLoadKg, movementId }, options);
}

/** What follows the movement on its line: load, height and qualifiers. */
export function itemDetails(item: Item, options: TextOptions): string[] {
  const { height, detail, standInFor } = item;
  return [
    loadText(item, options),
    height && `${figures(height, options.loadStandard)} ${height.unit}`,
    detail,
    standInFor && `in place of ${movementName(standInFor).toLowerCase()}`,
  ].filter((part): part is string => Boolean(part));
}

/** One whiteboard line: "12 Thrusters · 95 lb". */
export const describeItem = (item: Item, options: TextOptions, amount = item.amount): string =>
  [workText(item, amount), ...itemDetails(item, options)].join(' · ');
