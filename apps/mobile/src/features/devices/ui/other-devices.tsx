import { entitlementDocument } from '@workout-timer/app-core/features/billing/data/entitlement-document';
import { useIsUnlocked } from '@workout-timer/app-core/features/billing/hooks/use-entitlement';
import { useProfile } from '@workout-timer/app-core/features/records/hooks/use-profile';
import { personalCloud } from '@workout-timer/app-core/features/sync/data/personal-cloud';
import { useSync } from '@workout-timer/app-core/features/sync/hooks/use-sync';
import { answerWatch } from '@workout-timer/app-core/features/watch-link/data/answer-watch';
import { link } from '@workout-timer/app-core/features/watch-link/data/link';
import { attempt } from '@workout-timer/app-core/lib/attempt';
import type { LogEntry } from '@workout-timer/catalog';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { activityCredit } from '../data/activity-credit';
import { oweCredit, payOwedCredits } from '../data/owed-credits';

const POLL_MS = 30_000;

const payCredits = () => void attempt(() => activityCredit && payOwedCredits(activityCredit));

async function onResult(entry: LogEntry) {
  if (activityCredit) await oweCredit(entry).then(payCredits);
}

/** Syncs, answers the watch and credits its workouts. It draws nothing. */
export function OtherDevices() {
  const { syncOn } = useProfile();
  const isUnlocked = useIsUnlocked('sync');
  useSync(personalCloud.store, { enabled: syncOn && isUnlocked, pollMs: POLL_MS });

  useEffect(() => answerWatch(link, { readEntitlement: entitlementDocument.read, onResult }), []);
  useEffect(() => {
    payCredits();
    const appState = AppState.addEventListener('change', payCredits);
    return () => appState.remove();
  }, []);
  return null;
}
