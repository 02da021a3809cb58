import { profileSchema, type Profile } from '@workout-timer/catalog';
import { editProfile, mergeProfile, type ProfileChanges } from '@workout-timer/logbook';
import type { Origin } from '../domain/listeners';
import { defaultProfile } from './default-profile';
import { storedDocument } from './stored-document';

const stored = storedDocument('profile', profileSchema);
const now = () => new Date().toISOString();

export const profileRepository = {
  read: stored.read,
  subscribe: stored.subscribe,

  /** Onboarding. It sets no `updatedAt`, so the profile in a backup or the cloud will beat it. */
  create: (choices: ProfileChanges) =>
    stored.update((held) => held ?? { ...defaultProfile, ...choices, createdAt: now() }),

  edit: (changes: ProfileChanges) =>
    stored.update((held) =>
      editProfile(held ?? { ...defaultProfile, createdAt: now() }, changes, now()),
    ),

  merge: (incoming: Profile, origin: Origin = 'sync') =>
    stored.update((held) => mergeProfile(held, incoming), origin),
};
