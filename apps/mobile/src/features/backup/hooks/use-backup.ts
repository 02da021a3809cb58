import { pickFile } from '@/src/lib/pick-file';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { StorageError } from '@workout-timer/app-core/features/records/domain/storage-error';
import { useProfile } from '@workout-timer/app-core/features/records/hooks/use-profile';
import { runJob } from '@workout-timer/app-core/lib/run-job';
import {
  BackupError,
  changesAnything,
  checkBackupSize,
  planImport,
  type ImportPlan,
} from '@workout-timer/logbook';
import { startTransition, useState } from 'react';
import { mergeAthleteData, readAthleteData } from '../data/athlete-data';
import { csvFile, jsonFile } from '../data/export-files';
import { readPieces } from '../data/read-pieces';
import { skippedText } from '../domain/import-summary';

const steps = {
  export: {
    label: 'Exporting',
    failure: 'The file could not be made or shared. Storage may be full. Your data is unchanged.',
  },
  read: {
    label: 'Reading the backup',
    failure: 'This file could not be opened as text. Nothing was changed.',
  },
  merge: {
    label: 'Importing',
    failure: 'The import stopped part way. Nothing was lost, and importing again adds the rest.',
  },
};

/** `run` resolves to what to tell the athlete, if anything. */
type Task = { step: keyof typeof steps; run: () => Promise<string | undefined> };

function failureText({ step }: Task, error: Error): string {
  if (error instanceof BackupError) return `${error.message} Nothing was changed.`;
  const { failure } = steps[step];
  return error instanceof StorageError ? `${error.message} ${failure}` : failure;
}

export type Backup = ReturnType<typeof useBackup>;

/** Export and import, one task at a time. */
export function useBackup() {
  const client = useQueryClient();
  const { weightUnit } = useProfile();
  const [percent, setPercent] = useState(0);
  const [preview, setPreview] = useState<ImportPlan>();
  const task = useMutation({ mutationFn: ({ run }: Task) => run(), gcTime: 0 });
  const onProgress = (share: number) => setPercent(Math.round(share * 100));

  function start(step: Task['step'], run: Task['run']) {
    setPercent(0);
    setPreview(undefined);
    task.mutate({ step, run });
  }

  const exportAs = (makeFile: typeof csvFile) =>
    start('export', async () => {
      const file = await makeFile({ client, weightUnit, onProgress });
      onProgress(1);
      await file.share();
      // A share sheet does not tell whether the file was sent, so this claims only that it was made.
      return `Made ${file.name}.`;
    });

  const chooseBackup = () =>
    start('read', async () => {
      const file = await pickFile();
      if (!file) return undefined;
      checkBackupSize(file.size);
      const job = planImport(await readPieces(file), await readAthleteData(client));
      const plan = await runJob(job, onProgress);
      if (changesAnything(plan)) return void startTransition(() => setPreview(plan));
      const skipped = plan.unreadableCount > 0 ? ` ${skippedText(plan)}` : '';
      return `This backup has nothing new for this device.${skipped}`;
    });

  const confirmImport = (plan: ImportPlan) =>
    start('merge', async () => {
      await mergeAthleteData(plan.changes, onProgress);
      return 'Backup imported.';
    });

  return {
    exportCsv: () => exportAs(csvFile),
    exportJson: () => exportAs(jsonFile),
    chooseBackup,
    preview,
    confirmImport,
    cancelImport: () => setPreview(undefined),
    progress: task.isPending ? { label: steps[task.variables.step].label, percent } : undefined,
    success: task.data,
    failure: task.isError ? failureText(task.variables, task.error) : undefined,
  };
}
