import { EntryDetail } from '@/src/features/log/ui/entry-detail';
import { WithEntry } from '@/src/features/log/ui/with-entry';
import type { ScreenProps } from '@/src/lib/routes';

export function EntryScreen({ route }: ScreenProps<'Entry'>) {
  return <WithEntry {...route.params}>{(entry) => <EntryDetail entry={entry} />}</WithEntry>;
}
