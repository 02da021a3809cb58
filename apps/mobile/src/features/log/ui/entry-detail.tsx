import { useNavigation } from '@react-navigation/native';
import { Button } from '@workout-timer/app-core/components/button';
import { Card } from '@workout-timer/app-core/components/card';
import { ConfirmDialog } from '@workout-timer/app-core/components/confirm-dialog';
import { Deferred } from '@workout-timer/app-core/components/deferred';
import { IconButton } from '@workout-timer/app-core/components/icon-button';
import { Text } from '@workout-timer/app-core/components/text';
import { PlanBoard } from '@workout-timer/app-core/features/plan/ui/plan-board';
import { useDeleteEntry } from '@workout-timer/app-core/features/records/hooks/use-log';
import { useProfile } from '@workout-timer/app-core/features/records/hooks/use-profile';
import { SplitsCard } from '@workout-timer/app-core/features/score/ui/splits-card';
import type { LogEntry } from '@workout-timer/catalog';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Screen } from '@/src/components/screen';
import { EntryFacts } from './entry-facts';
import { ResultCard } from './result-card';

export function EntryDetail({ entry }: { entry: LogEntry }) {
  const navigation = useNavigation();
  const deletion = useDeleteEntry();
  const [isAsking, setAsking] = useState(false);
  const { weightUnit } = useProfile();
  const { id: entryId, planSnapshot: plan } = entry;

  // The entry leaves the log, and this component with it, before a `mutate` callback would run.
  const deleteAndLeave = () =>
    deletion.mutateAsync(entryId).then(navigation.goBack, () => setAsking(true));

  return (
    <Screen
      title="Workout"
      actions={
        <>
          <IconButton
            label="Edit"
            icon={Pencil}
            onPress={() => navigation.navigate('EditEntry', { entryId })}
          />
          <IconButton label="Delete" icon={Trash} tone="danger" onPress={() => setAsking(true)} />
        </>
      }
      footer={
        <Button
          variant="primary"
          label="Share Card"
          icon={Share}
          onPress={() => navigation.navigate('ShareCard', { entryId })}
        />
      }
    >
      <ResultCard entry={entry} />
      {entry.notes.trim() !== '' && (
        <Card title="Notes">
          <Text selectable>{entry.notes}</Text>
        </Card>
      )}
      <Card>
        <PlanBoard plan={plan} options={{ weightUnit, loadStandard: plan.loadStandard }} />
      </Card>
      <Deferred>
        <SplitsCard entry={entry} />
        <EntryFacts entry={entry} />
      </Deferred>
      <ConfirmDialog
        visible={isAsking}
        title="Delete this workout?"
        message="Its score and loads leave your log. This cannot be undone."
        confirmLabel="Delete workout"
        busy={deletion.isPending}
        error={deletion.error?.message}
        onConfirm={deleteAndLeave}
        onCancel={() => setAsking(false)}
      />
    </Screen>
  );
}
