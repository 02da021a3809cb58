import { progressText } from '@workout-timer/app-core/features/run/domain/clock-text';
import { WORK_EM } from '@workout-timer/app-core/features/run/domain/work-size';
import { ClockDigits } from '@workout-timer/app-core/features/run/ui/clock-digits';
import { PhaseBanner } from '@workout-timer/app-core/features/run/ui/phase-banner';
import { ProgressLine } from '@workout-timer/app-core/features/run/ui/progress-line';
import { RunNotices } from '@workout-timer/app-core/features/run/ui/run-notices';
import { WorkList } from '@workout-timer/app-core/features/run/ui/work-list';
import type { ClockFace } from '@workout-timer/clock';
import { ScrollView, View } from 'react-native';
import { ClockHeader, type HeaderProps } from './clock-header';

/** The sizes are those of the room that the display has. */
export type DisplayProps = { face: ClockFace; header: HeaderProps; width: number; height: number };

/** The height of "0:00" when it fills a width of 1. */
const DIGITS_ASPECT = 0.42;
const CARD_PADDING_PT = 12;
const HEADER_AND_GAPS_PT = 84;

/** Never so large that it wraps, which would push the movements down in mid-workout. */
const progressSize = (face: ClockFace, width: number, largest: number) =>
  Math.min(largest, width / (progressText(face).length * WORK_EM.glyph));

/** For an upright screen: the digits take the width, and the movements the height that is left. */
export function TallDisplay({ face, header, width, height }: DisplayProps) {
  const banner = Math.min(30, width / 13);
  const digits = Math.min(width * DIGITS_ASPECT, height * 0.3);
  const progress = progressSize(face, width, Math.min(40, width / 11));
  const cardHeight = height - HEADER_AND_GAPS_PT - banner * 1.75 - digits - progress * WORK_EM.line;
  const box = { width: width - 2 * CARD_PADDING_PT, height: cardHeight - CARD_PADDING_PT };
  return (
    <View className="flex-1 gap-2">
      <ClockHeader {...header} />
      <PhaseBanner face={face} fontSize={banner} />
      <ClockDigits face={face} size={{ width, height: digits }} />
      <ProgressLine face={face} fontSize={progress} />
      <RunNotices />
      <View className="mt-1 flex-1 overflow-hidden rounded-3xl bg-card">
        <ScrollView tabIndex={0} contentContainerClassName="grow justify-center px-3 py-1.5">
          <WorkList face={face} fitTo={box} />
        </ScrollView>
      </View>
    </View>
  );
}

const ROOMY_PT = 560;
const TALL_PT = 360;
const HEADER_BANNER_AND_PROGRESS_PT = 140;

/** For landscape, a cover screen or the upright half of a fold: the digits take the height. */
export function WideDisplay({ face, header, width, height }: DisplayProps) {
  const isRoomy = width >= ROOMY_PT || height >= TALL_PT;
  const isSquat = width >= ROOMY_PT || width > height * 1.4;
  const spare = height - HEADER_BANNER_AND_PROGRESS_PT - width * DIGITS_ASPECT;
  const workHeight = Math.max(height * 0.18, spare);
  const banner = (
    <PhaseBanner face={face} fontSize={isRoomy ? 24 : 16} className={isSquat ? 'flex-1' : ''} />
  );
  return (
    <View className="flex-1 gap-1">
      <ClockHeader {...header}>{isSquat && banner}</ClockHeader>
      {!isSquat && banner}
      <ClockDigits face={face} className="min-h-12 flex-1" />
      <RunNotices />
      <ProgressLine face={face} fontSize={progressSize(face, width, isRoomy ? 28 : 20)} />
      <ScrollView tabIndex={0} className="max-h-[40%] grow-0">
        <WorkList face={face} fitTo={{ width, height: workHeight }} inline />
      </ScrollView>
    </View>
  );
}
