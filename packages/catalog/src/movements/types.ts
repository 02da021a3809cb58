import type { paces } from '../calibrated/paces';
import type { ByLevel, Unit } from '../records';

export const bodyParts = [
  { id: 'legs', name: 'Legs' },
  { id: 'glutes', name: 'Glutes' },
  { id: 'back', name: 'Back' },
  { id: 'chest', name: 'Chest' },
  { id: 'shoulders', name: 'Shoulders' },
  { id: 'arms', name: 'Arms' },
  { id: 'core', name: 'Core' },
  { id: 'cardio', name: 'Cardio' },
] as const;

export type BodyPart = (typeof bodyParts)[number]['id'];
export type Pattern = 'squat' | 'hinge' | 'push' | 'pull' | 'core' | 'cyclic';

/** What carries the load, which decides the weights that exist. */
export type Implement =
  'barbell' | 'dumbbell' | 'kettlebell' | 'wallBall' | 'slamBall' | 'sled' | 'sandbag';

export type Movement = {
  id: string;
  name: string;
  /** Where adding an "s" is wrong. */
  plural?: string;
  bodyParts: readonly BodyPart[];
  /** All of these are needed. */
  equipment: readonly string[];
  skill?: string;
  unit: Unit;
  /** Seconds per rep, metre or calorie for an intermediate athlete; 1 for a hold. */
  secPerUnit: number;
  /** The men's load in kg, per implement. */
  loadRx?: ByLevel<number>;
  implement?: Implement;
  /** Done with two implements. */
  paired?: boolean;
  /** Sides take turns, so amounts are even. */
  alternating?: boolean;
  pattern: Pattern;
  /** File name of the demo clip. */
  clip: string;
  cues: readonly [string, string, string];
  fault: string;
};

export type MovementId = keyof typeof paces;

/** What is written by hand about a movement. Its pace is fitted and its clip is rendered. */
export type MovementFacts = Omit<Movement, 'secPerUnit' | 'clip'> & { id: MovementId };
