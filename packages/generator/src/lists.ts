/** Lowest key first. Each key is worked out once, so it may be a roll of the dice. */
export const sortedBy = <T>(values: readonly T[], keyOf: (value: T) => number): T[] =>
  values
    .map((value) => ({ value, key: keyOf(value) }))
    .sort((a, b) => a.key - b.key)
    .map(({ value }) => value);

export const countWhere = <T>(values: readonly T[], holds: (value: T) => boolean): number =>
  values.filter(holds).length;

export const unique = <T>(values: readonly T[]): T[] => [...new Set(values)];

export const allDefined = <T>(values: (T | undefined)[]): values is T[] =>
  !values.includes(undefined);

export const repeated = <T>(count: number, valueAt: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => valueAt(index));
