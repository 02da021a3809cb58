import { Button } from '@workout-timer/app-core/components/button';
import { Text } from '@workout-timer/app-core/components/text';
import { ControlRow } from '@workout-timer/app-core/features/companion/ui/control-row';
import { phaseLooks } from '@workout-timer/app-core/features/run/domain/phase-look';
import { useActiveRun } from '@workout-timer/app-core/features/run/hooks/use-active-run';
import { useEndQuestion } from '@workout-timer/app-core/features/run/hooks/use-end-question';
import { ClockDigits } from '@workout-timer/app-core/features/run/ui/clock-digits';
import { ProgressLine } from '@workout-timer/app-core/features/run/ui/progress-line';
import { RunNotices } from '@workout-timer/app-core/features/run/ui/run-notices';
import { WorkList } from '@workout-timer/app-core/features/run/ui/work-list';
import type { RunCheckpoint } from '@workout-timer/catalog';
import type { ClockFace } from '@workout-timer/clock';
import { View } from 'react-native';
import { Pulse } from '../features/heart-rate/ui/pulse';
import { RoundPage } from './round-page';

export function ClockScreen({ checkpoint, face }: { checkpoint: RunCheckpoint; face: ClockFace }) {
  const { recovered, resume, endRecovered } = useActiveRun();
  const question = useEndQuestion();
  const { word, fill } = phaseLooks[face.state];

  if (recovered) {
    return (
      <RoundPage key="recovered">
        <Text variant="label" role="heading" className="px-6 text-center">
          Unfinished workout
        </Text>
        <Button variant="primary" label="Resume" onPress={resume} />
        <Button label="Score it" onPress={endRecovered} />
      </RoundPage>
    );
  }

  if (question.isOpen) {
    return (
      <RoundPage key="ending">
        <Button variant="primary" label="Keep going" className="mt-4" onPress={question.goOn} />
        {question.elapsedMs > 0 && <Button label="Score what I did" onPress={question.score} />}
        <Button variant="danger" label="Discard" onPress={question.discard} />
      </RoundPage>
    );
  }

  return (
    <RoundPage key="running">
      <View className="flex-row justify-center gap-2">
        <Text variant="label" tone={fill}>
          {word}
        </Text>
        <Pulse
          entryId={checkpoint.entryId}
          counts={face.state === 'running' || face.state === 'resting'}
        />
      </View>
      <ClockDigits face={face} className="h-12" />
      <ProgressLine face={face} fontSize={14} />
      <ControlRow face={face} />
      <WorkList face={face} fontSize={14} />
      <RunNotices />
      <Button variant="danger" label="End" onPress={question.ask} />
    </RoundPage>
  );
}
