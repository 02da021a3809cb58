import { Card } from '@workout-timer/app-core/components/card';
import { Checklist } from '@workout-timer/app-core/components/checklist';
import { SegmentedControl } from '@workout-timer/app-core/components/segmented-control';
import { featureByMode } from '@workout-timer/app-core/features/billing/domain/gates';
import { useUnlocks } from '@workout-timer/app-core/features/billing/hooks/use-entitlement';
import { bodyParts } from '@workout-timer/catalog';
import type { Today } from '../hooks/use-today';
import { BudgetSlider } from './budget-slider';
import { MovementPicks } from './movement-picks';

const modes = [
  { value: 'spin', label: 'Spin' },
  { value: 'bodyPart', label: 'Body Part' },
  { value: 'movement', label: 'Movement' },
  { value: 'hyrox', label: 'Hyrox' },
] as const;

export function WishesCard({ wishes, wish }: Pick<Today, 'wishes' | 'wish'>) {
  const isUnlocked = useUnlocks();
  return (
    <>
      <SegmentedControl
        label="Mode"
        options={modes.map((mode) => ({
          ...mode,
          locked: !isUnlocked(featureByMode[mode.value]),
        }))}
        value={wishes.mode}
        onChange={(mode) => wish({ mode })}
      />
      <Card>
        <BudgetSlider minutes={wishes.budgetMin} onChange={(budgetMin) => wish({ budgetMin })} />
        {wishes.mode === 'bodyPart' && (
          <Checklist
            label="Body parts"
            options={bodyParts}
            value={wishes.bodyParts}
            onChange={(parts) => wish({ bodyParts: parts })}
          />
        )}
        {wishes.mode === 'movement' && (
          <MovementPicks
            ids={wishes.movementIds}
            onChange={(movementIds) => wish({ movementIds })}
          />
        )}
      </Card>
    </>
  );
}
