import { storedKeys } from '../../records/data/storage';
import { storedDocument, type StoredDocument } from '../../records/data/stored-document';
import { createListeners } from '../../records/domain/listeners';
import { openPageIndex, pageSchema, type Ledger, type Page } from '../domain/ledger';
import { keyOf, versionOf, type SyncRecord } from '../domain/sync-record';

const KEY = 'sync/ledger';

const { subscribe, notify } = createListeners<[index: number, page: Page | null]>();
const documents: StoredDocument<Page>[] = [];

function openDocument(index: number) {
  const document = storedDocument(index === 0 ? KEY : `${KEY}/${index}`, pageSchema);
  document.subscribe((page) => notify(index, page));
  return document;
}

const pageAt = (index: number) => (documents[index] ??= openDocument(index));

async function read(): Promise<Ledger> {
  const ledger: Page[] = [];
  for (;;) {
    const page = await pageAt(ledger.length).read();
    if (!page) return ledger;
    ledger.push(page);
  }
}

export const ledgerRepository = {
  read,
  subscribe,

  /** Notes, in one write, that the store holds these records and that these files have been read. */
  add: (ledger: Ledger, records: readonly SyncRecord[], files: readonly string[] = []) =>
    pageAt(openPageIndex(ledger)).update((page) => ({
      cursor: [...(page?.cursor ?? []), ...files],
      versions: {
        ...page?.versions,
        ...Object.fromEntries(records.map((record) => [keyOf(record), versionOf(record)])),
      },
    })),

  /** From the end, so that a kill leaves no page behind a gap. */
  async clear() {
    const pageCount = (await storedKeys()).filter((key) => key.startsWith(KEY)).length;
    for (let index = pageCount - 1; index >= 0; index--) await pageAt(index).remove();
  },
};
