import * as v from 'valibot';

export const levels = ['novice', 'intermediate', 'advanced'] as const;
export const units = ['reps', 'seconds', 'meters', 'calories'] as const;
export const weightUnits = ['kg', 'lb'] as const;
export const loadStandards = ['men', 'women'] as const;

export type Level = (typeof levels)[number];
export type Unit = (typeof units)[number];
export type WeightUnit = (typeof weightUnits)[number];
export type LoadStandard = (typeof loadStandards)[number];
export type ByLevel<T> = Readonly<Record<Level, T>>;

/** The range of every number an athlete can enter. Forms and stored records share it. */
export const limits = {
  budgetMin: { min: 5, max: 60 },
  timeSec: { min: 1, max: 86_400 },
  count: { min: 0, max: 9_999 },
  loadKg: { min: 0, max: 500 },
  notesLength: 500,
  pickedMovements: 6,
} as const;

/** Counts code points, so that an emoji does not use up two characters. */
export const textLength = (text: string): number => [...text].length;

export const wholeNumberIn = ({ min, max }: { min: number; max: number }) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

export const idSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(128));
export const quantitySchema = v.pipe(v.number(), v.finite(), v.minValue(0));
export const loadKgSchema = v.pipe(
  v.number(),
  v.minValue(limits.loadKg.min),
  v.maxValue(limits.loadKg.max),
);

/** The pattern alone admits forms that `Date` cannot read, such as a "+01" offset. */
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((timestamp) => !Number.isNaN(Date.parse(timestamp))),
);

/** `Date.UTC` rolls 31 February over into March. */
function isRealDay(day: string): boolean {
  const [year = 0, month = 0, date = 0] = day.split('-').map(Number);
  return date <= 28 || new Date(Date.UTC(year, month - 1, date)).getUTCDate() === date;
}

/** A calendar day, YYYY-MM-DD. */
export const daySchema = v.pipe(v.string(), v.isoDate(), v.check(isRealDay));
