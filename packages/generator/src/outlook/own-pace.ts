import {
  hasMaxReps,
  repsPerRound,
  scoreKindOf,
  type Level,
  type LoadStandard,
  type LogEntry,
} from '@workout-timer/catalog';
import { predictRounds, predictSec, sumOf } from '../estimate';

const RESULTS = { fewest: 5, most: 10 };
/** Room for the absurd ones to be dropped and still leave enough. */
const CANDIDATES = 30;
/** A result this far from its prediction is a typo or another workout. */
const BELIEVABLE = { min: 0.4, max: 2.5 };
const BOUNDS = { min: 0.7, max: 1.5 };
/** The pace is pulled toward 1 as if this many results had been exactly as predicted. */
const PRIOR_RESULTS = 2;

/** Only a finished For Time or a single AMRAP shows a pace; other formats set it. */
function showsPace({ deleted, partial, planSnapshot, scoreTimeSec, scoreRounds }: LogEntry) {
  if (deleted || partial) return false;
  const { blocks, format } = planSnapshot;
  if (format === 'amrap') return scoreRounds !== undefined && !blocks.some(hasMaxReps);
  return scoreTimeSec !== undefined && blocks[0]?.format === 'forTime';
}

/** One pass that keeps a short list, since sorting a whole log for its top is what would be slow. */
function newestResults(history: readonly LogEntry[]): LogEntry[] {
  const newestOf = (entries: LogEntry[]) =>
    entries.sort((a, b) => (a.completedAt < b.completedAt ? 1 : -1)).slice(0, CANDIDATES);
  let kept: LogEntry[] = [];
  let oldestKept = '';
  for (const entry of history) {
    if (entry.completedAt < oldestKept || !showsPace(entry)) continue;
    kept.push(entry);
    if (kept.length === 10 * CANDIDATES) {
      kept = newestOf(kept);
      oldestKept = kept.at(-1)?.completedAt ?? '';
    }
  }
  return newestOf(kept);
}

/** Time taken over time predicted, so more than 1 is slower. */
function paceOf(entry: LogEntry, level: Level, loadStandard: LoadStandard): number {
  const { planSnapshot, scoreTimeSec = NaN, scoreRounds = 0, scoreReps = 0 } = entry;
  const { blocks } = planSnapshot;
  const [first] = blocks;
  if (first?.format === 'amrap') {
    const rounds = scoreRounds + Math.min(1, scoreReps / repsPerRound(first));
    return predictRounds(first, level, loadStandard) / rounds;
  }
  if (scoreKindOf(planSnapshot) !== 'time') return NaN;
  const restSec = sumOf(blocks.slice(0, -1), (block) => block.restAfterSec);
  return (scoreTimeSec - restSec) / (predictSec(blocks, level, loadStandard) - restSec);
}

/** How the athlete's recent results compare with their predictions, once there are enough. */
export function ownPaceOf(
  history: readonly LogEntry[],
  level: Level,
  loadStandard: LoadStandard,
): number | undefined {
  const paces: number[] = [];
  for (const entry of newestResults(history)) {
    const pace = paceOf(entry, level, loadStandard);
    if (pace >= BELIEVABLE.min && pace <= BELIEVABLE.max) paces.push(pace);
    if (paces.length === RESULTS.most) break;
  }
  paces.sort((a, b) => a - b);
  const count = paces.length;
  if (count < RESULTS.fewest) return undefined;

  const middle = paces.slice(Math.ceil(count / 2) - 1, Math.floor(count / 2) + 1);
  const median = sumOf(middle, (pace) => pace) / middle.length;
  const pulled = (median * count + PRIOR_RESULTS) / (count + PRIOR_RESULTS);
  return Math.min(BOUNDS.max, Math.max(BOUNDS.min, pulled));
}
