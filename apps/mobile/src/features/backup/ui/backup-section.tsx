import { Card } from '@workout-timer/app-core/components/card';
import { SettingRow } from '@workout-timer/app-core/components/setting-row';
import { UnreadableNotice } from '@workout-timer/app-core/features/records/ui/unreadable-notice';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useBackup } from '../hooks/use-backup';
import { BackupStatus } from './backup-status';

export function BackupSection() {
  const backup = useBackup();
  const isBusy = backup.progress !== undefined;
  return (
    <Card title="Your data" hint="There is no account. An export is your backup.">
      <UnreadableNotice lasting />
      <SettingRow
        label="Export CSV"
        hint="Your log, for a spreadsheet"
        icon={FileSpreadsheet}
        disabled={isBusy}
        onPress={backup.exportCsv}
      />
      <SettingRow
        label="Export JSON"
        hint="Everything, to keep or to move to a new phone"
        icon={FileBraces}
        disabled={isBusy}
        onPress={backup.exportJson}
      />
      <SettingRow
        label="Import a backup"
        hint="Shows what will change before it merges"
        icon={ArchiveRestore}
        disabled={isBusy}
        onPress={backup.chooseBackup}
      />
      <BackupStatus backup={backup} />
    </Card>
  );
}
