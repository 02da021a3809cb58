import {
  blockHeading,
  countOf,
  formatDuration,
  hasMaxReps,
  itemsOfRound,
  type Block,
  type BlockFormat,
  type Item,
  type Run,
} from '@workout-timer/catalog';
import { isBetweenBlocks, workOfBlock, type Phase } from './phases';
import { countsDown, isOver, readClock, type ClockReading } from './read-clock';
import { replayOf } from './replay';
import { hasStations, roundsToDo } from './stations';
import { tapsCounted, type CountingTap, type Tally } from './tally';

/** All that a clock shows beside its digits. It changes with a tap or a phase, never with a tick. */
export type ClockFace = Pick<ClockReading, 'state' | 'blockIndex' | 'phase'> & {
  /** "Block 2 of 5", in a plan of several. */
  blockLabel?: string;
  /** "Round 2 of 5", "3 rounds + 4 reps", "Interval 4 of 12", "Station 3 of 16", "Done in 5:02". */
  progress: string;
  /** Reps tapped, where `progress` does not hold them. */
  repsLabel?: string;
  /** What to do now or, in the count-in and in a rest, what is about to start. */
  items: Item[];
  /** Heads `items` while they are still to come: "Up next: AMRAP 3 min". */
  upNext?: string;
  /** What follows `items`: another station or rung, a rest, or another block. */
  next?: { items: Item[] } | { restSec: number } | { block: Block };
  countsDown: boolean;
  /** The counting taps of this block's format, and those of them that do something now. */
  blockTaps: readonly CountingTap[];
  taps: readonly CountingTap[];
  /** The next +1 Round finishes a For Time block. */
  isLastRound: boolean;
  /** The station under way is the last of its block. */
  isLastStation: boolean;
  isLastBlock: boolean;
  /** What Undo would take back. A last round's or station's tap is given as the Finish that it was. */
  undoes?: CountingTap | 'end';
};

type Position = {
  block: Block;
  round: number;
  reps: number;
  interval: number;
  intervals: number;
  /** From 0, in a block that has stations. */
  station?: number;
};

const intervalOf = ({ interval, intervals }: Position) =>
  `Interval ${interval + 1} of ${intervals}`;

const progressByFormat: Record<BlockFormat, (position: Position) => string> = {
  forTime: ({ block, round, station }) => {
    if (station !== undefined) return `Station ${station + 1} of ${block.items.length}`;
    const total = roundsToDo(block);
    return total === 1 ? 'For time' : `Round ${Math.min(round + 1, total)} of ${total}`;
  },
  amrap: ({ block, round, reps }) =>
    hasMaxReps(block)
      ? `Round ${round + 1}`
      : `${countOf(round, 'round')} + ${countOf(reps, 'rep')}`,
  emom: intervalOf,
  tabata: intervalOf,
};

/** In the rest after a For Time block, how long the block took. */
function blockTimeOf({ phases, finishes }: Tally, phase: Phase) {
  const work = workOfBlock(phases, phase.blockIndex);
  if (!work || !isBetweenBlocks(phase) || !finishes[phase.blockIndex]) return undefined;
  return `Done in ${formatDuration(Math.floor((work.endMs - work.startMs) / 1000))}`;
}

function repsLabelOf({ block, reps }: Position) {
  const repsAreScore = block.format === 'tabata' || hasMaxReps(block);
  const isShown = repsAreScore || (block.format === 'forTime' && reps > 0);
  return isShown ? countOf(reps, 'rep') : undefined;
}

/** The round or interval whose work is on show, and how many the block has. */
function turnOf({ block, round, interval, intervals }: Position, phase: Phase) {
  if (block.format === 'amrap') return { turn: round, turns: block.repScheme?.length ?? 1 };
  if (block.format === 'forTime') {
    return { turn: Math.min(round, roundsToDo(block) - 1), turns: roundsToDo(block) };
  }
  return { turn: phase.kind === 'rest' ? interval + 1 : interval, turns: intervals };
}

/** The work on show, and that of the block's next station, round or interval. */
function stepsOf(position: Position, phase: Phase): [Item[], Item[]] {
  const { block, station } = position;
  const { turn, turns } = turnOf(position, phase);
  const items = itemsOfRound(block, turn);
  if (station !== undefined) {
    return [items.slice(station, station + 1), items.slice(station + 1, station + 2)];
  }
  return [items, turn + 1 < turns ? itemsOfRound(block, turn + 1) : []];
}

function stationOf({ plan }: Run, tally: Tally, block: Block, blockIndex: number) {
  if (!hasStations(plan, block)) return undefined;
  const last = block.items.length - 1;
  return tally.finishes[blockIndex] ? last : (tally.stationsMs[blockIndex]?.length ?? 0);
}

function workOf(run: Run, position: Position, phase: Phase): Pick<ClockFace, 'items' | 'next'> {
  const { block } = position;
  const nextBlock = run.plan.blocks[phase.blockIndex + 1];
  if (nextBlock && isBetweenBlocks(phase)) return { items: itemsOfRound(nextBlock, 0) };

  const [items, nextItems] = stepsOf(position, phase);
  if (nextItems.length > 0) {
    const differs = block.rotate || block.repScheme || position.station !== undefined;
    return differs ? { items, next: { items: nextItems } } : { items };
  }
  if (!nextBlock) return { items };
  return {
    items,
    next: block.restAfterSec > 0 ? { restSec: block.restAfterSec } : { block: nextBlock },
  };
}

function upNextOf({ plan }: Run, phase: Phase) {
  if (phase.kind === 'work') return undefined;
  if (phase.interval !== undefined) return 'Up next';
  const block = plan.blocks[phase.kind === 'countIn' ? 0 : phase.blockIndex + 1];
  return block && `Up next: ${blockHeading(block)}`;
}

/** Undo is offered only for what is on show: a stray one must not reopen a block of long ago. */
function undoneBy({ tap, before, counts, finishes }: Tally, { blockIndex, startMs }: Phase) {
  if (!tap || !before || tap.type === 'end') return tap?.type;
  const wasFinish = finishes !== before.finishes;
  const isInThisBlock = counts[blockIndex] !== before.counts[blockIndex];
  const openedThisPhase = wasFinish && finishes[blockIndex - 1]?.trackMs === startMs;
  if (!isInThisBlock && !openedThisPhase) return undefined;
  return wasFinish ? 'finishBlock' : tap.type;
}

export function clockFace(run: Run, atMs: number): ClockFace {
  const { state, blockIndex, phase, round, reps } = readClock(run, atMs);
  const { tally } = replayOf(run, atMs);
  const { blocks } = run.plan;
  const block = blocks[blockIndex];
  if (!block) throw new RangeError('A plan needs at least one block.');

  const intervals = tally.phases.filter(
    (other) => other.blockIndex === blockIndex && other.kind === 'work',
  ).length;
  const interval = isBetweenBlocks(phase) ? intervals - 1 : (phase.interval ?? 0);
  const station = stationOf(run, tally, block, blockIndex);
  const position = { block, round, reps, interval, intervals, station };
  return {
    state,
    blockIndex,
    phase,
    blockLabel: blocks.length > 1 ? `Block ${blockIndex + 1} of ${blocks.length}` : undefined,
    progress: blockTimeOf(tally, phase) ?? progressByFormat[block.format](position),
    repsLabel: repsLabelOf(position),
    ...workOf(run, position, phase),
    upNext: upNextOf(run, phase),
    countsDown: !isOver({ state }) && countsDown(block, phase),
    blockTaps: tapsCounted(run.plan, block, 'work'),
    taps: isOver({ state }) ? [] : tapsCounted(run.plan, block, phase.kind),
    isLastRound: block.format === 'forTime' && round + 1 >= roundsToDo(block),
    isLastStation: station === block.items.length - 1,
    isLastBlock: blockIndex === blocks.length - 1,
    undoes: undoneBy(tally, phase),
  };
}
