import {
  benchmarks,
  movements,
  type Entitlement,
  type LogEntry,
  type WorkoutPlan,
} from '@workout-timer/catalog';
import { journalOf } from '../stats/journal';
import { backupHeader, type AthleteData } from './format';
import { inSlices, PIECE_LENGTH, stretch, type Job, type Write } from '../slices';
import type { Unreadable } from './unreadable';

export type BackupContent = AthleteData & {
  exportedAt: string;
  entitlement: Entitlement | null;
  unreadable: readonly Unreadable[];
};

/** Collects what the records refer to, so that the file can be read without the app. */
function createReferences() {
  const movementIds = new Set<string>();
  const benchmarkIds = new Set<string | undefined>();

  function addPlan(plan: WorkoutPlan | undefined) {
    if (!plan) return;
    benchmarkIds.add(plan.benchmarkId);
    plan.pickedMovementIds?.forEach((id) => movementIds.add(id));
    for (const block of plan.blocks) {
      for (const { movementId, standInFor } of block.items) {
        movementIds.add(movementId);
        if (standInFor) movementIds.add(standInFor);
      }
    }
  }

  function addEntry({ planSnapshot, benchmarkId, loads }: LogEntry) {
    addPlan(planSnapshot);
    benchmarkIds.add(benchmarkId);
    loads?.forEach((load) => movementIds.add(load.movementId));
  }

  function catalog() {
    const referred = benchmarks.filter(({ id }) => benchmarkIds.has(id));
    referred.forEach(({ plan }) => addPlan(plan));
    return { movements: movements.filter(({ id }) => movementIds.has(id)), benchmarks: referred };
  }

  return { addPlan, addEntry, catalog };
}

/** The JSON of a list or an object without its brackets, to be written between others. */
const members = (value: object) => JSON.stringify(value).slice(1, -1);

/** The JSON export: one compact object, written in pieces so that it is never in memory whole. */
export function* writeBackup(content: BackupContent, write: Write): Job {
  const { exportedAt, profile, savedPlans, log, entitlement, unfinishedRun, unreadable } = content;
  const references = createReferences();

  function* writeList<T>(name: string, list: readonly T[], rowsOf: (slice: T[]) => object[]): Job {
    let separator = '';
    function writeRows(slice: T[]) {
      const rows = rowsOf(slice);
      if (rows.length === 0) return;
      write(separator + members(rows));
      separator = ',';
    }
    write(`,"${name}":[`);
    yield* inSlices(list, writeRows, PIECE_LENGTH);
    write(']');
  }

  const planRows = (plans: WorkoutPlan[]) => {
    plans.forEach(references.addPlan);
    return plans;
  };
  const entryRows = (entries: LogEntry[]) => {
    entries.forEach(references.addEntry);
    return entries;
  };

  references.addPlan(profile?.todayPlan);
  references.addPlan(unfinishedRun?.run.plan);
  write(`{${members({ ...backupHeader, exportedAt, profile, entitlement, unfinishedRun })}`);
  yield* stretch(0, 0.05, writeList('savedPlans', savedPlans, planRows));
  yield* stretch(0.05, 0.8, writeList('log', log, entryRows));
  yield* stretch(0.8, 1, writeList('journal', log, journalOf));
  write(`,${members({ ...references.catalog(), unreadable })}}`);
}
