export const DAYS_IN_WEEK = 7;
export const ROW_HEIGHT = 20;
export const CELL_GAP = 4;

/** For a day with no workout, one, two, and three or more. */
export const shades = [
  { label: '0', tone: 'raised', opacity: 1 },
  { label: '1', tone: 'rest', opacity: 0.45 },
  { label: '2', tone: 'rest', opacity: 0.72 },
  { label: '3+', tone: 'rest', opacity: 1 },
] as const;

export const shadeOf = (count: number) => shades[count] ?? shades[3];
