import {
  describePlan,
  formatScore,
  scoreKindOf,
  type LogEntry,
  type WeightUnit,
} from '@workout-timer/catalog';
import Papa from 'papaparse';
import { localDayOf } from '../stats/days';
import { sortLive } from '../stats/order';
import { finish, inSlices, PIECE_LENGTH, stretch, type Job, type Write } from '../slices';

type CsvOptions = { weightUnit: WeightUnit };

export const csvColumns = ['date', 'workout', 'score', 'rx', 'notes'];

const dialect: Papa.UnparseConfig = {
  // The library's own pattern misses a formula that runs over several lines.
  escapeFormulae: /^[=+\-@\t\r]/,
  // Spreadsheets also split at these by default, unless the cell is quoted.
  quotes: (cell: string) => /[;\t]/.test(cell),
};

const linesOf = (rows: string[][]) => `${Papa.unparse(rows, dialect)}\r\n`;

/** Always with hours, because a spreadsheet reads 4:30 as four and a half hours. */
function spreadsheetTime(sec: number): string {
  const twoDigits = (value: number) => String(Math.floor(value % 60)).padStart(2, '0');
  return `${Math.floor(sec / 3600)}:${twoDigits(sec / 60)}:${twoDigits(sec)}`;
}

function scoreOf(entry: LogEntry): string {
  const { scoreTimeSec, planSnapshot, partial } = entry;
  const isTime = scoreTimeSec !== undefined && scoreKindOf(planSnapshot) === 'time';
  const score = isTime ? spreadsheetTime(scoreTimeSec) : formatScore(entry);
  return partial ? `${score} (partial)` : score;
}

const rowOf = (entry: LogEntry, options: CsvOptions) => [
  localDayOf(entry),
  describePlan(entry.planSnapshot, options),
  scoreOf(entry),
  String(entry.rx),
  entry.notes,
];

/** A row per live entry, oldest first. Without the byte order mark, Excel garbles accents. */
export function* writeCsv(entries: readonly LogEntry[], options: CsvOptions, write: Write): Job {
  write(Papa.BYTE_ORDER_MARK + linesOf([csvColumns]));
  const live = yield* stretch(0, 0.05, sortLive(entries));
  const writeRows = (slice: LogEntry[]) =>
    write(linesOf(slice.map((entry) => rowOf(entry, options))));
  yield* stretch(0.05, 1, inSlices(live, writeRows, PIECE_LENGTH));
}

export function toCsv(
  entries: readonly LogEntry[],
  options: CsvOptions = { weightUnit: 'kg' },
): string {
  const pieces: string[] = [];
  finish(writeCsv(entries, options, (text) => pieces.push(text)));
  return pieces.join('');
}
