import { useMutation, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { seenDamage } from '../data/seen-damage';
import { unreadableReport } from '../data/unreadable-report';
import { documentQuery } from './live-query';

const seenQuery = documentQuery(seenDamage);

export function useUnreadable() {
  const unreadable = useSyncExternalStore(unreadableReport.subscribe, unreadableReport.all);
  const count = unreadable.filter(({ reason }) => reason === 'damaged').length;
  const seen = useQuery({ ...seenQuery, enabled: count > 0 });
  const marking = useMutation({ mutationFn: () => seenDamage.write({ count }) });
  return {
    reasons: [...new Set(unreadable.map(({ reason }) => reason))],
    isDamageSeen: seen.isPending || count <= (seen.data?.count ?? 0),
    markDamageSeen: () => marking.mutate(),
  };
}
