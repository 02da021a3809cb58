import { Card } from '@workout-timer/app-core/components/card';
import { Notice } from '@workout-timer/app-core/components/notice';
import { SegmentedControl } from '@workout-timer/app-core/components/segmented-control';
import { SettingRow } from '@workout-timer/app-core/components/setting-row';
import { SwitchRow } from '@workout-timer/app-core/components/switch-row';
import { Text } from '@workout-timer/app-core/components/text';
import { useTestSound } from '@workout-timer/app-core/features/cues/hooks/use-test-sound';
import {
  useProfile,
  useUpdateProfile,
} from '@workout-timer/app-core/features/records/hooks/use-profile';
import { countInChoices } from '@workout-timer/catalog';
import Play from 'lucide-react-native/icons/play';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';

const countInOptions = countInChoices.map((value) => ({ value, label: `${value} s` }));

export function ClockSettings() {
  const profile = useProfile();
  const { mutate: update, error } = useUpdateProfile();
  const testSound = useTestSound();

  return (
    <Card title="Clock">
      <SwitchRow
        label="Audio cues"
        icon={Volume2}
        value={profile.audioOn}
        onChange={(audioOn) => update({ audioOn })}
      />
      <SwitchRow
        label="Haptics"
        icon={Vibrate}
        value={profile.hapticsOn}
        onChange={(hapticsOn) => update({ hapticsOn })}
      />
      <SettingRow
        label="Test sound"
        hint="Plays 3-2-1-go over your music"
        icon={Play}
        disabled={testSound.playing}
        trailing={false}
        onPress={testSound.play}
      />
      {testSound.failed && (
        <Notice kind="error" message="The sound could not be played. The clock runs without it." />
      )}
      <Text variant="label" tone="muted">
        Count-in
      </Text>
      <SegmentedControl
        label="Count-in"
        options={countInOptions}
        value={profile.countInSec}
        onChange={(countInSec) => update({ countInSec })}
      />
      {error && <Notice kind="error" message={error.message} />}
    </Card>
  );
}
