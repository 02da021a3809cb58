import type { Profile } from '@workout-timer/catalog';
import { compareContent, compareStamps, mergeRecord, nextStamp } from './merge-record';

export type ProfileChanges = Partial<
  Omit<Profile, 'id' | 'createdAt' | 'updatedAt' | 'todayUpdatedAt' | 'deleted'>
>;

/**
 * A profile merges in parts. Today's plan changes with every spin, and that must not carry a new
 * phone's blank kit over the real one. `syncOn` never leaves its device.
 */
function partsOf(profile: Profile) {
  const { syncOn, todayPlan, defaultBudgetMin, todayUpdatedAt, ...settings } = profile;
  const today = { defaultBudgetMin, ...(todayPlan && { todayPlan }) };
  return { settings, today: { ...today, ...(todayUpdatedAt && { todayUpdatedAt }) }, syncOn };
}

type Parts = ReturnType<typeof partsOf>;

function hasWinningSettings(incoming: Parts, held: Parts): boolean {
  const neverEdited = !incoming.settings.updatedAt && !held.settings.updatedAt;
  const age = compareStamps(held.settings.createdAt, incoming.settings.createdAt);
  // Of two onboardings the first stands: the second is a new phone on its way to the backup.
  if (neverEdited && age !== 0) return age > 0;
  return mergeRecord(held.settings, incoming.settings) !== held.settings;
}

function hasWinningToday(incoming: Parts, held: Parts): boolean {
  const [theirs, ours] = [incoming.today.todayUpdatedAt, held.today.todayUpdatedAt];
  if (!theirs && !ours) return hasWinningSettings(incoming, held);
  return (compareStamps(theirs, ours) || compareContent(incoming.today, held.today)) > 0;
}

/** Returns `held` itself unless `incoming` changes something. */
export function mergeProfile(held: Profile | null, incoming: Profile): Profile {
  if (!held) return { ...incoming, syncOn: false };
  const [ours, theirs] = [partsOf(held), partsOf(incoming)];
  const { settings } = hasWinningSettings(theirs, ours) ? theirs : ours;
  const { today } = hasWinningToday(theirs, ours) ? theirs : ours;
  if (settings === ours.settings && today === ours.today) return held;
  return { ...settings, ...today, syncOn: held.syncOn };
}

/** Applies the athlete's changes, and stamps only the parts that they really changed. */
export function editProfile(profile: Profile, changes: ProfileChanges, now: string): Profile {
  const edited = { ...profile, ...changes };
  const [before, after] = [partsOf(profile), partsOf(edited)];
  if (compareContent(before.settings, after.settings) !== 0) {
    edited.updatedAt = nextStamp(profile.updatedAt, now);
  }
  if (compareContent(before.today, after.today) !== 0) {
    edited.todayUpdatedAt = nextStamp(profile.todayUpdatedAt, now);
  }
  return edited;
}
