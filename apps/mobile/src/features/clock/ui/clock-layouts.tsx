import { PlanBoard } from '@workout-timer/app-core/features/plan/ui/plan-board';
import { useProfile } from '@workout-timer/app-core/features/records/hooks/use-profile';
import type { WorkoutPlan } from '@workout-timer/catalog';
import type { ClockFace } from '@workout-timer/clock';
import { ScrollView, View } from 'react-native';
import type { Hinge } from '@/src/features/posture/domain/posture';
import { TallDisplay, WideDisplay } from './clock-display';
import type { HeaderProps } from './clock-header';
import { Controls } from './controls';

type Props = { face: ClockFace; header: HeaderProps; width: number };

const ONE_ROW_OF_CONTROLS_PT = 520;

export function PortraitClock(props: Props) {
  return (
    <View className="flex-1 gap-2">
      <TallDisplay {...props} />
      <Controls face={props.face} className="h-[28%] min-h-40" />
    </View>
  );
}

/** Also the cover screen, and what a mirrored TV shows. */
export function LandscapeClock(props: Props) {
  const inline = props.width >= ONE_ROW_OF_CONTROLS_PT;
  return (
    <View className="flex-1 gap-2">
      <WideDisplay {...props} />
      <Controls face={props.face} inline={inline} className={inline ? 'h-16' : 'h-32'} />
    </View>
  );
}

/** Unfolded: the whole plan on the left page, the clock on the right. */
export function BookClock({ plan, width, ...props }: Props & { plan: WorkoutPlan }) {
  const options = useProfile();
  return (
    <View className="flex-1 flex-row gap-6">
      <View role="region" aria-label="Plan" className="flex-1 overflow-hidden rounded-3xl bg-card">
        <ScrollView tabIndex={0} contentContainerClassName="p-5">
          <PlanBoard plan={plan} options={options} />
        </ScrollView>
      </View>
      <PortraitClock {...props} width={width / 2 - 12} />
    </View>
  );
}

const CLEAR_OF_HINGE_PT = 8;

/** Half-open: the clock on the upright half, the controls on the flat one. */
export function TabletopClock({ hinge, ...props }: Props & { hinge: Hinge }) {
  return (
    <View className="flex-1" style={{ gap: hinge.height + 2 * CLEAR_OF_HINGE_PT }}>
      <View style={{ height: hinge.top - CLEAR_OF_HINGE_PT }}>
        <WideDisplay {...props} />
      </View>
      <Controls face={props.face} className="flex-1" />
    </View>
  );
}
