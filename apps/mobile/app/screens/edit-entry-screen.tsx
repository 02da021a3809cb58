import { EntryEditor } from '@/src/features/log/ui/entry-editor';
import { WithEntry } from '@/src/features/log/ui/with-entry';
import type { ScreenProps } from '@/src/lib/routes';

export function EditEntryScreen({ route }: ScreenProps<'EditEntry'>) {
  return <WithEntry {...route.params}>{(entry) => <EntryEditor entry={entry} />}</WithEntry>;
}
