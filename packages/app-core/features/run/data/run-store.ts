import type { ClockEvent, RunCheckpoint, WorkoutPlan } from '@workout-timer/catalog';
import {
  clockFace,
  isOver,
  readClock,
  recordTap,
  type ClockFace,
  type ClockReading,
} from '@workout-timer/clock';
import { AppState } from 'react-native';
import { newId } from '../../../lib/id';
import { checkpointDocument, readUnsavedRun } from './checkpoint-document';
import { createCheckpointWriter } from './checkpoint-writer';
import { isHidden, startStopwatch } from './stopwatch';

const CHECKPOINT_EVERY_MS = 5000;

/** Even a paused run is read this often, or a changed wall clock would pass for a deep sleep. */
const LONGEST_TICK_MS = 1000;

export type RunStatus = {
  /** Storage has been asked for an unfinished run. */
  loaded: boolean;
  /** Changes with each tap, never with a tick. */
  checkpoint: RunCheckpoint | null;
  /** The run was found in storage, and waits for the athlete to resume, score or discard it. */
  recovered: boolean;
  /** The last checkpoint could not be written, so a kill would lose taps. */
  saveFailed: boolean;
};

export type RunStore = ReturnType<typeof createRunStore>;

/** The one run on this device: its time, its taps and its checkpoint. */
export function createRunStore() {
  const listeners = new Set<() => void>();
  let status: RunStatus = { loaded: false, checkpoint: null, recovered: false, saveFailed: false };
  let reading: ClockReading | undefined;
  let face: ClockFace | undefined;
  let stopwatch = startStopwatch();
  let writtenAtMs = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopWatching: (() => void) | undefined;

  const nowMs = () => stopwatch.read().atMs;
  const isLive = () => status.checkpoint !== null && !status.recovered;

  const writer = createCheckpointWriter({
    latest: () => status.checkpoint && { ...status.checkpoint, ...stopwatch.read() },
    onResult(written) {
      if (status.saveFailed === written) change({ saveFailed: !written });
    },
  });

  function writeCheckpoint() {
    writtenAtMs = nowMs();
    return writer.write();
  }

  /** Reads the clock, then sleeps until its digits next change. */
  function tick() {
    clearTimeout(timer);
    const run = status.checkpoint?.run;
    const atMs = nowMs();
    reading = run && readClock(run, atMs);
    if (face?.phase !== reading?.phase || face?.state !== reading?.state) {
      face = run && clockFace(run, atMs);
    }
    if (reading && listeners.size > 0) {
      timer = setTimeout(onTimer, Math.min(reading.changesInMs, LONGEST_TICK_MS));
    }
    listeners.forEach((listener) => listener());
  }

  function onTimer() {
    tick();
    if (isLive() && nowMs() - writtenAtMs >= CHECKPOINT_EVERY_MS) void writeCheckpoint();
  }

  function change(changes: Partial<RunStatus>) {
    status = { ...status, ...changes };
    face = undefined;
    tick();
  }

  /** A recovered run is never written, so a second kill finds the checkpoint as the first left it. */
  function recover(checkpoint: RunCheckpoint | null) {
    stopwatch = startStopwatch(checkpoint ?? undefined);
    change({ loaded: true, checkpoint, recovered: checkpoint !== null });
  }

  function watch() {
    const appState = AppState.addEventListener('change', (next) => {
      stopwatch.setHidden(isHidden(next));
      tick();
      if (isLive()) void writeCheckpoint();
    });
    // An import may bring a run, and another browser tab may take this one over.
    const unfollow = checkpointDocument.subscribe((checkpoint, origin) => {
      if (origin === 'otherTab' || !(isLive() || writer.isWriting())) recover(checkpoint);
    });
    return () => {
      appState.remove();
      unfollow();
      clearTimeout(timer);
    };
  }

  const loading = readUnsavedRun()
    .catch(() => null)
    .then(recover);

  function tap(type: ClockEvent['type'], atMs = nowMs()) {
    const { checkpoint } = status;
    if (!checkpoint) return;
    const run = recordTap(checkpoint.run, { type, atMs });
    if (run === checkpoint.run) return;
    change({ checkpoint: { ...checkpoint, run }, recovered: false });
    void writeCheckpoint();
  }

  function resume() {
    change({ recovered: false });
    void writeCheckpoint();
  }

  return {
    getStatus: () => status,
    getReading: () => reading,
    getFace: () => face,
    nowMs,
    tap,
    resume,

    subscribe(listener: () => void) {
      listeners.add(listener);
      if (listeners.size === 1) {
        stopWatching = watch();
        tick();
      }
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) stopWatching?.();
      };
    },

    /** Resolves to false, and starts nothing, while another run is neither saved nor discarded. */
    async start(plan: WorkoutPlan, countInSec: number): Promise<boolean> {
      if (!status.loaded) await loading;
      if (status.checkpoint) return false;
      stopwatch = startStopwatch();
      const time = stopwatch.read();
      const run = { plan, countInSec, events: [] };
      const startedAt = new Date(time.wallMs).toISOString();
      change({ checkpoint: { entryId: newId(), run, startedAt, ...time }, recovered: false });
      void writeCheckpoint();
      return true;
    },

    /** Ends a recovered run where it was last seen: the hours since then were not training. */
    endRecovered() {
      if (status.checkpoint && reading && !isOver(reading)) tap('end', status.checkpoint.atMs);
      resume();
    },

    /** Forgets the run, once its entry is saved or the athlete has discarded it. */
    clear(): Promise<void> {
      change({ checkpoint: null, recovered: false });
      return writeCheckpoint();
    },
  };
}
