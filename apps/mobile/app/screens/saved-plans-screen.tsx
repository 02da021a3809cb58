import { Notice } from '@workout-timer/app-core/components/notice';
import { featureNeededBy } from '@workout-timer/app-core/features/billing/domain/gates';
import { useUpdateProfile } from '@workout-timer/app-core/features/records/hooks/use-profile';
import type { SavedPlan } from '@workout-timer/catalog';
import { Screen } from '@/src/components/screen';
import { useGate } from '@/src/features/billing/hooks/use-gate';
import { SavedPlanList } from '@/src/features/saved-plans/ui/saved-plan-list';
import type { ScreenProps } from '@/src/lib/routes';

export function SavedPlansScreen({ navigation }: ScreenProps<'SavedPlans'>) {
  const { mutate, error } = useUpdateProfile();
  const gate = useGate();

  const putOnToday = ({ updatedAt, deleted, ...todayPlan }: SavedPlan) =>
    gate(featureNeededBy(todayPlan), () =>
      mutate({ todayPlan }, { onSuccess: () => navigation.popTo('Tabs') }),
    );

  return (
    <Screen title="Saved plans" footer={error && <Notice kind="error" message={error.message} />}>
      <SavedPlanList onOpen={putOnToday} />
    </Screen>
  );
}
