import { formatDuration } from '@workout-timer/catalog';
import { View } from 'react-native';
import { Badge } from '../../../components/badge';
import { Card } from '../../../components/card';

/** `splitsSec` are clock readings; an athlete wants the time from one to the next. */
export function SplitsCard({ splitsSec = [] }: { splitsSec?: readonly number[] }) {
  if (splitsSec.length === 0) return null;
  return (
    <Card title="Splits" hint="Each round, with any rest before it.">
      <View className="flex-row flex-wrap gap-1.5">
        {splitsSec.map((atSec, index) => (
          <Badge
            key={index}
            label={`R${index + 1} · ${formatDuration(atSec - (splitsSec[index - 1] ?? 0))}`}
          />
        ))}
      </View>
    </Card>
  );
}
