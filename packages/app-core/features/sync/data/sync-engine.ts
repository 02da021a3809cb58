import type { QueryClient } from '@tanstack/react-query';
import { compareContent } from '@workout-timer/logbook';
import { createQueue } from '../../../lib/queue';
import { createListeners } from '../../records/domain/listeners';
import { documentQuery } from '../../records/hooks/live-query';
import { keyOf } from '../domain/sync-record';
import type { SyncStore } from '../domain/sync-store';
import { isQueued, ledgerDocument, markShared } from './ledger';
import { localRecords, mergeIncoming, reportSetAside } from './local-records';

/** About 400 KB a file. */
const BATCH_SIZE = 500;

const inTurn = createQueue();
const storeChanges = createListeners<[]>();

export const onStoreChange = storeChanges.subscribe;

export const ledgerQuery = documentQuery(ledgerDocument);

async function pull(store: SyncStore, client: QueryClient) {
  const ledger = await client.ensureQueryData(ledgerQuery);
  const since = ledger?.cursor ?? [];
  const { records, cursor } = await store.pull(since);
  if (records.length === 0 && cursor.length === since.length) return;

  const incoming = await mergeIncoming(records);
  const held = new Map((await localRecords(client)).map((record) => [keyOf(record), record.value]));
  // What came from the store need not go back. Where our version won, it stays in the queue.
  const taken = incoming.filter((record) => {
    const ours = held.get(keyOf(record));
    return ours && isQueued(record, ledger) && compareContent(ours, record.value) === 0;
  });
  if (taken.length > 0 || cursor.length > since.length) await markShared(taken, cursor);
}

async function push(store: SyncStore, client: QueryClient) {
  const ledger = await client.ensureQueryData(ledgerQuery);
  const queue = (await localRecords(client)).filter((record) => isQueued(record, ledger));
  for (let start = 0; start < queue.length; start += BATCH_SIZE) {
    const batch = queue.slice(start, start + BATCH_SIZE);
    await store.push(batch);
    await markShared(batch);
  }
}

/** Takes in what is new and sends what is queued. It can stop anywhere and be run again. */
export const syncOnce = (store: SyncStore, client: QueryClient) =>
  inTurn(async () => {
    await reportSetAside();
    await pull(store, client);
    await push(store, client);
  });

/** For a folder or account that may be a different one: read all of it, then send what it lacks. */
export const forgetStore = () => inTurn(() => ledgerDocument.remove()).then(storeChanges.notify);
