import { Button } from '@workout-timer/app-core/components/button';
import { ConfirmDialog } from '@workout-timer/app-core/components/confirm-dialog';
import { Notice } from '@workout-timer/app-core/components/notice';
import { Text } from '@workout-timer/app-core/components/text';
import { useSaveRun } from '@workout-timer/app-core/features/score/hooks/use-save-run';
import { ScoreFields } from '@workout-timer/app-core/features/score/ui/score-fields';
import { SplitsCard } from '@workout-timer/app-core/features/score/ui/splits-card';
import { planTitle, type LogEntry, type RunCheckpoint } from '@workout-timer/catalog';
import { useState } from 'react';
import { View } from 'react-native';
import { Screen } from '@/src/components/screen';
import { movementsText } from '../../log/domain/entry-text';

type Props = {
  checkpoint: RunCheckpoint;
  onSaved: (entry: LogEntry) => void;
  onDiscarded: () => void;
};

export function ScoreRun({ checkpoint, ...callbacks }: Props) {
  const { score, save, isSaving, saveError, discard } = useSaveRun(checkpoint, {
    device: 'phone',
    ...callbacks,
  });
  const [isAsking, setAsking] = useState(false);
  const { plan } = checkpoint.run;

  return (
    <Screen
      title="Score"
      footer={
        <>
          {saveError !== undefined && <Notice kind="error" message={saveError} />}
          <Button variant="primary" label="Save" busy={isSaving} onPress={save} />
        </>
      }
    >
      <View>
        <Text variant="heading">{planTitle(plan)}</Text>
        <Text variant="small" tone="muted">
          {movementsText(plan)}
        </Text>
      </View>
      <ScoreFields {...score} />
      <SplitsCard entry={score.entry} />
      <Button
        variant="danger"
        label="Discard"
        disabled={isSaving}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        title="Discard this workout?"
        message="It will not be added to your log. This cannot be undone."
        confirmLabel="Discard workout"
        cancelLabel="Keep it"
        onConfirm={discard}
        onCancel={() => setAsking(false)}
      />
    </Screen>
  );
}
