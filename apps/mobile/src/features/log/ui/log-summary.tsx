import { Card } from '@workout-timer/app-core/components/card';
import { Text } from '@workout-timer/app-core/components/text';
import { UnreadableNotice } from '@workout-timer/app-core/features/records/ui/unreadable-notice';
import { countOf, type LogEntry } from '@workout-timer/catalog';
import { currentStreak, heatmapDays, monthStats } from '@workout-timer/logbook';
import Flame from 'lucide-react-native/icons/flame';
import { memo } from 'react';
import { View } from 'react-native';
import { useToday } from '../hooks/use-today';
import { HeatmapCard } from './heatmap-card';
import { Stat } from './stat';

export const LogSummary = memo(function LogSummary({ entries }: { entries: readonly LogEntry[] }) {
  const today = useToday();
  const streak = currentStreak(entries, today);
  const { workouts, minutes, rxPercent } = monthStats(entries, today);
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
      <HeatmapCard days={heatmapDays(entries, today)} />
      <Text variant="overline" tone="muted" role="heading" aria-level={2} className="pt-2">
        {countOf(entries.length, 'workout')}
      </Text>
    </View>
  );
});
