import type { LogEntry, RunCheckpoint, WeightUnit } from '@workout-timer/catalog';
import { runEndMs, scoreOfRun } from '@workout-timer/clock';
import { boardLoads, dayOf } from '@workout-timer/logbook';

export type Recorder = Pick<LogEntry, 'device' | 'avgHR'>;

/** The entry as the clock saw it, dated when the workout ended however much later it is scored. */
export function entryOfRun(
  { entryId, run, startedAt, atMs }: RunCheckpoint,
  weightUnit: WeightUnit,
  recorder: Recorder,
): LogEntry {
  const endedAt = new Date(Date.parse(startedAt) + (runEndMs(run) ?? atMs));
  return {
    id: entryId,
    planSnapshot: run.plan,
    benchmarkId: run.plan.benchmarkId,
    ...scoreOfRun(run),
    ...recorder,
    rx: true,
    loads: boardLoads(run.plan, weightUnit),
    notes: '',
    isPR: false,
    completedAt: endedAt.toISOString(),
    localDate: dayOf(endedAt),
    updatedAt: endedAt.toISOString(),
    deleted: false,
  };
}
