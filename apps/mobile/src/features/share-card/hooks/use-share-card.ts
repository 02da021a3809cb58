import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsUnlocked } from '@workout-timer/app-core/features/billing/hooks/use-entitlement';
import { useProfile } from '@workout-timer/app-core/features/records/hooks/use-profile';
import type { LogEntry } from '@workout-timer/catalog';
import { localDayOf } from '@workout-timer/logbook';
import { startFile } from '@/src/lib/share-file';
import { drawingsQuery } from '../../drawings/hooks/drawings-query';
import { cardBytes, type ShownCard } from '../data/card-bytes';
import { cardTextOf } from '../domain/card-text';

export function useShareCard(entry: LogEntry) {
  const text = cardTextOf(entry, useProfile().weightUnit, useIsUnlocked('prBadges'));

  const image = useQuery({
    queryKey: ['share-card', text],
    queryFn: async ({ client }) => (await client.fetchQuery(drawingsQuery)).drawCard(text),
    gcTime: 0,
  });

  const sharing = useMutation({
    async mutationFn(card: ShownCard) {
      const bytes = await cardBytes(card);
      const file = startFile(`workout-${localDayOf(entry)}`, 'png');
      file.append(bytes);
      await file.share();
    },
  });

  const description = [...text.result, ...text.workout].map((line) => line.text).join('. ');
  return { image, description, sharing };
}
