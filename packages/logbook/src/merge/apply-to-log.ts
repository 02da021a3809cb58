import type { LogEntry } from '@workout-timer/catalog';
import { markPersonalRecords, oldestFirst } from '../stats/personal-records';

/** The whole log: live entries, newest first and with `isPR` marked, and the deleted ones. */
export type Log = { entries: LogEntry[]; deleted: LogEntry[] };

export const emptyLog: Log = { entries: [], deleted: [] };

function isNewer(a: LogEntry, b: LogEntry): boolean {
  const leadMs = Date.parse(a.completedAt) - Date.parse(b.completedAt);
  return leadMs === 0 ? a.id > b.id : leadMs > 0;
}

/** Zips two newest-first lists, so that one save never sorts the whole log again. */
function zipNewestFirst(kept: LogEntry[], added: LogEntry[]): LogEntry[] {
  const zipped: LogEntry[] = [];
  let next = 0;
  for (const entry of added) {
    for (let newer = kept[next]; newer && isNewer(newer, entry); newer = kept[++next]) {
      zipped.push(newer);
    }
    zipped.push(entry);
  }
  return zipped.concat(kept.slice(next));
}

/** The log after `changed` were added or replaced their earlier versions. */
export function applyToLog(log: Log, changed: readonly LogEntry[]): Log {
  const changedIds = new Set(changed.map((entry) => entry.id));
  const isKept = (entry: LogEntry) => !changedIds.has(entry.id);
  const added = oldestFirst(changed.filter((entry) => !entry.deleted)).reverse();
  return {
    entries: markPersonalRecords(zipNewestFirst(log.entries.filter(isKept), added)),
    deleted: [...log.deleted.filter(isKept), ...changed.filter((entry) => entry.deleted)],
  };
}
