import { useNavigation } from '@react-navigation/native';
import { Icon } from '@workout-timer/app-core/components/icon';
import { Text } from '@workout-timer/app-core/components/text';
import { useRunStore } from '@workout-timer/app-core/features/run/hooks/use-run-store';
import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Undo from 'lucide-react-native/icons/undo-2';
import { Pressable } from 'react-native';
import type { Control } from '@workout-timer/app-core/features/run/domain/controls';

const icons: Partial<Record<Control['action'], LucideIcon>> = {
  pause: Pause,
  resume: Play,
  undo: Undo,
  finishBlock: Flag,
};

type Props = { control: Control; isMain?: boolean };

/** Fills its share of a row. Sized for a hand, not a fingertip. */
export function ControlButton({ control: { action, label, disabled }, isMain }: Props) {
  const navigation = useNavigation();
  const { tap } = useRunStore();
  const icon = icons[action];
  const fill = action === 'resume' ? 'bg-orange' : isMain && 'bg-accent';
  const tone = fill ? 'on-accent' : 'ink';
  const shape = isMain ? 'flex-[2.4] flex-row gap-3' : 'flex-1 gap-0.5';

  return (
    <Pressable
      role="button"
      aria-label={label}
      // Android keeps a view disabled until it is told `false`.
      disabled={disabled ?? false}
      onPress={() => (action === 'score' ? navigation.navigate('Score') : tap(action))}
      className={`select-none items-center justify-center rounded-3xl px-1 active:opacity-60 ${shape} ${fill || 'bg-raised'} ${disabled ? 'opacity-40' : ''}`}
    >
      {icon && <Icon of={icon} tone={tone} size={isMain ? 32 : 24} />}
      <Text
        variant="display"
        tone={tone}
        maxFontSizeMultiplier={1.2}
        className="text-center"
        style={{ fontSize: isMain ? 34 : icon ? 14 : 20 }}
      >
        {label}
      </Text>
    </Pressable>
  );
}
