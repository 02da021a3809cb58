import { Card } from '@workout-timer/app-core/components/card';
import { Notice } from '@workout-timer/app-core/components/notice';
import { SwitchRow } from '@workout-timer/app-core/components/switch-row';
import { useIsUnlocked } from '@workout-timer/app-core/features/billing/hooks/use-entitlement';
import { useProfile } from '@workout-timer/app-core/features/records/hooks/use-profile';
import { personalCloud } from '@workout-timer/app-core/features/sync/data/personal-cloud';
import { useSyncStatus } from '@workout-timer/app-core/features/sync/hooks/use-sync';
import { useSyncSwitch } from '@workout-timer/app-core/features/sync/hooks/use-sync-switch';
import { SyncNotice } from '@workout-timer/app-core/features/sync/ui/sync-notice';
import Cloud from 'lucide-react-native/icons/cloud';
import Lock from 'lucide-react-native/icons/lock';
import { useGate } from '@/src/features/billing/hooks/use-gate';
import { activityCredit } from '../data/activity-credit';
import { ActivityCreditRow } from './activity-credit-row';

const statusTexts = {
  starting: 'Syncing…',
  synced: 'On. Your changes are sent.',
  retrying: 'Out of reach. Your changes wait, and it will try again.',
  paused: 'Paused. Your changes wait here.',
};

export function SyncSection() {
  const gate = useGate();
  const isUnlocked = useIsUnlocked('sync');
  const isOn = useProfile().syncOn && isUnlocked;
  const { state } = useSyncStatus();
  const { mutate: switchSync, error } = useSyncSwitch();

  return (
    <Card title="Other devices">
      <SwitchRow
        label={isUnlocked ? 'Sync' : 'Sync, locked'}
        hint={isOn ? statusTexts[state] : personalCloud.description}
        icon={isUnlocked ? Cloud : Lock}
        value={isOn}
        onChange={(on) => gate('sync', () => switchSync(on))}
      />
      {error && <Notice kind="error" message={error.message} />}
      <SyncNotice />
      {activityCredit && <ActivityCreditRow credit={activityCredit} />}
    </Card>
  );
}
