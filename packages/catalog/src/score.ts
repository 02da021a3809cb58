import { hasMaxReps } from './blocks';
import type { Block, BlockFormat, LogEntry, WorkoutPlan } from './records';
import { countOf, formatDuration } from './text/numbers';

export type ScoreKind = 'time' | 'roundsReps' | 'intervals' | 'reps';

const kindByFormat: Record<BlockFormat, ScoreKind> = {
  forTime: 'time',
  amrap: 'roundsReps',
  emom: 'intervals',
  tabata: 'reps',
};

const kindOfBlock = (block: Block) => (hasMaxReps(block) ? 'reps' : kindByFormat[block.format]);

/** Blocks that score alike keep their kind. A mix adds up the rounds and reps of all of them. */
export function scoreKindOf({ blocks }: Pick<WorkoutPlan, 'blocks'>): ScoreKind {
  const [first, ...others] = blocks.map(kindOfBlock);
  return first && others.every((kind) => kind === first) ? first : 'roundsReps';
}

type Scored = Pick<LogEntry, 'planSnapshot' | 'scoreTimeSec' | 'scoreRounds' | 'scoreReps'>;

/** "4:30", "12 rounds + 5 reps", "96 reps". */
export function formatScore({
  planSnapshot,
  scoreTimeSec,
  scoreRounds = 0,
  scoreReps = 0,
}: Scored): string {
  const kind = scoreKindOf(planSnapshot);
  if (kind === 'time' && scoreTimeSec !== undefined) return formatDuration(scoreTimeSec);
  const reps = countOf(scoreReps, 'rep');
  if (kind === 'reps') return reps;
  const rounds = countOf(scoreRounds, kind === 'intervals' ? 'interval' : 'round');
  return scoreReps > 0 ? `${rounds} + ${reps}` : rounds;
}
