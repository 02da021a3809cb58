import { logEntrySchema } from '@workout-timer/catalog';
import { storedCollection } from './stored-collection';

export const logRepository = storedCollection('log', logEntrySchema);
