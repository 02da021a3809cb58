/** `toMs` is Infinity until the athlete resumes. */
export type Pause = { fromMs: number; toMs: number };

export const isPaused = (pauses: readonly Pause[]): boolean => pauses.at(-1)?.toMs === Infinity;

/** Takes the pauses out of a time counted from the Start tap. */
export function toTrackMs(pauses: readonly Pause[], atMs: number): number {
  let pausedMs = 0;
  for (const { fromMs, toMs } of pauses) {
    if (atMs < toMs) return Math.min(atMs, fromMs) - pausedMs;
    pausedMs += toMs - fromMs;
  }
  return atMs - pausedMs;
}

/** Puts the pauses back. A moment that lies behind an open pause is at Infinity. */
export const toAtMs = (pauses: readonly Pause[], trackMs: number): number =>
  pauses.reduce((atMs, { fromMs, toMs }) => (atMs > fromMs ? atMs + toMs - fromMs : atMs), trackMs);
