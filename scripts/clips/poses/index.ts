import type { Clip } from '../clip';
import { barbellLifts } from './barbell';
import { burpees } from './burpees';
import { cardio } from './cardio';
import { floorWork } from './floor';
import { freeWeights } from './free-weights';
import { hangingAndPulling } from './hanging';
import { legs } from './legs';
import { travelling } from './travelling';

export const clips: Record<string, Clip> = {
  ...barbellLifts,
  ...freeWeights,
  ...hangingAndPulling,
  ...floorWork,
  ...legs,
  ...burpees,
  ...travelling,
  ...cardio,
};
