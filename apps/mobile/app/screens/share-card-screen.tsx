import { ShareCard } from '@/src/features/share-card/ui/share-card';
import { WithEntry } from '@/src/features/log/ui/with-entry';
import type { ScreenProps } from '@/src/lib/routes';

export function ShareCardScreen({ route }: ScreenProps<'ShareCard'>) {
  return <WithEntry {...route.params}>{(entry) => <ShareCard entry={entry} />}</WithEntry>;
}
