import { ClockDigits } from '@workout-timer/app-core/features/run/ui/clock-digits';
import { PhaseBanner } from '@workout-timer/app-core/features/run/ui/phase-banner';
import { WorkList } from '@workout-timer/app-core/features/run/ui/work-list';
import type { ClockFace } from '@workout-timer/clock';
import { ScrollView, View } from 'react-native';
import { ClockHeader, type HeaderProps } from './clock-header';
import { ProgressLine } from '@workout-timer/app-core/features/run/ui/progress-line';
import { RunNotices } from '@workout-timer/app-core/features/run/ui/run-notices';

type Props = { face: ClockFace; header: HeaderProps; width: number };

/** A lone station has the room to be read from across the gym. */
function workFontSize(lines: number, width: number): number {
  if (lines === 1) return Math.min(34, width / 11.5);
  return Math.min(lines > 3 ? 20 : 24, width / 16);
}

/** For an upright screen: the digits take the width, and the movements the height that is left. */
export function TallDisplay({ face, header, width }: Props) {
  return (
    <View className="flex-1 gap-2">
      <ClockHeader {...header} />
      <PhaseBanner face={face} fontSize={Math.min(30, width / 13)} />
      <ClockDigits face={face} className="max-h-[34%]" style={{ height: width * 0.42 }} />
      <ProgressLine face={face} fontSize={Math.min(40, width / 12.5)} />
      <RunNotices />
      <View className="mt-1 flex-1 overflow-hidden rounded-3xl bg-card">
        <ScrollView tabIndex={0} contentContainerClassName="grow justify-center p-3">
          <WorkList face={face} fontSize={workFontSize(face.items.length, width)} />
        </ScrollView>
      </View>
    </View>
  );
}

const BANNER_IN_HEADER_PT = 560;

/** For landscape, a cover screen or the upright half of a fold: the digits take the height. */
export function WideDisplay({ face, header, width }: Props) {
  const isRoomy = width >= BANNER_IN_HEADER_PT;
  const banner = (
    <PhaseBanner face={face} fontSize={isRoomy ? 24 : 16} className={isRoomy ? 'flex-1' : ''} />
  );
  return (
    <View className="flex-1 gap-1">
      <ClockHeader {...header}>{isRoomy && banner}</ClockHeader>
      {!isRoomy && banner}
      <ClockDigits face={face} className="min-h-12 flex-1" />
      <RunNotices />
      <ScrollView
        tabIndex={0}
        className="max-h-[34%] grow-0"
        contentContainerClassName="flex-row flex-wrap items-center justify-center gap-x-8"
      >
        <ProgressLine face={face} fontSize={isRoomy ? 28 : 20} />
        <WorkList face={face} fontSize={isRoomy ? 18 : 15} inline />
      </ScrollView>
    </View>
  );
}
