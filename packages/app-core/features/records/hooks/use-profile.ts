import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Profile } from '@workout-timer/catalog';
import type { ProfileChanges } from '@workout-timer/logbook';
import { defaultProfile, type FullProfile } from '../data/default-profile';
import { profileRepository } from '../data/profile-repository';
import { liveQuery } from './live-query';

const edits = { mutationKey: ['edit-profile'] };

const storedProfile = liveQuery<Profile | null>('profile', {
  load: profileRepository.read,
  follow: (update, client) =>
    profileRepository.subscribe((profile) => {
      // While edits wait, the screen is ahead of storage. The last of them reads it back.
      if (client.isMutating(edits) === 0) update(() => profile);
    }),
});

/** Each edit is read back from storage. Sharing keeps what it left alone from looking new. */
const profileQuery = { ...storedProfile, structuralSharing: true };

const exists = (profile: Profile | null) => profile !== null;

export const useIsOnboarded = () => useQuery({ ...profileQuery, select: exists });

export function useProfile(): FullProfile {
  const { data } = useQuery(profileQuery);
  return { ...defaultProfile, ...data };
}

/** Shows the change at once, and takes it back if it cannot be saved. */
export function useUpdateProfile() {
  const client = useQueryClient();
  const { queryKey } = profileQuery;
  return useMutation({
    ...edits,
    mutationFn: (changes: ProfileChanges) => profileRepository.edit(changes),
    async onMutate(changes) {
      await client.cancelQueries({ queryKey });
      client.setQueryData(queryKey, (shown) => ({ ...defaultProfile, ...shown, ...changes }));
    },
    onSettled() {
      if (client.isMutating(edits) === 1) void client.invalidateQueries({ queryKey });
    },
  });
}

export const useCompleteOnboarding = () =>
  useMutation({ mutationFn: (choices: ProfileChanges) => profileRepository.create(choices) });
