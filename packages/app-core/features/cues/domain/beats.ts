import type { Run } from '@workout-timer/catalog';
import { cueTimeline, type Cue, type CueKind } from '@workout-timer/clock';

/** A beat later than this would mislead, so it is dropped. */
const STALE_MS = 400;
/** Timers stop in deep sleep while the clock does not, so a long wait is made of short ones. */
const LONGEST_WAIT_MS = 500;

/** Calls `onBeat` once at each cue of a run, for the haptic and the flash. */
export class BeatScheduler {
  private cues: readonly Cue[] = [];
  private lastBeatMs = -Infinity;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly nowMs: () => number,
    private readonly onBeat: (kind: CueKind) => void,
  ) {}

  follow(run: Run): void {
    // Only a new run can be earlier than the last beat.
    if (this.nowMs() < this.lastBeatMs) this.lastBeatMs = -Infinity;
    this.cues = cueTimeline(run);
    this.wake();
  }

  stop(): void {
    clearTimeout(this.timer);
  }

  private wake() {
    this.stop();
    const nowMs = this.nowMs();
    const due = this.cues.filter(({ atMs }) => atMs > this.lastBeatMs && atMs <= nowMs).at(-1);
    const next = this.cues.find(({ atMs }) => atMs > nowMs);
    if (next) {
      const waitMs = Math.min(Math.ceil(next.atMs - nowMs), LONGEST_WAIT_MS);
      this.timer = setTimeout(() => this.wake(), waitMs);
    }
    if (!due) return;
    this.lastBeatMs = due.atMs;
    if (nowMs - due.atMs <= STALE_MS) this.onBeat(due.kind);
  }
}
