import type { ByLevel, Movement } from '@workout-timer/catalog';

// prettier-ignore
const reps = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12, 14, 15, 16, 18, 20, 21, 25, 30, 35, 40, 45, 50, 60, 75, 80, 100];
const evenReps = [2, 4, 6, 8, 10, 12, 14, 16, 18, 20, 24, 30, 40, 50, 60, 80, 100];
const quickReps = [10, 15, 20, 25, 30, 35, 40, 45, 50, 60, 75, 80, 100];
const seconds = [10, 15, 20, 25, 30, 35, 40, 45, 60, 90, 120, 150, 180, 240, 300, 360];
const floorMeters = [5, 10, 15, 20, 25, 30, 40, 50, 60, 80, 100];
const runMeters = [100, 200, 300, 400, 500, 600, 700, 800, 1000, 1200, 1600, 2000];
const ergMeters = [50, 100, 150, 200, 250, 300, 350, 400, 500, 600, 750, 1000, 1500, 2000];

const ownAmounts: Record<string, readonly number[]> = {
  'jumping-jack': quickReps,
  'single-under': quickReps,
  'double-under': quickReps,
  run: runMeters,
  'backward-run': runMeters,
  row: ergMeters,
  'ski-erg': ergMeters,
  'farmers-carry': [20, 25, 30, 40, 50, 60, 75, 100, 150, 200, 300, 400],
  // Half on each side.
  'side-plank': [20, 30, 40, 60, 90, 120],
};

/** The amounts a coach writes for a movement, smallest first. */
export function boardAmounts({ id, unit, alternating }: Movement): readonly number[] {
  const byUnit = {
    reps: alternating ? evenReps : reps,
    calories: reps,
    meters: floorMeters,
    seconds,
  };
  return ownAmounts[id] ?? byUnit[unit];
}

export const ladders: readonly (readonly number[])[] = [
  [9, 7, 5],
  [12, 9, 6],
  [15, 12, 9],
  [21, 15, 9],
  [30, 20, 10],
  [15, 12, 9, 6, 3],
  [10, 8, 6, 4, 2],
  [20, 16, 12, 8, 4],
  [25, 20, 15, 10, 5],
  [21, 18, 15, 12, 9],
  [40, 30, 20, 10],
  [50, 40, 30, 20, 10],
  [21, 18, 15, 12, 9, 6, 3],
  [10, 9, 8, 7, 6, 5, 4, 3, 2, 1],
  [20, 18, 16, 14, 12, 10, 8, 6, 4, 2],
];

/** Each with how reluctant a coach is to write it: 3, 4 and 5 rounds are the classics. */
export const roundCounts = [
  { rounds: 2, reluctance: 0.2 },
  { rounds: 3, reluctance: 0 },
  { rounds: 4, reluctance: 0 },
  { rounds: 5, reluctance: 0 },
  { rounds: 6, reluctance: 0.15 },
  { rounds: 7, reluctance: 0.35 },
  { rounds: 8, reluctance: 0.25 },
  { rounds: 10, reluctance: 0.2 },
];

/** Seconds of work in one minute of an EMOM. */
export const emomWorkSec: ByLevel<number> = { novice: 35, intermediate: 40, advanced: 45 };

/** How often a round of repeats may start. It holds the same share of work as an EMOM minute. */
export const repeatEverySec = [120, 150, 180, 240, 300];

export const TABATA_REST_SEC = 60;
/** The rests that a coach calls between blocks. */
export const restsSec = [120, 180, 240, 300, 360];

/** Of the whole plan. */
export const MAX_REST_SHARE = 0.25;
/** Of one round. */
export const MAX_MOVEMENT_SHARE = 0.6;
/** Shadow boxing has no cap, so it would otherwise soak up every long round. */
export const MAX_FILLER_SHARE = 0.45;
/** How far the estimate may lie from the budget. */
export const BUDGET_TOLERANCE = 0.1;
export const MAX_MOVEMENTS = 5;
/** Above this many minutes a plan has several blocks, built round cyclic work. */
export const LONG_PLAN_MIN = 30;
