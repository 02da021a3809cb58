import { logRepository } from '@workout-timer/app-core/features/records/data/log-repository';
import { profileRepository } from '@workout-timer/app-core/features/records/data/profile-repository';
import { savedPlanRepository } from '@workout-timer/app-core/features/records/data/saved-plan-repository';
import { byId } from '@workout-timer/app-core/features/records/test/disk';
import { checkpointDocument } from '@workout-timer/app-core/features/run/data/checkpoint-document';
import { createQueryClient } from '@workout-timer/app-core/lib/query-client';
import { finish, planImport } from '@workout-timer/logbook';
import { File, Paths } from 'expo-file-system';
import { mergeAthleteData, readAthleteData } from '../data/athlete-data';
import { jsonFile } from '../data/export-files';

const onProgress = () => {};

/** `isPR` is derived, so what is stored for it is no part of an entry. */
export const comparable = ({ log, savedPlans, ...rest }) => ({
  ...rest,
  savedPlans: byId(savedPlans),
  log: byId(log.map(({ isPR, ...entry }) => entry)),
});

/** What the app finds in storage at its next launch. */
export const storedData = async () =>
  comparable({
    profile: await profileRepository.read(),
    savedPlans: await savedPlanRepository.readAll(),
    log: await logRepository.readAll(),
    unfinishedRun: await checkpointDocument.read(),
  });

/** Each test device would otherwise leave a cache behind that follows every later write. */
const client = createQueryClient();
const relaunched = () => (client.clear(), client);

export const store = (data) => mergeAthleteData(data, onProgress);

export async function exportJson() {
  const { name } = await jsonFile({ client: relaunched(), weightUnit: 'kg', onProgress });
  return new File(Paths.cache, name).text();
}

export async function importJson(text) {
  const plan = finish(planImport([text], await readAthleteData(relaunched())));
  await store(plan.changes);
  return plan;
}
