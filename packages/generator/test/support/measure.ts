import {
  movementById,
  type Block,
  type Item,
  type Level,
  type Movement,
  type WorkoutPlan,
} from '@workout-timer/catalog';

// The arithmetic of a plan, worked out again without the generator's help.

const FACTOR = { novice: 1.3, intermediate: 1, advanced: 0.85 };

export const sum = (values: readonly number[]) => values.reduce((a, b) => a + b, 0);

export function movementOf(id: string): Movement {
  const movement = movementById(id);
  if (!movement) throw new Error(`No movement ${id}`);
  return movement;
}

export const itemsOf = (plan: WorkoutPlan) => plan.blocks.flatMap((block) => block.items);
export const idsOf = (plan: WorkoutPlan) => [...new Set(itemsOf(plan).map((i) => i.movementId))];
export const restSecOf = (plan: WorkoutPlan) => sum(plan.blocks.map((b) => b.restAfterSec));

export const secOf = (item: Item, level: Level, amount = item.amount) =>
  item.unit === 'seconds'
    ? amount
    : amount * movementOf(item.movementId).secPerUnit * FACTOR[level];

export const roundSecOf = (block: Block, level: Level) =>
  sum(block.items.map((item) => secOf(item, level)));

/** All of an item in its block. An AMRAP is taken at `margin` times its expected rounds. */
export function volumeOf(block: Block, item: Item, level: Level, margin = 1): number {
  const { format, repScheme, rotate, rounds = 1, durationSec = 0, items } = block;
  if (repScheme) return sum(repScheme);
  if (format === 'amrap') return (item.amount * margin * durationSec) / roundSecOf(block, level);
  return item.amount * (rotate ? Math.ceil(rounds / items.length) : rounds);
}

const workSecOf = (block: Block, level: Level, counts = (_item: Item) => true) =>
  sum(block.items.filter(counts).map((item) => secOf(item, level, volumeOf(block, item, level))));

export const planSecOf = (plan: WorkoutPlan, level: Level) =>
  sum(plan.blocks.map((block) => block.durationSec ?? workSecOf(block, level))) + restSecOf(plan);

/** The share of a plan's working time that goes to the items that count. */
export const workShare = (plan: WorkoutPlan, level: Level, counts: (item: Item) => boolean) =>
  sum(plan.blocks.map((block) => workSecOf(block, level, counts))) /
  sum(plan.blocks.map((block) => workSecOf(block, level)));

/** Format, movements and amounts, whatever their order. */
export const fingerprint = (plan: WorkoutPlan) =>
  plan.format +
  itemsOf(plan)
    .map(({ movementId, amount }) => `${movementId} ${amount}`)
    .sort()
    .join();
