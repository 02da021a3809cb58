import type { Level, MovementId } from '@workout-timer/catalog';

export type RaceStage = {
  id: MovementId;
  /** The amount on race day. */
  dose: number;
  /** For missing kit, best first. At least one needs none. */
  standIns: readonly MovementId[];
};

export const raceRun: RaceStage = {
  id: 'run',
  dose: 1000,
  standIns: ['air-bike', 'row', 'ski-erg', 'high-knees', 'shadow-boxing'],
};

/** In race order. */
// prettier-ignore
export const raceStations: readonly RaceStage[] = [
  { id: 'ski-erg', dose: 1000, standIns: ['ball-slam', 'russian-kettlebell-swing', 'row', 'double-under', 'single-under', 'jumping-jack'] },
  { id: 'sled-push', dose: 50, standIns: ['walking-lunge'] },
  { id: 'sled-pull', dose: 50, standIns: ['ring-row', 'dumbbell-row', 'band-row', 'bear-crawl'] },
  { id: 'burpee-broad-jump', dose: 80, standIns: ['burpee'] },
  { id: 'row', dose: 1000, standIns: ['air-bike', 'ski-erg', 'sumo-deadlift-high-pull', 'mountain-climber'] },
  { id: 'farmers-carry', dose: 200, standIns: ['dumbbell-deadlift', 'plank'] },
  { id: 'sandbag-lunge', dose: 100, standIns: ['walking-lunge', 'box-step-up'] },
  { id: 'wall-ball', dose: 100, standIns: ['dumbbell-thruster', 'thruster', 'goblet-squat', 'air-squat'] },
];

/** The minutes that one run and one station take in training. */
export const pairMinutes = { min: 3, max: 5.5 };
export const RUNNING_SHARE = 0.5;
/** Where runs take turns with a stand-in, a run is this many times as long, up to its cap. */
export const REAL_RUN_WEIGHT = 3;

/** The Open division throws a lighter ball than a gym's usual one: that of a novice. */
export const raceLoadLevel = (movementId: string, level: Level): Level =>
  movementId === 'wall-ball' && level === 'intermediate' ? 'novice' : level;
