import type { Block, Item } from './records';

export const TABATA = { workSec: 20, restSec: 10, intervals: 8 } as const;

/** What is done in one round, or in one interval of an EMOM or Tabata. Counts from 0. */
export function itemsOfRound(block: Block, roundIndex: number): Item[] {
  const { items, repScheme, rotate } = block;
  if (rotate) return items.filter((_, index) => index === roundIndex % items.length);
  const rung = repScheme?.[Math.min(roundIndex, repScheme.length - 1)];
  return rung === undefined ? items : items.map((item) => ({ ...item, amount: rung }));
}

/** How long the clock runs a block; undefined for For Time, which the athlete ends. */
export function blockClockSec({
  format,
  durationSec,
  rounds,
  intervalSec,
}: Block): number | undefined {
  if (format === 'forTime') return undefined;
  if (durationSec !== undefined) return durationSec;
  if (format === 'tabata') {
    return (rounds ?? TABATA.intervals) * (TABATA.workSec + TABATA.restSec) - TABATA.restSec;
  }
  return (rounds ?? 1) * (intervalSec ?? 60);
}

/** Reps that make up a round on the score sheet. A distance or a hold counts as one. */
export const repsPerRound = (block: Block, roundIndex = 0): number =>
  itemsOfRound(block, roundIndex).reduce(
    (reps, { unit, amount }) => reps + (unit === 'reps' || unit === 'calories' ? amount : 1),
    0,
  );

export const hasMaxReps = (block: Block): boolean => block.items.some((item) => item.maxReps);

/** Surplus reps make rounds, where every block is an AMRAP whose rounds are the same size. */
export function carryReps(
  blocks: readonly Block[],
  { rounds, reps }: { rounds: number; reps: number },
) {
  const [size, ...otherSizes] = blocks.map((block) =>
    block.format === 'amrap' && !block.repScheme && !hasMaxReps(block) ? repsPerRound(block) : 0,
  );
  if (!size || otherSizes.some((other) => other !== size)) return { rounds, reps };
  return { rounds: rounds + Math.floor(reps / size), reps: Math.floor(reps % size) };
}
