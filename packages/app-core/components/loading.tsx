import { ActivityIndicator, View } from 'react-native';
import { useColors } from '../theme/colors';
import { Text } from './text';

export function Loading({ label }: { label: string }) {
  return (
    <View className="items-center gap-3 py-10">
      <ActivityIndicator color={useColors().accent} aria-label={label} />
      <Text variant="small" tone="muted" aria-hidden>
        {label}
      </Text>
    </View>
  );
}
