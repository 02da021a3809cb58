import { benchmarkById } from '@workout-timer/catalog';
import { expect, it } from 'vitest';
import { swapMovement } from '../src';
import { brokenRules } from './support/hard-rules';
import { idsOf, itemsOf, movementOf } from './support/measure';
import { athlete, fullGym, planFor, plansFor, sweepRequest } from './support/requests';

const profile = athlete('intermediate', fullGym);

it('keeps every hard rule through swap after swap', () => {
  const results = [];
  for (let index = 0; index < 672; index++) {
    const request = sweepRequest(index);
    let plan = planFor(request);
    for (let seed = 0; seed < 3; seed++) {
      const movementId = idsOf(plan)[(index + seed) % idsOf(plan).length];
      const result = swapMovement({ plan, movementId, profile: request.profile, seed });
      results.push(result.ok);
      if (!result.ok) {
        expect(result.message).toMatch(/^Nothing else you can do fits in place of /);
        continue;
      }
      expect(idsOf(result.plan)).not.toContain(movementId);
      expect(idsOf(result.plan)).toEqual(
        expect.arrayContaining(idsOf(plan).filter((id) => id !== movementId)),
      );
      plan = result.plan;
      expect(brokenRules(plan, { ...request, movementIds: plan.pickedMovementIds })).toEqual([]);
    }
  }
  expect(results.filter(Boolean).length / results.length).toBeGreaterThan(0.75);
});

it('usually changes one line, to a movement of the same pattern', () => {
  const tidy = plansFor(200, { profile, budgetMin: 14 }).filter((plan, seed) => {
    const { movementId } = itemsOf(plan)[1];
    const swapped = swapMovement({ plan, movementId, profile, seed }).plan;
    const others = (each) => itemsOf(each).flatMap((item, i) => (i === 1 ? [] : item.amount));
    return (
      swapped?.format === plan.format &&
      others(swapped).join() === others(plan).join() &&
      movementOf(itemsOf(swapped)[1].movementId).pattern === movementOf(movementId).pattern
    );
  });
  expect(tidy.length).toBeGreaterThan(150);
});

it('always replaces a machine in a full gym, whatever was done lately', () => {
  const plans = plansFor(1000, { profile, budgetMin: 20 });
  const log = plans.map((plan) => ({ planSnapshot: plan, completedAt: plan.createdAt }));
  const results = plans.flatMap((plan, seed) =>
    idsOf(plan)
      .filter((id) => ['row', 'ski-erg'].includes(id))
      .map((movementId) =>
        swapMovement({ plan, movementId, profile, seed, history: log.slice(seed, seed + 8) }),
      ),
  );
  expect(results.length).toBeGreaterThan(200);
  expect(results.filter(({ ok }) => !ok)).toEqual([]);
});

it('hands a swapped pick its place among the picks', () => {
  const plan = planFor({ mode: 'movement', movementIds: ['wall-ball', 'run', 'burpee'], profile });
  const swapped = swapMovement({ plan, movementId: 'wall-ball', profile, seed: 1 }).plan;
  const [newcomer] = idsOf(swapped).filter((id) => !idsOf(plan).includes(id));
  expect(swapped.pickedMovementIds).toEqual([newcomer, 'run', 'burpee']);
});

it('labels a swapped Hyrox station as a stand-in', () => {
  const plan = planFor({ mode: 'hyrox', budgetMin: 45, profile });
  const swapped = swapMovement({ plan, movementId: 'sled-push', profile, seed: 1 }).plan;
  expect(itemsOf(swapped)[3]).toMatchObject({
    movementId: 'walking-lunge',
    standInFor: 'sled-push',
  });
});

it('says why it cannot swap', () => {
  const plan = planFor({ profile });
  const reason = (changes) =>
    swapMovement({ plan, movementId: idsOf(plan)[0], profile, seed: 1, ...changes }).message;
  expect(reason({ plan: benchmarkById('fran').plan })).toMatch(/done as published/);
  expect(reason({ movementId: 'backward-run' })).toBe('Backward run is not in this plan.');
  expect(reason({ profile: athlete('intermediate') })).toMatch(/Generate a new one/);
});
