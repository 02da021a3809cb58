// Android. iOS and the browser have their own files.
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import * as v from 'valibot';
import { storedDocument } from '../../records/data/stored-document';
import { FOLDER_LOST, PICKED_FOLDER, type PersonalCloud } from '../domain/personal-cloud';
import { SyncRefusal } from '../domain/sync-store';
import { folderStore, isJsonName, type Folder } from './folder-store';

const JSON_TYPE = 'application/json';
const cancelSchema = v.object({ code: v.literal('ERR_PICKER_CANCELLED') });
const picked = storedDocument('sync/folder', v.object({ uri: v.string() }));

async function openDirectory(): Promise<Directory> {
  if (Platform.isTV) throw new SyncRefusal('Android TV cannot sync, so results stay on this TV.');
  const uri = (await picked.read())?.uri;
  const directory = uri === undefined ? undefined : new Directory(uri);
  // Once its access is withdrawn, a folder lists as empty instead of failing.
  if (!directory?.exists) throw new SyncRefusal(FOLDER_LOST);
  return directory;
}

// A cloud drive's addresses need not hold the file's name, so files go by address and by type.
const isJsonFile = (item: File | Directory) =>
  item instanceof File && (isJsonName(item.uri) || item.type === JSON_TYPE);

const folder: Folder = {
  list: async () =>
    (await openDirectory())
      .list()
      .filter(isJsonFile)
      .map((file) => file.uri),
  read: async (uri) => new File(uri).text(),
  write: async (name, text) => (await openDirectory()).createFile(name, JSON_TYPE).write(text),
};

async function pickFolder(): Promise<boolean> {
  try {
    const { uri } = await Directory.pickDirectoryAsync();
    await picked.write({ uri });
    return true;
  } catch (error) {
    if (v.is(cancelSchema, error)) return false;
    throw error;
  }
}

export const personalCloud: PersonalCloud = {
  store: folderStore(folder),
  description: PICKED_FOLDER,
  pickFolder: Platform.isTV ? undefined : pickFolder,
};
