import { benchmarkById, describePlan, planForAthlete, planInUnit } from '@workout-timer/catalog';
import { expect, it } from 'vitest';
import { brokenRules } from './support/hard-rules';
import { athlete, planFor, sweepRequest } from './support/requests';

it('has loads that exist after a change of unit, and the same ones without', () => {
  for (let index = 0; index < 336; index++) {
    const request = sweepRequest(index);
    const plan = planFor(request);
    const weightUnit = request.profile.weightUnit === 'kg' ? 'lb' : 'kg';
    const changed = { ...request, profile: { ...request.profile, weightUnit } };
    expect(brokenRules(planInUnit(plan, weightUnit), changed)).toEqual([]);
    expect(planInUnit(plan, request.profile.weightUnit)).toEqual(plan);
  }
});

it('starts a plan made for 15 lb dumbbells with 7.5 kg ones', () => {
  const inPounds = { ...athlete('novice', ['dumbbells']), weightUnit: 'lb', loadStandard: 'women' };
  const inKilos = { ...inPounds, weightUnit: 'kg' };
  const plan = planFor({ mode: 'movement', movementIds: ['dumbbell-thruster'], profile: inPounds });
  expect(describePlan(plan, inPounds)).toContain('2 × 15 lb');
  expect(describePlan(planForAthlete(plan, inKilos), inKilos)).toContain('2 × 7.5 kg');
});

it("keeps a benchmark's published loads", () => {
  const { plan } = benchmarkById('fran');
  expect(planInUnit(plan, 'kg')).toEqual(plan);
});
