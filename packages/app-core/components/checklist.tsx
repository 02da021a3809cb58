import { View } from 'react-native';
import { Chip } from './chip';

type Props = {
  label: string;
  options: readonly { id: string; name: string }[];
  value: readonly string[];
  onChange: (ids: string[]) => void;
};

/** Chips of which any number can be ticked. Ids in `value` that it does not offer are kept. */
export function Checklist({ label, options, value, onChange }: Props) {
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          checked={value.includes(id)}
          onPress={() => onChange(toggled(value, id))}
        />
      ))}
    </View>
  );
}

export const toggled = (ids: readonly string[], id: string): string[] =>
  ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
