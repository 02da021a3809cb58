import type { Run } from '@workout-timer/catalog';
import { toAtMs } from './pauses';
import { phaseAt, type Phase } from './phases';
import { endTapMs, replayOf } from './replay';
import type { Tally } from './tally';

export type CueKind = 'count' | 'go' | 'interval' | 'rest' | 'finish' | 'budget';
export type Cue = { atMs: number; kind: CueKind };
export type TrackCue = {
  trackMs: number;
  kind: CueKind;
  /** Caused by the tap that ended a For Time block, so it could not be known ahead. */
  byTap: boolean;
};

const COUNT_FROM = [3, 2, 1];

function cueOpening(phase: Phase | undefined): CueKind {
  if (!phase) return 'finish';
  if (phase.kind === 'rest') return 'rest';
  return phase.interval === 0 ? 'go' : 'interval';
}

/** The tap that ended this phase, if the clock did not. */
const finishOf = ({ finishes }: Tally, phase: Phase) =>
  phase.kind === 'work' ? finishes[phase.blockIndex] : undefined;

type Boundary = TrackCue & { tapMs?: number };

/** The cue at a phase's end, after a 3-2-1 where the end can be seen coming. */
function cuesClosing(tally: Tally, phase: Phase, next: Phase | undefined): Boundary[] {
  if (phase.endMs === Infinity) return [];
  const closing = { trackMs: phase.endMs, kind: cueOpening(next) };
  const finish = finishOf(tally, phase);
  if (finish) return [{ ...closing, byTap: true, tapMs: finish.atMs }];

  const counts = COUNT_FROM.map((sec) => phase.endMs - sec * 1000)
    // In a very short phase, no count may land on the cue that opened it.
    .filter((trackMs) => trackMs > phase.startMs || (phase.kind === 'countIn' && trackMs === 0))
    .map((trackMs): Boundary => ({ trackMs, kind: 'count', byTap: false }));
  return [...counts, { ...closing, byTap: false }];
}

/** A generated plan says when its time budget is used up, if the athlete is still racing. */
function budgetCues({ plan, countInSec }: Run, { phases }: Tally): Boundary[] {
  if (plan.source === 'benchmark' || plan.budgetMin === undefined) return [];
  const trackMs = (countInSec + plan.budgetMin * 60) * 1000;
  const phase = phaseAt(phases, trackMs);
  const isRacing =
    phase?.kind === 'work' &&
    phase.startMs < trackMs &&
    plan.blocks[phase.blockIndex]?.format === 'forTime';
  return isRacing ? [{ trackMs, kind: 'budget', byTap: false }] : [];
}

function boundariesOf(run: Run): Boundary[] {
  const { tally } = replayOf(run);
  const { phases } = tally;
  const opening: Boundary[] = run.countInSec > 0 ? [] : [{ trackMs: 0, kind: 'go', byTap: false }];
  return [
    ...opening,
    ...phases.flatMap((phase, index) => cuesClosing(tally, phase, phases[index + 1])),
    ...budgetCues(run, tally),
  ].sort((a, b) => a.trackMs - b.trackMs);
}

/** Every cue up to an unfinished For Time block, in track time. Pauses and End change none. */
export const cuesInTrackTime = (run: Run): TrackCue[] =>
  boundariesOf(run).map(({ trackMs, kind, byTap }) => ({ trackMs, kind, byTap }));

/** Every cue as far as is known: up to an open pause, an End tap or an unfinished For Time block. */
export function cueTimeline(run: Run): Cue[] {
  const replay = replayOf(run);
  const untilMs = endTapMs(replay) ?? Number.MAX_VALUE;
  return boundariesOf(run)
    .map(({ trackMs, kind, tapMs }) => ({ atMs: tapMs ?? toAtMs(replay.pauses, trackMs), kind }))
    .filter((cue) => cue.atMs <= untilMs);
}
