import { newId } from '../../../lib/id';
import { packBatch, unpackBatch } from '../domain/batch';
import type { SyncStore } from '../domain/sync-store';

export type Folder = {
  /** The JSON files, each by a name that `read` takes. */
  list(): Promise<string[]>;
  read(name: string): Promise<string>;
  /** Creates a file. */
  write(name: string, text: string): Promise<void>;
};

export const isJsonName = (name: string) => name.endsWith('.json');
export const newBatchName = () => `workouts-${newId()}.json`;

/** Every push is a new file and none is ever rewritten, so a cloud drive has nothing to merge. */
export const folderStore = (folder: Folder): SyncStore => ({
  push: (records) => folder.write(newBatchName(), packBatch(records)),

  async pull(since) {
    const seen = new Set(since);
    const batches: unknown[][] = [];
    const unread: string[] = [];
    for (const name of await folder.list()) {
      if (seen.has(name)) continue;
      // A file that is listed before it has arrived must not hold up the others.
      const batch = await folder.read(name).then(unpackBatch, () => undefined);
      if (batch) {
        batches.push(batch);
        seen.add(name);
      } else unread.push(name);
    }
    return { records: batches.flat(), cursor: [...seen], unread };
  },
});
