import { scoreKindOf, type Block, type ClockSession, type Run } from '@workout-timer/catalog';
import { isPaused, toAtMs } from './pauses';
import { endOfPhases, phaseAt, type Phase } from './phases';
import { endTapMs, replayOf, trackMsAt, type Replay } from './replay';
import { countOfBlock, type Count, type Tally } from './tally';

export type ClockReading = Omit<ClockSession, 'startedAt'> & {
  /** From the Start tap, with the count-in and without pauses. */
  trackMs: number;
  /** The phase under way, or the one in which the run ended. */
  phase: Phase;
  /** What the digits show: time left, time taken in a For Time block, the total at the end. */
  shownSec: number;
  /** Until the digits or the phase next change by themselves; Infinity when paused or over. */
  changesInMs: number;
};

const stateByPhase = { countIn: 'countIn', work: 'running', rest: 'resting' } as const;

export const isOver = ({ state }: Pick<ClockReading, 'state'>): boolean =>
  state === 'finished' || state === 'abandoned';

function stateOf(replay: Replay, phase: Phase | undefined): ClockSession['state'] {
  if (endTapMs(replay) !== undefined) return 'abandoned';
  if (!phase) return 'finished';
  return isPaused(replay.pauses) ? 'paused' : stateByPhase[phase.kind];
}

/** Rounds and reps in one block. An EMOM's or a Tabata's rounds are its completed intervals. */
export function countAt(tally: Tally, block: Block, blockIndex: number, trackMs: number): Count {
  const count = countOfBlock(tally, blockIndex);
  if (block.format === 'forTime' || block.format === 'amrap') return count;
  const completed = tally.phases.filter(
    (phase) => phase.blockIndex === blockIndex && phase.kind === 'work' && phase.endMs <= trackMs,
  );
  return { ...count, rounds: completed.length };
}

export const countsDown = (block: Block, phase: Phase): boolean =>
  phase.kind !== 'work' || block.format !== 'forTime';

function digitsOf(run: Run, block: Block, phase: Phase, trackMs: number) {
  if (countsDown(block, phase)) {
    const leftMs = phase.endMs - trackMs;
    return { shownSec: Math.ceil(leftMs / 1000), changesInMs: leftMs % 1000 || 1000 };
  }
  // Where total time is the score, the digits run on from block to block.
  const fromMs = scoreKindOf(run.plan) === 'time' ? run.countInSec * 1000 : phase.startMs;
  const takenMs = trackMs - fromMs;
  return { shownSec: Math.floor(takenMs / 1000), changesInMs: 1000 - (takenMs % 1000) };
}

/** The clock `atMs` after the Start tap. Later events are left out of account. */
export function readClock(run: Run, atMs: number): ClockReading {
  const replay = replayOf(run, atMs);
  const { tally } = replay;
  const trackMs = trackMsAt(replay, Math.max(0, atMs));
  const current = phaseAt(tally.phases, trackMs);
  const phase = current ?? tally.phases.at(-1);
  const block = phase && run.plan.blocks[phase.blockIndex];
  if (!phase || !block) throw new RangeError('A plan needs at least one block.');

  const state = stateOf(replay, current);
  const elapsedMs = Math.max(0, trackMs - run.countInSec * 1000);
  const { rounds, reps } = countAt(tally, block, phase.blockIndex, trackMs);
  const digits = isOver({ state })
    ? { shownSec: Math.floor(elapsedMs / 1000), changesInMs: Infinity }
    : digitsOf(run, block, phase, trackMs);
  return {
    planId: run.plan.id,
    state,
    blockIndex: phase.blockIndex,
    round: rounds,
    reps,
    elapsedMs,
    trackMs,
    phase,
    shownSec: digits.shownSec,
    changesInMs: state === 'paused' ? Infinity : digits.changesInMs,
  };
}

/** When the run ended or will end, from the Start tap; undefined while that is up to the athlete. */
export function runEndMs(run: Run): number | undefined {
  const replay = replayOf(run);
  const { tally, pauses } = replay;
  const endMs =
    endTapMs(replay) ??
    tally.finishes[run.plan.blocks.length - 1]?.atMs ??
    toAtMs(pauses, endOfPhases(tally.phases));
  return Number.isFinite(endMs) ? endMs : undefined;
}
