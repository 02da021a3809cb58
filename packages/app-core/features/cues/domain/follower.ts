import { renderTrack, type TrackCue } from '@workout-timer/clock';
import { LOST_MS, remedyFor } from './drift';
import type { OpenPlayback, Playback, PlaybackEvent } from './playback';

export type TrackClock = () => { trackMs: number; paused: boolean };

/** How late this device's player is after each kind of move, as measured after the last one. */
export type Latency = { start: number; seek: number };

export type FollowerOptions = { open: OpenPlayback; clock: TrackClock; latency: Latency };

/** A player's position means little until this long after a move. */
const SETTLE_MS = 300;
/** A reading that took longer was interrupted, and would show a drift that is not there. */
const SLOW_READING_MS = 8;
const STALLED_CHECKS = 15;
const MAX_LOADS = 3;

/** One file of cues, and the player that is kept in step with the clock while it plays them. */
export class Follower {
  private playback?: Playback;
  private loads = 0;
  private loading = false;
  private released = false;
  private silentChecks = 0;
  private seeking = false;
  private lastMove?: { kind: keyof Latency; atMs: number; aheadMs: number };

  constructor(
    private readonly cues: readonly TrackCue[],
    private readonly fromMs: number,
    private readonly options: FollowerOptions,
  ) {}

  /** True while cues are due that the athlete will not hear. */
  get failed(): boolean {
    return !this.released && this.silentChecks >= STALLED_CHECKS;
  }

  check(): void {
    if (this.released || this.loading) return;
    try {
      if (this.playback) this.follow(this.playback);
      else if (this.loads < MAX_LOADS) void this.load();
      else this.fail();
    } catch {
      this.fail();
    }
  }

  release(): void {
    this.released = true;
    this.unload();
  }

  private async load() {
    this.loads++;
    this.loading = true;
    try {
      this.playback = await this.options.open(renderTrack(this.cues, this.fromMs), this.onEvent);
    } catch {
      // The next check tries again.
    }
    this.loading = false;
    if (this.released) this.unload();
    else if (this.playback) this.check();
  }

  private unload() {
    this.playback?.release();
    this.playback = undefined;
    this.lastMove = undefined;
  }

  // A player's events also arrive behind the lock screen, where timers may not run.
  private onEvent = (event: PlaybackEvent) => {
    if (event === 'broke') this.unload();
    this.check();
  };

  private fail() {
    this.silentChecks = STALLED_CHECKS;
  }

  private follow(playback: Playback) {
    const { clock } = this.options;
    const before = clock();
    const playerMs = this.fromMs + playback.positionMs();
    const { trackMs: clockMs, paused: clockPaused } = clock();
    const paused = playback.isPaused();

    const lastCueMs = this.cues.at(-1)?.trackMs ?? 0;
    if (clockMs >= lastCueMs) {
      const ringingOut = !paused && playerMs > lastCueMs - LOST_MS;
      if (!ringingOut) this.release();
      return;
    }
    if (clockPaused) {
      // Android also says "paused" of a player that has just been moved and is about to play.
      if (!paused || this.lastMove) playback.pause();
      this.lastMove = undefined;
      return;
    }

    this.silentChecks = paused ? this.silentChecks + 1 : 0;
    if (this.isSettling(clockMs) || !playback.isReady()) return;
    if (!paused && clockMs - before.trackMs > SLOW_READING_MS) return;
    if (!paused) this.learnLatency(clockMs - playerMs);

    const remedy = remedyFor(this.cues, { clockMs, playerMs, paused });
    if (remedy === 'pause') playback.pause();
    else if (remedy !== 'none') this.move(playback, remedy).catch(() => this.fail());
  }

  private isSettling(clockMs: number) {
    return this.seeking || (!!this.lastMove && clockMs - this.lastMove.atMs < SETTLE_MS);
  }

  /** Without this, a player that takes 60 ms to start would be 60 ms late after every seek. */
  private learnLatency(lateMs: number) {
    const { latency } = this.options;
    if (this.lastMove && Math.abs(lateMs) < LOST_MS) {
      const { kind, aheadMs } = this.lastMove;
      latency[kind] = Math.min(Math.max(aheadMs + lateMs, 0), LOST_MS);
    }
    this.lastMove = undefined;
  }

  private async move(playback: Playback, kind: keyof Latency) {
    const { clock, latency } = this.options;
    const atMs = clock().trackMs;
    this.lastMove = { kind, atMs, aheadMs: latency[kind] };
    this.seeking = true;
    try {
      await playback.seek(Math.max(0, atMs + latency[kind] - this.fromMs));
    } finally {
      this.seeking = false;
    }
    if (kind === 'start' && playback === this.playback && !clock().paused) playback.play();
  }
}
