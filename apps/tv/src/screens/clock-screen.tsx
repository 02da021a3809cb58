import { Button } from '@workout-timer/app-core/components/button';
import { ControlRow } from '@workout-timer/app-core/features/companion/ui/control-row';
import { useEndQuestion } from '@workout-timer/app-core/features/run/hooks/use-end-question';
import { ClockDigits } from '@workout-timer/app-core/features/run/ui/clock-digits';
import { EndSheet } from '@workout-timer/app-core/features/run/ui/end-sheet';
import { PhaseBanner } from '@workout-timer/app-core/features/run/ui/phase-banner';
import { ProgressLine } from '@workout-timer/app-core/features/run/ui/progress-line';
import { RunNotices } from '@workout-timer/app-core/features/run/ui/run-notices';
import { WorkList } from '@workout-timer/app-core/features/run/ui/work-list';
import type { ClockFace } from '@workout-timer/clock';
import { useWindowDimensions, View } from 'react-native';

export function ClockScreen({ face }: { face: ClockFace }) {
  const question = useEndQuestion();
  // Apple TV is 1,080 points high and Android TV 540.
  const line = useWindowDimensions().height / 22;

  return (
    <View className="flex-1 gap-4">
      <PhaseBanner face={face} fontSize={line} />
      <ClockDigits face={face} className="flex-1" />
      <ProgressLine face={face} fontSize={line} />
      <WorkList face={face} fontSize={line * 0.7} inline />
      <RunNotices />
      <View className="flex-row gap-4">
        <ControlRow face={face} className="flex-1" />
        <Button variant="danger" label="End" className="flex-1" onPress={question.ask} />
      </View>
      <EndSheet question={question} />
    </View>
  );
}
