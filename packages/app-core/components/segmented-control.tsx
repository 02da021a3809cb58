import Lock from 'lucide-react-native/icons/lock';
import { Pressable, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

type Props<T> = {
  label: string;
  options: readonly { value: T; label: string; locked?: boolean }[];
  value: T;
  onChange: (value: T) => void;
};

/** One choice out of a few. Segments wrap instead of clipping when the text is large. */
export function SegmentedControl<T>({ label, options, value, onChange }: Props<T>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap overflow-hidden rounded-2xl border border-line bg-bar"
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.locked ? `${option.label}, locked` : option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={`min-h-11 grow flex-row items-center justify-center gap-1 border-b-2 px-2 active:opacity-60 ${chosen ? 'border-accent bg-raised' : 'border-transparent'}`}
          >
            {option.locked && <Icon of={Lock} tone="muted" size={12} />}
            <Text variant="label" tone={chosen ? 'ink' : 'muted'}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
