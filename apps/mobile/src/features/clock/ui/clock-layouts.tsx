import { PlanBoard } from '@workout-timer/app-core/features/plan/ui/plan-board';
import { useProfile } from '@workout-timer/app-core/features/records/hooks/use-profile';
import type { WorkoutPlan } from '@workout-timer/catalog';
import { ScrollView, View } from 'react-native';
import type { Hinge } from '@/src/features/posture/domain/posture';
import { TallDisplay, WideDisplay, type DisplayProps as Props } from './clock-display';
import { Controls } from './controls';

const GAP_PT = 8;
const ONE_ROW_OF_CONTROLS_PT = 520;

export function PortraitClock(props: Props) {
  const controls = Math.max(140, props.height * 0.26);
  return (
    <View className="flex-1 gap-2">
      <TallDisplay {...props} height={props.height - controls - GAP_PT} />
      <Controls face={props.face} height={controls} />
    </View>
  );
}

/** Also the cover screen, and what a mirrored TV shows. */
export function LandscapeClock(props: Props) {
  const inline = props.width >= ONE_ROW_OF_CONTROLS_PT;
  const controls = inline ? 64 : 116;
  return (
    <View className="flex-1 gap-2">
      <WideDisplay {...props} height={props.height - controls - GAP_PT} />
      <Controls face={props.face} inline={inline} height={controls} />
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
          <PlanBoard plan={plan} options={options} size="page" />
        </ScrollView>
      </View>
      <PortraitClock {...props} width={width / 2 - 12} />
    </View>
  );
}

const CLEAR_OF_HINGE_PT = 8;

/** Half-open: the clock on the upright half, the controls on the flat one. */
export function TabletopClock({ hinge, ...props }: Props & { hinge: Hinge }) {
  const upright = hinge.top - CLEAR_OF_HINGE_PT;
  const gap = hinge.height + 2 * CLEAR_OF_HINGE_PT;
  return (
    <View className="flex-1" style={{ gap }}>
      <View style={{ height: upright }}>
        <WideDisplay {...props} height={upright} />
      </View>
      <Controls face={props.face} height={props.height - upright - gap} />
    </View>
  );
}
