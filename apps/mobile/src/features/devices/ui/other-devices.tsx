import { entitlementDocument } from '@workout-timer/app-core/features/billing/data/entitlement-document';
import { useIsUnlocked } from '@workout-timer/app-core/features/billing/hooks/use-entitlement';
import { useProfile } from '@workout-timer/app-core/features/records/hooks/use-profile';
import { personalCloud } from '@workout-timer/app-core/features/sync/data/personal-cloud';
import { useSync } from '@workout-timer/app-core/features/sync/hooks/use-sync';
import { answerWatch } from '@workout-timer/app-core/features/watch-link/data/answer-watch';
import { link } from '@workout-timer/app-core/features/watch-link/data/link';
import { attempt } from '@workout-timer/app-core/lib/attempt';
import { useEffect } from 'react';
import { activityCredit } from '../data/activity-credit';

const POLL_MS = 30_000;

/** Syncs and answers the watch. It draws nothing, and reads nothing before the first screen is up. */
export function OtherDevices() {
  const { syncOn } = useProfile();
  const isUnlocked = useIsUnlocked('sync');
  useSync(personalCloud.store, { enabled: syncOn && isUnlocked, pollMs: POLL_MS });

  useEffect(
    () =>
      answerWatch(link, {
        readEntitlement: entitlementDocument.read,
        onResult: (entry) => void attempt(() => activityCredit?.credit(entry)),
      }),
    [],
  );
  return null;
}
