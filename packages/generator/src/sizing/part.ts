import type { Block } from '@workout-timer/catalog';
import type { Move } from '../move';
import type { BlockKind } from '../rules/outlines';
import type { Attempt } from '../search';

/** A block whose movements and time are settled, and whose amounts are not. */
export type Part = {
  kind: BlockKind;
  moves: readonly Move[];
  /** Of one copy. */
  sec: number;
  copies: number;
  restAfterSec: number;
  /** What the part was before a swap. Movements that stay keep their amounts. */
  kept?: readonly Block[];
};

/** One movement of a part, while its amount is being chosen. */
export type Station = {
  move: Move;
  /** The most that the whole block may hold. */
  allowance: number;
  /** The amount it would have if nothing else mattered. */
  aim: number;
  keptAmount?: number;
};

/** Gives a part its amounts, or nothing if they cannot be found. */
export type Sizer = (
  part: Part,
  stations: readonly Station[],
  attempt: Attempt,
) => Block[] | undefined;
