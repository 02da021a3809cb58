import { carryReps, limits, scoreKindOf, type LogEntry, type Run } from '@workout-timer/catalog';
import { workOfBlock } from './phases';
import { countAt, readClock, runEndMs } from './read-clock';
import { replayOf } from './replay';
import type { Count } from './tally';

export type RunScore = Pick<
  LogEntry,
  'scoreTimeSec' | 'scoreRounds' | 'scoreReps' | 'stationsSec'
> &
  Required<Pick<LogEntry, 'durationSec' | 'splitsSec' | 'partial'>>;

const within = (value: number, { min, max }: { min: number; max: number }) =>
  Math.min(max, Math.max(min, value));

function totalCount(run: Run, trackMs: number): Count {
  const { tally } = replayOf(run);
  const total = { rounds: 0, reps: 0 };
  for (const [index, block] of run.plan.blocks.entries()) {
    const { rounds, reps } = countAt(tally, block, index, trackMs);
    // A block that is scored in reps (a Tabata, Lynne, Nicole) brings no rounds.
    if (scoreKindOf({ blocks: [block] }) !== 'reps') total.rounds += rounds;
    total.reps += reps;
  }
  return total;
}

function scoreFields(run: Run, trackMs: number, durationSec: number) {
  const kind = scoreKindOf(run.plan);
  if (kind === 'time') return { scoreTimeSec: within(durationSec, limits.timeSec) };
  const total = totalCount(run, trackMs);
  const { rounds, reps } = kind === 'roundsReps' ? carryReps(run.plan.blocks, total) : total;
  return { scoreRounds: within(rounds, limits.count), scoreReps: within(reps, limits.count) };
}

/** Whole seconds, rounded down, as the digits showed them. */
const clockSec = (run: Run, trackMs: number) => Math.floor(trackMs / 1000 - run.countInSec);

function stationFields(run: Run) {
  const { phases, stationsMs } = replayOf(run).tally;
  if (Object.keys(stationsMs).length === 0) return {};
  const stationsSec = run.plan.blocks.map((_, blockIndex) => {
    const work = workOfBlock(phases, blockIndex);
    const endsMs = stationsMs[blockIndex] ?? [];
    return endsMs.map(
      (ms, index) => clockSec(run, ms) - clockSec(run, endsMs[index - 1] ?? work?.startMs ?? 0),
    );
  });
  return { stationsSec };
}

/** The result of a run at its end. One that cannot end by itself is scored as of its last tap. */
export function scoreOfRun(run: Run): RunScore {
  const atMs = runEndMs(run) === undefined ? (run.events.at(-1)?.atMs ?? 0) : Number.MAX_VALUE;
  const { state, elapsedMs, trackMs } = readClock(run, atMs);
  const durationSec = Math.floor(elapsedMs / 1000);
  return {
    ...scoreFields(run, trackMs, durationSec),
    durationSec,
    splitsSec: replayOf(run).tally.splitsMs.map((ms) => clockSec(run, ms)),
    ...stationFields(run),
    partial: state !== 'finished',
  };
}
