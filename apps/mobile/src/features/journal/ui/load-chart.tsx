import { Text } from '@workout-timer/app-core/components/text';
import { formatLoad, type WeightUnit } from '@workout-timer/catalog';
import type { LoadPoint } from '@workout-timer/logbook';
import { View } from 'react-native';
import { Drawing } from '../../drawings/ui/drawing';
import { shortDay } from '../../log/domain/entry-text';
import { trendPlotOf } from '../domain/trend-plot';

const HEIGHT = 150;

export function LoadChart({ points, unit }: { points: readonly LoadPoint[]; unit: WeightUnit }) {
  const plot = trendPlotOf(points, unit);
  const ends = points.filter((_, index) => index === 0 || index === points.length - 1);
  const told = ends.map(({ day, loadKg }) => `${formatLoad(loadKg, unit)} on ${shortDay(day)}`);
  return (
    <View className="gap-1">
      <View className="flex-row gap-1">
        <View className="items-end justify-between" aria-hidden>
          {plot.ticks.map((load) => (
            <Text key={load} variant="tag" tone="muted" tabular>
              {load}
            </Text>
          ))}
        </View>
        <Drawing label={`Load chart: ${told.join(' to ')}`} height={HEIGHT}>
          {({ TrendCanvas }, width) => <TrendCanvas plot={plot} width={width} height={HEIGHT} />}
        </Drawing>
      </View>
      <View
        className={`flex-row flex-wrap gap-x-2 pl-6 ${plot.bestFit ? 'justify-between' : 'justify-center'}`}
        aria-hidden
      >
        {ends.map(({ day }) => (
          <Text key={day} variant="tag" tone="muted">
            {shortDay(day)}
          </Text>
        ))}
      </View>
    </View>
  );
}
