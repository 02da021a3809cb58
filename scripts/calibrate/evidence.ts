import { readFileSync } from 'node:fs';
import path from 'node:path';
import { benchmarkById, units, type Block, type Item } from '@workout-timer/catalog';
import * as v from 'valibot';
import { clampTo } from './compare';

const bandSchema = v.tuple([v.number(), v.number()]);

const referenceFileSchema = v.object({
  spread: v.object({ novice: bandSchema, advanced: bandSchema }),
  results: v.array(
    v.object({
      id: v.string(),
      evidence: v.picklist(['population', 'logged', 'guide']),
      measure: v.picklist(['sec', 'rounds', 'reps']),
      novice: v.optional(bandSchema),
      intermediate: bandSchema,
      advanced: v.optional(bandSchema),
    }),
  ),
});

const workoutSchema = v.object({
  rounds: v.optional(v.number()),
  repScheme: v.optional(v.array(v.number())),
  durationSec: v.optional(v.number()),
  items: v.array(
    v.object({
      movementId: v.string(),
      amount: v.nullable(v.number(), 0),
      unit: v.picklist(units),
      loadKg: v.optional(v.number()),
    }),
  ),
  result: v.object({ sec: v.optional(v.number()), rounds: v.optional(v.number()) }),
});

/** Work that an athlete really did, and how long it took. Repeats share a name. */
export type LoggedWorkout = { block: Block; sec: number; name: string };
export type Evidence = ReturnType<typeof readEvidence>;
export type ReferenceRow = Evidence['references'][number];

/** An AMRAP is read as the work achieved, done for time in its clock time. */
function loggedWorkoutOf(workout: v.InferOutput<typeof workoutSchema>): LoggedWorkout {
  const { rounds, repScheme, durationSec, items, result } = workout;
  const work =
    result.rounds === undefined
      ? { rounds, repScheme, items }
      : { items: itemsAchieved(items, result.rounds) };
  return {
    block: { format: 'forTime', restAfterSec: 0, ...work },
    sec: v.parse(v.number(), result.sec ?? durationSec),
    name: JSON.stringify(items),
  };
}

/** In the source's part rounds each movement is an equal share: 2.5 of two is 2 and the first. */
function itemsAchieved(items: Item[], rounds: number): Item[] {
  const itemsIntoRound = (rounds % 1) * items.length;
  return items.map((item, index) => ({
    ...item,
    amount: item.amount * (Math.floor(rounds) + clampTo(itemsIntoRound - index, [0, 1])),
  }));
}

function blocksOf(id: string): Block[] {
  const benchmark = benchmarkById(id);
  if (!benchmark) throw new Error(`The catalog has no benchmark "${id}".`);
  return benchmark.plan.blocks;
}

export function readEvidence(folder: string) {
  const read = (name: string): unknown => JSON.parse(readFileSync(path.join(folder, name), 'utf8'));
  const { spread, results } = v.parse(referenceFileSchema, read('reference-results.json'));
  const { workouts } = v.parse(
    v.object({ workouts: v.array(workoutSchema) }),
    read('logged-workouts.json'),
  );
  return {
    spread,
    references: results.map(({ id, evidence, measure, ...given }) => ({
      id,
      evidence,
      measure,
      given,
      blocks: blocksOf(id),
    })),
    logged: workouts.map(loggedWorkoutOf),
  };
}
