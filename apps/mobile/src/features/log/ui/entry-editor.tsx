import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { Button } from '@workout-timer/app-core/components/button';
import { ConfirmDialog } from '@workout-timer/app-core/components/confirm-dialog';
import { Notice } from '@workout-timer/app-core/components/notice';
import { useSaveEntry } from '@workout-timer/app-core/features/records/hooks/use-log';
import { useScoreForm } from '@workout-timer/app-core/features/score/hooks/use-score-form';
import { ScoreFields } from '@workout-timer/app-core/features/score/ui/score-fields';
import { planTitle, type LogEntry } from '@workout-timer/catalog';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { Screen } from '@/src/components/screen';
import { DateInput } from './date-input';

export function EntryEditor({ entry }: { entry: LogEntry }) {
  const navigation = useNavigation();
  const score = useScoreForm(entry);
  const saving = useSaveEntry();
  const [leaving, setLeaving] = useState<'asking' | 'confirmed'>();
  const isDone = saving.isSuccess || leaving === 'confirmed';

  usePreventRemove(score.form.formState.isDirty && !isDone, () => {
    Keyboard.dismiss();
    setLeaving('asking');
  });
  // An effect, so that the guard above has been lifted first.
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  return (
    <Screen
      title={`Edit ${planTitle(entry.planSnapshot)}`}
      footer={
        <>
          {saving.error && <Notice kind="error" message={saving.error.message} />}
          <Button
            variant="primary"
            label="Save"
            busy={saving.isPending}
            onPress={score.form.handleSubmit((edited) => saving.mutate(edited))}
          />
        </>
      }
    >
      <DateInput {...score} />
      <ScoreFields {...score} />
      <ConfirmDialog
        visible={leaving === 'asking'}
        title="Discard your changes?"
        message="The workout stays in your log as it was."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        onConfirm={() => setLeaving('confirmed')}
        onCancel={() => setLeaving(undefined)}
      />
    </Screen>
  );
}
