import type { ByLevel, Item, MovementId } from '@workout-timer/catalog';

type Ids = readonly MovementId[];

/** How often a movement comes up unasked, where an ordinary one has 1. A pick always comes up. */
// prettier-ignore
export const appeal: readonly { weight: readonly [novice: number, intermediate: number, advanced: number]; ids: Ids }[] = [
  // What every gym programs every week.
  { weight: [3, 3, 3], ids: ['run', 'row', 'burpee', 'wall-ball'] },
  { weight: [2, 2, 2], ids: ['air-squat', 'sit-up', 'walking-lunge', 'air-bike', 'double-under', 'deadlift', 'thruster', 'dumbbell-snatch'] },
  { weight: [0, 3, 3], ids: ['pull-up'] },
  { weight: [0.5, 2, 2], ids: ['push-up', 'box-jump', 'kettlebell-swing', 'power-clean'] },
  // A novice learns these with a coach before doing them against the clock.
  { weight: [0, 2, 2], ids: ['toes-to-bar'] },
  { weight: [0, 0.7, 1], ids: ['clean', 'clean-and-jerk', 'power-snatch', 'overhead-squat', 'push-jerk', 'devil-press', 'burpee-box-jump-over', 'v-up', 'pike-push-up'] },
  { weight: [0, 0.4, 0.4], ids: ['knees-to-elbows', 'dumbbell-split-clean', 'stiff-leg-deadlift'] },
  { weight: [0, 0.3, 1], ids: ['snatch', 'chest-to-bar-pull-up', 'ring-dip', 'ghd-sit-up'] },
  { weight: [0, 0, 0.5], ids: ['pistol', 'l-pull-up', 'handstand-walk'] },
  // Hard landings that need a long floor.
  { weight: [0.1, 0.5, 0.7], ids: ['broad-jump', 'burpee-broad-jump'] },
  // Too easy to be worth a stronger athlete's time.
  { weight: [2, 0, 0], ids: ['knee-push-up'] },
  { weight: [1, 0.5, 0.2], ids: ['glute-bridge', 'superman', 'wall-sit', 'side-plank'] },
  { weight: [1, 0.3, 0.1], ids: ['shadow-boxing'] },
  { weight: [0, 0, 0], ids: ['backward-run'] },
];

const machinesAndRunning: Ids = ['run', 'row', 'ski-erg', 'air-bike'];
const realCardio: Ids = [...machinesAndRunning, 'single-under'];

/** Stand-bys, which give way when the athlete can do one of the movements they stand by for. */
export const standBys: Partial<Record<string, Ids>> = {
  'ring-row': ['pull-up'],
  'band-row': ['pull-up', 'ring-row', 'dumbbell-row'],
  'hanging-knee-raise': ['toes-to-bar'],
  'single-under': ['double-under'],
  'pike-push-up': ['handstand-push-up', 'push-press', 'dumbbell-push-press'],
  'glute-bridge': ['deadlift', 'dumbbell-deadlift', 'russian-kettlebell-swing'],
  superman: ['deadlift', 'dumbbell-deadlift', 'russian-kettlebell-swing', 'back-extension'],
  'jumping-jack': realCardio,
  'high-knees': realCardio,
  'shadow-boxing': machinesAndRunning,
};

/** A stand-by that never comes up once it has given way. */
export const FILLER: MovementId = 'shadow-boxing';

/** What is left of a stand-by's appeal once it has given way. */
export const standByAppeal: ByLevel<number> = { novice: 0.3, intermediate: 0.1, advanced: 0.01 };

/** People who own kit want to use it. */
export const KIT_APPEAL = 3;
/** In Body Part, for a movement that is mainly for a chosen part and does not merely use it. */
export const MAIN_PART_APPEAL = 4;

/** Near enough the same exercise: a plan has at most one of each row. */
// prettier-ignore
export const lookalikes: readonly Ids[] = [
  ['pull-up', 'chest-to-bar-pull-up', 'l-pull-up', 'bar-muscle-up', 'ring-muscle-up'],
  ['ring-row', 'band-row', 'dumbbell-row'],
  ['toes-to-bar', 'knees-to-elbows', 'hanging-knee-raise'],
  ['push-up', 'knee-push-up'],
  ['dip', 'ring-dip', 'ring-muscle-up'],
  ['pike-push-up', 'handstand-push-up', 'handstand-walk'],
  ['push-press', 'push-jerk', 'dumbbell-push-press', 'clean-and-jerk', 'thruster', 'dumbbell-thruster'],
  ['thruster', 'dumbbell-thruster', 'wall-ball'],
  ['burpee', 'burpee-broad-jump', 'burpee-box-jump-over', 'devil-press'],
  ['air-squat', 'jump-squat', 'pistol', 'goblet-squat', 'front-squat', 'back-squat', 'overhead-squat'],
  ['walking-lunge', 'sandbag-lunge', 'box-step-up'],
  ['box-jump', 'box-step-up', 'burpee-box-jump-over'],
  ['box-jump', 'jump-squat', 'broad-jump', 'burpee-broad-jump'],
  ['sit-up', 'v-up', 'ghd-sit-up'],
  ['plank', 'side-plank', 'hollow-hold'],
  ['superman', 'back-extension'],
  ['single-under', 'double-under'],
  ['high-knees', 'mountain-climber'],
  ['row', 'ski-erg'],
  ['run', 'backward-run'],
];

/** Good beside harder work, but too slight to be half of a workout. */
// prettier-ignore
export const accessories: Ids = [
  'glute-bridge', 'superman', 'back-extension', 'plank', 'side-plank', 'hollow-hold', 'wall-sit',
  'jumping-jack', 'high-knees', 'shadow-boxing',
];

// prettier-ignore
export const highSkill: Ids = [
  'snatch', 'power-snatch', 'clean', 'clean-and-jerk', 'overhead-squat', 'pistol', 'l-pull-up',
  'bar-muscle-up', 'ring-muscle-up', 'rope-climb', 'handstand-push-up', 'handstand-walk',
  'chest-to-bar-pull-up', 'ring-dip', 'double-under',
];

/** Safe to do flat out while tired, and quick to start and stop. */
// prettier-ignore
export const tabataMovements: Ids = [
  'air-squat', 'jump-squat', 'walking-lunge', 'box-step-up', 'goblet-squat', 'wall-ball',
  'push-up', 'knee-push-up', 'burpee', 'dumbbell-push-press', 'ring-row', 'band-row', 'dumbbell-row',
  'russian-kettlebell-swing', 'kettlebell-swing', 'ball-slam', 'glute-bridge', 'superman',
  'sit-up', 'v-up', 'hanging-knee-raise', 'mountain-climber', 'plank', 'hollow-hold', 'wall-sit',
  'air-bike', 'single-under', 'jumping-jack', 'high-knees',
];

/** An EMOM minute would hold only a token set: 100 m of running, or three jumps. */
export const tooLongForAMinute: Ids = ['run', 'backward-run', 'burpee-broad-jump'];

const boxHeight: ByLevel<Pick<Item, 'height'>> = {
  novice: { height: { men: 20, women: 16, unit: 'in' } },
  intermediate: { height: { men: 24, women: 20, unit: 'in' } },
  advanced: { height: { men: 24, women: 20, unit: 'in' } },
};
const bothSides = { detail: 'half each side' };

/** What else a line on the whiteboard has to say. */
export const lineExtras: Partial<Record<string, ByLevel<Pick<Item, 'height' | 'detail'>>>> = {
  'box-jump': boxHeight,
  'burpee-box-jump-over': boxHeight,
  'side-plank': { novice: bothSides, intermediate: bothSides, advanced: bothSides },
};
