import { movementById } from './movements';
import type { Implement, Movement } from './movements/types';
import type { Item, Level, LoadStandard, WeightUnit } from './records';

const KG_PER_LB = 0.45359237;

type Weight = Readonly<Record<WeightUnit, number>>;

/** Implements sold in fixed sizes. Gyms call each size by both names, though they differ a little. */
const sizes = {
  kettlebell: [
    { kg: 8, lb: 18 },
    { kg: 12, lb: 26 },
    { kg: 16, lb: 35 },
    { kg: 20, lb: 44 },
    { kg: 24, lb: 53 },
    { kg: 32, lb: 70 },
  ],
  wallBall: [
    { kg: 4, lb: 10 },
    { kg: 6, lb: 14 },
    { kg: 9, lb: 20 },
  ],
  slamBall: [
    { kg: 4, lb: 10 },
    { kg: 6, lb: 15 },
    { kg: 9, lb: 20 },
    { kg: 14, lb: 30 },
  ],
} satisfies Partial<Record<Implement, Weight[]>>;

/** Implements that go up in even steps. */
const steps: Record<Exclude<Implement, keyof typeof sizes>, Weight> = {
  barbell: { kg: 2.5, lb: 5 },
  dumbbell: { kg: 2.5, lb: 5 },
  sandbag: { kg: 5, lb: 10 },
  sled: { kg: 5, lb: 10 },
};

const emptyBar: Record<LoadStandard, Weight> = {
  men: { kg: 20, lb: 45 },
  women: { kg: 15, lb: 35 },
};

/** A load standard as a share of the men's load. */
export const loadStandardFactor: Record<LoadStandard, number> = { men: 1, women: 0.7 };

const roundTo = (value: number, decimals: number) =>
  Math.round(value * 10 ** decimals) / 10 ** decimals;
const convert = (kg: number, unit: WeightUnit) => (unit === 'kg' ? kg : kg / KG_PER_LB);
const hasSizes = (implement: Implement): implement is keyof typeof sizes => implement in sizes;

/** Two decimals of a kilogram are enough for any tenth of a pound to read back as typed. */
export const toKg = (value: number, unit: WeightUnit): number =>
  roundTo(unit === 'kg' ? value : value * KG_PER_LB, 2);

export const fromKg = (kg: number, unit: WeightUnit): number =>
  roundTo(convert(kg, unit), unit === 'kg' ? 2 : 1);

/** A load that the athlete recorded. Prescribed loads read through `boardLoad`. */
export const formatLoad = (kg: number, unit: WeightUnit): string => `${fromKg(kg, unit)} ${unit}`;

const nearestSize = (choices: readonly Weight[], kg: number): Weight =>
  choices.reduce((best, size) => (Math.abs(size.kg - kg) < Math.abs(best.kg - kg) ? size : best));

/** The closest weight to `kg` that exists in a gym that counts in `unit`. */
export function existingLoadKg(
  kg: number,
  implement: Implement,
  loadStandard: LoadStandard,
  unit: WeightUnit,
): number {
  if (hasSizes(implement)) return toKg(nearestSize(sizes[implement], kg)[unit], unit);
  const step = steps[implement][unit];
  const lightest = implement === 'barbell' ? emptyBar[loadStandard][unit] : step;
  return toKg(Math.max(lightest, Math.round(convert(kg, unit) / step) * step), unit);
}

/** Per implement; undefined for an unloaded movement. */
export function prescribedLoadKg(
  { loadRx, implement }: Movement,
  level: Level,
  loadStandard: LoadStandard,
  weightUnit: WeightUnit,
): number | undefined {
  if (!loadRx || !implement) return undefined;
  return existingLoadKg(
    loadRx[level] * loadStandardFactor[loadStandard],
    implement,
    loadStandard,
    weightUnit,
  );
}

/** The number a coach writes for a prescribed load: 95 lb is 43 kg, and a 32 kg bell is 70 lb. */
export function boardLoad(kg: number, unit: WeightUnit, movementId?: string): number {
  const implement = movementId === undefined ? undefined : movementById(movementId)?.implement;
  const size =
    implement && hasSizes(implement)
      ? sizes[implement].find((size) => size.kg === kg || toKg(size.lb, 'lb') === kg)
      : undefined;
  if (size) return size[unit];
  const isWholeOrHalfKg = unit === 'kg' && Number.isInteger(kg * 2);
  return isWholeOrHalfKg ? kg : Math.round(convert(kg, unit));
}

/** Only a benchmark carries two loads; any other item already holds the athlete's own. */
export const loadKgFor = (
  item: Pick<Item, 'loadKg' | 'womenLoadKg'>,
  loadStandard: LoadStandard,
): number | undefined =>
  loadStandard === 'women' ? (item.womenLoadKg ?? item.loadKg) : item.loadKg;
