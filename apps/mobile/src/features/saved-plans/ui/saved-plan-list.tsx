import { ConfirmDialog } from '@workout-timer/app-core/components/confirm-dialog';
import { EmptyState } from '@workout-timer/app-core/components/empty-state';
import {
  useDeleteSavedPlan,
  useSavedPlans,
} from '@workout-timer/app-core/features/records/hooks/use-saved-plans';
import type { SavedPlan } from '@workout-timer/catalog';
import { Loading } from '@workout-timer/app-core/components/loading';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState } from 'react';
import { NewestFew } from '@/src/components/newest-few';
import { SavedPlanRow } from './saved-plan-row';

export function SavedPlanList({ onOpen }: { onOpen: (plan: SavedPlan) => void }) {
  const { data: plans, error } = useSavedPlans();
  const deletion = useDeleteSavedPlan();
  const [idToDelete, setIdToDelete] = useState<string>();

  function closeDialog() {
    setIdToDelete(undefined);
    deletion.reset();
  }

  if (error) {
    return (
      <EmptyState icon={Bookmark} title="Saved plans could not be read" hint={error.message} />
    );
  }
  if (!plans) return <Loading label="Opening your saved plans" />;

  return (
    <>
      {plans.length === 0 && (
        <EmptyState
          icon={Bookmark}
          title="No saved plans yet."
          hint="Tap Save plan on a workout that you want to do again."
        />
      )}
      <NewestFew items={plans}>
        {(plan) => (
          <SavedPlanRow
            key={plan.id}
            plan={plan}
            onOpen={() => onOpen(plan)}
            onDelete={() => setIdToDelete(plan.id)}
          />
        )}
      </NewestFew>
      <ConfirmDialog
        visible={idToDelete !== undefined}
        title="Delete this plan?"
        message="Results that you logged for it stay in your log."
        confirmLabel="Delete"
        busy={deletion.isPending}
        error={deletion.error?.message}
        onConfirm={() => idToDelete && deletion.mutate(idToDelete, { onSuccess: closeDialog })}
        onCancel={closeDialog}
      />
    </>
  );
}
