import { benchmarkById, type LogEntry } from '@workout-timer/catalog';

let made = 0;

/** A finished RX entry of a benchmark, with `fields` laid over it. */
export const entryOf = (benchmarkId, fields: Partial<LogEntry> = {}): LogEntry => ({
  id: `entry-${(made += 1)}`,
  planSnapshot: benchmarkById(benchmarkId).plan,
  benchmarkId,
  rx: true,
  notes: '',
  isPR: false,
  device: 'phone',
  completedAt: '2027-01-06T10:00:00.000Z',
  updatedAt: '2027-01-06T10:00:00.000Z',
  deleted: false,
  ...fields,
});
