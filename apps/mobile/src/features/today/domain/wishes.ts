import {
  canDo,
  movementById,
  type GeneratorMode,
  type Profile,
  type WorkoutPlan,
} from '@workout-timer/catalog';

/** What the controls on Today ask for. Parts and picks are kept while another mode is chosen. */
export type Wishes = {
  mode: GeneratorMode;
  budgetMin: number;
  bodyParts: string[];
  movementIds: string[];
};

/** The wishes that a plan answers. */
export const wishesOf = (plan: WorkoutPlan | undefined, defaultBudgetMin: number): Wishes => ({
  mode: !plan || plan.source === 'benchmark' ? 'spin' : plan.source,
  budgetMin: plan?.budgetMin ?? defaultBudgetMin,
  bodyParts: plan?.bodyParts ?? [],
  movementIds: plan?.pickedMovementIds ?? [],
});

function choicesOf({ mode, budgetMin, bodyParts, movementIds }: Wishes): string {
  const chosen = { spin: [], hyrox: [], bodyPart: bodyParts, movement: movementIds }[mode];
  return [mode, budgetMin, ...[...chosen].sort()].join();
}

export const askTheSame = (a: Wishes, b: Wishes): boolean => choicesOf(a) === choicesOf(b);

/** False once the athlete has changed level or loads, or no longer has what the plan needs. */
export function suitsAthlete(plan: WorkoutPlan, profile: Profile): boolean {
  const isDoable = plan.blocks
    .flatMap((block) => block.items)
    .flatMap((item) => movementById(item.movementId) ?? [])
    .every((movement) => canDo(movement, profile));
  return (
    isDoable &&
    (plan.level ?? profile.level) === profile.level &&
    (plan.loadStandard ?? profile.loadStandard) === profile.loadStandard
  );
}
