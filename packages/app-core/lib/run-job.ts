import type { Job } from '@workout-timer/logbook';

/** Takes the share done, from 0 to 1. */
export type OnProgress = (share: number) => void;

/** Short enough to leave room for a frame. */
const SLICE_MS = 12;

/** Runs a job, and lets the screen draw and answer taps between its slices. */
export async function runJob<Result>(job: Job<Result>, onProgress?: OnProgress): Promise<Result> {
  let pauseAtMs = performance.now() + SLICE_MS;
  for (let step = job.next(); ; step = job.next()) {
    if (step.done) return step.value;
    if (performance.now() < pauseAtMs) continue;
    onProgress?.(step.value);
    await new Promise((resume) => setTimeout(resume));
    pauseAtMs = performance.now() + SLICE_MS;
  }
}
