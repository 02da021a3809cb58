import { Icon } from '@workout-timer/app-core/components/icon';
import { Text } from '@workout-timer/app-core/components/text';
import type { Tone } from '@workout-timer/app-core/theme/colors';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

type Props = { label: string; value: string; icon?: LucideIcon; tone?: Tone };

/** A labelled figure. Several of them share a wrapping row. */
export function Stat({ label, value, icon, tone }: Props) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className="grow flex-row items-center gap-3"
    >
      {icon && (
        <View className="h-10 w-10 items-center justify-center rounded-full bg-raised">
          <Icon of={icon} tone={tone} />
        </View>
      )}
      <View>
        <Text variant="small" tone="muted">
          {label}
        </Text>
        <Text variant="title" tabular>
          {value}
        </Text>
      </View>
    </View>
  );
}
