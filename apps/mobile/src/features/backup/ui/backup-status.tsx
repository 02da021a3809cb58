import { Notice } from '@workout-timer/app-core/components/notice';
import type { Backup } from '../hooks/use-backup';
import { ImportPreview } from './import-preview';
import { ProgressBar } from './progress-bar';

/** How the export or import is going, and the question that an import asks first. */
export function BackupStatus({ backup }: { backup: Backup }) {
  const { progress, preview, success, failure } = backup;
  return (
    <>
      {progress && <ProgressBar {...progress} />}
      {success !== undefined && <Notice kind="success" message={success} />}
      {failure !== undefined && <Notice kind="error" message={failure} />}
      {preview && (
        <ImportPreview
          plan={preview}
          onConfirm={() => backup.confirmImport(preview)}
          onCancel={backup.cancelImport}
        />
      )}
    </>
  );
}
