import {
  blockClockSec,
  movementById,
  type Block,
  type ByLevel,
  type Item,
  type Level,
} from '@workout-timer/catalog';

export const levelFactor: ByLevel<number> = { novice: 1.3, intermediate: 1, advanced: 0.85 };

/** For a movement that has left the catalog but is still in an old plan. */
const UNKNOWN_PACE = { reps: 3, seconds: 1, meters: 0.3, calories: 4 };

export const paceOf = ({ movementId, unit }: Item): number =>
  movementById(movementId)?.secPerUnit ?? UNKNOWN_PACE[unit];

/** An item prescribed in seconds takes those seconds at every level. */
export const itemSec = (item: Item, level: Level, amount = item.amount): number =>
  item.unit === 'seconds' ? amount : amount * paceOf(item) * levelFactor[level];

export const sumOf = <T>(values: readonly T[], valueOf: (value: T) => number): number =>
  values.reduce((sum, value) => sum + valueOf(value), 0);

/** How much of an item a whole For Time block holds. */
export const totalAmount = ({ repScheme, rounds = 1 }: Block, item: Item): number =>
  repScheme ? sumOf(repScheme, (rung) => rung) : item.amount * rounds;

/** Blocks on a fixed clock last their clock time, and a rest after the last block is not counted. */
export const planSec = (blocks: readonly Block[], forTimeSec: (block: Block) => number): number =>
  sumOf(blocks, (block) => blockClockSec(block) ?? forTimeSec(block)) +
  sumOf(blocks.slice(0, -1), (block) => block.restAfterSec);

/** The plain estimate, which a plan must fit to its budget: amount × pace × level factor, plus rests. */
export const estimateSec = (blocks: readonly Block[], level: Level): number =>
  planSec(blocks, (block) =>
    sumOf(block.items, (item) => itemSec(item, level, totalAmount(block, item))),
  );
