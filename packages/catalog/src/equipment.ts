import { movementById } from './movements';
import type { Movement, MovementId } from './movements/types';
import type { WorkoutPlan } from './records';

export const equipmentGroups = [
  'Weights',
  'Gymnastics',
  'Cardio',
  'Conditioning',
  'Benches and boxes',
] as const;

export type Equipment = {
  id: string;
  name: string;
  group: (typeof equipmentGroups)[number];
  /** Movements that this item makes possible in place of their usual equipment. */
  standsInFor?: readonly MovementId[];
};

export const equipment: readonly Equipment[] = [
  { id: 'barbell', name: 'Barbell', group: 'Weights' },
  { id: 'bumper-plates', name: 'Bumper plates', group: 'Weights' },
  { id: 'squat-rack', name: 'Squat rack', group: 'Weights' },
  { id: 'dumbbells', name: 'Dumbbells', group: 'Weights' },
  { id: 'kettlebell', name: 'Kettlebells', group: 'Weights' },
  { id: 'trap-bar', name: 'Trap bar', group: 'Weights', standsInFor: ['deadlift'] },
  { id: 'resistance-band', name: 'Resistance band', group: 'Weights' },

  { id: 'pull-up-bar', name: 'Pull-up bar', group: 'Gymnastics' },
  { id: 'rings', name: 'Rings', group: 'Gymnastics' },
  { id: 'dip-bars', name: 'Dip bars', group: 'Gymnastics' },
  { id: 'climbing-rope', name: 'Climbing rope', group: 'Gymnastics' },
  {
    id: 'suspension-trainer',
    name: 'Suspension trainer',
    group: 'Gymnastics',
    standsInFor: ['ring-row'],
  },

  { id: 'room-to-run', name: 'Room to run', group: 'Cardio' },
  { id: 'treadmill', name: 'Treadmill', group: 'Cardio', standsInFor: ['run'] },
  { id: 'rower', name: 'Rower', group: 'Cardio' },
  { id: 'ski-erg', name: 'Ski erg', group: 'Cardio' },
  { id: 'air-bike', name: 'Air bike', group: 'Cardio' },
  { id: 'exercise-bike', name: 'Exercise bike', group: 'Cardio', standsInFor: ['air-bike'] },
  { id: 'jump-rope', name: 'Jump rope', group: 'Cardio' },

  { id: 'wall-ball', name: 'Wall ball', group: 'Conditioning' },
  { id: 'slam-ball', name: 'Slam ball', group: 'Conditioning' },
  { id: 'sled', name: 'Sled', group: 'Conditioning' },
  { id: 'sled-rope', name: 'Sled rope', group: 'Conditioning' },
  { id: 'sandbag', name: 'Sandbag', group: 'Conditioning' },
  { id: 'weight-vest', name: 'Weight vest', group: 'Conditioning', standsInFor: ['sandbag-lunge'] },
  {
    id: 'farmers-handles',
    name: "Farmer's handles",
    group: 'Conditioning',
    standsInFor: ['farmers-carry'],
  },

  { id: 'box', name: 'Plyo box', group: 'Benches and boxes' },
  { id: 'step', name: 'Step or stairs', group: 'Benches and boxes', standsInFor: ['box-step-up'] },
  { id: 'bench', name: 'Flat bench', group: 'Benches and boxes' },
  { id: 'ghd', name: 'GHD', group: 'Benches and boxes' },
  {
    id: 'roman-chair',
    name: 'Roman chair',
    group: 'Benches and boxes',
    standsInFor: ['back-extension'],
  },
];

export const skills: readonly { id: string; name: string }[] = [
  { id: 'double-unders', name: 'Double-unders' },
  { id: 'muscle-ups', name: 'Muscle-ups' },
  { id: 'handstand-push-ups', name: 'Handstand push-ups' },
  { id: 'rope-climb', name: 'Rope climb' },
];

const names = new Map(equipment.map(({ id, name }) => [id, name]));
const standInByMovement = new Map<string, string>(
  equipment.flatMap(({ id, standsInFor = [] }) =>
    standsInFor.map((movementId) => [movementId, id]),
  ),
);

export const equipmentName = (id: string): string => names.get(id) ?? id;

const ownsAll = (needed: readonly string[], owned: readonly string[]) =>
  needed.every((id) => owned.includes(id));

/** The movement's usual equipment, or the athlete's stand-in when that is all they have. */
export function equipmentFor(movement: Movement, owned: readonly string[]): readonly string[] {
  const standIn = standInByMovement.get(movement.id);
  const usesStandIn = standIn && owned.includes(standIn) && !ownsAll(movement.equipment, owned);
  return usesStandIn ? [standIn] : movement.equipment;
}

export function canDo(
  movement: Movement,
  athlete: { equipment: readonly string[]; skills: readonly string[] },
): boolean {
  const hasSkill = !movement.skill || athlete.skills.includes(movement.skill);
  return hasSkill && ownsAll(equipmentFor(movement, athlete.equipment), athlete.equipment);
}

/** Ids of what the athlete sets out for a plan, in order of first use. */
export function planEquipment(
  plan: Pick<WorkoutPlan, 'blocks' | 'excludedEquipment'>,
  owned: readonly string[] = [],
): string[] {
  const available = owned.filter((id) => !plan.excludedEquipment.includes(id));
  const used = plan.blocks
    .flatMap((block) => block.items)
    .flatMap((item) => movementById(item.movementId) ?? [])
    .flatMap((movement) => equipmentFor(movement, available));
  return [...new Set(used)];
}
