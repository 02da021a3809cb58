import { scoreKindOf, type RunCheckpoint } from '@workout-timer/catalog';
import { scoreFieldsByKind } from '@workout-timer/logbook';
import { Controller } from 'react-hook-form';
import { Button } from '../../../components/button';
import { Notice } from '../../../components/notice';
import { Text } from '../../../components/text';
import { undoLabels } from '../../run/domain/clock-text';
import { useRunStore } from '../../run/hooks/use-run-store';
import { useClockFace } from '../../run/hooks/use-clock';
import type { Recorder } from '../../score/domain/entry-of-run';
import { useSaveRun } from '../../score/hooks/use-save-run';
import { DiscardButton } from './discard-button';
import { firstFocus } from './first-focus';
import { ScoreStepper } from './score-stepper';

// Clearing the run is what leads back to the board.
const leave = { onSaved() {}, onDiscarded() {} };

/** The score of a TV or a watch. Loads and notes are edited on the phone. */
export function ScorePrompt({ checkpoint, ...recorder }: Recorder & { checkpoint: RunCheckpoint }) {
  const run = useSaveRun(checkpoint, { ...recorder, ...leave });
  const { control } = run.score.form;
  const { tap } = useRunStore();
  const undoes = useClockFace()?.undoes;

  return (
    <>
      <Text variant="heading" role="heading" className="text-center">
        Score
      </Text>
      {scoreFieldsByKind[scoreKindOf(checkpoint.run.plan)].map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState: { error } }) => (
            <>
              <ScoreStepper field={name} text={field.value} onChange={field.onChange} />
              {error?.message !== undefined && <Notice kind="error" message={error.message} />}
            </>
          )}
        />
      ))}
      <Controller
        control={control}
        name="rx"
        render={({ field }) => (
          <Button
            label={field.value ? 'RX' : 'Scaled'}
            accessibilityHint="Switches between RX and scaled"
            onPress={() => field.onChange(!field.value)}
          />
        )}
      />
      {run.saveError !== undefined && <Notice kind="error" message={run.saveError} />}
      <Button
        variant="primary"
        label="Save"
        busy={run.isSaving}
        onPress={() => run.save()}
        {...firstFocus}
      />
      {undoes && <Button label={undoLabels[undoes]} onPress={() => tap('undo')} />}
      <DiscardButton onDiscard={run.discard} />
    </>
  );
}
