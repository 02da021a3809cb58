import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { SettingRow } from './setting-row';

type Props = Omit<ComponentProps<typeof SettingRow>, 'onPress' | 'trailing'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, so that it is one large target with one label. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  return (
    <SettingRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View className={`w-12 rounded-full p-1 ${value ? 'items-end bg-accent' : 'bg-outline'}`}>
          <View className="h-5 w-5 rounded-full bg-bar" />
        </View>
      }
      {...row}
    />
  );
}
