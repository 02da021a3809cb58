import { Button } from '../../../components/button';
import { Notice } from '../../../components/notice';
import { personalCloud } from '../data/personal-cloud';
import { useSyncStatus } from '../hooks/use-sync';
import { useSyncSwitch } from '../hooks/use-sync-switch';

/** Says why sync is paused, and offers the folder picker where that may mend it. */
export function SyncNotice() {
  const status = useSyncStatus();
  const { mutate: switchSync, error } = useSyncSwitch();
  if (status.state !== 'paused') return null;
  return (
    <Notice kind="error" message={error?.message ?? status.reason}>
      {personalCloud.pickFolder && (
        <Button label="Choose folder" onPress={() => switchSync(true)} />
      )}
    </Notice>
  );
}
