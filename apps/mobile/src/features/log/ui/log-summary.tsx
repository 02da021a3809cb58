import { Card } from '@workout-timer/app-core/components/card';
import { Text } from '@workout-timer/app-core/components/text';
import { useActivity } from '@workout-timer/app-core/features/records/hooks/use-log';
import { UnreadableNotice } from '@workout-timer/app-core/features/records/ui/unreadable-notice';
import { countOf } from '@workout-timer/catalog';
import Flame from 'lucide-react-native/icons/flame';
import { View } from 'react-native';
import { useToday } from '../hooks/use-today';
import { HeatmapCard } from './heatmap-card';
import { Stat } from './stat';

export function LogSummary({ entryCount }: { entryCount: number }) {
  const activity = useActivity(useToday());
  if (!activity) return null;
  const { streak, month, heatmap } = activity;
  const { workouts, minutes, rxPercent } = month;
  return (
    <View className="gap-3 pb-2 pt-4">
      <UnreadableNotice />
      <Card>
        <Stat label="Streak" value={countOf(streak, 'day')} icon={Flame} tone="orange" />
        <View className="gap-2 border-t border-line pt-3">
          <Text variant="strong" role="heading" aria-level={2}>
            This month
          </Text>
          <View className="flex-row flex-wrap gap-3">
            <Stat label="Workouts" value={String(workouts)} />
            <Stat label="Minutes" value={String(minutes)} />
            <Stat label="RX" value={rxPercent === undefined ? '–' : `${rxPercent}%`} />
          </View>
        </View>
      </Card>
      <HeatmapCard days={heatmap} />
      <Text variant="overline" tone="muted" role="heading" aria-level={2} className="pt-2">
        {countOf(entryCount, 'workout')}
      </Text>
    </View>
  );
}
