import {
  canDo,
  equipmentFor,
  limits,
  type Block,
  type GeneratorMode,
  type Level,
  type LogEntry,
  type Profile,
  type WorkoutPlan,
} from '@workout-timer/catalog';
import { unique } from './lists';
import { messages } from './messages';
import { movesAt, worksAny, type Move } from './move';
import { poolOf, recentMovementIds, type Candidate } from './pool';

export type PlanRequest = {
  mode: GeneratorMode;
  budgetMin: number;
  profile: Pick<Profile, 'level' | 'equipment' | 'skills' | 'weightUnit' | 'loadStandard'>;
  bodyParts?: readonly string[];
  movementIds?: readonly string[];
  excludedEquipment?: readonly string[];
  /** In any order. Deleted entries are ignored. */
  history?: readonly LogEntry[];
  /** The plan that Regenerate replaces. */
  previous?: WorkoutPlan;
  seed: number;
  id: string;
  createdAt: string;
};

/** A request that has been checked, with what every later step asks of it. */
export type Brief = {
  request: PlanRequest;
  mode: GeneratorMode;
  level: Level;
  budgetSec: number;
  /** Everything that the athlete may be given, by id. */
  usable: ReadonlyMap<string, Move>;
  /** What may come up unasked. */
  pool: readonly Candidate[];
  picks: readonly Move[];
  bodyParts: readonly string[];
  /** The usable movements that work a chosen body part. */
  onTarget: ReadonlySet<Move>;
  recentIds: ReadonlySet<string>;
  previousIds: ReadonlySet<string>;
};

export const movementIdsOf = (blocks: readonly Block[]): string[] =>
  unique(blocks.flatMap((block) => block.items.map((item) => item.movementId)));

function usableMoves({ profile, excludedEquipment = [] }: PlanRequest, pickIds: readonly string[]) {
  const isExcluded = (id: string) => excludedEquipment.includes(id);
  const kit = {
    skills: profile.skills,
    equipment: profile.equipment.filter((id) => !isExcluded(id)),
  };
  const usable = new Map<string, Move>();
  for (const move of movesAt(profile.level).values()) {
    const isOpen = !move.locked || pickIds.includes(move.id);
    // Going without an item rules out its movements, even where something else could stand in.
    if (isOpen && canDo(move, kit) && !move.equipment.some(isExcluded)) usable.set(move.id, move);
  }
  return usable;
}

function whyUnusable(id: string, { profile, excludedEquipment = [] }: PlanRequest): string {
  const move = movesAt(profile.level).get(id);
  if (!move) return messages.unknownPick(id);
  if (move.skill && !profile.skills.includes(move.skill))
    return messages.lacksSkill(id, move.skill);
  if (!canDo(move, profile)) {
    const missing = move.equipment.filter((item) => !profile.equipment.includes(item));
    return messages.lacksEquipment(id, missing);
  }
  const needed = [...move.equipment, ...equipmentFor(move, profile.equipment)];
  return messages.leftOut(
    id,
    excludedEquipment.filter((item) => needed.includes(item)),
  );
}

/** The brief, or the message that says why the request cannot be met. */
export function briefOf(request: PlanRequest): Brief | string {
  const { mode, budgetMin, profile, previous } = request;
  const pickIds = mode === 'movement' ? unique(request.movementIds ?? []) : [];
  const bodyParts = mode === 'bodyPart' ? unique(request.bodyParts ?? []) : [];

  const { min, max } = limits.budgetMin;
  if (!Number.isInteger(budgetMin) || budgetMin < min || budgetMin > max) return messages.badBudget;
  if (mode === 'bodyPart' && bodyParts.length === 0) return messages.noBodyPart;
  if (mode === 'movement' && pickIds.length === 0) return messages.noPick;
  if (pickIds.length > limits.pickedMovements) return messages.tooManyPicks;

  const usable = usableMoves(request, pickIds);
  const unusablePick = pickIds.find((id) => !usable.has(id));
  if (unusablePick !== undefined) return whyUnusable(unusablePick, request);

  const recentIds = recentMovementIds(request.history ?? [], request.createdAt);
  const previousIds = new Set(previous && movementIdsOf(previous.blocks));
  const staleIds = new Set([...recentIds, ...previousIds]);
  const pool = poolOf(usable, { level: profile.level, bodyParts, staleIds });
  const onTarget = new Set([...usable.values()].filter((move) => worksAny(move, bodyParts)));
  if (!pool.some(({ move }) => mode !== 'bodyPart' || onTarget.has(move)))
    return messages.emptyPool;

  return {
    request,
    mode,
    level: profile.level,
    budgetSec: budgetMin * 60,
    usable,
    pool,
    picks: pickIds.flatMap((id) => usable.get(id) ?? []),
    bodyParts,
    onTarget,
    recentIds,
    previousIds,
  };
}
