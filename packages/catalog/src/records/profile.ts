import * as v from 'valibot';
import {
  idSchema,
  levels,
  limits,
  loadStandards,
  timestampSchema,
  weightUnits,
  wholeNumberIn,
} from './fields';
import { planSchema } from './plan';

/** There is one athlete, so every device's profile is the same record. */
export const PROFILE_ID = 'profile';
export const countInChoices = [5, 10, 15] as const;

export const profileSchema = v.object({
  id: v.literal(PROFILE_ID),
  level: v.picklist(levels),
  equipment: v.array(idSchema),
  skills: v.array(idSchema),
  defaultBudgetMin: wholeNumberIn(limits.budgetMin),
  audioOn: v.boolean(),
  hapticsOn: v.boolean(),
  countInSec: v.picklist(countInChoices),
  /** Belongs to one device: import and sync never change it. */
  syncOn: v.boolean(),
  weightUnit: v.optional(v.picklist(weightUnits)),
  loadStandard: v.optional(v.picklist(loadStandards)),
  /** The plan on Today. It travels with the profile to the TV. */
  todayPlan: v.optional(planSchema),
  /** When onboarding made it. */
  createdAt: v.optional(timestampSchema),
  /** The last change of the kit, level or a setting. Absent until the first one. */
  updatedAt: v.optional(timestampSchema),
  /** The last change of each of those, by field. Without it, `updatedAt` stands for them all. */
  editedAt: v.optional(v.record(v.string(), timestampSchema)),
  /** The last change of `todayPlan` or `defaultBudgetMin`, which merge apart from the rest. */
  todayUpdatedAt: v.optional(timestampSchema),
  deleted: v.optional(v.boolean()),
});

export type Profile = v.InferOutput<typeof profileSchema>;
