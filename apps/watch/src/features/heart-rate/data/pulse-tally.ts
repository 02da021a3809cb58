import { storedDocument } from '@workout-timer/app-core/features/records/data/stored-document';
import * as v from 'valibot';

/** Stored, so that a run that outlives the app keeps its average. */
export const pulseTally = storedDocument(
  'pulse-tally',
  v.object({ entryId: v.string(), sum: v.number(), count: v.number() }),
);

export const addSample = (entryId: string, bpm: number) =>
  pulseTally.update((held) => {
    const { sum, count } = held?.entryId === entryId ? held : { sum: 0, count: 0 };
    return { entryId, sum: sum + bpm, count: count + 1 };
  });
