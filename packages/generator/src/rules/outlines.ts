import type { Range } from './volume';

/**
 * `repeats` is a whole round every few minutes: "Every 3:00 for 18 min". `spaced` is one movement
 * every few minutes, for picks whose caps cannot fill the time.
 */
export type BlockKind =
  'rounds' | 'ladder' | 'chipper' | 'amrap' | 'emom' | 'tabata' | 'repeats' | 'spaced';

export type Outline = {
  minutes: Range;
  /** How often it comes up among the outlines of its budget. */
  weight: number;
  blocks: readonly BlockKind[];
  movements: Range;
  /** The one block is done this many times, with rests between. */
  copies?: number;
  /** Only for an athlete who picked at least this many movements. */
  picks?: number;
};

// prettier-ignore
export const outlines: readonly Outline[] = [
  { minutes: [5, 7], weight: 3, blocks: ['rounds'], movements: [2, 2] },
  { minutes: [5, 7], weight: 3, blocks: ['ladder'], movements: [2, 2] },
  { minutes: [5, 7], weight: 4, blocks: ['amrap'], movements: [2, 3] },

  { minutes: [8, 13], weight: 3, blocks: ['rounds'], movements: [2, 3] },
  { minutes: [8, 13], weight: 3, blocks: ['ladder'], movements: [2, 3] },
  { minutes: [8, 13], weight: 4, blocks: ['amrap'], movements: [2, 3] },
  { minutes: [8, 13], weight: 3, blocks: ['emom'], movements: [2, 4] },

  { minutes: [14, 17], weight: 4, blocks: ['rounds'], movements: [3, 4] },
  { minutes: [14, 17], weight: 1.5, blocks: ['ladder'], movements: [3, 4] },
  { minutes: [14, 17], weight: 4, blocks: ['amrap'], movements: [3, 4] },
  { minutes: [14, 17], weight: 3, blocks: ['emom'], movements: [3, 5] },

  { minutes: [18, 20], weight: 0.6, blocks: ['rounds'], movements: [3, 4] },
  { minutes: [18, 20], weight: 2.4, blocks: ['rounds'], movements: [4, 5] },
  { minutes: [18, 20], weight: 0.3, blocks: ['ladder'], movements: [3, 4] },
  { minutes: [18, 20], weight: 1, blocks: ['amrap'], movements: [3, 4] },
  { minutes: [18, 20], weight: 2.3, blocks: ['amrap'], movements: [4, 5] },
  { minutes: [18, 20], weight: 2.7, blocks: ['emom'], movements: [4, 5] },

  // Tabatas with 1:00 rests last 8:40, 13:30 or 18:20.
  { minutes: [8, 9], weight: 1.5, blocks: ['tabata'], movements: [2, 2] },
  { minutes: [13, 14], weight: 1.5, blocks: ['tabata'], movements: [3, 3] },
  { minutes: [17, 20], weight: 0.8, blocks: ['tabata'], movements: [4, 4] },

  { minutes: [5, 20], weight: 3, blocks: ['chipper'], movements: [4, 5], picks: 4 },
  { minutes: [14, 20], weight: 3, blocks: ['amrap', 'amrap'], movements: [4, 5], picks: 5 },

  { minutes: [21, 30], weight: 3, blocks: ['rounds'], movements: [4, 5] },
  { minutes: [21, 30], weight: 2, blocks: ['chipper'], movements: [5, 5] },
  { minutes: [21, 30], weight: 3, blocks: ['amrap'], movements: [4, 5] },
  { minutes: [21, 30], weight: 2, blocks: ['emom'], movements: [4, 5] },

  { minutes: [21, 42], weight: 1, blocks: ['amrap', 'amrap'], movements: [5, 5] },
  { minutes: [21, 42], weight: 1, blocks: ['rounds', 'rounds'], movements: [5, 5] },
  { minutes: [21, 42], weight: 1, blocks: ['emom', 'amrap'], movements: [5, 5] },
  { minutes: [21, 42], weight: 1, blocks: ['emom', 'rounds'], movements: [5, 5] },

  { minutes: [31, 46], weight: 0.5, blocks: ['emom'], movements: [5, 5], copies: 2 },
  { minutes: [31, 50], weight: 1, blocks: ['amrap'], movements: [4, 5], copies: 3 },
  { minutes: [31, 60], weight: 1, blocks: ['chipper'], movements: [5, 5], copies: 4 },
  { minutes: [36, 60], weight: 1, blocks: ['amrap', 'amrap', 'amrap'], movements: [5, 5] },
  { minutes: [36, 60], weight: 1, blocks: ['rounds', 'rounds', 'rounds'], movements: [5, 5] },
  { minutes: [36, 60], weight: 1.5, blocks: ['emom', 'amrap', 'rounds'], movements: [5, 5] },
  { minutes: [43, 60], weight: 1, blocks: ['emom', 'amrap', 'emom'], movements: [5, 5] },
  { minutes: [45, 60], weight: 1, blocks: ['amrap'], movements: [5, 5], copies: 4 },
  { minutes: [49, 58], weight: 0.5, blocks: ['emom'], movements: [5, 5], copies: 3 },
  { minutes: [50, 60], weight: 1, blocks: ['emom', 'amrap', 'emom', 'rounds'], movements: [5, 5] },

  // Repeats have rest built in, so full sets last an hour within a novice's caps.
  { minutes: [31, 48], weight: 0.7, blocks: ['repeats', 'repeats'], movements: [5, 5] },
  { minutes: [31, 48], weight: 0.7, blocks: ['repeats', 'amrap'], movements: [5, 5] },
  { minutes: [31, 58], weight: 0.5, blocks: ['repeats'], movements: [3, 4], copies: 3 },
  { minutes: [40, 60], weight: 1.5, blocks: ['repeats', 'repeats', 'repeats'], movements: [5, 5] },
  { minutes: [40, 60], weight: 0.7, blocks: ['repeats', 'amrap', 'repeats'], movements: [5, 5] },
  { minutes: [50, 60], weight: 0.7, blocks: ['repeats', 'repeats', 'repeats', 'repeats'], movements: [5, 5] },
];

/** Fits any picks into any budget. */
export const lastResort: Outline = {
  minutes: [5, 60],
  weight: 1,
  blocks: ['spaced'],
  movements: [2, 5],
};

/** Roughly the seconds of capped work that each second of a block uses up. */
export const workPerSec: Record<BlockKind, number> = {
  rounds: 1.2,
  ladder: 1,
  chipper: 1.1,
  amrap: 1.3,
  emom: 0.45,
  tabata: 0.4,
  repeats: 0.62,
  spaced: 0.3,
};
