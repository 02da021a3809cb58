import { EmptyState } from '@workout-timer/app-core/components/empty-state';
import { useEntry } from '@workout-timer/app-core/features/records/hooks/use-log';
import type { LogEntry } from '@workout-timer/catalog';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Screen } from '@/src/components/screen';

type Props = { entryId: string; children: (entry: LogEntry) => ReactNode };

/** For a screen about one entry, which another device or tab can delete while it is open. */
export function WithEntry({ entryId, children }: Props) {
  const entry = useEntry(entryId);
  if (entry) return children(entry);
  return (
    <Screen title="Workout">
      <EmptyState icon={Trash} title="This workout was deleted." />
    </Screen>
  );
}
