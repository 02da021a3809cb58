import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Platform, Pressable, type PressableProps } from 'react-native';
import { useColors } from '../theme/colors';
import { Icon } from './icon';
import { Text } from './text';

const variants = {
  primary: { box: 'border-accent bg-accent', tone: 'on-accent' },
  secondary: { box: 'border-outline bg-bar', tone: 'ink' },
  danger: { box: 'border-danger bg-bar', tone: 'danger' },
  quiet: { box: 'border-transparent', tone: 'accent' },
} as const;

/** Shows which button a TV's remote is on. */
const focusRing = Platform.isTV ? 'border-4 focus:border-sky' : '';

type Props = Omit<PressableProps, 'children' | 'disabled'> & {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof variants;
  /** Puts the icon above the label. */
  stacked?: boolean;
  busy?: boolean;
  disabled?: boolean;
};

export function Button({
  label,
  icon,
  variant = 'secondary',
  stacked,
  // Never undefined: Android keeps a view disabled until it is told `false`.
  busy = false,
  disabled = false,
  className,
  ...rest
}: Props) {
  const { box, tone } = variants[variant];
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={`min-h-12 ${stacked ? '' : 'flex-row'} items-center justify-center gap-2 rounded-2xl border px-3 py-2 active:opacity-60 ${focusRing} ${box} ${disabled ? 'opacity-40' : ''} ${className ?? ''}`}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && <Icon of={icon} tone={tone} size={18} />
      )}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
