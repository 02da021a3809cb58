import type { QueryClient } from '@tanstack/react-query';
import { compareContent } from '@workout-timer/logbook';
import { createQueue } from '../../../lib/queue';
import { createListeners } from '../../records/domain/listeners';
import { liveQuery } from '../../records/hooks/live-query';
import { eachInSlices } from '../domain/each-in-slices';
import { cursorOf, isQueued, withPage, type Ledger } from '../domain/ledger';
import { keyOf, type SyncRecord } from '../domain/sync-record';
import type { SyncStore } from '../domain/sync-store';
import { ledgerRepository } from './ledger-repository';
import { localRecords, mergeIncoming, reportSetAside } from './local-records';

/** About 400 KB a file. */
const BATCH_SIZE = 500;

const inTurn = createQueue();
const storeChanges = createListeners<[]>();

export const onStoreChange = storeChanges.subscribe;

export const ledgerQuery = liveQuery<Ledger>('sync/ledger', {
  load: ledgerRepository.read,
  follow: (update) =>
    ledgerRepository.subscribe((index, page) => update((ledger) => withPage(ledger, index, page))),
});

function* batchesOf<T>(list: readonly T[]) {
  for (let start = 0; start < list.length; start += BATCH_SIZE) {
    yield list.slice(start, start + BATCH_SIZE);
  }
}

async function markShared(client: QueryClient, records: SyncRecord[], files?: string[]) {
  await ledgerRepository.add(await client.ensureQueryData(ledgerQuery), records, files);
}

/** What came from the store need not go back. Where our version won, it stays in the queue. */
async function takenOf(incoming: SyncRecord[], ledger: Ledger, client: QueryClient) {
  const held = new Map<string, object>();
  await eachInSlices(await localRecords(client), (ours) => held.set(keyOf(ours), ours.value));
  const taken: SyncRecord[] = [];
  await eachInSlices(incoming, (record) => {
    const ours = held.get(keyOf(record));
    if (ours && isQueued(record, ledger) && compareContent(ours, record.value) === 0) {
      taken.push(record);
    }
  });
  return taken;
}

async function pull(store: SyncStore, client: QueryClient): Promise<string[]> {
  const ledger = await client.ensureQueryData(ledgerQuery);
  const since = new Set(cursorOf(ledger));
  const { records, cursor, unread = [] } = await store.pull([...since]);
  if (records.length > 0) {
    const taken = await takenOf(await mergeIncoming(records), ledger, client);
    for (const batch of batchesOf(taken)) await markShared(client, batch);
  }
  const newFiles = cursor.filter((name) => !since.has(name));
  for (const files of batchesOf(newFiles)) await markShared(client, [], files);
  return unread;
}

async function push(store: SyncStore, client: QueryClient) {
  const ledger = await client.ensureQueryData(ledgerQuery);
  const queue: SyncRecord[] = [];
  await eachInSlices(await localRecords(client), (record) => {
    if (isQueued(record, ledger)) queue.push(record);
  });
  for (const batch of batchesOf(queue)) {
    await store.push(batch);
    await markShared(client, batch);
  }
}

/**
 * Takes in what is new and sends what is queued. It can stop anywhere and be run again. Resolves to
 * the files that it could not read.
 */
export const syncOnce = (store: SyncStore, client: QueryClient) =>
  inTurn(async () => {
    await reportSetAside();
    const unread = await pull(store, client);
    await push(store, client);
    return unread;
  });

/** For a folder or account that may be a different one: read all of it, then send what it lacks. */
export const forgetStore = () => inTurn(ledgerRepository.clear).then(storeChanges.notify);
