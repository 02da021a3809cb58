import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

type Props = Omit<PressableProps, 'children'> & {
  label: string;
  hint?: string;
  icon: LucideIcon;
  /** Replaces the chevron. */
  trailing?: ReactNode;
};

/** A row inside a card of settings. */
export function SettingRow({ label, hint, icon, trailing, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      className={`min-h-11 flex-row items-center gap-3 active:opacity-60 ${rest.disabled ? 'opacity-40' : ''}`}
      {...rest}
    >
      <View className="h-9 w-9 items-center justify-center rounded-full bg-raised">
        <Icon of={icon} tone="accent" size={18} />
      </View>
      <View className="flex-1">
        <Text>{label}</Text>
        {hint !== undefined && (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      {trailing ?? <Icon of={ChevronRight} tone="muted" size={16} />}
    </Pressable>
  );
}
