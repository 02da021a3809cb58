import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { Tone } from '../theme/colors';
import { Icon } from './icon';
import { Text } from './text';

type Props = { label: string; icon?: LucideIcon; tone?: Tone };

/** A small fact in a pill. For one that can be tapped, see Chip. */
export function Badge({ label, icon, tone = 'ink' }: Props) {
  return (
    <View className="max-w-full flex-row items-center gap-1 rounded-full bg-raised px-2 py-1">
      {icon && <Icon of={icon} tone={tone === 'ink' ? 'muted' : tone} size={13} />}
      <Text variant="tag" tone={tone} tabular className="shrink">
        {label}
      </Text>
    </View>
  );
}
