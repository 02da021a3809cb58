import { Card } from '@workout-timer/app-core/components/card';
import { Text } from '@workout-timer/app-core/components/text';
import { formatScore, planTitle, type LogEntry } from '@workout-timer/catalog';
import { localDayOf } from '@workout-timer/logbook';
import { View } from 'react-native';
import { longDay } from '../domain/entry-text';
import { EntryBadges } from './entry-badges';

export function ResultCard({ entry }: { entry: LogEntry }) {
  return (
    <Card
      role="region"
      aria-label="Result"
      title={planTitle(entry.planSnapshot)}
      hint={longDay(localDayOf(entry))}
    >
      <Text variant="display" tone="accent" tabular className="text-4xl">
        {formatScore(entry)}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        <EntryBadges entry={entry} />
      </View>
    </Card>
  );
}
