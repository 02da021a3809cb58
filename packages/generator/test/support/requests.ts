import {
  bodyParts,
  canDo,
  equipment,
  generatorModes,
  levels,
  movements,
  skills,
  type Level,
  type WorkoutPlan,
} from '@workout-timer/catalog';
import { generatePlan, type PlanRequest } from '../../src';
import { diceFrom } from '../../src/dice';

const idsIn = (rows: readonly { id: string }[]) => rows.map(({ id }) => id);

export const NOW = '2027-01-06T08:00:00.000Z';
export const allSkills = idsIn(skills);
export const fullGym = idsIn(equipment);

export const athlete = (level: Level, kit: string[] = [], held: string[] = []) => ({
  level,
  equipment: kit,
  skills: held,
});

export const requestOf = (changes: Partial<PlanRequest> = {}): PlanRequest => ({
  mode: 'spin',
  budgetMin: 20,
  profile: athlete('intermediate'),
  seed: 1,
  id: 'plan',
  createdAt: NOW,
  ...changes,
});

export function planFor(changes: Partial<PlanRequest> = {}): WorkoutPlan {
  const result = generatePlan(requestOf(changes));
  if (!result.ok) throw new Error(`${result.message} ${JSON.stringify(changes)}`);
  return result.plan;
}

/** The same request under `count` seeds. */
export const plansFor = (count: number, changes: Partial<PlanRequest> = {}) =>
  Array.from({ length: count }, (_, seed) => planFor({ seed, ...changes }));

/** A valid request. Every 672 in a row cover each budget at each level in each mode. */
export function sweepRequest(index: number): PlanRequest {
  const dice = diceFrom(index);
  const some = (ids: string[], min: number, max: number) =>
    dice.shuffle(ids).slice(0, dice.whole(min, max));
  const kits = [[], some(fullGym, 1, 1), some(fullGym, 2, 6), some(fullGym, 7, 25), fullGym];
  const kit = kits[dice.whole(0, kits.length - 1)] ?? [];
  const profile: PlanRequest['profile'] = {
    ...athlete(levels[index % 3] ?? 'novice', kit, some(allSkills, 0, allSkills.length)),
    weightUnit: dice.whole(0, 1) ? 'kg' : 'lb',
    loadStandard: dice.whole(0, 1) ? 'men' : 'women',
  };
  const mode = generatorModes[index % 4];
  const doable = idsIn(movements.filter((movement) => canDo(movement, profile)));
  return requestOf({
    mode,
    budgetMin: 5 + (Math.floor(index / 12) % 56),
    profile,
    seed: dice.whole(0, 2 ** 24),
    bodyParts: mode === 'bodyPart' ? some(idsIn(bodyParts), 1, dice.whole(0, 3) ? 2 : 8) : [],
    movementIds: mode === 'movement' ? some(doable, 1, 6) : [],
    excludedEquipment: mode !== 'movement' && dice.whole(0, 3) === 0 ? some(kit, 1, 3) : [],
  });
}
