import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  activityOf,
  applyToLog,
  buildLog,
  currentStreak,
  finish,
  journalOf,
  loadTrend,
} from '../src';
import { entryOf } from './scored-entry';

const on = (localDate, fields = {}) => entryOf('fran', { localDate, ...fields });
const at = (completedAt) => entryOf('fran', { completedAt });
const activity = (log, today) => activityOf(finish(buildLog(log)).calendar, today);
const heatmapDays = (log, today) => activity(log, today).heatmap;
const monthStats = (log, today) => activity(log, today).month;
const shaded = (log, today) => heatmapDays(log, today).filter(({ count }) => count > 0);

afterEach(() => vi.unstubAllEnvs());

test('today without a workout keeps the streak until midnight', () => {
  const log = [on('2026-12-30'), on('2026-12-31'), on('2026-12-31'), on('2027-01-01')];
  expect(currentStreak(log, '2027-01-01')).toBe(3);
  expect(currentStreak(log, '2027-01-02')).toBe(3);
  expect(currentStreak(log, '2027-01-03')).toBe(0);
  expect(currentStreak([], '2027-01-03')).toBe(0);
});

test('a back-dated or partial entry closes a gap, and a deleted one does not', () => {
  const log = [on('2027-01-04'), on('2027-01-06')];
  const streakWith = (fields) => currentStreak([...log, on('2027-01-05', fields)], '2027-01-06');
  expect(streakWith({ completedAt: '2027-01-06T20:00:00Z' })).toBe(3);
  expect(streakWith({ partial: true })).toBe(3);
  expect(streakWith({ deleted: true })).toBe(1);
});

// Santiago changes its clocks at midnight, and Lord Howe by half an hour.
describe.each([
  ['America/New_York', '2026-03-07', '2026-03-08', '2026-03-09'],
  ['America/New_York', '2026-10-31', '2026-11-01', '2026-11-02'],
  ['America/Santiago', '2026-09-05', '2026-09-06', '2026-09-07'],
  ['America/Santiago', '2026-04-04', '2026-04-05', '2026-04-06'],
  ['Australia/Lord_Howe', '2026-10-03', '2026-10-04', '2026-10-05'],
])('over the clock change in %s after %s', (zone, ...days) => {
  test.each(['01:10', '23:50'])('workouts at %s make a streak and three shaded days', (time) => {
    vi.stubEnv('TZ', zone);
    const moments = days.map((day) => new Date(`${day}T${time}`));
    expect(moments[0].getTimezoneOffset()).not.toBe(moments[2].getTimezoneOffset());
    for (const log of [days.map((day) => on(day)), moments.map((m) => at(m.toISOString()))]) {
      expect(currentStreak(log, days[2])).toBe(3);
      expect(shaded(log, days[2])).toEqual(days.map((day) => ({ day, count: 1 })));
      expect(new Set(heatmapDays(log, days[2]).map(({ day }) => day)).size).toBe(84);
    }
  });
});

test('an entry dated only in UTC leaves the figures when it is deleted after a flight', () => {
  const entry = at('2027-01-05T20:00:00Z');
  vi.stubEnv('TZ', 'Pacific/Auckland');
  const log = finish(buildLog([entry]));
  vi.stubEnv('TZ', 'Pacific/Honolulu');
  const { calendar } = applyToLog(log, [{ ...entry, deleted: true }]);
  expect(activityOf(calendar, '2027-01-06')).toMatchObject({ streak: 0, month: { workouts: 0 } });
});

test.each(['Pacific/Auckland', 'Pacific/Honolulu'])(
  'days stay where they were trained after a flight over the date line, read in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    const log = [
      at('2027-01-04T07:00:00+13:00'),
      on('2027-01-05', { completedAt: '2027-01-04T18:00:00Z' }),
      at('2027-01-05T19:00:00-10:00'),
      on('2027-01-06', { completedAt: '2027-01-07T05:00:00Z' }),
    ];
    expect(currentStreak(log, '2027-01-06')).toBe(3);
    expect(shaded(log, '2027-01-06').map(({ count }) => count)).toEqual([1, 2, 1]);
  },
);

test('the heatmap spans the 84 days that end today', () => {
  const days = ['2026-10-14', '2026-10-15', '2027-01-06', '2027-01-07'];
  const heatmap = heatmapDays(
    days.map((day) => on(day)),
    '2027-01-06',
  );
  expect(heatmap[0]).toEqual({ day: '2026-10-15', count: 1 });
  expect(heatmap[83]).toEqual({ day: '2027-01-06', count: 1 });
  expect(heatmap.reduce((sum, { count }) => sum + count, 0)).toBe(2);
});

test('the statistics read no entry from before the days that they count', () => {
  const old = on('2026-10-14');
  const { calendar } = finish(buildLog([old, on('2027-01-06')]));
  const spy = vi.spyOn(old, 'localDate', 'get');
  expect(activityOf(calendar, '2027-01-06')).toMatchObject({ streak: 1, month: { workouts: 1 } });
  expect(spy).not.toHaveBeenCalled();
});

test('a month ends with its last day', () => {
  const log = [on('2027-01-31'), on('2027-02-28'), on('2027-03-01')];
  expect(monthStats(log, '2027-01-01').workouts).toBe(1);
  expect(monthStats(log, '2027-02-01').workouts).toBe(1);
});

test('month totals count live entries of this month only', () => {
  const log = [
    on('2027-01-01', { durationSec: 1200 }),
    on('2027-01-02', { scoreTimeSec: 270, rx: false }),
    on('2027-01-03', { durationSec: 90, partial: true }),
    on('2027-01-04', { durationSec: 600, deleted: true }),
    on('2026-12-31', { durationSec: 600 }),
    on('2026-01-05', { durationSec: 600 }),
  ];
  expect(monthStats(log, '2027-01-06')).toEqual({ workouts: 3, minutes: 26, rxPercent: 67 });
  expect(monthStats(log, '2027-02-01')).toEqual({ workouts: 0, minutes: 0 });
});

const lifted = (day, loadKg, fields = {}) =>
  on(day, { loads: [{ movementId: 'thruster', loadKg }], ...fields });

test('a journal row follows its entry, deleted or not', () => {
  const entry = lifted('2027-01-06', 43, { id: 'a', deleted: true });
  expect(journalOf([entry, on('2027-01-05')])).toEqual([
    {
      id: 'a:thruster',
      movementId: 'thruster',
      loadKg: 43,
      logEntryId: 'a',
      date: entry.completedAt,
      updatedAt: entry.updatedAt,
      deleted: true,
    },
  ]);
});

test("the trend is each day's heaviest live load, oldest first", () => {
  const log = [
    lifted('2027-01-06', 40),
    lifted('2027-01-06', 45),
    lifted('2027-01-05', 99, { deleted: true }),
    lifted('2027-01-02', 30),
  ];
  expect(loadTrend(log, 'thruster')).toEqual([
    { day: '2027-01-02', loadKg: 30 },
    { day: '2027-01-06', loadKg: 45 },
  ]);
  expect(loadTrend(log, 'deadlift')).toEqual([]);
});
