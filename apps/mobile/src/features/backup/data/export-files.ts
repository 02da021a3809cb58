import { startFile } from '@/src/lib/share-file';
import type { QueryClient } from '@tanstack/react-query';
import { entitlementDocument } from '@workout-timer/app-core/features/billing/data/entitlement-document';
import { unreadableReport } from '@workout-timer/app-core/features/records/data/unreadable-report';
import { runJob, type OnProgress } from '@workout-timer/app-core/lib/run-job';
import type { WeightUnit } from '@workout-timer/catalog';
import { dayOf, writeBackup, writeCsv } from '@workout-timer/logbook';
import { readAthleteData } from './athlete-data';

type ExportOptions = { client: QueryClient; weightUnit: WeightUnit; onProgress: OnProgress };

export async function csvFile({ client, weightUnit, onProgress }: ExportOptions) {
  const { log } = await readAthleteData(client);
  const file = startFile(`workout-log-${dayOf(new Date())}`, 'csv');
  await runJob(writeCsv(log, { weightUnit }, file.append), onProgress);
  return file;
}

export async function jsonFile({ client, onProgress }: ExportOptions) {
  const now = new Date();
  const content = {
    ...(await readAthleteData(client)),
    entitlement: await entitlementDocument.read(),
    // Last, so that it covers the reads above.
    unreadable: unreadableReport.all(),
    exportedAt: now.toISOString(),
  };
  const file = startFile(`workout-backup-${dayOf(now)}`, 'json');
  await runJob(writeBackup(content, file.append), onProgress);
  return file;
}
