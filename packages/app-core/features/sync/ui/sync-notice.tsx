import { countOf } from '@workout-timer/catalog';
import { Button } from '../../../components/button';
import { Notice } from '../../../components/notice';
import { personalCloud } from '../data/personal-cloud';
import { useSyncStatus } from '../hooks/use-sync';
import { useSyncSwitch } from '../hooks/use-sync-switch';

/** Says why sync is paused or incomplete, and offers the folder picker where that may mend it. */
export function SyncNotice() {
  const status = useSyncStatus();
  const { mutate: switchSync, error } = useSyncSwitch();
  if (status.state === 'synced' && status.stuckFiles > 0) {
    const files = countOf(status.stuckFiles, 'file');
    return (
      <Notice
        message={`${files} in the sync folder cannot be read: still arriving, damaged, or from a newer version of the app. If a workout is missing, update the app, then switch Sync off and on where it was logged.`}
      />
    );
  }
  if (status.state !== 'paused') return null;
  return (
    <Notice kind="error" message={error?.message ?? status.reason}>
      {personalCloud.pickFolder && (
        <Button label="Choose folder" onPress={() => switchSync(true)} />
      )}
    </Notice>
  );
}
