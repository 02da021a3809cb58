import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bestResult, markPersonalRecords } from '../src';
import { entryOf } from './scored-entry';

const onDay = (day) => new Date(Date.UTC(2026, 0, day)).toISOString();
const fran = (day, scoreTimeSec, fields = {}) =>
  entryOf('fran', { completedAt: onDay(day), scoreTimeSec, ...fields });
const cindy = (day, scoreRounds, scoreReps) =>
  entryOf('cindy', { completedAt: onDay(day), scoreRounds, scoreReps });
const flags = (...entries) => markPersonalRecords(entries).map((entry) => entry.isPR);

test('each strict improvement is a PR; a first result and a tie are not', () => {
  expect(flags(fran(1, 300), fran(2, 270), fran(3, 270), fran(4, 285), fran(5, 269))).toEqual([
    false,
    true,
    false,
    false,
    true,
  ]);
});

test('deleting a PR moves the flag to the next result that qualifies, or clears it', () => {
  const deleted = fran(2, 270, { deleted: true, isPR: true });
  expect(flags(fran(1, 300), deleted, fran(3, 285))).toEqual([false, false, true]);
  expect(flags(fran(1, 300), deleted, fran(3, 310))).toEqual([false, false, false]);
});

test('rounds decide before reps', () => {
  const results = [cindy(1, 12, 20), cindy(2, 13, 0), cindy(3, 12, 29), cindy(4, 13, 1)];
  expect(flags(...results)).toEqual([false, true, false, true]);
});

test('RX, scaled, other benchmarks and generated workouts do not compete', () => {
  const grace = entryOf('grace', { completedAt: onDay(3), scoreTimeSec: 100 });
  const generated = [
    fran(4, 90, { benchmarkId: undefined }),
    fran(5, 80, { benchmarkId: undefined }),
  ];
  expect(flags(fran(1, 300), fran(2, 200, { rx: false }), grace, ...generated)).not.toContain(true);
  expect(flags(fran(1, 300), fran(2, 200, { rx: false }), fran(3, 290))[2]).toBe(true);
});

test('a partial result is no PR and blocks none', () => {
  expect(flags(fran(1, 300), fran(2, 60, { partial: true }), fran(3, 270))).toEqual([
    false,
    false,
    true,
  ]);
});

test('results are ordered by the moment, not by the text of the timestamp', () => {
  const earlier = fran(0, 300, { completedAt: '2026-03-02T07:00:00+13:00' });
  const later = fran(0, 270, { completedAt: '2026-03-01T12:00:00-10:00' });
  expect(flags(later, earlier)).toEqual([true, false]);
});

test('only the flag changes, and only where it was wrong', () => {
  const log = [fran(1, 300), fran(2, 270)];
  const [first, second] = markPersonalRecords(log);
  expect(first).toBe(log[0]);
  expect(second).toEqual({ ...log[1], isPR: true });
  expect(log[1].isPR).toBe(false);
});

test('in any order, a PR is exactly a result that beats all earlier ones', () => {
  const result = fc.record({
    day: fc.integer({ min: 1, max: 6 }),
    sec: fc.integer({ min: 200, max: 206 }),
    rx: fc.boolean(),
    deleted: fc.boolean(),
    isPR: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(result, { maxLength: 25 }), (results) => {
      const log = results.map(({ day, sec, ...fields }) => fran(day, sec, fields));
      const place = (entry) => entry.completedAt + entry.id;
      const expected = log.map((entry) => {
        const rivals = log.filter(
          (e) => !e.deleted && e.rx === entry.rx && place(e) < place(entry),
        );
        const beatsAll = rivals.every((rival) => entry.scoreTimeSec < rival.scoreTimeSec);
        return !entry.deleted && rivals.length > 0 && beatsAll;
      });
      expect(flags(...log)).toEqual(expected);
      expect(flags(...[...log].reverse()).reverse()).toEqual(expected);
    }),
  );
});

test('the best result is the best finished RX one, or failing that the best scaled one', () => {
  const scaled = [fran(1, 200, { rx: false }), fran(2, 180, { rx: false })];
  const ignored = [fran(3, 50, { partial: true }), fran(4, 50, { deleted: true })];
  const rx = [fran(5, 300), fran(6, 320)];
  expect(bestResult([...scaled, ...ignored, ...rx], 'fran')).toBe(rx[0]);
  expect(bestResult([...scaled, ...ignored], 'fran')).toBe(scaled[1]);
  expect(bestResult(rx, 'grace')).toBeUndefined();
});
