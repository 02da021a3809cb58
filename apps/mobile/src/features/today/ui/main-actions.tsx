import { Button } from '@workout-timer/app-core/components/button';
import Dices from 'lucide-react-native/icons/dices';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { useStartWorkout } from '@/src/features/clock/hooks/use-start-workout';
import type { Today } from '../hooks/use-today';

type Props = { today: Today; inSideBar: boolean };

export function MainActions({ today, inSideBar }: Props) {
  const { plan, result, wishes, spin, hasNewWishes, isOutdated } = today;
  const startWorkout = useStartWorkout();
  const isReady = plan !== undefined && !result && !hasNewWishes && !isOutdated;
  const shape = inSideBar ? 'flex-1 max-h-28' : 'min-w-[45%] grow';

  return (
    <View
      role="toolbar"
      aria-label="Main actions"
      className={
        inSideBar ? 'justify-end gap-2 border-l border-line bg-bar p-2' : 'flex-row flex-wrap gap-2'
      }
    >
      <Button
        label={wishes.mode === 'spin' ? 'Spin' : 'Generate'}
        icon={Dices}
        variant={isReady ? 'secondary' : 'primary'}
        stacked={inSideBar}
        className={shape}
        onPress={spin}
      />
      {plan && (
        <Button
          label="Start"
          icon={Play}
          variant={isReady ? 'primary' : 'secondary'}
          stacked={inSideBar}
          className={shape}
          onPress={() => startWorkout(plan)}
        />
      )}
    </View>
  );
}
