import {
  boardLoad,
  movementById,
  toKg,
  type Item,
  type LogEntry,
  type WeightUnit,
  type WorkoutPlan,
} from '@workout-timer/catalog';
import { parseLoad } from './typed-text';

/** A board in kilos and a board in pounds can differ by this much for the same load. */
const UNIT_ROUNDING_KG = 1.5;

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

/** Whether any typed load, one for each of `loadedMovementIds`, is under the whiteboard's. */
export function isLighterThanBoard(entry: LogEntry, typed: string[], unit: WeightUnit): boolean {
  const movementIds = loadedMovementIds(entry);
  return boardLoads(entry.planSnapshot, unit).some(({ movementId, loadKg }) => {
    const lifted = parseLoad(typed[movementIds.indexOf(movementId)] ?? '', unit);
    return lifted.ok && lifted.value < loadKg - UNIT_ROUNDING_KG;
  });
}
