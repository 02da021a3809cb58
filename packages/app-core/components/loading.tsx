import { ActivityIndicator, View } from 'react-native';
import { useColors } from '../theme/colors';
import { Text } from './text';

export function Loading({ label }: { label: string }) {
  return (
    <View accessible role="progressbar" aria-label={label} className="items-center gap-3 py-10">
      <ActivityIndicator color={useColors().accent} aria-hidden />
      <Text variant="small" tone="muted">
        {label}
      </Text>
    </View>
  );
}
