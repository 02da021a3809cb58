import { useNavigation } from '@react-navigation/native';
import { featureNeededBy } from '@workout-timer/app-core/features/billing/domain/gates';
import { useProfile } from '@workout-timer/app-core/features/records/hooks/use-profile';
import { useRunStore } from '@workout-timer/app-core/features/run/hooks/use-run-store';
import { planForAthlete, type WorkoutPlan } from '@workout-timer/catalog';
import { useGate } from '@/src/features/billing/hooks/use-gate';

/** The one way to start a workout. It never replaces a run that is neither saved nor discarded. */
export function useStartWorkout(): (plan: WorkoutPlan) => void {
  const navigation = useNavigation();
  const profile = useProfile();
  const gate = useGate();
  const store = useRunStore();

  async function start(plan: WorkoutPlan) {
    await store.start(planForAthlete(plan, profile), profile.countInSec);
    // A recovered run has its own prompt on show, which leads to the clock.
    if (!store.getStatus().recovered) navigation.navigate('Clock', undefined, { pop: true });
  }

  return (plan) => gate(featureNeededBy(plan), () => void start(plan));
}
