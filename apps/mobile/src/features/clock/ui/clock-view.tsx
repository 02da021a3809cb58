import { planTitle, type WorkoutPlan } from '@workout-timer/catalog';
import { isOver, type ClockFace } from '@workout-timer/clock';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePosture } from '@/src/features/posture/hooks/use-posture';
import { BookClock, LandscapeClock, PortraitClock, TabletopClock } from './clock-layouts';
import { CountIn } from './count-in';

const MARGIN_PT = 14;

type Props = { plan: WorkoutPlan; face: ClockFace; onEnd: () => void };

/** Picks the layout for the way the phone is held. The run lives elsewhere, so none of it resets. */
export function ClockView({ plan, face, onEnd }: Props) {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { layout, hinge: sensedHinge } = usePosture();
  const [isTabletopOn, setTabletopOn] = useState(false);

  const padding = {
    paddingTop: Math.max(insets.top, MARGIN_PT),
    paddingBottom: Math.max(insets.bottom, MARGIN_PT),
    paddingLeft: Math.max(insets.left, MARGIN_PT),
    paddingRight: Math.max(insets.right, MARGIN_PT),
  };
  const width = window.width - padding.paddingLeft - padding.paddingRight;
  const height = window.height - padding.paddingTop - padding.paddingBottom;

  // Only a screen with two halves to speak of offers the switch.
  const canSwitch = !sensedHinge && (layout === 'book' || (layout === 'phone' && height > width));
  const hinge = canSwitch && isTabletopOn ? { top: window.height / 2, height: 0 } : sensedHinge;
  const header = {
    title: planTitle(plan),
    onEnd: isOver(face) ? undefined : onEnd,
    tabletop: canSwitch
      ? { isOn: isTabletopOn, toggle: () => setTabletopOn(!isTabletopOn) }
      : undefined,
  };

  function content() {
    const props = { face, header, width, height };
    if (face.phase.kind === 'countIn' && !isOver(face)) return <CountIn {...props} />;
    if (hinge)
      return <TabletopClock {...props} hinge={{ ...hinge, top: hinge.top - padding.paddingTop }} />;
    if (layout === 'book') return <BookClock {...props} plan={plan} />;
    if (layout === 'cover' || width > height) return <LandscapeClock {...props} />;
    return <PortraitClock {...props} />;
  }

  return (
    <View className="flex-1 bg-bar" style={padding}>
      {content()}
    </View>
  );
}
