import type { LucideIcon } from 'lucide-react-native';
import { Pressable, type PressableProps } from 'react-native';
import type { Tone } from '../theme/colors';
import { Icon } from './icon';

type Props = Omit<PressableProps, 'children'> & { label: string; icon: LucideIcon; tone?: Tone };

export function IconButton({ label, icon, tone, className, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-xl active:opacity-60 ${rest.disabled ? 'opacity-40' : ''} ${className ?? ''}`}
      {...rest}
    >
      <Icon of={icon} tone={tone} size={22} />
    </Pressable>
  );
}
