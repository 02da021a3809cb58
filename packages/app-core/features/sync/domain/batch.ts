import * as v from 'valibot';
import { parseJson } from '../../records/domain/stored-value';
import type { SyncRecord } from './sync-record';

const header = { format: 'workout-timer-sync', version: 1 } as const;

const batchSchema = v.object({
  format: v.literal(header.format),
  version: v.literal(header.version),
  records: v.array(v.unknown()),
});
const newerSchema = v.object({
  format: v.literal(header.format),
  version: v.pipe(v.number(), v.gtValue(header.version)),
});

export const packBatch = (records: readonly SyncRecord[]) => JSON.stringify({ ...header, records });

/**
 * The records in a file; another app's file has none. Undefined if the file is worth another look
 * later: it is half-written, or waits for an update of this app.
 */
export function unpackBatch(text: string): unknown[] | undefined {
  const value = parseJson(text);
  if (value === undefined || v.is(newerSchema, value)) return undefined;
  return v.is(batchSchema, value) ? value.records : [];
}
