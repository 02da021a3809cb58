import type { SyncStore } from './sync-store';

/** This platform's way to the athlete's other devices. */
export type PersonalCloud = {
  store: SyncStore;
  /** Where the records go, in the athlete's words. */
  description: string;
  /** Absent where the system gives the folder. Resolves false if the athlete backs out. */
  pickFolder?: () => Promise<boolean>;
};

export const PICKED_FOLDER = 'Through a folder that your cloud drive shares between devices.';
export const FOLDER_LOST = 'The sync folder is out of reach. Choose it again.';
