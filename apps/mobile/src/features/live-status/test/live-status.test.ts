import { recordTap } from '@workout-timer/clock';
import { amrapRun, benchmarkRun, emomRun, forTimeRun } from '@workout-timer/clock/test/track-runs';
import { liveStatusOf } from '../domain/live-status';

const START = Date.UTC(2027, 0, 6, 7);
const statusAt = (run, atMs) => liveStatusOf(run, atMs, START + atMs);

test('a timed workout counts down to fixed times, whenever it is read', () => {
  const run = benchmarkRun('the-chief');
  expect(statusAt(run, 190_000)).toEqual({
    title: 'The Chief',
    label: 'Rest · Block 1 of 5',
    isResting: true,
    phase: { fromMs: START + 185_000, toMs: START + 245_000 },
    workout: { fromMs: START + 5000, toMs: START + 1_145_000 },
    labelAfterPhase: 'Under way',
  });
  expect(statusAt(run, 244_321)).toEqual(statusAt(run, 190_000));
});

test('For Time counts up from go, with no end', () => {
  const status = statusAt(forTimeRun(10), 65_432);
  expect(status).toMatchObject({ label: 'Work · Round 1 of 3' });
  expect(status.phase).toEqual({ fromMs: START + 5000 });
  expect(status.workout).toEqual({ fromMs: START + 5000 });
});

test('a pause holds the digits, and moves the end by its length', () => {
  const paused = recordTap(amrapRun(10), { type: 'pause', atMs: 35_000 });
  expect(statusAt(paused, 50_000)).toMatchObject({
    pausedAt: '9:30',
    label: expect.stringMatching(/^Paused/),
  });
  const resumed = recordTap(paused, { type: 'resume', atMs: 55_000 });
  expect(statusAt(resumed, 60_000).workout.toMs).toBe(START + 625_000);
});

test('the label for after this phase names a phase only if that stays true', () => {
  expect(statusAt(amrapRun(10), 0).labelAfterPhase).toBe('Work');
  expect(statusAt(amrapRun(10), 6000).labelAfterPhase).toBe('Finished');
  expect(statusAt(emomRun(10), 6000).labelAfterPhase).toBe('Under way');
});

test('a run that has finished or been ended has no status', () => {
  expect(statusAt(amrapRun(10), 605_000)).toBeNull();
  expect(statusAt(recordTap(amrapRun(10), { type: 'end', atMs: 9000 }), 9000)).toBeNull();
});
