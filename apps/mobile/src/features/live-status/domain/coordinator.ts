import { attempt } from '@workout-timer/app-core/lib/attempt';
import type { Run } from '@workout-timer/catalog';
import { liveStatusOf, type LiveSurface } from './live-status';

/** Keeps a surface up to date with a run. Nothing that goes wrong here reaches the clock. */
export class LiveStatusCoordinator {
  private timer?: ReturnType<typeof setTimeout>;
  private waiting?: () => Promise<void>;
  private sending = false;

  constructor(private readonly surface: LiveSurface) {}

  /** Shows the run now and at each change of phase. With no run, clears the surface. */
  publish(run: Run | null, nowMs: () => number): void {
    clearTimeout(this.timer);
    const status = run && liveStatusOf(run, nowMs(), Date.now());
    void this.send(() => (status ? this.surface.show(status) : this.surface.clear()));

    if (status?.phase.toMs === undefined || status.pausedAt) return;
    const waitMs = Math.max(1, status.phase.toMs - Date.now());
    this.timer = setTimeout(() => this.publish(run, nowMs), waitMs);
  }

  /** One call at a time, so that a slow show cannot land after a clear. Only the newest waits. */
  private async send(call: () => Promise<void>) {
    this.waiting = call;
    if (this.sending) return;
    this.sending = true;
    while (this.waiting) {
      const next = this.waiting;
      this.waiting = undefined;
      await attempt(next);
    }
    this.sending = false;
  }
}
