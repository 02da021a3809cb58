import * as v from 'valibot';
import {
  daySchema,
  idSchema,
  limits,
  loadKgSchema,
  quantitySchema,
  textLength,
  timestampSchema,
  wholeNumberIn,
} from './fields';
import { planSchema } from './plan';

export const logEntrySchema = v.object({
  id: idSchema,
  planSnapshot: planSchema,
  benchmarkId: v.optional(idSchema),
  scoreTimeSec: v.optional(wholeNumberIn(limits.timeSec)),
  scoreRounds: v.optional(wholeNumberIn(limits.count)),
  scoreReps: v.optional(wholeNumberIn(limits.count)),
  rx: v.boolean(),
  notes: v.pipe(
    v.string(),
    v.check((notes) => textLength(notes) <= limits.notesLength),
  ),
  /** Derived from the whole log; a stored value is never trusted. */
  isPR: v.boolean(),
  avgHR: v.optional(wholeNumberIn({ min: 1, max: 300 })),
  device: v.picklist(['phone', 'watch', 'tv']),
  completedAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: v.boolean(),
  /** The calendar day where it was done. Streaks count these, so a flight cannot break one. */
  localDate: v.optional(daySchema),
  /** Clock time with rests, without the count-in and pauses. */
  durationSec: v.optional(quantitySchema),
  /** What was lifted, per implement. */
  loads: v.optional(v.array(v.object({ movementId: idSchema, loadKg: loadKgSchema }))),
  /** Clock time at the end of each round. */
  splitsSec: v.optional(v.array(quantitySchema)),
  /** For each block, how long each station took that was tapped off. */
  stationsSec: v.optional(v.array(v.array(quantitySchema))),
  /** Ended early. */
  partial: v.optional(v.boolean()),
});

export type LogEntry = v.InferOutput<typeof logEntrySchema>;

/** One load of one entry. Derived from the log, with the id `entryId:movementId`. */
export type JournalEntry = {
  id: string;
  movementId: string;
  loadKg: number;
  logEntryId: string;
  date: string;
  updatedAt?: string;
  deleted?: boolean;
};
