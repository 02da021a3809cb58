import { cuesInTrackTime, readClock, type TrackCue } from '@workout-timer/clock';
import type { Run } from '@workout-timer/catalog';
import { playClip } from './clip';
import { Follower, type Latency, type TrackClock } from './follower';
import type { OpenPlayback } from './playback';

const CHECK_EVERY_MS = 150;
/** A boundary this near gets a short file of its own, which plays while the long one is written. */
const OPENING_MS = 16_000;
/** About 120 MB. No workout in the app is this long, but an imported plan could be. */
const LONGEST_MS = 2 * 60 * 60_000;
/** A clock that has gone back this far is a new run, perhaps of the same plan. */
const STARTED_OVER_MS = 1000;

type Options = {
  open: OpenPlayback;
  nowMs: () => number;
  onFailedChange: (failed: boolean) => void;
};

/** Sounds a run's cues, from a track that plays on whatever JavaScript is doing. */
export class CuePlayer {
  private run?: Run;
  private cues: TrackCue[] = [];
  private followers: Follower[] = [];
  private renderedAtMs = 0;
  private checkedAtMs = 0;
  private clipFailed = false;
  private reportedFailed = false;
  private readonly latency: Latency = { start: 0, seek: 0 };
  private readonly timer = setInterval(() => this.check(), CHECK_EVERY_MS);

  constructor(private readonly options: Options) {}

  /** Call after every tap. The track is kept unless the tap has changed what is still to come. */
  follow(run: Run): void {
    const known = this.run && this.cues;
    this.run = run;
    this.cues = cuesInTrackTime(run);

    const isNew = (cue: TrackCue) => known?.every((old) => !isSame(old, cue));
    const caused = this.cues.find((cue) => cue.byTap && isNew(cue));
    if (caused) void this.soundNow(caused);

    if (!known || !haveSameFuture(known, this.cues, this.clock().trackMs)) this.render();
    // A new run waits for the timer's first check, so that the count-in is painted first.
    if (known) this.check();
  }

  stop(): void {
    clearInterval(this.timer);
    this.followers.forEach((follower) => follower.release());
    this.report(false);
  }

  private clock: TrackClock = () => {
    if (!this.run) return { trackMs: 0, paused: true };
    const { trackMs, state } = readClock(this.run, this.options.nowMs());
    // After End the athlete can still go on, so the track waits as it does in a pause.
    return { trackMs, paused: state === 'paused' || state === 'abandoned' };
  };

  private render() {
    const fromMs = Math.floor(this.clock().trackMs);
    const cues = cuesAfter(this.cues, fromMs).filter((cue) => cue.trackMs <= fromMs + LONGEST_MS);
    const options = { open: this.options.open, clock: this.clock, latency: this.latency };

    this.followers.forEach((follower) => follower.release());
    this.followers = splitOpening(cues, fromMs).map((part) => new Follower(part, fromMs, options));
    this.renderedAtMs = fromMs;
  }

  private check() {
    const { trackMs } = this.clock();
    const startedOver = trackMs < this.checkedAtMs - STARTED_OVER_MS;
    this.checkedAtMs = trackMs;
    if (startedOver || trackMs > this.renderedAtMs + LONGEST_MS) this.render();
    this.followers.forEach((follower) => follower.check());
    this.report(this.clipFailed || this.followers.some(({ failed }) => failed));
  }

  private report(failed: boolean) {
    if (failed !== this.reportedFailed) this.options.onFailedChange(failed);
    this.reportedFailed = failed;
  }

  private async soundNow({ kind }: TrackCue) {
    this.clipFailed = !(await playClip(this.options.open, [{ trackMs: 0, kind }]));
  }
}

const isSame = (a: TrackCue, b?: TrackCue) => a.trackMs === b?.trackMs && a.kind === b.kind;

const cuesAfter = (cues: readonly TrackCue[], trackMs: number) =>
  cues.filter((cue) => !cue.byTap && cue.trackMs > trackMs);

function haveSameFuture(a: readonly TrackCue[], b: readonly TrackCue[], trackMs: number) {
  const [had, has] = [cuesAfter(a, trackMs), cuesAfter(b, trackMs)];
  return had.length === has.length && had.every((cue, index) => isSame(cue, has[index]));
}

/** Never an empty stretch: the stores reject an app that plays bare silence. */
function splitOpening(cues: readonly TrackCue[], trackMs: number): TrackCue[][] {
  const end = cues.findIndex((cue) => cue.kind !== 'count' && cue.trackMs <= trackMs + OPENING_MS);
  return [cues.slice(0, end + 1), cues.slice(end + 1)].filter((stretch) => stretch.length > 0);
}
