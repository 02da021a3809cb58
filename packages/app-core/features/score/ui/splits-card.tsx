import { formatDuration, workText, type LogEntry } from '@workout-timer/catalog';
import { roundTimes, stationTimes } from '@workout-timer/clock';
import { View } from 'react-native';
import { Badge } from '../../../components/badge';
import { Card } from '../../../components/card';
import { Text } from '../../../components/text';

export function SplitsCard({ entry }: { entry: LogEntry }) {
  const { roundsSec, includeRests } = roundTimes(entry);
  const stations = stationTimes(entry);
  if (roundsSec.length === 0 && stations.length === 0) return null;
  return (
    <Card title="Splits" hint={includeRests ? 'Each round, with any rest before it.' : undefined}>
      {roundsSec.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {roundsSec.map((sec, index) => (
            <Badge key={index} label={`R${index + 1} · ${formatDuration(sec)}`} />
          ))}
        </View>
      )}
      {stations.length > 0 && (
        <View role="list" aria-label="Station splits" className="gap-1.5">
          {stations.map(({ item, sec }, index) => (
            <View key={index} accessible role="listitem" className="flex-row gap-3">
              <Text className="flex-1">{workText(item, item.amount)}</Text>
              <Text variant="strong" tabular>
                {formatDuration(sec)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
