import type { RunCheckpoint } from '@workout-timer/catalog';

/** The device's two clocks, read together. The monotonic one stops in deep sleep on phones. */
export type DeviceTime = { monotonicMs: number; wallMs: number };

/** The run's time at one reading of the device's clocks. */
export type RunTime = DeviceTime & { atMs: number };

/** Readings further apart than this mean that the app was not running in between. */
const GAP_MS = 2000;

/**
 * The wall clock counts whole milliseconds, so it is often a hair ahead. Taking that lead at every
 * reading would gain seconds over an hour behind the lock screen.
 */
const ROUNDING_MS = 5;

/**
 * Moves a run's time on to `now`. In plain view only the monotonic clock counts, so changing the
 * wall clock does nothing. Out of view, only the wall clock has seen a deep sleep.
 */
export function advanceTime(last: RunTime, now: DeviceTime, wasHidden: boolean): RunTime {
  const monotonicChange = Math.max(0, now.monotonicMs - last.monotonicMs);
  const wallChange = now.wallMs - last.wallMs;
  const mayHaveSlept = wasHidden || monotonicChange > GAP_MS;
  const slept = mayHaveSlept && wallChange > monotonicChange + ROUNDING_MS;
  return { ...now, atMs: last.atMs + (slept ? wallChange : monotonicChange) };
}

/** A new process has a new monotonic clock, so only the wall clock reaches back to a checkpoint. */
export function timeAfterRestart(
  { atMs, wallMs }: Pick<RunCheckpoint, 'atMs' | 'wallMs'>,
  now: DeviceTime,
): RunTime {
  return { ...now, atMs: atMs + Math.max(0, now.wallMs - wallMs) };
}
