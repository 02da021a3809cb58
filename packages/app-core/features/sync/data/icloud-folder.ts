import { CloudStorage, CloudStorageScope } from 'react-native-cloud-storage';
import { SyncRefusal } from '../domain/sync-store';
import { isJsonName, type Folder } from './folder-store';

const scope = CloudStorageScope.AppData;

/** iCloud lists a file that it has not downloaded as `.name.icloud`. */
const withoutPlaceholder = (name: string) => name.replace(/^\.(.+)\.icloud$/, '$1');

async function requireAccount() {
  if (await CloudStorage.isCloudAvailable()) return;
  throw new SyncRefusal('Sign in to iCloud and turn on iCloud Drive in Settings.');
}

export const icloudFolder: Folder = {
  async list() {
    await requireAccount();
    return (await CloudStorage.readdir('/', scope)).map(withoutPlaceholder).filter(isJsonName);
  },

  async read(name) {
    try {
      return await CloudStorage.readFile(name, scope);
    } catch (error) {
      // iOS downloads nothing unasked. A later pull finds the file in place.
      await CloudStorage.triggerSync(name, scope);
      throw error;
    }
  },

  async write(name, text) {
    await requireAccount();
    await CloudStorage.writeFile(name, text, scope);
  },
};
