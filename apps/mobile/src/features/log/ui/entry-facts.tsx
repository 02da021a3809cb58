import { Card } from '@workout-timer/app-core/components/card';
import { Text } from '@workout-timer/app-core/components/text';
import { useProfile } from '@workout-timer/app-core/features/records/hooks/use-profile';
import { formatDuration, formatLoad, movementName, type LogEntry } from '@workout-timer/catalog';
import { View } from 'react-native';

const deviceNames = { phone: 'Phone', watch: 'Watch', tv: 'TV' };

/** What was lifted, and what the clock and the watch measured. */
export function EntryFacts({ entry }: { entry: LogEntry }) {
  const { weightUnit } = useProfile();
  const { loads = [], durationSec, avgHR, device } = entry;
  return (
    <Card title="Details">
      {loads.map(({ movementId, loadKg }) => (
        <Fact
          key={movementId}
          label={movementName(movementId)}
          value={formatLoad(loadKg, weightUnit)}
        />
      ))}
      {durationSec !== undefined && <Fact label="Duration" value={formatDuration(durationSec)} />}
      {avgHR !== undefined && <Fact label="Average heart rate" value={`${avgHR} bpm`} />}
      <Fact label="Recorded on" value={deviceNames[device]} />
    </Card>
  );
}

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View accessible className="flex-row items-center justify-between gap-3">
      <Text tone="muted" className="shrink">
        {label}
      </Text>
      <Text variant="strong" tabular>
        {value}
      </Text>
    </View>
  );
}
