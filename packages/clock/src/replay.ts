import type { ClockEvent, Run } from '@workout-timer/catalog';
import { isPaused, toTrackMs, type Pause } from './pauses';
import { endOfPhases, phaseAt } from './phases';
import { countTap, DOUBLE_TAP_MS, emptyTally, type Tally } from './tally';

/** A run with its events applied. Pauses stand apart from the tally because Undo leaves them be. */
export type Replay = { tally: Tally; pauses: readonly Pause[] };

/** When the athlete tapped End, counted from the Start tap. */
export const endTapMs = ({ tally }: Replay): number | undefined =>
  tally.tap?.type === 'end' ? tally.tap.atMs : undefined;

/** Track time stands still from an End tap, and from the end of the last block. */
export const trackMsAt = (replay: Replay, atMs: number): number =>
  Math.min(toTrackMs(replay.pauses, endTapMs(replay) ?? atMs), endOfPhases(replay.tally.phases));

/** Pause appears where Start was, and Resume where Pause was, so a double tap would undo itself. */
function hasJustToggled(pauses: readonly Pause[], atMs: number): boolean {
  const { fromMs = 0, toMs = 0 } = pauses.at(-1) ?? {};
  return atMs - (isPaused(pauses) ? fromMs : toMs) <= DOUBLE_TAP_MS;
}

/** Returns the same replay when the event changes nothing. */
function apply(run: Run, replay: Replay, { type, atMs }: ClockEvent): Replay {
  const { tally, pauses } = replay;
  if (type === 'undo') return tally.before ? { pauses, tally: tally.before } : replay;

  const trackMs = trackMsAt(replay, atMs);
  const phase = phaseAt(tally.phases, trackMs);
  if (!phase || endTapMs(replay) !== undefined) return replay;

  switch (type) {
    case 'pause':
      if (isPaused(pauses) || hasJustToggled(pauses, atMs)) return replay;
      return { tally, pauses: [...pauses, { fromMs: atMs, toMs: Infinity }] };
    case 'resume':
      if (!isPaused(pauses) || hasJustToggled(pauses, atMs)) return replay;
      return { tally, pauses: pauses.map((p) => ({ ...p, toMs: Math.min(p.toMs, atMs) })) };
    case 'end':
      return { pauses, tally: { ...tally, tap: { type, atMs }, before: tally } };
    default: {
      const counted = countTap(run, tally, { type, atMs }, phase, trackMs);
      return counted === tally ? replay : { pauses, tally: counted };
    }
  }
}

const applyAll = (run: Run, events: readonly ClockEvent[]): Replay =>
  events.reduce((replay, event) => apply(run, replay, event), {
    tally: emptyTally(run),
    pauses: [],
  } as Replay);

// A run is read every second and tapped thousands of times, so each run is replayed only once.
const replays = new WeakMap<Run, { events: number; replay: Replay }>();

function remember(run: Run, replay: Replay): Replay {
  replays.set(run, { events: run.events.length, replay });
  return replay;
}

/** The run with the events up to `atMs` applied, or all of them. */
export function replayOf(run: Run, atMs = Infinity): Replay {
  const { events } = run;
  if (atMs < (events.at(-1)?.atMs ?? 0)) {
    return applyAll(
      run,
      events.filter((event) => event.atMs <= atMs),
    );
  }
  const known = replays.get(run);
  return known?.events === events.length ? known.replay : remember(run, applyAll(run, events));
}

/**
 * The run with one more tap, or the same run if the tap changes nothing (a double tap, a round
 * during the count-in). Events stay in order: a tap is never dated before the one it follows.
 */
export function recordTap(run: Run, { type, atMs }: ClockEvent): Run {
  const event = { type, atMs: Math.max(atMs, run.events.at(-1)?.atMs ?? 0) };
  const before = replayOf(run);
  const after = apply(run, before, event);
  if (after === before) return run;
  const tapped = { ...run, events: [...run.events, event] };
  remember(tapped, after);
  return tapped;
}

/** The run's phases in track time, up to an unfinished For Time block. */
export const phasesOf = (run: Run) => replayOf(run).tally.phases;
