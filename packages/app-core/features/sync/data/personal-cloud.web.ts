import { createStore, get, set } from 'idb-keyval';
import { storageName } from '../../records/data/storage-name';
import { FOLDER_LOST, PICKED_FOLDER, type PersonalCloud } from '../domain/personal-cloud';
import { SyncRefusal } from '../domain/sync-store';
import { folderStore, isJsonName, type Folder } from './folder-store';

declare global {
  interface Window {
    showDirectoryPicker?: (options: { mode: 'readwrite' }) => Promise<FileSystemDirectoryHandle>;
  }
}

// A folder's handle is not text, so it cannot live with the records.
const handles = createStore(`${storageName}/sync`, 'handles');

const isNamed = (error: unknown, ...names: string[]) =>
  error instanceof DOMException && names.includes(error.name);

async function inFolder<T>(job: (directory: FileSystemDirectoryHandle) => Promise<T>): Promise<T> {
  const directory = await get<FileSystemDirectoryHandle>('folder', handles);
  if (!directory) throw new SyncRefusal('Choose the folder that your devices share.');
  try {
    return await job(directory);
  } catch (error) {
    // A browser may forget its permission when the tab closes.
    const isLost = isNamed(error, 'NotAllowedError', 'SecurityError', 'NotFoundError');
    throw isLost ? new SyncRefusal(FOLDER_LOST) : error;
  }
}

const folder: Folder = {
  list: () =>
    inFolder(async (directory) => {
      const names: string[] = [];
      for await (const name of directory.keys()) names.push(name);
      return names.filter(isJsonName);
    }),

  read: (name) =>
    inFolder(async (directory) => {
      const handle = await directory.getFileHandle(name);
      return (await handle.getFile()).text();
    }),

  write: (name, text) =>
    inFolder(async (directory) => {
      const handle = await directory.getFileHandle(name, { create: true });
      const file = await handle.createWritable();
      await file.write(text);
      await file.close();
    }),
};

async function pickFolder(): Promise<boolean> {
  if (!window.showDirectoryPicker) {
    throw new SyncRefusal('This browser cannot open a folder. Use Chrome or Edge on a computer.');
  }
  try {
    await set('folder', await window.showDirectoryPicker({ mode: 'readwrite' }), handles);
    return true;
  } catch (error) {
    if (isNamed(error, 'AbortError')) return false;
    throw error;
  }
}

export const personalCloud: PersonalCloud = {
  store: folderStore(folder),
  description: PICKED_FOLDER,
  pickFolder,
};
