import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { Pressable, type PressableProps } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

type Props = Omit<PressableProps, 'children'> & {
  label: string;
  icon?: LucideIcon;
  /** Makes the chip a checkbox. */
  checked?: boolean;
};

export function Chip({ label, icon, checked, ...rest }: Props) {
  const tone = checked ? 'on-accent' : 'ink';
  // A checkbox has a mark in both states, so that ticking it does not move its neighbours.
  const glyph = checked === undefined ? icon : checked ? Check : Plus;
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={checked}
      className={`min-h-11 max-w-full flex-row items-center gap-1.5 rounded-3xl border px-3 py-1 active:opacity-60 ${checked ? 'border-accent bg-accent' : 'border-line bg-bar'}`}
      {...rest}
    >
      {glyph && <Icon of={glyph} tone={checked ? tone : 'muted'} size={15} />}
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
