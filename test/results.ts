import { benchmarkById, planForAthlete, type LogEntry } from '@workout-timer/catalog';

/** Stored documents of an athlete who has paid. */
export const member = {
  entitlement: { active: true, product: 'lifetime', checkedAt: '2027-01-01T00:00:00.000Z' },
};

function planOf(benchmarkId: string) {
  const benchmark = benchmarkById(benchmarkId);
  if (!benchmark) throw new Error(`There is no benchmark "${benchmarkId}".`);
  return planForAthlete(benchmark.plan, { level: 'intermediate', loadStandard: 'men' });
}

/** An RX result of a benchmark, done at noon on `day`. */
export const resultOf = (
  benchmarkId: string,
  day: string,
  fields: Partial<LogEntry> = {},
): LogEntry => ({
  id: `${benchmarkId}-${day}`,
  planSnapshot: planOf(benchmarkId),
  benchmarkId,
  rx: true,
  notes: '',
  isPR: false,
  device: 'phone',
  completedAt: `${day}T12:00:00.000Z`,
  updatedAt: `${day}T12:00:00.000Z`,
  localDate: day,
  deleted: false,
  ...fields,
});
