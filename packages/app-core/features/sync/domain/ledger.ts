import * as v from 'valibot';
import { keyOf, versionOf, type SyncRecord } from './sync-record';

/** Android cannot read back a value over about 2 MB, and a file's address may take 300 bytes. */
const LINES_PER_PAGE = 2_000;

export const pageSchema = v.object({
  cursor: v.array(v.string()),
  /** The version of each record that the store is known to hold. */
  versions: v.record(v.string(), v.string()),
});

export type Page = v.InferOutput<typeof pageSchema>;

/**
 * What this device has exchanged with the store. Only its last page is written to, and a later
 * page overrules an earlier. The queue is whatever differs from it, so a save joins the queue in the
 * very write that stores it, and neither a kill nor a spell with sync off can leave one out.
 */
export type Ledger = readonly Page[];

export const cursorOf = (ledger: Ledger) => ledger.flatMap((page) => page.cursor);

export function isQueued(record: SyncRecord, ledger: Ledger): boolean {
  const key = keyOf(record);
  const shared = ledger.reduce<string | undefined>(
    (earlier, page) => page.versions[key] ?? earlier,
    undefined,
  );
  return shared !== versionOf(record);
}

/** The page that takes the next lines. */
export function openPageIndex(ledger: Ledger): number {
  const last = ledger.at(-1);
  const hasRoom = last && last.cursor.length + Object.keys(last.versions).length < LINES_PER_PAGE;
  return hasRoom ? ledger.length - 1 : ledger.length;
}

/** A ledger ends before its first missing page. */
export const withPage = (ledger: Ledger, index: number, page: Page | null): Ledger =>
  page ? [...ledger.slice(0, index), page, ...ledger.slice(index + 1)] : ledger.slice(0, index);
