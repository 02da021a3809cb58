import {
  benchmarks,
  equipment,
  planForAthlete,
  PROFILE_ID,
  scoreKindOf,
  type LogEntry,
  type Profile,
  type WorkoutPlan,
} from '@workout-timer/catalog';
import { generatePlan } from '@workout-timer/generator';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { v4 as uuid } from 'uuid';

const DAY_MS = 86_400_000;
/** A longer log is packed into this many days, with several workouts a day. */
const MOST_DAYS = 3650;
const NOTES = ['', '', '', 'Unbroken', 'Grip went, "again"', 'Très dur 🥵', 'Hot gym.\nPaced it.'];

const athlete = { level: 'intermediate', loadStandard: 'men' } as const;

/** An athlete with a full gym. */
export const sampleProfile = (changes: Partial<Profile> = {}): Profile => ({
  id: PROFILE_ID,
  ...athlete,
  equipment: equipment.map(({ id }) => id),
  skills: [],
  defaultBudgetMin: 20,
  audioOn: true,
  hapticsOn: true,
  countInSec: 10,
  syncOn: false,
  weightUnit: 'kg',
  createdAt: '2025-01-01T09:00:00.000Z',
  ...changes,
});

type Between = (min: number, max: number) => number;

/** A long log repeats these, since generating a plan for each entry would slow every test. */
const spunPlans = Array.from({ length: 24 }, (_, seed) =>
  generatePlan({
    mode: 'spin',
    budgetMin: 10 + (seed % 6) * 5,
    profile: sampleProfile(),
    seed,
    id: `plan-${seed}`,
    createdAt: '2017-01-01T09:00:00.000Z',
  }),
).flatMap((result) => (result.ok ? [result.plan] : []));

function scoreOf(plan: WorkoutPlan, durationSec: number, between: Between) {
  return {
    time: { scoreTimeSec: durationSec },
    roundsReps: { scoreRounds: between(4, 20), scoreReps: between(0, 9) },
    intervals: { scoreRounds: plan.blocks[0]?.rounds ?? 10, scoreReps: 0 },
    reps: { scoreRounds: 0, scoreReps: between(60, 200) },
  }[scoreKindOf(plan)];
}

function loadsOf({ blocks }: WorkoutPlan) {
  const loads = blocks
    .flatMap((block) => block.items)
    .flatMap(({ movementId, loadKg }) => (loadKg === undefined ? [] : [{ movementId, loadKg }]));
  return [...new Map(loads.map((load) => [load.movementId, load])).values()];
}

/**
 * `count` live entries, oldest first: one a day up to `lastDay`, a fifth of them benchmarks. The same arguments give the same
 * log, and two seeds share no id.
 */
export function sampleLog(count: number, { seed = 1, lastDay = '2027-01-05' } = {}): LogEntry[] {
  const random = xoroshiro128plus(seed);
  const between: Between = (min, max) => uniformInt(random, min, max);
  const pick = <T>(list: readonly T[]) => list[between(0, list.length - 1)] as T;
  const newId = () => uuid({ random: Uint8Array.from({ length: 16 }, () => between(0, 255)) });
  const classics = benchmarks.map(({ plan }) => planForAthlete(plan, athlete));
  const gapMs = DAY_MS * Math.min(1, MOST_DAYS / count);

  return Array.from({ length: count }, (_, index) => {
    const atMs = Date.parse(`${lastDay}T12:00:00Z`) - (count - 1 - index) * gapMs;
    const completedAt = new Date(atMs).toISOString();
    const plan = pick(between(1, 5) === 1 ? classics : spunPlans);
    const durationSec = Math.round(plan.estMin * between(50, 70));
    const rounds = Math.min(plan.blocks[0]?.rounds ?? 0, 5);
    return {
      id: newId(),
      planSnapshot: plan,
      ...(plan.benchmarkId && { benchmarkId: plan.benchmarkId }),
      ...scoreOf(plan, durationSec, between),
      rx: between(0, 2) > 0,
      notes: pick(NOTES),
      isPR: false,
      device: 'phone',
      completedAt,
      updatedAt: completedAt,
      deleted: false,
      localDate: completedAt.slice(0, 10),
      durationSec,
      loads: loadsOf(plan),
      splitsSec: Array.from({ length: rounds }, (__, round) =>
        Math.round((durationSec * (round + 1)) / rounds),
      ),
    };
  });
}
