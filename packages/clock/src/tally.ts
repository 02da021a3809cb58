import {
  hasMaxReps,
  repsPerRound,
  type Block,
  type BlockFormat,
  type Run,
  type WorkoutPlan,
} from '@workout-timer/catalog';
import { layOutPhases, type Finishes, type Phase } from './phases';
import { hasStations, roundsToDo } from './stations';

export type CountingTap = 'round' | 'rep' | 'station' | 'finishBlock';
type Tap = { type: CountingTap; atMs: number };
export type Count = { rounds: number; reps: number };

/** What the athlete's taps add up to. Never changed in place, so Undo is a step back to `before`. */
export type Tally = {
  phases: readonly Phase[];
  finishes: Finishes;
  /** By block index. */
  counts: Readonly<Record<number, Count>>;
  /** Track time at the end of each round. */
  splitsMs: readonly number[];
  /** Track time at the end of each station, by block index. */
  stationsMs: Readonly<Record<number, readonly number[]>>;
  /** The latest +1 Round, Next or Finish that counted, to tell a double tap by. */
  lastBigTap?: Tap;
  /** The tap that made this tally, and the tally that it was made from. */
  tap?: Tap | { type: 'end'; atMs: number };
  before?: Tally;
};

export const DOUBLE_TAP_MS = 400;

/**
 * The taps that each format counts. The clock itself counts intervals. The rest after a timed block
 * still takes that block's taps: nobody reaches the phone before the buzzer.
 */
const tapsByFormat: Record<BlockFormat, Record<'work' | 'rest', readonly CountingTap[]>> = {
  forTime: { work: ['round', 'rep', 'finishBlock'], rest: [] },
  amrap: { work: ['round', 'rep'], rest: ['round', 'rep'] },
  emom: { work: [], rest: [] },
  tabata: { work: ['rep'], rest: ['rep'] },
};

export function tapsCounted(
  plan: WorkoutPlan,
  block: Block,
  kind: Phase['kind'],
): readonly CountingTap[] {
  if (kind === 'countIn') return [];
  if (kind === 'work' && hasStations(plan, block)) return ['station', ...tapsByFormat.forTime.work];
  const isMaxEffortEmom = block.format === 'emom' && hasMaxReps(block);
  return tapsByFormat[isMaxEffortEmom ? 'tabata' : block.format][kind];
}

export const countOfBlock = (tally: Tally, blockIndex: number): Count =>
  tally.counts[blockIndex] ?? { rounds: 0, reps: 0 };

export const emptyTally = (run: Run): Tally => ({
  phases: layOutPhases(run, {}),
  finishes: {},
  counts: {},
  splitsMs: [],
  stationsMs: {},
});

function countAfter(block: Block, { rounds, reps }: Count, tap: CountingTap): Count {
  // A finished round or station contains the reps tapped during it, unless the reps are the score.
  const repsKept = hasMaxReps(block) ? reps : 0;
  if (tap === 'finishBlock') return { rounds: roundsToDo(block), reps: repsKept };
  if (tap === 'station') return { rounds, reps: repsKept };
  const fillsRound =
    block.format === 'amrap' && !hasMaxReps(block) && reps + 1 >= repsPerRound(block, rounds);
  if (tap === 'round' || fillsRound) return { rounds: rounds + 1, reps: repsKept };
  return { rounds, reps: reps + 1 };
}

const isDoubleTap = ({ lastBigTap }: Tally, { type, atMs }: Tap) =>
  lastBigTap?.type === type && atMs - lastBigTap.atMs <= DOUBLE_TAP_MS;

/** The tally after a tap made during `phase`; the same tally if the tap counts for nothing. */
export function countTap(run: Run, tally: Tally, tap: Tap, phase: Phase, trackMs: number): Tally {
  const { blockIndex } = phase;
  const block = run.plan.blocks[blockIndex];
  if (!block || !tapsCounted(run.plan, block, phase.kind).includes(tap.type)) return tally;
  if (isDoubleTap(tally, tap)) return tally;

  const was = countOfBlock(tally, blockIndex);
  const stationsMs = tally.stationsMs[blockIndex] ?? [];
  const isLastStation = tap.type === 'station' && stationsMs.length + 1 === block.items.length;
  const count = countAfter(block, was, isLastStation ? 'round' : tap.type);
  const next: Tally = {
    ...tally,
    counts: { ...tally.counts, [blockIndex]: count },
    tap,
    before: tally,
  };
  if (tap.type !== 'rep') next.lastBigTap = tap;
  if (tap.type === 'station') {
    next.stationsMs = { ...tally.stationsMs, [blockIndex]: [...stationsMs, trackMs] };
  }

  // A Finish that skips rounds is no round's split. A round tapped in the rest was done by the buzzer.
  if (count.rounds === was.rounds + 1) {
    next.splitsMs = [...tally.splitsMs, phase.kind === 'rest' ? phase.startMs : trackMs];
  }
  if (block.format === 'forTime' && count.rounds >= roundsToDo(block)) {
    next.finishes = { ...tally.finishes, [blockIndex]: { trackMs, atMs: tap.atMs } };
    next.phases = layOutPhases(run, next.finishes);
  }
  return next;
}
