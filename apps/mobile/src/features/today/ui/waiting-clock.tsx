import { Card } from '@workout-timer/app-core/components/card';
import { FittedDigits } from '@workout-timer/app-core/features/run/ui/fitted-digits';
import { blockClockSec, formatDuration, type WorkoutPlan } from '@workout-timer/catalog';

/** The clock as it stands before Start, for the right half of an unfolded phone. */
export function WaitingClock({ plan }: { plan: WorkoutPlan }) {
  const [first] = plan.blocks;
  const time = formatDuration((first && blockClockSec(first)) ?? 0);
  return (
    <Card title="Clock">
      <FittedDigits text={time} spoken={`Ready at ${time}`} tone="ink" className="h-32" />
    </Card>
  );
}
