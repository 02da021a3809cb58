import { savedPlanSchema } from '@workout-timer/catalog';
import { storedCollection } from './stored-collection';

export const savedPlanRepository = storedCollection('plans', savedPlanSchema);
