import { loadKgFor } from './loads';
import type { Item, Level, LoadStandard, WorkoutPlan } from './records';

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
  { level, loadStandard }: { level: Level; loadStandard: LoadStandard },
): WorkoutPlan {
  const vestKg = plan.vest && loadKgFor(plan.vest, loadStandard);
  return {
    ...plan,
    blocks: plan.blocks.map((block) => ({
      ...block,
      items: block.items.map((item) => itemFor(item, loadStandard)),
    })),
    ...(vestKg !== undefined && { vest: { loadKg: vestKg, womenLoadKg: vestKg } }),
    level,
    loadStandard,
  };
}
