import Slider from '@react-native-community/slider';
import { IconButton } from '@workout-timer/app-core/components/icon-button';
import { Text } from '@workout-timer/app-core/components/text';
import { useColors } from '@workout-timer/app-core/theme/colors';
import { limits } from '@workout-timer/catalog';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

const { min, max } = limits.budgetMin;

type Props = { minutes: number; onChange: (minutes: number) => void };

export function BudgetSlider({ minutes, onChange }: Props) {
  const colors = useColors();
  return (
    <View>
      <View className="flex-row items-baseline justify-between">
        <Text variant="label" tone="muted">
          Time budget
        </Text>
        <Text variant="heading" tabular>
          {minutes} min
        </Text>
      </View>
      <View className="-mx-2 flex-row items-center">
        <IconButton
          label="One minute less"
          icon={Minus}
          disabled={minutes <= min}
          onPress={() => onChange(minutes - 1)}
        />
        <Slider
          // The native slider does not translate `aria-label`.
          accessibilityLabel="Time budget in minutes"
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={minutes}
          minimumValue={min}
          maximumValue={max}
          step={1}
          value={minutes}
          onValueChange={onChange}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.accent}
          style={{ flex: 1, height: 44 }}
        />
        <IconButton
          label="One minute more"
          icon={Plus}
          disabled={minutes >= max}
          onPress={() => onChange(minutes + 1)}
        />
      </View>
    </View>
  );
}
