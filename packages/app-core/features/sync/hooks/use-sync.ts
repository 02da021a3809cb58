import { notifyManager, queryOptions, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { onLocalChange } from '../data/local-records';
import { onStoreChange, syncOnce } from '../data/sync-engine';
import { backoffMs } from '../domain/backoff';
import { SyncRefusal, type SyncStore } from '../domain/sync-store';

/** Lets the first screen paint, and gathers a burst of edits into one batch. */
const SETTLE_MS = 1_000;

const syncKey = ['sync'];

/** A file is `stuck` once two pulls in a row could not read it: one is usual for a new file. */
type Outcome = { refusal?: string; unread?: string[]; stuck?: string[] };

const syncQuery = (store: SyncStore) =>
  queryOptions({
    queryKey: syncKey,
    async queryFn({ client }): Promise<Outcome> {
      try {
        const unread = await syncOnce(store, client);
        const unreadBefore = new Set(client.getQueryData<Outcome>(syncKey)?.unread);
        return { unread, stuck: unread.filter((name) => unreadBefore.has(name)) };
      } catch (error) {
        if (error instanceof SyncRefusal) return { refusal: error.message };
        throw error;
      }
    },
    retry: true,
    retryDelay: (earlierFailures) => backoffMs(earlierFailures),
  });

type Options = { enabled: boolean; pollMs: number };

/** Syncs after launch, after each change, on coming to the front and every `pollMs`. Mount it once. */
export function useSync(store: SyncStore, { enabled, pollMs }: Options): void {
  const client = useQueryClient();
  useEffect(() => {
    if (!enabled) return;
    const sync = () => void client.prefetchQuery({ ...syncQuery(store), staleTime: 0 });
    const stopRetrying = () => client.cancelQueries({ queryKey: syncKey });
    let settling: ReturnType<typeof setTimeout> | undefined;
    function syncSoon() {
      clearTimeout(settling);
      settling = setTimeout(() => void stopRetrying().then(sync), SETTLE_MS);
    }

    syncSoon();
    const stops = [onLocalChange(syncSoon), onStoreChange(syncSoon)];
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') syncSoon();
    });
    // A poll during a backoff joins that attempt instead of starting another.
    const poll = setInterval(sync, pollMs);
    return () => {
      stops.forEach((stop) => stop());
      appState.remove();
      clearInterval(poll);
      clearTimeout(settling);
      void client.resetQueries({ queryKey: syncKey });
    };
  }, [client, store, enabled, pollMs]);
}

export type SyncStatus =
  | { state: 'starting' | 'retrying' }
  | { state: 'synced'; stuckFiles: number }
  | { state: 'paused'; reason: string };

export function useSyncStatus(): SyncStatus {
  const client = useQueryClient();
  const attempt = useSyncExternalStore(
    (onChange) => client.getQueryCache().subscribe(notifyManager.batchCalls(onChange)),
    () => client.getQueryState<Outcome>(syncKey),
  );
  if (attempt?.fetchFailureCount) return { state: 'retrying' };
  if (!attempt?.data) return { state: 'starting' };
  const { refusal, stuck = [] } = attempt.data;
  return refusal === undefined
    ? { state: 'synced', stuckFiles: stuck.length }
    : { state: 'paused', reason: refusal };
}
