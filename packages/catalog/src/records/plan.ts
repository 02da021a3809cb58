import * as v from 'valibot';
import {
  idSchema,
  levels,
  limits,
  loadKgSchema,
  loadStandards,
  quantitySchema,
  timestampSchema,
  units,
  wholeNumberIn,
} from './fields';

const blockFormats = ['forTime', 'amrap', 'emom', 'tabata'] as const;
const planFormats = [...blockFormats, 'multiBlock'] as const;
export const generatorModes = ['spin', 'bodyPart', 'movement', 'hyrox'] as const;

const secondsSchema = wholeNumberIn({ min: 0, max: limits.timeSec.max });
const roundsSchema = wholeNumberIn({ min: 1, max: limits.count.max });

const itemSchema = v.object({
  movementId: idSchema,
  amount: quantitySchema,
  unit: v.picklist(units),
  /** Per implement. On a benchmark this is the men's load; on any other plan, the athlete's. */
  loadKg: v.optional(loadKgSchema),
  /** The published women's load of a benchmark. */
  womenLoadKg: v.optional(loadKgSchema),
  bodyweightMultiple: v.optional(quantitySchema),
  /** 2 for a pair of dumbbells or kettlebells. */
  implements: v.optional(v.picklist([1, 2])),
  /** As many as possible; `amount` is then 0. */
  maxReps: v.optional(v.boolean()),
  /** Of the box, the wall-ball target or the rope. */
  height: v.optional(
    v.object({ men: quantitySchema, women: quantitySchema, unit: v.picklist(['in', 'ft', 'm']) }),
  ),
  /** A qualifier for the whiteboard, such as "squat, right arm". */
  detail: v.optional(v.string()),
  /** The Hyrox movement that this one replaces for lack of equipment. */
  standInFor: v.optional(idSchema),
});

const blockSchema = v.object({
  format: v.picklist(blockFormats),
  /** Clock time of an AMRAP, EMOM or Tabata. A Tabata ends with its last work interval. */
  durationSec: v.optional(secondsSchema),
  /** For Time: rounds. EMOM and Tabata: intervals. */
  rounds: v.optional(roundsSchema),
  intervalSec: v.optional(wholeNumberIn(limits.timeSec)),
  restAfterSec: secondsSchema,
  items: v.pipe(v.array(itemSchema), v.nonEmpty()),
  /** Round i does every item repScheme[i] times; `rounds` is its length, `amount` its first rung. */
  repScheme: v.optional(v.pipe(v.array(roundsSchema), v.nonEmpty())),
  /** One item per interval, in turn, instead of all of them. */
  rotate: v.optional(v.boolean()),
});

export const planSchema = v.object({
  id: idSchema,
  source: v.picklist([...generatorModes, 'benchmark']),
  benchmarkId: v.optional(idSchema),
  format: v.picklist(planFormats),
  blocks: v.pipe(v.array(blockSchema), v.nonEmpty()),
  estMin: quantitySchema,
  excludedEquipment: v.array(idSchema),
  createdAt: timestampSchema,
  /** A benchmark's name, kept here so that history reads the same if the catalog changes. */
  name: v.optional(v.string()),
  /** Lines for the athlete under the prescription: a vest, how to partition, why work was added. */
  notes: v.optional(v.array(v.string())),
  vest: v.optional(v.object({ loadKg: loadKgSchema, womenLoadKg: loadKgSchema })),
  /** What a generated plan was asked to be, so that it can be regenerated or refitted. */
  budgetMin: v.optional(wholeNumberIn(limits.budgetMin)),
  bodyParts: v.optional(v.array(idSchema)),
  pickedMovementIds: v.optional(v.array(idSchema)),
  /** Whom the plan was scaled for or started by. */
  level: v.optional(v.picklist(levels)),
  loadStandard: v.optional(v.picklist(loadStandards)),
});

export const savedPlanSchema = v.object({
  ...planSchema.entries,
  updatedAt: timestampSchema,
  deleted: v.boolean(),
});

export type BlockFormat = (typeof blockFormats)[number];
export type PlanFormat = (typeof planFormats)[number];
export type GeneratorMode = (typeof generatorModes)[number];
export type Item = v.InferOutput<typeof itemSchema>;
export type Block = v.InferOutput<typeof blockSchema>;
export type WorkoutPlan = v.InferOutput<typeof planSchema>;
export type SavedPlan = v.InferOutput<typeof savedPlanSchema>;
