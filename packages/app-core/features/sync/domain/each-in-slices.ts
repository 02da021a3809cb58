import { inSlices } from '@workout-timer/logbook';
import { runJob } from '../../../lib/run-job';

/** Goes through a list that may be a whole log, and lets the screen answer taps meanwhile. */
export const eachInSlices = <T>(list: readonly T[], visit: (item: T) => void) =>
  runJob(inSlices(list, (slice) => slice.forEach(visit)));
