import { formatDuration, limits } from '@workout-timer/catalog';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { IconButton } from '../../../components/icon-button';
import { Text } from '../../../components/text';

type Props = { field: 'time' | 'rounds' | 'reps'; text: string; onChange: (text: string) => void };

/** Corrects a score by one second, round or rep, where there is no keyboard. */
export function ScoreStepper({ field, text, onChange }: Props) {
  const isTime = field === 'time';
  const { min, max } = isTime ? limits.timeSec : limits.count;
  const value = text.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);
  const show = isTime ? formatDuration : String;
  const stepBy = (step: number) => onChange(show(Math.min(max, Math.max(min, value + step))));
  const look = 'bg-raised focus:bg-outline';

  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        label={`Less ${field}`}
        icon={Minus}
        className={look}
        onPress={() => stepBy(-1)}
      />
      <View className="flex-1 items-center">
        <Text variant="heading" tabular>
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
