import { countOf, planForAthlete, planInUnit } from '@workout-timer/catalog';
import { useIsUnlocked } from '../../billing/hooks/use-entitlement';
import { useProfile } from '../../records/hooks/use-profile';
import { useRunStore } from '../../run/hooks/use-run-store';
import { useUnsentResults } from '../../sync/hooks/use-unsent-results';

/** Today's plan from the phone, if this device is paid for, and the results still to go back. */
export function useBoard(device: 'tv' | 'watch') {
  const profile = useProfile();
  const isUnlocked = useIsUnlocked(device);
  const unsent = useUnsentResults();
  const { start } = useRunStore();
  const plan = isUnlocked ? profile.todayPlan : undefined;

  return {
    profile,
    isUnlocked,
    plan: plan && planInUnit(plan, profile.weightUnit),
    waiting: unsent ? `${countOf(unsent, 'result')} waiting to reach your phone` : undefined,
    start: () => plan && start(planForAthlete(plan, profile), profile.countInSec),
  };
}
