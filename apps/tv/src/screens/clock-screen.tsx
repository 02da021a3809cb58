import { Button } from '@workout-timer/app-core/components/button';
import { useEndOrBack } from '@workout-timer/app-core/features/companion/hooks/use-end-or-back';
import { ControlRow } from '@workout-timer/app-core/features/companion/ui/control-row';
import { EndChoices } from '@workout-timer/app-core/features/companion/ui/run-questions';
import { ClockDigits } from '@workout-timer/app-core/features/run/ui/clock-digits';
import { PhaseBanner } from '@workout-timer/app-core/features/run/ui/phase-banner';
import { ProgressLine } from '@workout-timer/app-core/features/run/ui/progress-line';
import { RunNotices } from '@workout-timer/app-core/features/run/ui/run-notices';
import { WorkList } from '@workout-timer/app-core/features/run/ui/work-list';
import type { ClockFace } from '@workout-timer/clock';
import { View } from 'react-native';
import { Column, ROOM } from './picture';

const FONT_SIZE = 32;
const WORK_BOX = { width: ROOM.width, height: 100 };

export function ClockScreen({ face }: { face: ClockFace }) {
  const question = useEndOrBack();
  if (question.isOpen) {
    return (
      <Column>
        <EndChoices question={question} />
      </Column>
    );
  }

  return (
    <View className="flex-1 gap-3">
      <PhaseBanner face={face} fontSize={FONT_SIZE} />
      <ClockDigits face={face} className="flex-1" />
      <ProgressLine face={face} fontSize={FONT_SIZE} />
      <View className="justify-center" style={{ minHeight: WORK_BOX.height }}>
        <WorkList face={face} fitTo={WORK_BOX} inline />
      </View>
      <RunNotices />
      <View className="flex-row gap-4">
        <ControlRow face={face} className="flex-1" />
        <Button variant="danger" label="End" className="flex-1" onPress={question.ask} />
      </View>
    </View>
  );
}
