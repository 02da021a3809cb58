import { Button } from '@workout-timer/app-core/components/button';
import { Text } from '@workout-timer/app-core/components/text';
import { useEndOrBack } from '@workout-timer/app-core/features/companion/hooks/use-end-or-back';
import { ControlRow } from '@workout-timer/app-core/features/companion/ui/control-row';
import { EndChoices } from '@workout-timer/app-core/features/companion/ui/run-questions';
import { useProfile } from '@workout-timer/app-core/features/records/hooks/use-profile';
import { phaseLooks } from '@workout-timer/app-core/features/run/domain/phase-look';
import { ClockDigits } from '@workout-timer/app-core/features/run/ui/clock-digits';
import { ProgressLine } from '@workout-timer/app-core/features/run/ui/progress-line';
import { RunNotices } from '@workout-timer/app-core/features/run/ui/run-notices';
import { WorkList } from '@workout-timer/app-core/features/run/ui/work-list';
import { describeItem, type RunCheckpoint } from '@workout-timer/catalog';
import type { ClockFace } from '@workout-timer/clock';
import { View } from 'react-native';
import { Pulse } from '../features/heart-rate/ui/pulse';
import { RoundPage } from './round-page';

export function ClockScreen({ checkpoint, face }: { checkpoint: RunCheckpoint; face: ClockFace }) {
  const question = useEndOrBack();
  const { word, fill } = phaseLooks[face.state];

  if (question.isOpen) {
    return (
      <RoundPage key="ending">
        <EndChoices question={question} />
      </RoundPage>
    );
  }

  return (
    <RoundPage key="running">
      <View>
        <View className="flex-row justify-center gap-2">
          <Text variant="label" tone={fill}>
            {word}
          </Text>
          <Pulse
            entryId={checkpoint.entryId}
            counts={face.state === 'running' || face.state === 'resting'}
          />
        </View>
        <ClockDigits face={face} className="mx-2 h-12" />
        <ProgressLine face={face} fontSize={14} />
        <OnlyMovement face={face} />
      </View>
      <ControlRow face={face} />
      <WorkList face={face} fontSize={14} />
      <RunNotices />
      <Button variant="danger" label="End" onPress={question.ask} />
    </RoundPage>
  );
}

/** A station or an interval has one movement, and there is just room for it above the main button. */
function OnlyMovement({ face }: { face: ClockFace }) {
  const profile = useProfile();
  const [item, another] = face.items;
  if (!item || another) return null;
  return (
    <Text variant="tag" className="text-center">
      {describeItem(item, profile)}
    </Text>
  );
}
