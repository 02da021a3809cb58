import { profileSchema, type Profile } from '@workout-timer/catalog';
import * as v from 'valibot';
import { compareContent, compareStamps, nextStamp } from './merge-record';

const bookkeeping = ['id', 'createdAt', 'updatedAt', 'editedAt', 'todayUpdatedAt'] as const;
const todayFields = ['todayPlan', 'defaultBudgetMin'] as const;
const settings = v.keyof(v.omit(profileSchema, [...bookkeeping, ...todayFields, 'syncOn'])).options;

export type ProfileChanges = Partial<Omit<Profile, (typeof bookkeeping)[number] | 'deleted'>>;

/**
 * A profile merges in parts, so that one change on a new phone cannot carry its blank settings over
 * the real ones. Each setting is a part, and so is Today. `syncOn` never leaves its device.
 */
export type ProfilePart = (typeof settings)[number] | 'today';

export const profileParts: readonly ProfilePart[] = [...settings, 'today'];

function valuesOf(profile: Profile, part: ProfilePart) {
  const fields: readonly string[] = part === 'today' ? todayFields : [part];
  return Object.fromEntries(Object.entries(profile).filter(([field]) => fields.includes(field)));
}

export const changedParts = (before: Profile, after: Profile): ProfilePart[] =>
  profileParts.filter((part) => compareContent(valuesOf(before, part), valuesOf(after, part)));

function stampOf(profile: Profile, part: ProfilePart): string | undefined {
  if (part === 'today') return profile.todayUpdatedAt;
  return profile.editedAt ? profile.editedAt[part] : profile.updatedAt;
}

/** The fields that `stampOf` reads. `editedAt` is left out where `updatedAt` says it all. */
function stampFields(stampFor: (part: ProfilePart) => string | undefined) {
  const updatedAt = settings.map(stampFor).filter(Boolean).sort(compareStamps).at(-1);
  const isEven = settings.every((part) => stampFor(part) === updatedAt);
  const edits = settings.flatMap((part) => {
    const stamp = stampFor(part);
    return stamp ? [[part, stamp] as const] : [];
  });
  const editedAt = isEven ? undefined : Object.fromEntries(edits);
  return { updatedAt, editedAt, todayUpdatedAt: stampFor('today') };
}

/** Returns `held` itself unless `incoming` changes something. */
export function mergeProfile(held: Profile | null, incoming: Profile): Profile {
  if (!held) return { ...incoming, syncOn: false };
  const seniority = compareStamps(held.createdAt, incoming.createdAt);

  const winnerOf = (part: ProfilePart) => {
    const [theirs, ours] = [stampOf(incoming, part), stampOf(held, part)];
    // Of two onboardings the first stands: the second is a new phone on its way to the backup.
    const lead =
      (theirs || ours ? compareStamps(theirs, ours) : seniority) ||
      compareContent(valuesOf(incoming, part), valuesOf(held, part));
    return lead > 0 ? incoming : held;
  };

  const merged: Profile = Object.assign(
    { id: held.id, syncOn: held.syncOn, createdAt: (seniority > 0 ? incoming : held).createdAt },
    stampFields((part) => stampOf(winnerOf(part), part)),
    ...profileParts.map((part) => valuesOf(winnerOf(part), part)),
  );
  return compareContent(merged, held) === 0 ? held : merged;
}

/** Applies the athlete's changes, and stamps only the parts that they really changed. */
export function editProfile(profile: Profile, changes: ProfileChanges, now: string): Profile {
  const edited = { ...profile, ...changes };
  const changed = changedParts(profile, edited);
  const stampFor = (part: ProfilePart) => {
    const stamp = stampOf(profile, part);
    if (!changed.includes(part)) return stamp;
    // Past every setting, so that `updatedAt` moves with each edit.
    return nextStamp(part === 'today' ? stamp : profile.updatedAt, now);
  };
  return { ...edited, ...stampFields(stampFor) };
}
