import { canDo, levels, movements } from '@workout-timer/catalog';
import { describe, expect, it } from 'vitest';
import { generatePlan } from '../src';
import { brokenRules } from './support/hard-rules';
import { allSkills, athlete, fullGym, planFor, requestOf } from './support/requests';
import { sweep, variety } from './support/sweep';

const brokenBy = (changes) => brokenRules(planFor(changes), requestOf(changes));

describe('a sample of varied requests', () => {
  const { failures, kept } = sweep(2016);

  it('gives each a plan that breaks no hard rule', () => {
    expect(failures).toEqual([]);
  });

  it.each([
    ['a plan with a For Time block is within 5%', 0.97],
    ['neighbours differ in pattern', 1],
    ['one high-skill movement and one loaded hinge a block', 1],
    ['at most three pieces of equipment', 1],
    ['no movement is over 60% of a round', 0.97],
    ['rounds and AMRAPs keep to the set ranges', 0.95],
    ['over 30 minutes has two to four blocks', 0.95],
    ['over 30 minutes is 30 to 55% cyclic', 0.9],
    ['Hyrox is 40 to 60% running', 0.85],
    ['Body Part is mostly the chosen parts', 0.8],
  ])('mostly keeps the preference that %s', (name, share) => {
    expect(kept[name]).toBeGreaterThanOrEqual(share);
  });
});

describe.each(levels)('for a %s athlete', (level) => {
  const profile = athlete(level, fullGym, allSkills);

  it('fits any one movement into the shortest and the longest budget', () => {
    const broken = movements.flatMap((movement, seed) => {
      const ownKit = athlete(
        level,
        [...movement.equipment],
        movement.skill ? [movement.skill] : [],
      );
      expect(canDo(movement, ownKit)).toBe(true);
      return [5, 60].flatMap((budgetMin) =>
        brokenBy({
          mode: 'movement',
          movementIds: [movement.id],
          profile: ownKit,
          budgetMin,
          seed,
        }),
      );
    });
    expect(broken).toEqual([]);
  });

  it.each([
    'rope-climb ring-muscle-up bar-muscle-up handstand-walk pistol',
    'rope-climb ring-muscle-up bar-muscle-up l-pull-up pull-up chest-to-bar-pull-up',
    'snatch clean clean-and-jerk power-snatch power-clean',
    'run backward-run row ski-erg air-bike sled-pull',
    'plank side-plank hollow-hold wall-sit',
  ])('fits %s into every budget', (picks) => {
    const budgets = Array.from({ length: 56 }, (_, index) => index + 5);
    const request = { mode: 'movement', movementIds: picks.split(' '), profile };
    expect(budgets.flatMap((budgetMin) => brokenBy({ ...request, budgetMin }))).toEqual([]);
  });
});

it('gives the same plan for the same request and seed', () => {
  const request = requestOf({ profile: athlete('advanced', fullGym), budgetMin: 45 });
  expect(generatePlan(request)).toEqual(generatePlan(request));
  expect(generatePlan({ ...request, seed: 2 })).not.toEqual(generatePlan(request));
});

it.each([
  ['novice', 'no equipment', [], 950],
  ['intermediate', 'no equipment', [], 950],
  ['intermediate', 'a full gym', fullGym, 990],
])('varies 1,000 %s spins with %s', (level, _, kit, fewest) => {
  const { different, formats } = variety({ profile: athlete(level, kit) });
  expect(different).toBeGreaterThanOrEqual(fewest);
  expect(Math.max(...Object.values(formats))).toBeLessThanOrEqual(400);
});

it('has a checker that catches a bad plan', () => {
  const items = [{ movementId: 'pull-up', amount: 11, unit: 'reps' }];
  const blocks = [{ format: 'forTime', rounds: 30, restAfterSec: 0, items }];
  expect(brokenRules({ ...planFor(), blocks }, requestOf())).toEqual(
    expect.arrayContaining([
      'uses only the kit and skills at hand',
      'has 2 to 5 movements',
      'uses whiteboard numbers',
      'stays under the cap on pull-ups',
    ]),
  );
});
