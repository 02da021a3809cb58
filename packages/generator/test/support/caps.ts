import { movements } from '@workout-timer/catalog';

const lifts = movements
  .filter(({ implement }) => implement === 'barbell' || implement === 'dumbbell')
  .map(({ id }) => id)
  .join(' ');
const pullUps = 'pull-up chest-to-bar-pull-up l-pull-up';
const rows = 'ring-row band-row dumbbell-row';
const muscleUps = 'bar-muscle-up ring-muscle-up';
const olympic =
  'clean power-clean hang-power-clean clean-and-jerk push-jerk snatch power-snatch overhead-squat dumbbell-snatch dumbbell-split-clean';

/**
 * The caps of docs/generator.md, written out again so that a slip in the generator's own table
 * fails a test. Where a movement might belong to a class, it is counted.
 */
// prettier-ignore
export const caps: [name: string, ids: string, novice: number, intermediate: number, advanced: number][] = [
  ['pull-ups', pullUps, 0, 75, 120],
  ['rows', rows, 50, 100, 120],
  ['pulling', `${pullUps} ${rows} ${muscleUps} rope-climb`, 50, 100, 150],
  ['muscle-ups', muscleUps, 0, 15, 30],
  ['rope climbs', 'rope-climb', 0, 6, 12],
  ['hanging core', 'toes-to-bar knees-to-elbows hanging-knee-raise', 40, 75, 120],
  ['handstand push-ups', 'handstand-push-up', 0, 35, 60],
  ['dips', 'dip ring-dip', 0, 45, 80],
  ['pistols', 'pistol', 0, 40, 80],
  ['push-ups', 'push-up knee-push-up pike-push-up handstand-push-up', 50, 120, 200],
  ['GHD sit-ups', 'ghd-sit-up', 0, 25, 60],
  ['other core', 'sit-up v-up', 75, 150, 200],
  ['bridges', 'glute-bridge superman back-extension', 75, 150, 200],
  ['box jumps', 'box-jump burpee-box-jump-over', 40, 80, 120],
  ['burpees', 'burpee burpee-box-jump-over burpee-broad-jump devil-press', 40, 80, 120],
  ['squats', 'air-squat jump-squat walking-lunge box-step-up pistol', 150, 300, 400],
  ['wall balls', 'wall-ball', 60, 120, 150],
  ['swings', 'kettlebell-swing russian-kettlebell-swing', 60, 120, 150],
  ['slams', 'ball-slam', 60, 120, 150],
  ['goblet squats', 'goblet-squat', 60, 120, 150],
  ['lifts', lifts, 50, 90, 130],
  ['Olympic lifts', olympic, 30, 45, 75],
  ['skips', 'single-under double-under', 500, 900, 1200],
  ['jacks', 'jumping-jack', 500, 900, 1200],
  ['high knees', 'high-knees', 500, 900, 1200],
  ['mountain climbers', 'mountain-climber', 500, 900, 1200],
  ['holds', 'plank side-plank hollow-hold wall-sit', 180, 300, 420],
  ['carries', 'farmers-carry', 400, 800, 1200],
  ['sleds', 'sled-push sled-pull', 100, 200, 300],
  ['broad jumps', 'broad-jump burpee-broad-jump', 60, 120, 200],
  ['crawls', 'bear-crawl', 60, 120, 200],
  ['sandbag lunges', 'sandbag-lunge', 60, 120, 200],
  ['handstand walk', 'handstand-walk', 0, 30, 75],
  ['running', 'run backward-run', 3000, 6000, 8000],
  ['ergs', 'row ski-erg', 4000, 7000, 10000],
  ['bike', 'air-bike', 100, 200, 300],
];
