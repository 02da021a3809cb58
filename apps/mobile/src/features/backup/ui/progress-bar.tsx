import { Text } from '@workout-timer/app-core/components/text';
import { View } from 'react-native';

export function ProgressBar({ label, percent }: { label: string; percent: number }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2"
    >
      <Text variant="small" tone="muted" tabular>
        {label} · {percent}%
      </Text>
      <View className="h-2 overflow-hidden rounded-full bg-line">
        <View className="h-2 rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
