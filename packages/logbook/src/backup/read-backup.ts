import {
  logEntrySchema,
  profileSchema,
  runCheckpointSchema,
  savedPlanSchema,
  timestampSchema,
} from '@workout-timer/catalog';
import * as v from 'valibot';
import { BackupError, MAX_BACKUP_MB } from './backup-error';
import { csvColumns } from './csv';
import { backupHeader, type AthleteData } from './format';
import { parseInSlices } from './parse-in-slices';
import { inSlices, stretch, type Job } from '../slices';

export type Backup = AthleteData & {
  exportedAt: string;
  /** Records that fail their schema, and data that the exporting device could not read either. */
  unreadableCount: number;
};

/** Longer text that never names our format is refused unparsed, so that the answer is quick. */
const LONGEST_UNMARKED = 1_000_000;

const list = v.custom<unknown[]>(Array.isArray);
const oursSchema = v.object({ format: v.literal(backupHeader.format) });
const newerSchema = v.object({ version: v.pipe(v.number(), v.gtValue(backupHeader.version)) });
const outlineSchema = v.object({
  version: v.literal(backupHeader.version),
  encodingCheck: v.optional(v.string(), backupHeader.encodingCheck),
  exportedAt: timestampSchema,
  profile: v.optional(v.unknown()),
  unfinishedRun: v.optional(v.unknown()),
  savedPlans: v.optional(list, []),
  log: list,
  unreadable: v.optional(list, []),
});

/** Call it before reading a file. */
export function checkBackupSize(bytes: number): void {
  if (bytes > MAX_BACKUP_MB * 1_000_000) throw new BackupError('oversized');
}

const namesOurFormat = (pieces: readonly string[]) =>
  pieces.some((piece, index) => {
    const overlap = pieces[index + 1]?.slice(0, backupHeader.format.length) ?? '';
    return (piece + overlap).includes(backupHeader.format);
  });

/** What the first characters give away. */
function checkOpening(pieces: readonly string[]): void {
  const opening = pieces
    .find((piece) => piece.trim())
    ?.trim()
    .slice(0, 100);
  if (!opening) throw new BackupError('empty');
  if (opening.includes('\0')) throw new BackupError('encoding');
  if (!/^[{[]/.test(opening)) {
    const isCsv = csvColumns.every((column) => opening.includes(column));
    throw new BackupError(isCsv ? 'csv' : 'foreign');
  }
  const length = pieces.reduce((sum, piece) => sum + piece.length, 0);
  if (length > LONGEST_UNMARKED && !namesOurFormat(pieces)) throw new BackupError('foreign');
}

function checkOutline(file: unknown) {
  if (!v.is(oursSchema, file)) throw new BackupError('foreign');
  if (v.is(newerSchema, file)) throw new BackupError('newer');
  const outline = v.safeParse(outlineSchema, file);
  if (!outline.success) throw new BackupError('incomplete');
  if (outline.output.encodingCheck.normalize() !== backupHeader.encodingCheck) {
    throw new BackupError('encoding');
  }
  return outline.output;
}

/**
 * Reads a JSON export, or throws a BackupError. One bad record does not cost the athlete the rest:
 * it is left out and counted. The entitlement is never read, and the journal follows from the log.
 */
export function* readBackup(pieces: readonly string[]): Job<Backup> {
  checkOpening(pieces);
  const file = checkOutline(yield* stretch(0, 0.4, parseInSlices(pieces)));
  let unreadableCount = file.unreadable.length;

  function* readable<T>(schema: v.GenericSchema<unknown, T>, records: unknown[]): Job<T[]> {
    const checked: T[] = [];
    yield* inSlices(records, (slice) => {
      for (const record of slice) {
        const result = v.safeParse(schema, record, { abortEarly: true });
        if (result.success) checked.push(result.output);
        else unreadableCount++;
      }
    });
    return checked;
  }

  function single<T>(schema: v.GenericSchema<unknown, T>, record: unknown): T | null {
    const result = v.safeParse(v.nullish(schema), record);
    if (result.success) return result.output ?? null;
    unreadableCount++;
    return null;
  }

  const data: AthleteData = {
    profile: single(profileSchema, file.profile),
    unfinishedRun: single(runCheckpointSchema, file.unfinishedRun),
    savedPlans: yield* stretch(0.4, 0.45, readable(savedPlanSchema, file.savedPlans)),
    log: yield* stretch(0.45, 1, readable(logEntrySchema, file.log)),
  };
  return { ...data, exportedAt: file.exportedAt, unreadableCount };
}
