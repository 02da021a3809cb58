import { formatDuration, limits } from '@workout-timer/catalog';
import { parseCount, parseTime, type ScoreField } from '@workout-timer/logbook';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { IconButton } from '../../../components/icon-button';
import { Text } from '../../../components/text';

type Props = { field: ScoreField; text: string; onChange: (text: string) => void };

/** Corrects a score by one second, round or rep, where there is no keyboard. */
export function ScoreStepper({ field, text, onChange }: Props) {
  const isTime = field === 'time';
  const { min, max } = isTime ? limits.timeSec : limits.count;
  const parsed = (isTime ? parseTime : parseCount)(text);
  // A run that ended in its count-in has no time.
  const value = parsed.ok ? parsed.value : 0;
  const show = isTime ? formatDuration : String;
  const stepBy = (step: number) => onChange(show(Math.min(max, Math.max(min, value + step))));
  const look = 'bg-raised focus:bg-outline';

  return (
    <View className="flex-row items-center">
      <IconButton
        label={`Less ${field}`}
        icon={Minus}
        className={look}
        onPress={() => stepBy(-1)}
      />
      <View className="flex-1 items-center">
        <Text variant="strong" tabular>
          {show(value)}
        </Text>
        <Text variant="tag" tone="muted">
          {field}
        </Text>
      </View>
      <IconButton label={`More ${field}`} icon={Plus} className={look} onPress={() => stepBy(1)} />
    </View>
  );
}
