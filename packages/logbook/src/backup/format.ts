import type { LogEntry, Profile, RunCheckpoint, SavedPlan } from '@workout-timer/catalog';

export const backupHeader = {
  format: 'workout-timer-backup',
  version: 1,
  /** Comes back changed from an editor that re-encodes the file, and so garbles the notes. */
  encodingCheck: 'é',
} as const;

/** What a backup carries from one device to another. Lists include deleted records. */
export type AthleteData = {
  profile: Profile | null;
  savedPlans: readonly SavedPlan[];
  log: readonly LogEntry[];
  unfinishedRun: RunCheckpoint | null;
};
