import { useMutation, useQuery } from '@tanstack/react-query';
import type { SavedPlan, WorkoutPlan } from '@workout-timer/catalog';
import { savedPlanRepository } from '../data/saved-plan-repository';
import { liveQuery } from './live-query';

const replacing = (plans: readonly SavedPlan[], changed: readonly SavedPlan[]) => [
  ...new Map([...plans, ...changed].map((plan) => [plan.id, plan])).values(),
];

/** Deleted plans too. */
export const savedPlansQuery = liveQuery<SavedPlan[]>('plans', {
  load: savedPlanRepository.readAll,
  follow: (update) =>
    savedPlanRepository.subscribe((changed) => update((plans) => replacing(plans, changed))),
});

const livePlans = (plans: SavedPlan[]) =>
  plans
    .filter((plan) => !plan.deleted)
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));

/** The latest saved first. */
export const useSavedPlans = () => useQuery({ ...savedPlansQuery, select: livePlans });

export const useSavePlan = () =>
  useMutation({
    mutationFn: (plan: WorkoutPlan) => savedPlanRepository.save({ ...plan, deleted: false }),
  });

export const useDeleteSavedPlan = () =>
  useMutation({ mutationFn: (planId: string) => savedPlanRepository.delete(planId) });
