import type { QueryClient } from '@tanstack/react-query';
import * as v from 'valibot';
import { attempt } from '../../../lib/attempt';
import { logRepository } from '../../records/data/log-repository';
import { profileRepository } from '../../records/data/profile-repository';
import { savedPlanRepository } from '../../records/data/saved-plan-repository';
import { changeRecords, readRecords } from '../../records/data/storage';
import { logQuery } from '../../records/hooks/use-log';
import { savedPlansQuery } from '../../records/hooks/use-saved-plans';
import { eachInSlices } from '../domain/each-in-slices';
import { syncRecordSchema, type SyncRecord } from '../domain/sync-record';

const SET_ASIDE_KEY = 'sync/set-aside';
/** Only the latest are copied here; all of them stay in the store. */
const SET_ASIDE_LIMIT = 100;

/** The profile as other devices get it. */
export async function profileRecords(): Promise<SyncRecord[]> {
  const profile = await profileRepository.read();
  return profile ? [{ kind: 'profile', value: { ...profile, syncOn: false } }] : [];
}

/** Deleted records too. The log comes from the screens' copy, so it is not loaded twice. */
export async function localRecords(client: QueryClient): Promise<SyncRecord[]> {
  const { entries, deleted } = await client.ensureQueryData(logQuery);
  const plans = await client.ensureQueryData(savedPlansQuery);
  return [
    ...(await profileRecords()),
    ...plans.map((value): SyncRecord => ({ kind: 'plan', value })),
    ...[...entries, ...deleted].map((value): SyncRecord => ({ kind: 'entry', value })),
  ];
}

export function onLocalChange(listener: () => void): () => void {
  const stops = [logRepository, savedPlanRepository, profileRepository].map((repository) =>
    repository.subscribe(listener),
  );
  return () => stops.forEach((stop) => stop());
}

/** Reading them puts them in the report of unreadable data, and so in the export. */
export const reportSetAside = () => attempt(() => readRecords(SET_ASIDE_KEY, syncRecordSchema));

async function setAside(records: readonly unknown[]) {
  await changeRecords(SET_ASIDE_KEY, (held) => {
    const known = new Set(held.map((record) => JSON.stringify(record)));
    const added = records.filter((record) => !known.has(JSON.stringify(record)));
    return added.length === 0 ? held : [...held, ...added].slice(-SET_ASIDE_LIMIT);
  });
  await reportSetAside();
}

/** Stores the valid records that beat ours, sets the invalid ones aside, and returns the valid. */
export async function mergeIncoming(incoming: readonly unknown[]): Promise<SyncRecord[]> {
  const valid: SyncRecord[] = [];
  const invalid: unknown[] = [];
  await eachInSlices(incoming, (record) => {
    const result = v.safeParse(syncRecordSchema, record, { abortEarly: true });
    if (result.success) valid.push(result.output);
    else invalid.push(record);
  });
  for (const { kind, value } of valid) if (kind === 'profile') await profileRepository.merge(value);
  await savedPlanRepository.merge(
    valid.flatMap(({ kind, value }) => (kind === 'plan' ? value : [])),
  );
  await logRepository.merge(valid.flatMap(({ kind, value }) => (kind === 'entry' ? value : [])));
  if (invalid.length > 0) await setAside(invalid);
  return valid;
}
