import { existingLoadKg, loadKgFor } from './loads';
import { movementById } from './movements';
import type { Item, Level, LoadStandard, WeightUnit, WorkoutPlan } from './records';

const withItems = (plan: WorkoutPlan, change: (item: Item) => Item): WorkoutPlan => ({
  ...plan,
  blocks: plan.blocks.map((block) => ({ ...block, items: block.items.map(change) })),
});

/**
 * A plan still to be done, with the nearest weights that a gym counting in `unit` has: 15 lb
 * dumbbells become 7.5 kg, not 6.8. A benchmark keeps its published loads.
 */
export function planInUnit(plan: WorkoutPlan, unit: WeightUnit): WorkoutPlan {
  if (plan.source === 'benchmark') return plan;
  return withItems(plan, (item) => {
    const implement = movementById(item.movementId)?.implement;
    if (!implement || !item.loadKg) return item;
    const loadKg = existingLoadKg(item.loadKg, implement, plan.loadStandard ?? 'men', unit);
    return { ...item, loadKg };
  });
}

function itemFor({ womenLoadKg, ...item }: Item, standard: LoadStandard): Item {
  const { loadKg, height } = item;
  return {
    ...item,
    ...(loadKg !== undefined && { loadKg: loadKgFor({ loadKg, womenLoadKg }, standard) }),
    ...(height && { height: { ...height, men: height[standard], women: height[standard] } }),
  };
}

/** The plan as this athlete does it: a benchmark keeps only their loads and heights. */
export function planForAthlete(
  plan: WorkoutPlan,
  athlete: { level: Level; loadStandard: LoadStandard; weightUnit?: WeightUnit },
): WorkoutPlan {
  const { level, loadStandard, weightUnit } = athlete;
  const loaded = weightUnit ? planInUnit(plan, weightUnit) : plan;
  const vestKg = plan.vest && loadKgFor(plan.vest, loadStandard);
  return {
    ...withItems(loaded, (item) => itemFor(item, loadStandard)),
    ...(vestKg !== undefined && { vest: { loadKg: vestKg, womenLoadKg: vestKg } }),
    level,
    loadStandard,
  };
}
