import { useQuery } from '@tanstack/react-query';
import { useLog } from '../../records/hooks/use-log';
import { ledgerQuery } from '../data/sync-engine';
import { isQueued } from '../domain/ledger';

/** How many of this device's results have yet to reach the store. Undefined while loading. */
export function useUnsentResults(): number | undefined {
  const { data: entries } = useLog();
  const { data: ledger } = useQuery(ledgerQuery);
  if (entries === undefined || ledger === undefined) return undefined;
  return entries.filter((value) => isQueued({ kind: 'entry', value }, ledger)).length;
}
