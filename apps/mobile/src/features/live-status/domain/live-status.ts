import { phaseLooks } from '@workout-timer/app-core/features/run/domain/phase-look';
import { formatDuration, planTitle, type Run } from '@workout-timer/catalog';
import { clockFace, isOver, phasesOf, readClock, runEndMs, type Phase } from '@workout-timer/clock';

/** Wall-clock times. With an end it counts down; without one, up. */
export type Span = { fromMs: number; toMs?: number };

/** The clock as the lock screen shows it: fixed times, from which the system counts by itself. */
export type LiveStatus = {
  title: string;
  /** "Rest · Block 2 of 5". */
  label: string;
  isResting: boolean;
  /** What the app's own digits count. */
  phase: Span;
  /** From go to the finish. */
  workout: Span;
  /** A label that is true from the end of this phase until the athlete next taps. */
  labelAfterPhase: string;
  /** The digits, while they stand still. */
  pausedAt?: string;
};

/** Somewhere outside the app that shows the status. Both calls may reject. */
export type LiveSurface = {
  show: (status: LiveStatus) => Promise<void>;
  clear: () => Promise<void>;
};

/** The status `atMs` into the run, when the wall clock reads `wallMs`; null once the run is over. */
export function liveStatusOf(run: Run, atMs: number, wallMs: number): LiveStatus | null {
  const reading = readClock(run, atMs);
  if (isOver(reading)) return null;

  const { phase, trackMs, shownSec, changesInMs } = reading;
  const { blockLabel, progress } = clockFace(run, atMs);
  const paused = reading.state === 'paused';
  const wallAt = (ms: number) => Math.round(wallMs + ms - trackMs);
  const countedUpMs = shownSec * 1000 + (paused ? 0 : 1000 - changesInMs);
  const endMs = runEndMs(run);
  const { word } = phaseLooks[reading.state];

  return {
    title: planTitle(run.plan),
    label: [word, blockLabel, phase.kind === 'work' && progress].filter(Boolean).join(' · '),
    isResting: phase.kind === 'rest',
    phase:
      phase.endMs === Infinity
        ? { fromMs: wallAt(trackMs - countedUpMs) }
        : { fromMs: wallAt(phase.startMs), toMs: wallAt(phase.endMs) },
    workout: {
      fromMs: wallAt(run.countInSec * 1000),
      toMs: endMs === undefined ? undefined : Math.round(wallMs + endMs - atMs),
    },
    labelAfterPhase: labelAfter(phase, phasesOf(run)),
    pausedAt: paused ? formatDuration(shownSec) : undefined,
  };
}

function labelAfter(phase: Phase, phases: readonly Phase[]): string {
  const [next, afterNext] = phases.filter(({ startMs }) => startMs >= phase.endMs);
  if (!next) return phaseLooks.finished.word;
  // No run ends on a rest, so a phase with none after it is work.
  return afterNext ? 'Under way' : phaseLooks.running.word;
}
