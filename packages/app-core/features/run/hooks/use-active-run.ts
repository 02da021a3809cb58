import type { WorkoutPlan } from '@workout-timer/catalog';
import { useSyncExternalStore } from 'react';
import { useProfile } from '../../records/hooks/use-profile';
import { useRunStore } from './use-run-store';

/** The run in progress and what can be done with it. Re-renders on a tap, never on a tick. */
export function useActiveRun() {
  const { subscribe, getStatus, start, tap, resume, endRecovered, clear, nowMs } = useRunStore();
  const { countInSec } = useProfile();
  return {
    ...useSyncExternalStore(subscribe, getStatus),
    start: (plan: WorkoutPlan) => start(plan, countInSec),
    tap,
    resume,
    endRecovered,
    clear,
    nowMs,
  };
}
