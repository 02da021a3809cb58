import { briefOf, type PlanRequest } from './brief';
import { diceFrom } from './dice';
import { messages } from './messages';
import { planOf, type PlanResult } from './plan';
import { draftRace } from './race';
import { draftWorkout } from './workout';

/** The same request always gives the same plan. */
export function generatePlan(request: PlanRequest): PlanResult {
  const brief = briefOf(request);
  if (typeof brief === 'string') return { ok: false, message: brief };
  const draft = (brief.mode === 'hyrox' ? draftRace : draftWorkout)(brief, diceFrom(request.seed));
  return draft ? { ok: true, plan: planOf(draft) } : { ok: false, message: messages.noFit };
}
