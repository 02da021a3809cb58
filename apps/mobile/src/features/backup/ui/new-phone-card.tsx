import { Card } from '@workout-timer/app-core/components/card';
import { SettingRow } from '@workout-timer/app-core/components/setting-row';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useBackup } from '../hooks/use-backup';
import { BackupStatus } from './backup-status';

/** A backup holds a profile, so importing one ends onboarding. */
export function NewPhoneCard() {
  const backup = useBackup();
  return (
    <Card>
      <SettingRow
        label="Import a backup"
        hint="New phone? Bring your log, kit and settings"
        icon={ArchiveRestore}
        disabled={backup.progress !== undefined}
        onPress={backup.chooseBackup}
      />
      <BackupStatus backup={backup} />
    </Card>
  );
}
