import { changedParts, mergeProfile, profileParts, type ProfilePart } from '../merge/merge-profile';
import { mergeRecord, type Stamped } from '../merge/merge-record';
import type { AthleteData } from './format';
import { readBackup } from './read-backup';
import { inSlices, stretch, type Job } from '../slices';

/** What the athlete will see happen to a list. */
export type Tally = { added: number; updated: number; removed: number };

export type ImportPlan = {
  exportedAt: string;
  /** Only what beats this device's data. */
  changes: AthleteData;
  entries: Tally;
  savedPlans: Tally;
  /** The parts of the profile that will become the backup's. */
  profile: readonly ProfilePart[];
  unreadableCount: number;
};

function* changesTo<T extends Stamped>(held: readonly T[], incoming: readonly T[]) {
  const heldById = new Map<string, T>();
  const winners = new Map<string, T>();
  const index = (slice: T[]) => slice.forEach((record) => heldById.set(record.id, record));
  const compare = (slice: T[]) => {
    for (const record of slice) {
      const rival = winners.get(record.id) ?? heldById.get(record.id);
      if (!rival || mergeRecord(rival, record) !== rival) winners.set(record.id, record);
    }
  };
  yield* stretch(0, 0.1, inSlices(held, index));
  yield* stretch(0.1, 1, inSlices(incoming, compare));

  const tally: Tally = { added: 0, updated: 0, removed: 0 };
  for (const { id, deleted } of winners.values()) {
    const wasLive = heldById.get(id)?.deleted === false;
    if (wasLive) tally[deleted ? 'removed' : 'updated']++;
    else if (!deleted) tally.added++;
  }
  return { records: [...winners.values()], tally };
}

function partsToTake({ profile: held }: AthleteData, { profile }: AthleteData) {
  if (!profile) return [];
  if (!held) return profileParts.filter((part) => part !== 'today' || profile.todayPlan);
  return changedParts(held, mergeProfile(held, profile));
}

/** A run comes over unless this device has one of its own, or the run has been scored since. */
function runToRestore(held: AthleteData, { unfinishedRun, log }: AthleteData) {
  if (!unfinishedRun || held.unfinishedRun) return null;
  const isItsEntry = ({ id }: Stamped) => id === unfinishedRun.entryId;
  return held.log.some(isItsEntry) || log.some(isItsEntry) ? null : unfinishedRun;
}

/**
 * Reads a JSON export, given as its text in pieces, and works out what merging it would change.
 * Throws a BackupError.
 */
export function* planImport(pieces: readonly string[], held: AthleteData): Job<ImportPlan> {
  const backup = yield* stretch(0, 0.8, readBackup(pieces));
  const plans = yield* stretch(0.8, 0.82, changesTo(held.savedPlans, backup.savedPlans));
  const log = yield* stretch(0.82, 1, changesTo(held.log, backup.log));
  const profile = partsToTake(held, backup);
  return {
    exportedAt: backup.exportedAt,
    changes: {
      profile: profile.length > 0 ? backup.profile : null,
      savedPlans: plans.records,
      log: log.records,
      unfinishedRun: runToRestore(held, backup),
    },
    entries: log.tally,
    savedPlans: plans.tally,
    profile,
    unreadableCount: backup.unreadableCount,
  };
}

export const changesAnything = ({ changes }: ImportPlan): boolean =>
  Boolean(changes.profile ?? changes.unfinishedRun) ||
  changes.log.length + changes.savedPlans.length > 0;
