import type { RunCheckpoint } from '@workout-timer/catalog';
import { checkpointDocument } from './checkpoint-document';

type Options = {
  /** What storage should hold at this moment. */
  latest: () => RunCheckpoint | null;
  onResult: (written: boolean) => void;
};

/** Keeps storage in step with the run. Taps that come during a write share the next one. */
export function createCheckpointWriter({ latest, onResult }: Options) {
  let writing: Promise<void> | undefined;
  let isStale = false;

  async function catchUp() {
    while (isStale) {
      isStale = false;
      const written = await checkpointDocument.update(latest).then(
        () => true,
        () => false,
      );
      onResult(written);
    }
    writing = undefined;
  }

  return {
    isWriting: () => writing !== undefined,
    /** Never rejects: the clock must run on whatever storage does. */
    write(): Promise<void> {
      isStale = true;
      return (writing ??= catchUp());
    },
  };
}
