import { useMutation } from '@tanstack/react-query';
import { useUpdateProfile } from '../../records/hooks/use-profile';
import { personalCloud } from '../data/personal-cloud';
import { forgetStore } from '../data/sync-engine';

/** Switching on asks for the folder, where there is one to pick, and starts afresh with it. */
export function useSyncSwitch() {
  const { mutateAsync: update } = useUpdateProfile();
  return useMutation({
    async mutationFn(syncOn: boolean) {
      if (syncOn) {
        if ((await personalCloud.pickFolder?.()) === false) return;
        await forgetStore();
      }
      await update({ syncOn });
    },
  });
}
