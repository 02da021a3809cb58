import { featureByMode } from '@workout-timer/app-core/features/billing/domain/gates';
import { useRecentEntries } from '@workout-timer/app-core/features/records/hooks/use-log';
import {
  useProfile,
  useUpdateProfile,
} from '@workout-timer/app-core/features/records/hooks/use-profile';
import { newId } from '@workout-timer/app-core/lib/id';
import { planInUnit, type GeneratorMode } from '@workout-timer/catalog';
import { generatePlan, swapMovement, type PlanResult } from '@workout-timer/generator';
import { useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useGate } from '@/src/features/billing/hooks/use-gate';
import { askTheSame, suitsAthlete, wishesOf, type Wishes } from '../domain/wishes';

export type Today = ReturnType<typeof useToday>;

const freshIdentity = () => ({
  seed: Math.floor(Math.random() * 2 ** 31),
  id: newId(),
  createdAt: new Date().toISOString(),
});

/** Today's plan, the controls that ask for the next one, and every way to change it. */
export function useToday() {
  const profile = useProfile();
  const history = useRecentEntries();
  const { mutate: updateProfile, error: saveError } = useUpdateProfile();
  const gate = useGate();

  const { todayPlan, defaultBudgetMin, weightUnit } = profile;
  const plan = useMemo(
    () => todayPlan && planInUnit(todayPlan, weightUnit),
    [todayPlan, weightUnit],
  );
  const planId = plan?.id;
  const answered = useMemo(() => wishesOf(plan, defaultBudgetMin), [plan, defaultBudgetMin]);
  // Tied to the plan, so that the controls follow one that comes from Saved plans or from sync.
  const [draft, setDraft] = useState<{ planId?: string; wishes: Wishes; refusal?: string }>();
  const current = draft && draft.planId === planId ? draft : undefined;
  const wishes = current?.wishes ?? answered;

  const result = history?.find((entry) => entry.planSnapshot.id === planId);

  const inputs = () => ({
    profile,
    history,
    ...freshIdentity(),
  });

  const replacePlan = (mode: GeneratorMode, build: () => PlanResult) =>
    gate(featureByMode[mode], () => {
      const built = build();
      if (!built.ok) return setDraft({ planId, wishes, refusal: built.message });
      updateProfile({ todayPlan: built.plan, defaultBudgetMin: wishes.budgetMin });
      if (current?.refusal) setDraft({ planId, wishes });
    });

  const generate = (asked: Wishes, excludedEquipment: string[], previous?: typeof plan) =>
    replacePlan(asked.mode, () =>
      generatePlan({ ...asked, ...inputs(), excludedEquipment, previous }),
    );

  return {
    plan,
    /** The latest entry for this plan, once it has been done. */
    result,
    wishes,
    error: current?.refusal ?? saveError?.message,
    isOutdated: plan !== undefined && !suitsAthlete(plan, profile),
    hasNewWishes: !askTheSame(wishes, answered),

    // These keep their identity, so that a card is redrawn only when what it shows has changed.
    wish: useLatestCallback((changes: Partial<Wishes>) =>
      gate(changes.mode && featureByMode[changes.mode], () =>
        setDraft({ planId, wishes: { ...wishes, ...changes } }),
      ),
    ),
    /** A fresh plan, from all of the athlete's equipment. */
    spin: () => generate(wishes, [], plan),
    regenerate: useLatestCallback(() => generate(wishes, plan?.excludedEquipment ?? [], plan)),
    exclude: useLatestCallback((equipmentIds: string[]) => generate(answered, equipmentIds)),
    swap: useLatestCallback(
      (movementId: string) =>
        plan && replacePlan(answered.mode, () => swapMovement({ plan, movementId, ...inputs() })),
    ),
  };
}
