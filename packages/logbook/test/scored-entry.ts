import { resultOf } from '../../../test/results';

let made = 0;

/** A result with an id of its own and no `localDate`, with `fields` laid over it. */
export const entryOf = (benchmarkId, fields = {}) =>
  resultOf(benchmarkId, '2027-01-06', {
    id: `entry-${(made += 1)}`,
    completedAt: '2027-01-06T10:00:00.000Z',
    localDate: undefined,
    ...fields,
  });
