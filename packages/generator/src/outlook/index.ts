import {
  benchmarkById,
  blockClockSec,
  hasMaxReps,
  scoreKindOf,
  TABATA,
  type Block,
  type Level,
  type LoadStandard,
  type LogEntry,
  type Reference,
  type WorkoutPlan,
} from '@workout-timer/catalog';
import { roundSec } from '../allowance';
import {
  estimateSec,
  fittedModel,
  predictorOf,
  predictRounds,
  predictSec,
  sumOf,
} from '../estimate';
import { ownPaceOf } from './own-pace';

export type BlockOutlook =
  /** AMRAP: the rounds to expect, to the nearest whole one. */
  | { kind: 'rounds'; rounds: number }
  /** Equal rounds for time: the time to hold for each. */
  | { kind: 'roundTime'; sec: number }
  /** A ladder or a chipper: the time for the whole block. */
  | { kind: 'time'; sec: number }
  /** EMOM and Tabata: the work in an average interval. */
  | { kind: 'work'; sec: number };

export type PlanOutlook = {
  /** A generated plan's `estMin`, which nothing learned changes; a benchmark's predicted time. */
  estimateSec: number;
  /** The likely finish. A plan that the clock ends has none. */
  range?: { lowSec: number; highSec: number };
  /** A benchmark's likely result: its seconds, rounds, intervals or reps. */
  score?: { measure: Reference['measure'] | 'intervals'; value: number };
  /** Whether the score, the range and the blocks follow the athlete's own results. */
  ownPace: boolean;
  /** One for each block of the plan. */
  blocks: BlockOutlook[];
};

type Athlete = {
  level: Level;
  loadStandard?: LoadStandard;
  /** If long, in date order, from either end. */
  history?: readonly LogEntry[];
};

/** One athlete repeating one workout varies by about this much. */
const SPREAD = 0.14;

const toFiveSec = (sec: number) => Math.max(5, Math.round(sec / 5) * 5);

function rangeOf(lowSec: number, highSec: number) {
  const step = highSec < 600 ? 30 : 60;
  return {
    lowSec: Math.max(step, Math.floor(lowSec / step + 0.25) * step),
    highSec: Math.ceil(highSec / step - 0.25) * step,
  };
}

/** What to expect of a plan: how long it takes, and the pace of each block. */
export function planOutlook(plan: WorkoutPlan, athlete: Athlete): PlanOutlook {
  const { level, loadStandard = 'men', history = [] } = athlete;
  const isPaced = plan.blocks.some((block) => block.format !== 'tabata');
  const ownPace = isPaced ? ownPaceOf(history, level, loadStandard) : undefined;
  const pace = ownPace ?? 1;
  const isBenchmark = plan.source === 'benchmark';
  // A generated plan's targets add up to its estimate, until the log knows better.
  const isPlain = !isBenchmark && ownPace === undefined;

  const predicted = (block: Block) => predictSec([block], level, loadStandard) * pace;

  function outlookOf(block: Block): BlockOutlook {
    const { format, rounds = 1, repScheme, rotate, items, intervalSec = 60 } = block;
    if (format === 'amrap') {
      const expected = isPlain
        ? (blockClockSec(block) ?? 0) / roundSec(block, level)
        : predictRounds(block, level, loadStandard) / pace;
      return { kind: 'rounds', rounds: Math.max(1, Math.round(expected)) };
    }
    if (format === 'tabata') return { kind: 'work', sec: TABATA.workSec };
    if (format === 'emom') {
      const sec = (roundSec(block, level) * pace) / (rotate ? items.length : 1);
      return { kind: 'work', sec: Math.min(intervalSec, toFiveSec(sec)) };
    }
    const sec = isPlain ? estimateSec([block], level) : predicted(block);
    return rounds === 1 || repScheme || hasMaxReps(block)
      ? { kind: 'time', sec: toFiveSec(sec) }
      : { kind: 'roundTime', sec: toFiveSec(sec / rounds) };
  }

  const raced = plan.blocks.filter((block) => block.format === 'forTime');
  const racedSec = sumOf(raced, predicted);
  const likelySec = predictSec(plan.blocks, level, loadStandard) + racedSec - racedSec / pace;
  const shownSec = isBenchmark ? likelySec : plan.estMin * 60;
  // A range that left out the estimate beside it would read as a mistake.
  const anchorSec = isPlain ? shownSec : likelySec;
  const range = rangeOf(
    Math.min(likelySec - racedSec * SPREAD, anchorSec - (racedSec * SPREAD) / 2),
    Math.max(likelySec + racedSec * SPREAD, anchorSec + (racedSec * SPREAD) / 2),
  );

  const measure = benchmarkById(plan.benchmarkId ?? '')?.reference.measure;

  function scoreIn(counted: Reference['measure']): PlanOutlook['score'] {
    if (counted === 'sec') return { measure: counted, value: likelySec };
    const value = predictorOf(fittedModel, level, loadStandard).score(plan.blocks, counted) / pace;
    if (scoreKindOf(plan) !== 'intervals') return { measure: counted, value };
    const intervals = sumOf(plan.blocks, ({ rounds = 1 }) => rounds);
    return { measure: 'intervals', value: Math.min(value, intervals) };
  }

  return {
    estimateSec: shownSec,
    ...(measure && { score: scoreIn(measure) }),
    ...(raced.length > 0 && { range }),
    ownPace: ownPace !== undefined,
    blocks: plan.blocks.map(outlookOf),
  };
}
