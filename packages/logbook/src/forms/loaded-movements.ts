import {
  boardLoad,
  movementById,
  toKg,
  type Item,
  type LogEntry,
  type WeightUnit,
  type WorkoutPlan,
} from '@workout-timer/catalog';

const itemsOf = (plan: WorkoutPlan): Item[] => plan.blocks.flatMap((block) => block.items);

const isLoaded = ({ loadKg, movementId }: Item): boolean =>
  loadKg !== undefined || movementById(movementId)?.implement !== undefined;

/** The movements that get a load field, each once, in the order of the plan. */
export function loadedMovementIds({ planSnapshot, loads = [] }: LogEntry): string[] {
  const loaded = [...itemsOf(planSnapshot).filter(isLoaded), ...loads];
  return [...new Set(loaded.map(({ movementId }) => movementId))];
}

/** Each movement's load as the whiteboard showed it; the heaviest, where it showed several. */
export function boardLoads(plan: WorkoutPlan, unit: WeightUnit): NonNullable<LogEntry['loads']> {
  const heaviest = new Map<string, number>();
  for (const { movementId, loadKg } of itemsOf(plan)) {
    if (loadKg === undefined) continue;
    const shownKg = toKg(boardLoad(loadKg, unit, movementId), unit);
    heaviest.set(movementId, Math.max(shownKg, heaviest.get(movementId) ?? 0));
  }
  return [...heaviest].map(([movementId, loadKg]) => ({ movementId, loadKg }));
}
