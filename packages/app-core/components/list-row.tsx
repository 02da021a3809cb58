import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { useColors, type Tone } from '../theme/colors';
import { Icon } from './icon';
import { Text } from './text';

type Props = Omit<PressableProps, 'children'> & {
  title: string;
  subtitle?: string;
  /** The colour of the strip at the left. */
  strip?: Tone;
  /** Badges under the text. */
  children?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
};

/** A row of a list. A screen reader gets all of its text unless `aria-label` is given. */
export function ListRow({ title, subtitle, strip, children, trailing, className, ...rest }: Props) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      className={`min-h-14 flex-row items-center gap-3 rounded-2xl border border-line bg-card px-3 py-2.5 active:opacity-60 ${className ?? ''}`}
      {...rest}
    >
      {strip && (
        <View className="h-8 w-1 rounded-full" style={{ backgroundColor: colors[strip] }} />
      )}
      <View className="flex-1 gap-1">
        <Text variant="strong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        )}
        {children ? <View className="flex-row flex-wrap gap-1.5">{children}</View> : null}
      </View>
      {trailing ?? <Icon of={ChevronRight} tone="muted" size={16} />}
    </Pressable>
  );
}
