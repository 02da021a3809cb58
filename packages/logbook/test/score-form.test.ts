import { benchmarkById, benchmarks, logEntrySchema } from '@workout-timer/catalog';
import fc from 'fast-check';
import * as v from 'valibot';
import { afterEach, expect, test, vi } from 'vitest';
import { boardLoads, scoreFormSchema, scoreValuesOf } from '../src';
import { entryOf } from './scored-entry';

const now = new Date('2027-01-06T12:00:00Z');
const fran = entryOf('fran', { scoreTimeSec: 300, durationSec: 300, localDate: '2027-01-06' });
const cindy = entryOf('cindy', { scoreRounds: 10, scoreReps: 3, durationSec: 1200 });

const submit = (entry, typed, unit = 'kg') =>
  v.safeParse(scoreFormSchema(entry, unit, now), { ...scoreValuesOf(entry, unit), ...typed });

function saved(entry, typed, unit) {
  const result = submit(entry, typed, unit);
  expect(result.issues).toBeUndefined();
  return result.output;
}

const refusals = (entry, typed, unit) =>
  submit(entry, typed, unit).issues?.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`);

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['4:30', 270],
  ['04:30', 270],
  [' 4 : 30\u00a0', 270],
  ['４：３０', 270],
  ['٤:٣٠', 270],
  [':45', 45],
  ['0:01', 1],
  ['75:00', 4500],
  ['1:02:03', 3723],
  ['24:00:00', 86_400],
])('the time "%s" is %i seconds', (time, sec) => {
  expect(saved(fran, { time })).toMatchObject({ scoreTimeSec: sec, durationSec: sec });
});

test.each([
  ['430', 'Add a colon'],
  ['4.30', 'could be decimal minutes'],
  ['4,5', 'could be decimal minutes'],
  ['4:3', 'two digits'],
  ['4:75', 'under 60'],
  ['0:00', 'between 0:01 and 24:00:00'],
  ['24:00:01', 'between 0:01 and 24:00:00'],
  ['', 'Enter minutes and seconds'],
  ['-4:30', 'Enter minutes and seconds'],
  ['4:30.5', 'Enter minutes and seconds'],
  ['1:2:03:04', 'Enter minutes and seconds'],
])('the time "%s" is refused: %s', (time, cause) => {
  expect(refusals(fran, { time })).toEqual([expect.stringMatching(`^time: .*${cause}`)]);
});

test.each([
  ['65,5', 65.5],
  ['65.5', 65.5],
  [' 65 ', 65],
  ['65,', 65],
  [',5', 0.5],
  ['61.25 KG', 61.25],
  ['135 lbs', 61.23],
  ['0', 0],
  ['500', 500],
])('the load "%s" is %d kg', (load, loadKg) => {
  expect(saved(fran, { loads: [load] }).loads).toEqual([{ movementId: 'thruster', loadKg }]);
});

test.each([
  ['1,000', 'lb', 'could be thousands'],
  ['1.000', 'kg', 'could be thousands'],
  ['500.01', 'kg', 'between 0 and 500 kg'],
  ['1103', 'lb', 'between 0 and 1102.3 lb'],
  ['-5', 'kg', 'between 0 and 500 kg'],
  ['6 5', 'kg', 'one number'],
  ['95/65', 'lb', 'one number'],
  ['1e2', 'kg', 'one number'],
])('the load "%s" %s is refused: %s', (load, unit, cause) => {
  expect(refusals(fran, { loads: [load] }, unit)).toEqual([
    expect.stringMatching(`^loads.0: .*${cause}`),
  ]);
});

test('a blank load records none', () => {
  const loaded = { ...fran, loads: [{ movementId: 'thruster', loadKg: 43 }] };
  expect(saved(loaded, { loads: [' '] }).loads).toEqual([]);
});

test('every half pound up to 1,100 lb reads back as typed', () => {
  const typed = Array.from({ length: 2201 }, (_, halves) => String(halves / 2));
  const readBack = (lb) => scoreValuesOf(saved(fran, { loads: [lb] }, 'lb'), 'lb').loads[0];
  expect(typed.map(readBack)).toEqual(typed);
});

test('editing the notes in either unit rewrites no load', () => {
  fc.assert(
    fc.property(
      fc.double({ min: 0, max: 500, noNaN: true }),
      fc.constantFrom('kg', 'lb'),
      (loadKg, unit) => {
        const loads = [{ movementId: 'thruster', loadKg }];
        expect(saved({ ...fran, loads }, { notes: 'Legs heavy' }, unit).loads).toEqual(loads);
      },
    ),
  );
});

test('loads start as the whiteboard showed them', () => {
  const { plan } = benchmarkById('fran');
  const shown = (unit) => scoreValuesOf({ ...fran, loads: boardLoads(plan, unit) }, unit).loads;
  expect([shown('lb'), shown('kg')]).toEqual([['95'], ['43']]);
});

test.each(['10000', '-1', '1,000', '2.5', 'ten', ''])('"%s" rounds are refused', (rounds) => {
  expect(refusals(cindy, { rounds })).toEqual([expect.stringMatching(/^rounds: .*whole number/)]);
});

test('blank reps are none, and surplus reps carry into rounds', () => {
  expect(saved(cindy, { reps: '' })).toMatchObject({ scoreRounds: 10, scoreReps: 0 });
  expect(saved(cindy, { reps: '70' })).toMatchObject({ scoreRounds: 12, scoreReps: 10 });
  const most = { rounds: '9999', reps: '9999' };
  expect(saved(cindy, most)).toMatchObject({ scoreRounds: 9999, scoreReps: 9999 });
  expect(saved(entryOf('nicole'), { reps: '96' }).scoreReps).toBe(96);
});

test('notes hold 500 characters as typed, and an emoji counts as one', () => {
  const notes = ` ${'💪'.repeat(498)}\n`;
  expect(saved(fran, { notes }).notes).toBe(notes);
  expect(refusals(fran, { notes: `${notes}!` })).toEqual([expect.stringMatching(/^notes: .*501/)]);
});

test('every wrong field is reported at once', () => {
  expect(refusals(fran, { time: '430', loads: ['x'], date: 'soon' })).toHaveLength(3);
});

test.each(['2026-10-31', '2026/10/31', ' 20261031 '])(
  'the date "%s" moves the entry and keeps its time of day over a clock change',
  (date) => {
    vi.stubEnv('TZ', 'America/New_York');
    expect(saved(fran, { date })).toMatchObject({
      localDate: '2026-10-31',
      completedAt: '2026-10-31T09:00:00.000Z',
    });
  },
);

test('an entry moved to today does not end in the future', () => {
  vi.stubEnv('TZ', 'UTC');
  const evening = { ...fran, localDate: '2027-01-05', completedAt: '2027-01-05T19:00:00.000Z' };
  expect(saved(evening, { date: '2027-01-06' }).completedAt).toBe(now.toISOString());
});

test.each([
  ['01/02/2026', 'the year, the month and then the day'],
  ['2026-02-29', 'not in the calendar'],
  ['2027-01-09', 'has not come yet'],
])('the date "%s" is refused: %s', (date, cause) => {
  expect(refusals(fran, { date })).toEqual([expect.stringMatching(`^date: .*${cause}`)]);
});

test('an entry dated tomorrow after a flight can still be edited', () => {
  vi.stubEnv('TZ', 'Pacific/Honolulu');
  expect(saved({ ...fran, localDate: '2027-01-07' }, { rx: false }).localDate).toBe('2027-01-07');
});

test.each(benchmarks.map(({ id }) => id))('%s gives an entry that storage accepts', (id) => {
  const entry = entryOf(id, { loads: boardLoads(benchmarkById(id).plan, 'lb') });
  const output = saved(entry, { time: '10:00', rounds: '3', reps: '2' }, 'lb');
  expect(v.safeParse(logEntrySchema, output).issues).toBeUndefined();
});
