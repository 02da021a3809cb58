import {
  limits,
  movementById,
  movementName,
  scoreKindOf,
  textLength,
} from '@workout-timer/catalog';
import { isLighterThanBoard, loadedMovementIds, scoreFieldsByKind } from '@workout-timer/logbook';
import Flag from 'lucide-react-native/icons/flag';
import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Card } from '../../../components/card';
import { Notice } from '../../../components/notice';
import { SegmentedControl } from '../../../components/segmented-control';
import { SwitchRow } from '../../../components/switch-row';
import type { ScoreForm } from '../hooks/use-score-form';
import { ScoreInput } from './score-input';
import { TimeInput } from './time-input';

const divisions = [
  { value: true, label: 'RX' },
  { value: false, label: 'Scaled' },
];

export function ScoreFields(score: ScoreForm) {
  return (
    <>
      <ResultCard {...score} />
      <LoadsCard {...score} />
      <NotesCard {...score} />
    </>
  );
}

function ResultCard({ form, entry }: ScoreForm) {
  const kind = scoreKindOf(entry.planSnapshot);
  const labels = { rounds: kind === 'intervals' ? 'Intervals' : 'Rounds', reps: 'Reps' };
  return (
    <Card>
      <View className="flex-row gap-3">
        {scoreFieldsByKind[kind].map((name) => (
          <View key={name} className="flex-1">
            {name === 'time' ? (
              <TimeInput form={form} />
            ) : (
              <ScoreInput
                form={form}
                name={name}
                label={labels[name]}
                inputMode="numeric"
                selectTextOnFocus
              />
            )}
          </View>
        ))}
      </View>
      <Controller
        control={form.control}
        name="rx"
        render={({ field: { value, onChange } }) => (
          <SegmentedControl label="Done as" options={divisions} value={value} onChange={onChange} />
        )}
      />
      <Controller
        control={form.control}
        name="partial"
        render={({ field: { value, onChange } }) => (
          <SwitchRow
            label="Ended early"
            hint="Counts for the streak, not for a PR"
            icon={Flag}
            value={value}
            onChange={onChange}
          />
        )}
      />
    </Card>
  );
}

function LoadsCard({ form, entry, weightUnit }: ScoreForm) {
  const movementIds = loadedMovementIds(entry);
  if (movementIds.length === 0) return null;
  const hasPair = entry.planSnapshot.blocks.some(({ items }) =>
    items.some((item) => item.implements === 2 || movementById(item.movementId)?.paired),
  );
  return (
    <Card title="Loads" hint={hasPair ? 'For a pair, the weight of one.' : undefined}>
      {movementIds.map((movementId, index) => (
        <ScoreInput
          key={movementId}
          form={form}
          name={`loads.${index}`}
          label={`${movementName(movementId)} (${weightUnit})`}
          inputMode="decimal"
          selectTextOnFocus
        />
      ))}
      <ScaledReminder form={form} entry={entry} weightUnit={weightUnit} />
    </Card>
  );
}

/** RX is preselected, so a lighter bar would otherwise pass for an RX best. */
function ScaledReminder({ form, entry, weightUnit }: ScoreForm) {
  const [rx, loads] = useWatch({ control: form.control, name: ['rx', 'loads'] });
  if (!rx || !isLighterThanBoard(entry, loads, weightUnit)) return null;
  return (
    <Notice message="That is lighter than prescribed. Choose Scaled to keep your RX results true." />
  );
}

function NotesCard({ form }: ScoreForm) {
  const notes = useWatch({ control: form.control, name: 'notes' });
  return (
    <Card>
      <ScoreInput
        form={form}
        name="notes"
        label="Notes"
        placeholder="How it felt, what you scaled"
        hint={`${textLength(notes)} of ${limits.notesLength}`}
        multiline
      />
    </Card>
  );
}
