import { expect, test } from 'vitest';
import { advanceTime, timeAfterRestart } from '../src';

const HOUR = 3_600_000;
const last = { atMs: 30_000, monotonicMs: 500, wallMs: 10 * HOUR };

test.each([
  ['in view, a wall clock set forward is ignored', false, 1000, HOUR, 1000],
  ['in view, a wall clock set back is ignored', false, 1000, -HOUR, 1000],
  ['in view, 2 s is not yet a gap', false, 2000, HOUR, 2000],
  ['a gap with a deep sleep in it counts the wall clock', false, 2001, 90_000, 90_000],
  ['hidden, a deep sleep counts the wall clock', true, 40, 600_000, 600_000],
  ['hidden, a wall clock set back takes no time away', true, 8000, -HOUR, 8000],
])('%s', (_, hidden, monotonicChange, wallChange, added) => {
  const now = { monotonicMs: last.monotonicMs + monotonicChange, wallMs: last.wallMs + wallChange };
  expect(advanceTime(last, now, hidden)).toEqual({ ...now, atMs: last.atMs + added });
});

test('an hour of hidden readings gains nothing from the wall clock being rounded', () => {
  let time = { atMs: 0, monotonicMs: 0, wallMs: 0 };
  for (let trueMs = 0; trueMs < HOUR; trueMs += 250.37) {
    time = advanceTime(time, { monotonicMs: trueMs, wallMs: Math.floor(trueMs) }, true);
  }
  expect(time.atMs).toBeCloseTo(time.monotonicMs, 3);
});

test('a restart adds the wall change since the checkpoint, and never less than 0', () => {
  expect(timeAfterRestart(last, { monotonicMs: 3, wallMs: last.wallMs + 45_000 }).atMs).toBe(
    75_000,
  );
  expect(timeAfterRestart(last, { monotonicMs: 3, wallMs: last.wallMs - HOUR }).atMs).toBe(30_000);
});
