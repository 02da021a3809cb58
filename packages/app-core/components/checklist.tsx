import { memo } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Chip } from './chip';

type Props = {
  label: string;
  options: readonly { id: string; name: string }[];
  value: readonly string[];
  onChange: (ids: string[]) => void;
};

/** Chips of which any number can be ticked. Ids in `value` that it does not offer are kept. */
export function Checklist({ label, options, value, onChange }: Props) {
  const toggle = useLatestCallback((id: string) => onChange(toggled(value, id)));
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map(({ id, name }) => (
        <Option key={id} id={id} name={name} checked={value.includes(id)} onToggle={toggle} />
      ))}
    </View>
  );
}

type OptionProps = { id: string; name: string; checked: boolean; onToggle: (id: string) => void };

const Option = memo(function Option({ id, name, checked, onToggle }: OptionProps) {
  return <Chip label={name} checked={checked} onPress={() => onToggle(id)} />;
});

export const toggled = (ids: readonly string[], id: string): string[] =>
  ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
