import { cueSoundMs, type TrackCue } from '@workout-timer/clock';

/** The player may be this far from the clock. */
const TOLERANCE_MS = 25;
/** Further off than this, it is playing another part of the workout. */
export const LOST_MS = 500;
/** A seek may take this long to become sound again, so none is made this close to a beep. */
const SEEK_ROOM_MS = 500;
/** A beep is still in the output buffer this long after its place in the track. */
const TAIL_MS = 80;

type Reading = { clockMs: number; playerMs: number; paused: boolean };

/** What brings a player back to the clock without cutting into a beep. */
export function remedyFor(
  cues: readonly TrackCue[],
  { clockMs, playerMs, paused }: Reading,
): 'none' | 'start' | 'seek' | 'pause' {
  const beepsBetween = (fromMs: number, toMs: number) =>
    cues.some(({ trackMs, kind }) => trackMs <= toMs && trackMs + cueSoundMs(kind) > fromMs);

  if (paused) return beepsBetween(clockMs, clockMs) ? 'none' : 'start';
  const driftMs = Math.abs(playerMs - clockMs);
  if (driftMs <= TOLERANCE_MS) return 'none';
  if (driftMs > LOST_MS) return beepsBetween(clockMs, clockMs) ? 'pause' : 'seek';
  const fromMs = Math.min(clockMs, playerMs) - TAIL_MS;
  return beepsBetween(fromMs, Math.max(clockMs, playerMs) + SEEK_ROOM_MS) ? 'none' : 'seek';
}
