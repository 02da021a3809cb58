import type { Unreadable } from '@workout-timer/logbook';
import * as v from 'valibot';
import { StorageError } from './storage-error';

const FORMAT_VERSION = 1;

const newerSchema = v.object({ version: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)) });
const storedSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  records: v.array(v.unknown()),
});

/**
 * Every key holds a list of records. Whatever cannot be read stays in that list as it was found,
 * so setting it aside needs no second write, and a later release may yet read it.
 */
export type StoredRecords = readonly unknown[];

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** One record to a line, so that damage to a value costs only the lines that it touched. */
export function pack(records: StoredRecords): string | undefined {
  if (records.length === 0) return undefined;
  const lines = records.map((record) => JSON.stringify(record)).join(',\n');
  return `{"version":${FORMAT_VERSION},"records":[\n${lines}\n]}`;
}

const intactRecords = (text: string) =>
  text
    .split('\n')
    .slice(1)
    .map((line) => parseJson(line.replace(/,$/, '')))
    .filter((record) => record !== undefined);

/** A damaged value gives its intact records, then its whole text as one unreadable record. */
export function unpack(text: string | undefined): StoredRecords | 'newer' {
  if (text === undefined) return [];
  const value = parseJson(text);
  if (v.is(storedSchema, value)) return value.records;
  if (v.is(newerSchema, value)) return 'newer';
  return [...intactRecords(text), text];
}

/** Sorts what a key holds into what this release can read and what it cannot. */
export function checkStored<T>(
  key: string,
  text: string | undefined,
  schema: v.GenericSchema<unknown, T>,
): { records: T[]; unreadable: Unreadable[] } {
  const stored = unpack(text);
  if (stored === 'newer') {
    return { records: [], unreadable: [{ key, reason: 'newer', text }] };
  }
  const records: T[] = [];
  const unreadable: Unreadable[] = [];
  for (const record of stored) {
    const result = v.safeParse(schema, record, { abortEarly: true });
    if (result.success) records.push(result.output);
    else {
      const found = typeof record === 'string' ? record : JSON.stringify(record);
      unreadable.push({ key, reason: 'damaged', text: found });
    }
  }
  return { records, unreadable };
}

/** The first of `records` that can be read: as it was `found`, and as its checked `value`. */
export function firstReadable<T>(schema: v.GenericSchema<unknown, T>, records: StoredRecords) {
  for (const found of records) {
    const result = v.safeParse(schema, found, { abortEarly: true });
    if (result.success) return { found, value: result.output };
  }
  return undefined;
}

/** Refuses a record that could not be read back. */
export function checkBeforeWrite<T>(schema: v.GenericSchema<unknown, T>, record: unknown): T {
  const result = v.safeParse(schema, record);
  if (!result.success) throw new StorageError('invalid', result.issues);
  return result.output;
}
