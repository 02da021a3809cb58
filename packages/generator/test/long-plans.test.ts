import { describe, expect, it } from 'vitest';
import { swapMovement } from '../src';
import { itemsOf, movementOf } from './support/measure';
import { athlete, plansFor } from './support/requests';

const SMALLEST_SET = { reps: 4, seconds: 15, meters: 10 };
const clockOf = ({ format, intervalSec, rounds, rotate }) => [format, intervalSec, rounds, rotate];

describe.each([
  ['no kit', []],
  ['dumbbells and a treadmill', ['dumbbells', 'treadmill']],
])("a novice's hour with %s", (_, kit) => {
  const profile = athlete('novice', kit);
  const plans = plansFor(60, { profile, budgetMin: 60 });

  it('ends within two minutes of the hour, and not after it', () => {
    expect(plans.filter(({ estMin }) => estMin < 58 || estMin > 60)).toEqual([]);
  });

  it('is blocks of whole rounds, with nothing to apologise for', () => {
    for (const { blocks, notes } of plans) {
      expect(blocks.length).toBeGreaterThan(1);
      expect(blocks.some((block) => block.rotate)).toBe(false);
      expect(notes).toEqual([]);
    }
  });

  it('has no token sets', () => {
    const isToken = ({ movementId, unit, amount }) =>
      amount < (movementId === 'run' ? 200 : SMALLEST_SET[unit]);
    expect(plans.flatMap(itemsOf).filter(isToken)).toEqual([]);
  });

  it('keeps the clock of its blocks through most swaps', () => {
    const keepsClock = (plan) => {
      const { movementId } = itemsOf(plan).find(
        (i) => movementOf(i.movementId).pattern !== 'cyclic',
      );
      const swapped = swapMovement({ plan, movementId, profile, seed: 1 });
      return (
        swapped.ok && swapped.plan.blocks.map(clockOf).join() === plan.blocks.map(clockOf).join()
      );
    };
    expect(plans.filter(keepsClock).length).toBeGreaterThan(plans.length / 2);
  });
});

it.each([45, 60])("runs most of a novice's 3 km in a Hyrox of %i minutes", (budgetMin) => {
  const profile = athlete('novice', ['room-to-run']);
  for (const plan of plansFor(40, { mode: 'hyrox', profile, budgetMin })) {
    const runs = itemsOf(plan).filter((item) => item.movementId === 'run');
    expect(runs.reduce((sum, run) => sum + run.amount, 0)).toBeGreaterThanOrEqual(2000);
  }
});
