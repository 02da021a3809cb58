import {
  CloudKVStorage,
  CloudStorageError,
  CloudStorageErrorCode,
} from 'react-native-cloud-storage';
import { attempt } from '../../../lib/attempt';
import { packBatch, unpackBatch } from '../domain/batch';
import { SyncRefusal, type SyncStore } from '../domain/sync-store';
import { folderStore, isJsonName, newBatchName, type Folder } from './folder-store';

// Apple TV has no iCloud files, only 1 MB of key-value storage. So the iPhone posts just the
// profile there, and the TV posts batches that the iPhone moves on into the folder.
const PROFILE_KEY = 'profile';

async function post(key: string, text: string) {
  // Also makes the library count the space afresh, since the other side may have freed some.
  // It succeeds with no account too: the system then keeps what is posted until a sign-in.
  if (!(await CloudKVStorage.sync())) throw new SyncRefusal('This app cannot use iCloud.');
  try {
    await CloudKVStorage.setItem(key, text);
  } catch (error) {
    const isFull =
      error instanceof CloudStorageError && error.code === CloudStorageErrorCode.KV_QUOTA_EXCEEDED;
    throw isFull ? new SyncRefusal('Open the app on your iPhone to collect results.') : error;
  }
}

export const appleTvStore: SyncStore = {
  push: (records) => post(newBatchName(), packBatch(records)),

  async pull(since) {
    await CloudKVStorage.sync();
    const text = await CloudKVStorage.getItem(PROFILE_KEY);
    return { records: unpackBatch(text ?? '') ?? [], cursor: since };
  },
};

export function iPhoneStore(folder: Folder): SyncStore {
  const files = folderStore(folder);
  return {
    async push(records) {
      const profile = records.find(({ kind }) => kind === 'profile');
      await files.push(records);
      // A mailbox that refuses costs the TV this plan, and must not hold up the log.
      if (profile) await attempt(() => post(PROFILE_KEY, packBatch([profile])));
    },

    async pull(since) {
      await CloudKVStorage.sync();
      for (const [name, text] of Object.entries(await CloudKVStorage.getAllItems())) {
        if (!isJsonName(name)) continue;
        // Under a name of its own, since two iPhones may collect the same batch.
        await folder.write(newBatchName(), text);
        await CloudKVStorage.removeItem(name);
      }
      return files.pull(since);
    },
  };
}
