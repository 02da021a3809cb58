import type { QueryClient } from '@tanstack/react-query';
import { logRepository } from '@workout-timer/app-core/features/records/data/log-repository';
import { profileRepository } from '@workout-timer/app-core/features/records/data/profile-repository';
import { savedPlanRepository } from '@workout-timer/app-core/features/records/data/saved-plan-repository';
import { logQuery } from '@workout-timer/app-core/features/records/hooks/use-log';
import { checkpointDocument } from '@workout-timer/app-core/features/run/data/checkpoint-document';
import type { OnProgress } from '@workout-timer/app-core/lib/run-job';
import type { AthleteData } from '@workout-timer/logbook';

/** The log comes from the cache that the screens share, since it is the one long read. */
export async function readAthleteData(client: QueryClient): Promise<AthleteData> {
  const { entries, deleted } = await client.ensureQueryData(logQuery);
  return {
    profile: await profileRepository.read(),
    savedPlans: await savedPlanRepository.readAll(),
    log: entries.concat(deleted),
    unfinishedRun: await checkpointDocument.read(),
  };
}

/** Each record is compared again as it is written, so an edit made since the preview stands. */
export async function mergeAthleteData(data: AthleteData, onProgress: OnProgress): Promise<void> {
  const { profile, savedPlans, log, unfinishedRun } = data;
  await logRepository.merge(log, {
    origin: 'local',
    onProgress: (mergedCount) => onProgress(mergedCount / log.length),
  });
  await savedPlanRepository.merge(savedPlans, { origin: 'local' });
  if (profile) await profileRepository.merge(profile, 'local');
  if (unfinishedRun) await checkpointDocument.update((held) => held ?? unfinishedRun);
}
