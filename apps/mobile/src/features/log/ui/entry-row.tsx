import { useNavigation } from '@react-navigation/native';
import { Badge } from '@workout-timer/app-core/components/badge';
import { ListRow } from '@workout-timer/app-core/components/list-row';
import { formatTones } from '@workout-timer/app-core/features/plan/ui/format-tones';
import { formatScore, planTitle, type LogEntry } from '@workout-timer/catalog';
import { localDayOf } from '@workout-timer/logbook';
import Timer from 'lucide-react-native/icons/timer';
import { memo } from 'react';
import { movementsText, shortDay } from '../domain/entry-text';
import { EntryBadges } from './entry-badges';

/** One result in a list. It opens the entry. */
export const EntryRow = memo(function EntryRow({ entry }: { entry: LogEntry }) {
  const navigation = useNavigation();
  const plan = entry.planSnapshot;
  return (
    <ListRow
      title={planTitle(plan)}
      subtitle={movementsText(plan)}
      strip={formatTones[plan.format]}
      onPress={() => navigation.navigate('Entry', { entryId: entry.id })}
      className="mb-2"
    >
      <Badge label={shortDay(localDayOf(entry))} />
      <Badge label={formatScore(entry)} icon={Timer} />
      <EntryBadges entry={entry} />
    </ListRow>
  );
});
