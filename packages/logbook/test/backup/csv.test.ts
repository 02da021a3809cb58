import { benchmarkById, planForAthlete } from '@workout-timer/catalog';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyLog } from '../../../../test/record-arbitraries';
import { sampleLog } from '../../../../test/sample-log';
import { toCsv } from '../../src';

const header = ['date', 'workout', 'score', 'rx', 'notes'];

/** As bytes, by a parser that did not write it, and that refuses a row of another length. */
const rowsOf = (csv) => parse(Buffer.from(csv), { bom: true, record_delimiter: '\r\n' });

const result = (benchmarkId, fields) => ({
  id: benchmarkId,
  planSnapshot: planForAthlete(benchmarkById(benchmarkId).plan, {
    level: 'intermediate',
    loadStandard: 'men',
  }),
  rx: true,
  notes: '',
  completedAt: '2027-01-07T02:00:00.000Z',
  localDate: '2027-01-06',
  deleted: false,
  ...fields,
});

test('an empty log is a byte order mark and the header', () => {
  expect(toCsv([])).toBe('\uFEFFdate,workout,score,rx,notes\r\n');
});

test('a row has the local day, the whole workout and a time with hours', () => {
  const csv = toCsv([result('fran', { scoreTimeSec: 270 })], { weightUnit: 'lb' });
  expect(csv.split('\r\n').slice(1)).toEqual([
    '2027-01-06,"Fran: 21-15-9 for time: Thruster 95 lb, Pull-up",0:04:30,true,',
    '',
  ]);
});

test.each([
  ['murph', { scoreTimeSec: 3723 }, '1:02:03'],
  ['murph', { scoreTimeSec: 86_400 }, '24:00:00'],
  ['fran', { scoreTimeSec: 59, partial: true }, '0:00:59 (partial)'],
  ['cindy', { scoreRounds: 12, scoreReps: 5 }, '12 rounds + 5 reps'],
  ['cindy', { scoreRounds: 1, scoreReps: 0, partial: true }, '1 round (partial)'],
  ['lynne', { scoreRounds: 0, scoreReps: 96 }, '96 reps'],
])('%s with %o scores "%s"', (benchmarkId, score, text) => {
  expect(rowsOf(toCsv([result(benchmarkId, score)]))[1][2]).toBe(text);
});

test.each(['=1+1', '+1', '-5 kg', '@home', '\t=1', '\r=1', '=SUM(1,\n2)'])(
  'the note %j cannot run as a formula',
  (notes) => {
    expect(rowsOf(toCsv([result('fran', { notes })]))[1][4]).toBe(`'${notes}`);
  },
);

test.each(['easy;=1+1', 'easy\t=1+1'])(
  '%j is quoted, for spreadsheets that split there',
  (notes) => {
    expect(toCsv([result('fran', { notes })])).toContain(`,"${notes}"\r\n`);
  },
);

test('any log gives five columns per live entry, oldest first, with notes as typed', () => {
  fc.assert(
    fc.property(anyLog, (log) => {
      const place = (entry) => entry.completedAt + entry.id;
      const live = log.filter((entry) => !entry.deleted);
      live.sort((a, b) => (place(a) < place(b) ? -1 : 1));
      const guarded = (notes) => ([...'=+-@\t\r'].includes(notes[0]) ? `'${notes}` : notes);

      expect(rowsOf(toCsv(log))).toEqual([
        header,
        ...live.map(({ rx, notes }) => [
          expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
          expect.stringContaining(': '),
          expect.stringMatching(/^\d/),
          String(rx),
          guarded(notes),
        ]),
      ]);
    }),
    { numRuns: 300 },
  );
});

test('a long log loses no row between slices', () => {
  const log = sampleLog(501);
  const rows = rowsOf(toCsv([...log].reverse()));
  expect(rows.slice(1).map(([date]) => date)).toEqual(log.map((entry) => entry.localDate));
});
