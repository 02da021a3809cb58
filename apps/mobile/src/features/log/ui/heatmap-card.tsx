import { Card } from '@workout-timer/app-core/components/card';
import { Text } from '@workout-timer/app-core/components/text';
import { useColors } from '@workout-timer/app-core/theme/colors';
import { countOf } from '@workout-timer/catalog';
import type { HeatmapDay } from '@workout-timer/logbook';
import { View } from 'react-native';
import { Drawing } from '../../drawings/ui/drawing';
import { weekday } from '../domain/entry-text';
import { DAYS_IN_WEEK, ROW_HEIGHT, shades } from '../domain/heatmap-grid';

export function HeatmapCard({ days }: { days: readonly HeatmapDay[] }) {
  const trained = days.filter(({ count }) => count > 0).length;
  return (
    <Card title="Last 12 weeks">
      <View className="flex-row gap-2">
        <View aria-hidden>
          {days.slice(-DAYS_IN_WEEK).map(({ day }) => (
            <View key={day} className="justify-center" style={{ height: ROW_HEIGHT }}>
              <Text variant="tab" tone="muted" maxFontSizeMultiplier={1.3}>
                {weekday(day)}
              </Text>
            </View>
          ))}
        </View>
        <Drawing
          label={`Heatmap: trained on ${trained} of the last ${days.length} days`}
          height={DAYS_IN_WEEK * ROW_HEIGHT}
        >
          {({ HeatmapCanvas }, width) => <HeatmapCanvas days={days} width={width} />}
        </Drawing>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2" aria-hidden>
        <Text variant="small" tone="muted">
          {countOf(trained, 'day')} trained
        </Text>
        <Legend />
      </View>
    </Card>
  );
}

function Legend() {
  const colors = useColors();
  return (
    <View className="flex-row gap-2">
      {shades.map(({ label, tone, opacity }) => (
        <View key={label} className="flex-row items-center gap-1">
          <View className="h-3 w-3 rounded" style={{ backgroundColor: colors[tone], opacity }} />
          <Text variant="tab" tone="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
