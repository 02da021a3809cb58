import { Card } from '@workout-timer/app-core/components/card';
import { SegmentedControl } from '@workout-timer/app-core/components/segmented-control';
import type { Level } from '@workout-timer/catalog';
import { Controller, useController, type Control } from 'react-hook-form';
import type { AthleteChoices } from '../hooks/use-athlete-form';

const levelOptions = [
  { value: 'novice', label: 'Novice' },
  { value: 'intermediate', label: 'Intermediate' },
  { value: 'advanced', label: 'Advanced' },
] as const;

const levelHints: Record<Level, string> = {
  novice: 'New, or coming back: light loads and small sets.',
  intermediate: 'You train most weeks and know the lifts.',
  advanced: 'You do benchmarks as prescribed.',
};

const standardOptions = [
  { value: 'men', label: "Men's loads" },
  { value: 'women', label: "Women's loads" },
] as const;

const unitOptions = [
  { value: 'kg', label: 'Kilograms' },
  { value: 'lb', label: 'Pounds' },
] as const;

export function ScalingFields({ control }: { control: Control<AthleteChoices> }) {
  const { field: level } = useController({ control, name: 'level' });
  return (
    <Card title="Level and loads" hint={levelHints[level.value]}>
      <SegmentedControl label="Level" options={levelOptions} {...level} />
      <Controller
        control={control}
        name="loadStandard"
        render={({ field }) => (
          <SegmentedControl label="Loads" options={standardOptions} {...field} />
        )}
      />
      <Controller
        control={control}
        name="weightUnit"
        render={({ field }) => <SegmentedControl label="Units" options={unitOptions} {...field} />}
      />
    </Card>
  );
}
