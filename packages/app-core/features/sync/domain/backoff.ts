const FIRST_DELAY_MS = 2_000;
const LONGEST_DELAY_MS = 5 * 60_000;

/** Doubles up to a cap. Up to half is left to chance, so that devices do not retry in step. */
export function backoffMs(earlierFailures: number, chance = Math.random()): number {
  const ceilingMs = Math.min(FIRST_DELAY_MS * 2 ** earlierFailures, LONGEST_DELAY_MS);
  return ceilingMs * (1 - chance / 2);
}
