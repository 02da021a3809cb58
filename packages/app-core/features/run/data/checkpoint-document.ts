import { runCheckpointSchema, type RunCheckpoint } from '@workout-timer/catalog';
import { attempt } from '../../../lib/attempt';
import { logRepository } from '../../records/data/log-repository';
import { storedDocument } from '../../records/data/stored-document';

/** The run that is neither saved nor discarded. */
export const checkpointDocument = storedDocument('run', runCheckpointSchema);

/** A kill or a failed write can leave a saved run behind. Scoring it again would replace its entry. */
export async function readUnsavedRun(): Promise<RunCheckpoint | null> {
  const found = await checkpointDocument.read();
  if (!found || !(await logRepository.has(found.entryId))) return found;
  await attempt(() =>
    checkpointDocument.update((held) => (held?.entryId === found.entryId ? null : held)),
  );
  return null;
}
