import { movements, type Movement } from '@workout-timer/catalog';

export type Range = readonly [min: number, max: number];
type PerLevel<T> = readonly [novice: T, intermediate: T, advanced: T];

type VolumeClass = {
  /** The most that one plan may hold. A novice's 0 opens only to a held skill or a pick. */
  cap: PerLevel<number>;
  /** The size of one set. A movement takes it from the first of its classes that has one. */
  set?: PerLevel<Range>;
  ids: readonly string[];
};

const always = (min: number, max: number): PerLevel<Range> => [
  [min, max],
  [min, max],
  [min, max],
];

const idsWhere = (holds: (movement: Movement) => boolean) =>
  movements.filter(holds).map(({ id }) => id);

const olympicLifts = [
  ...['clean', 'power-clean', 'hang-power-clean', 'clean-and-jerk', 'push-jerk'],
  ...['snatch', 'power-snatch', 'overhead-squat', 'dumbbell-snatch', 'dumbbell-split-clean'],
];
const lifts = idsWhere(({ implement }) => implement === 'barbell' || implement === 'dumbbell');
const pulling = idsWhere(({ pattern, unit }) => pattern === 'pull' && unit === 'reps');

/** Our own conservative judgement, not published limits. A movement counts in every row it is in. */
// prettier-ignore
export const volumeClasses: readonly VolumeClass[] = [
  { cap: [0, 75, 120], set: [[3, 6], [5, 12], [6, 21]], ids: ['pull-up', 'chest-to-bar-pull-up', 'l-pull-up'] },
  { cap: [50, 100, 120], set: [[5, 10], [8, 15], [10, 20]], ids: ['ring-row', 'band-row', 'dumbbell-row'] },
  { cap: [50, 100, 150], ids: pulling },
  { cap: [0, 15, 30], set: always(1, 7), ids: ['ring-muscle-up', 'bar-muscle-up'] },
  { cap: [0, 6, 12], set: always(1, 3), ids: ['rope-climb'] },
  { cap: [40, 75, 120], set: [[5, 10], [6, 15], [8, 21]], ids: ['toes-to-bar', 'knees-to-elbows', 'hanging-knee-raise'] },
  { cap: [0, 35, 60], set: always(3, 15), ids: ['handstand-push-up'] },
  { cap: [0, 45, 80], set: always(3, 15), ids: ['dip', 'ring-dip'] },
  { cap: [0, 40, 80], set: always(3, 15), ids: ['pistol'] },
  { cap: [50, 120, 200], set: [[5, 10], [8, 21], [9, 25]], ids: ['push-up', 'knee-push-up', 'pike-push-up', 'handstand-push-up'] },
  { cap: [0, 25, 60], set: always(5, 20), ids: ['ghd-sit-up'] },
  { cap: [75, 150, 200], set: [[10, 15], [10, 25], [15, 50]], ids: ['sit-up', 'v-up'] },
  { cap: [75, 150, 200], set: [[10, 15], [10, 25], [15, 50]], ids: ['glute-bridge', 'superman', 'back-extension'] },
  { cap: [60, 120, 200], set: always(10, 40), ids: ['broad-jump', 'burpee-broad-jump'] },
  { cap: [40, 80, 120], set: [[4, 10], [6, 21], [8, 30]], ids: ['box-jump', 'burpee-box-jump-over'] },
  // A metre of burpee broad jumps counts as one burpee.
  { cap: [40, 80, 120], set: [[4, 10], [6, 21], [8, 30]], ids: ['burpee', 'burpee-box-jump-over', 'burpee-broad-jump', 'devil-press'] },
  { cap: [150, 300, 400], set: [[10, 20], [9, 30], [9, 50]], ids: ['air-squat', 'jump-squat', 'walking-lunge', 'box-step-up', 'pistol'] },
  { cap: [60, 120, 150], set: [[8, 15], [9, 25], [9, 30]], ids: ['wall-ball'] },
  { cap: [60, 120, 150], set: [[8, 15], [9, 25], [9, 30]], ids: ['kettlebell-swing', 'russian-kettlebell-swing'] },
  { cap: [60, 120, 150], set: [[8, 15], [9, 25], [9, 30]], ids: ['ball-slam'] },
  { cap: [60, 120, 150], set: [[8, 15], [9, 25], [9, 30]], ids: ['goblet-squat'] },
  { cap: [50, 90, 130], set: always(3, 21), ids: lifts },
  { cap: [30, 45, 75], ids: olympicLifts },
  { cap: [500, 900, 1200], set: always(20, 100), ids: ['single-under', 'double-under'] },
  { cap: [500, 900, 1200], set: always(20, 100), ids: ['jumping-jack'] },
  { cap: [500, 900, 1200], set: always(20, 100), ids: ['high-knees'] },
  { cap: [500, 900, 1200], set: always(20, 100), ids: ['mountain-climber'] },
  { cap: [180, 300, 420], set: always(15, 60), ids: ['plank', 'side-plank', 'hollow-hold', 'wall-sit'] },
  { cap: [400, 800, 1200], set: always(25, 200), ids: ['farmers-carry'] },
  { cap: [100, 200, 300], set: always(10, 50), ids: ['sled-push', 'sled-pull'] },
  { cap: [60, 120, 200], set: always(10, 40), ids: ['bear-crawl'] },
  { cap: [60, 120, 200], set: always(10, 40), ids: ['sandbag-lunge'] },
  { cap: [0, 30, 75], set: always(5, 15), ids: ['handstand-walk'] },
  { cap: [3000, 6000, 8000], set: always(200, 1000), ids: ['run', 'backward-run'] },
  { cap: [4000, 7000, 10_000], set: always(200, 1000), ids: ['row', 'ski-erg'] },
  { cap: [100, 200, 300], set: always(8, 30), ids: ['air-bike'] },
  { cap: [Infinity, Infinity, Infinity], set: always(30, 120), ids: ['shadow-boxing'] },
];

/** Movements that are harder or easier than the rest of their class, so their sets are narrower. */
// prettier-ignore
export const narrowerSets: readonly { set: PerLevel<Range>; ids: readonly string[] }[] = [
  { set: [[3, 6], [3, 9], [3, 12]], ids: ['clean', 'clean-and-jerk', 'snatch'] },
  { set: [[4, 8], [5, 12], [5, 15]], ids: ['power-clean', 'power-snatch', 'hang-power-clean', 'push-jerk', 'dumbbell-split-clean'] },
  { set: [[5, 10], [6, 15], [6, 21]], ids: ['deadlift', 'back-squat', 'front-squat', 'overhead-squat', 'bench-press', 'stiff-leg-deadlift'] },
  { set: [[5, 12], [6, 21], [8, 21]], ids: ['thruster', 'push-press', 'sumo-deadlift-high-pull', 'dumbbell-thruster', 'dumbbell-push-press', 'dumbbell-deadlift', 'dumbbell-snatch'] },
  { set: [[4, 6], [6, 10], [8, 12]], ids: ['devil-press'] },
  { set: [[4, 8], [6, 12], [8, 15]], ids: ['burpee-box-jump-over'] },
  { set: [[3, 5], [5, 8], [6, 10]], ids: ['l-pull-up'] },
  { set: [[1, 2], [2, 4], [3, 7]], ids: ['ring-muscle-up', 'bar-muscle-up'] },
  { set: [[3, 6], [4, 10], [6, 15]], ids: ['handstand-push-up', 'dip', 'ring-dip', 'pistol'] },
  { set: [[5, 8], [8, 12], [9, 15]], ids: ['pike-push-up'] },
  { set: [[10, 12], [10, 20], [15, 25]], ids: ['v-up', 'superman', 'back-extension'] },
  { set: [[10, 15], [10, 25], [15, 30]], ids: ['sit-up', 'glute-bridge'] },
  { set: [[10, 12], [10, 20], [12, 25]], ids: ['jump-squat'] },
  { set: [[10, 20], [10, 30], [15, 40]], ids: ['air-squat', 'walking-lunge', 'box-step-up'] },
  { set: [[20, 40], [20, 50], [30, 60]], ids: ['mountain-climber'] },
  { set: [[30, 100], [50, 100], [50, 100]], ids: ['single-under'] },
  { set: [[20, 30], [25, 60], [30, 100]], ids: ['double-under'] },
  { set: [[20, 40], [30, 60], [30, 60]], ids: ['plank', 'side-plank', 'wall-sit'] },
  { set: [[15, 20], [20, 40], [30, 45]], ids: ['hollow-hold'] },
  { set: [[10, 20], [10, 25], [15, 30]], ids: ['bear-crawl', 'broad-jump'] },
  { set: always(200, 400), ids: ['backward-run'] },
];

/** An athlete may beat the expected rounds, so an AMRAP counts for more than they hold. */
export const AMRAP_MARGIN = 1.15;
