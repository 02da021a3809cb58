import { Button } from '@workout-timer/app-core/components/button';
import { Text } from '@workout-timer/app-core/components/text';
import { useBoard } from '@workout-timer/app-core/features/companion/hooks/use-board';
import { PlanBoard } from '@workout-timer/app-core/features/plan/ui/plan-board';
import { attempt } from '@workout-timer/app-core/lib/attempt';
import { heartRate } from '../features/heart-rate/data/heart-rate';
import { RoundPage } from './round-page';

export function BoardScreen() {
  const { profile, isUnlocked, plan, waiting, start } = useBoard('watch');
  const whyNoPlan = isUnlocked
    ? "Spin today's workout on your phone."
    : 'The watch app needs a membership. Open the app on your phone.';

  return (
    <RoundPage>
      <Text variant="heading" role="heading" className="text-center">
        Today
      </Text>
      {waiting !== undefined && (
        <Text variant="tag" tone="muted" className="text-center">
          {waiting}
        </Text>
      )}
      {plan ? (
        <>
          <Button
            variant="primary"
            label="Start"
            onPress={() => attempt(heartRate.requestAccess).then(start)}
          />
          <PlanBoard plan={plan} options={profile} size="watch" />
        </>
      ) : (
        <Text variant="small" className="text-center">
          {whyNoPlan}
        </Text>
      )}
    </RoundPage>
  );
}
