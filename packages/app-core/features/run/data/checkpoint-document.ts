import { runCheckpointSchema } from '@workout-timer/catalog';
import { storedDocument } from '../../records/data/stored-document';

/** The run that is neither saved nor discarded. */
export const checkpointDocument = storedDocument('run', runCheckpointSchema);
