import { Icon } from '@workout-timer/app-core/components/icon';
import { Text } from '@workout-timer/app-core/components/text';
import Heart from 'lucide-react-native/icons/heart';
import { View } from 'react-native';
import { useHeartRate } from '../hooks/use-heart-rate';

/** Shows nothing without a reading. */
export function Pulse({ entryId, counts }: { entryId: string; counts: boolean }) {
  const bpm = useHeartRate(entryId, counts);
  if (bpm === undefined) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`Heart rate ${bpm}`}
      className="flex-row items-center gap-1"
    >
      <Icon of={Heart} tone="danger" size={14} />
      <Text variant="label" tabular>
        {bpm}
      </Text>
    </View>
  );
}
