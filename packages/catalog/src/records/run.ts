import * as v from 'valibot';
import { idSchema, quantitySchema, timestampSchema } from './fields';
import { planSchema } from './plan';

const clockEventSchema = v.object({
  type: v.picklist(['pause', 'resume', 'round', 'rep', 'station', 'finishBlock', 'undo', 'end']),
  /** From the Start tap, with the count-in and pauses. */
  atMs: quantitySchema,
});

const runSchema = v.object({
  plan: planSchema,
  countInSec: quantitySchema,
  events: v.pipe(v.array(clockEventSchema), v.readonly()),
});

/** A run that is neither saved nor discarded, as last written to storage. */
export const runCheckpointSchema = v.object({
  /** Chosen at Start, so that saving twice writes one entry. */
  entryId: idSchema,
  run: runSchema,
  startedAt: timestampSchema,
  /** The run's time, and the wall clock at that same moment. */
  atMs: quantitySchema,
  wallMs: quantitySchema,
});

export type ClockEvent = v.InferOutput<typeof clockEventSchema>;
export type Run = v.InferOutput<typeof runSchema>;
export type RunCheckpoint = v.InferOutput<typeof runCheckpointSchema>;

export type ClockSession = {
  planId: string;
  state: 'countIn' | 'running' | 'resting' | 'paused' | 'finished' | 'abandoned';
  blockIndex: number;
  /** Rounds completed in this block. */
  round: number;
  reps: number;
  /** With rests; without the count-in and pauses. */
  elapsedMs: number;
  startedAt: string;
};
