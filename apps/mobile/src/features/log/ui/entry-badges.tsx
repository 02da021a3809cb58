import { Badge } from '@workout-timer/app-core/components/badge';
import { useIsUnlocked } from '@workout-timer/app-core/features/billing/hooks/use-entitlement';
import type { LogEntry } from '@workout-timer/catalog';
import Trophy from 'lucide-react-native/icons/trophy';
import { divisionOf } from '../domain/entry-text';

export function EntryBadges({ entry }: { entry: LogEntry }) {
  return (
    <>
      <Badge label={divisionOf(entry)} tone={entry.rx ? 'rest' : 'ink'} />
      {entry.partial && <Badge label="Ended early" tone="orange" />}
      {entry.isPR && <PrBadge />}
    </>
  );
}

function PrBadge() {
  return useIsUnlocked('prBadges') && <Badge label="PR" icon={Trophy} tone="gold" />;
}
