import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { Tone } from '../theme/colors';
import { Icon } from './icon';
import { Text } from './text';

const pill = 'max-w-full overflow-hidden rounded-full bg-raised px-2 py-1';

type Props = { label: string; icon?: LucideIcon; tone?: Tone };

/** A small fact in a pill. For one that can be tapped, see Chip. */
export function Badge({ label, icon, tone = 'ink' }: Props) {
  const text = (
    <Text variant="tag" tone={tone} tabular className={icon ? 'shrink' : pill}>
      {label}
    </Text>
  );
  if (!icon) return text;
  return (
    <View className={`flex-row items-center gap-1 ${pill}`}>
      <Icon of={icon} tone={tone === 'ink' ? 'muted' : tone} size={13} />
      {text}
    </View>
  );
}
