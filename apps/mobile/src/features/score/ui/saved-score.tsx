import { useNavigation } from '@react-navigation/native';
import { Button } from '@workout-timer/app-core/components/button';
import { EmptyState } from '@workout-timer/app-core/components/empty-state';
import { useIsUnlocked } from '@workout-timer/app-core/features/billing/hooks/use-entitlement';
import { useEntry } from '@workout-timer/app-core/features/records/hooks/use-log';
import type { LogEntry } from '@workout-timer/catalog';
import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import Trophy from 'lucide-react-native/icons/trophy';
import { Screen } from '@/src/components/screen';
import { ResultCard } from '../../log/ui/result-card';

export function SavedScore({ saved, onDone }: { saved: LogEntry; onDone: () => void }) {
  const navigation = useNavigation();
  // Only the log knows whether it is a PR, and a long log may still be loading.
  const entry = useEntry(saved.id) ?? saved;
  const showsPR = useIsUnlocked('prBadges');

  // Done is kept out of the footer, where the second half of a double tap on Save would hit it.
  return (
    <Screen title="Saved" kind="plain">
      {entry.isPR && showsPR ? (
        <EmptyState icon={Trophy} title="New personal record" />
      ) : (
        <EmptyState icon={Check} title="Added to your log" />
      )}
      <ResultCard entry={entry} />
      <Button
        label="Share Card"
        icon={Share}
        onPress={() => navigation.navigate('ShareCard', { entryId: entry.id })}
      />
      <Button variant="primary" label="Done" onPress={onDone} />
    </Screen>
  );
}
