import { planEquipment } from '@workout-timer/catalog';
import { describe, expect, it } from 'vitest';
import { generatePlan } from '../src';
import { fingerprint, idsOf, itemsOf } from './support/measure';
import { athlete, fullGym, planFor, plansFor, requestOf } from './support/requests';

const gym = athlete('intermediate', fullGym);
const picks = (...movementIds) => ({ mode: 'movement', movementIds });

it.each([
  [{ budgetMin: 4 }, 'Choose a whole number of minutes from 5 to 60.'],
  [{ budgetMin: 61 }, 'Choose a whole number of minutes from 5 to 60.'],
  [{ budgetMin: NaN }, 'Choose a whole number of minutes from 5 to 60.'],
  [{ mode: 'bodyPart' }, 'Choose at least one body part.'],
  [{ mode: 'bodyPart', bodyParts: ['neck'] }, 'Add equipment or skills'],
  [picks(), 'Choose at least one movement.'],
  [picks(...'abcdefg'), 'Choose at most 6 movements.'],
  [picks('moonwalk'), 'Moonwalk is not in the movement library.'],
  [picks('burpee', 'thruster'), 'Thruster needs equipment you have not added: barbell.'],
  [
    { ...picks('double-under'), profile: gym },
    'Double-under needs a skill you have not turned on: double-unders.',
  ],
  [
    { ...picks('row'), profile: gym, excludedEquipment: ['rower'] },
    'Row needs equipment you chose to go without: rower.',
  ],
])('refuses %j with a reason', (changes, message) => {
  expect(generatePlan(requestOf(changes))).toEqual({ ok: false, message });
});

it('records what the plan was asked to be', () => {
  expect(planFor({ ...picks('burpee', 'burpee'), bodyParts: ['legs'] })).toMatchObject({
    source: 'movement',
    budgetMin: 20,
    pickedMovementIds: ['burpee'],
    level: 'intermediate',
    loadStandard: 'men',
  });
  expect(planFor({ mode: 'bodyPart', bodyParts: ['legs'] }).bodyParts).toEqual(['legs']);
});

it('scales the load by level, standard and unit', () => {
  const loadOf = (level, preferences) =>
    itemsOf(
      planFor({
        ...picks('thruster', 'burpee'),
        budgetMin: 8,
        profile: { ...athlete(level, ['barbell']), ...preferences },
      }),
    ).find((item) => item.loadKg).loadKg;
  expect(loadOf('novice')).toBeLessThan(loadOf('intermediate'));
  expect(loadOf('intermediate')).toBeLessThan(loadOf('advanced'));
  expect(loadOf('intermediate', { weightUnit: 'lb' })).toBe(43.09);
  expect(loadOf('intermediate', { weightUnit: 'lb', loadStandard: 'women' })).toBe(29.48);
});

describe('Without', () => {
  it.each(['spin', 'hyrox'])('does not let a treadmill bring running back in %s', (mode) => {
    const excludedEquipment = ['room-to-run', 'rower'];
    for (const plan of plansFor(50, { mode, profile: gym, excludedEquipment })) {
      expect(idsOf(plan)).not.toContain('run');
      expect(idsOf(plan)).not.toContain('row');
      expect(plan.excludedEquipment).toEqual(excludedEquipment);
    }
  });

  it('takes a stand-in away too', () => {
    const profile = athlete('novice', ['treadmill']);
    expect(planEquipment(planFor({ profile }), profile.equipment)).toEqual(['treadmill']);
    expect(idsOf(planFor({ profile, excludedEquipment: ['treadmill'] }))).not.toContain('run');
  });
});

describe('Regenerate', () => {
  it.each([
    ['no kit', athlete('novice'), 20],
    ['no kit for an hour', athlete('intermediate'), 60],
    ['one kettlebell', athlete('advanced', ['kettlebell']), 6],
    ['a full gym', gym, 40],
  ])('changes at least half the movements with %s', (_, profile, budgetMin) => {
    for (const [seed, previous] of plansFor(100, { profile, budgetMin }).entries()) {
      const next = idsOf(planFor({ profile, budgetMin, previous, seed }));
      const kept = next.filter((id) => idsOf(previous).includes(id));
      expect(kept.length).toBeLessThanOrEqual(Math.min(next.length, idsOf(previous).length) / 2);
    }
  });

  it('changes the plan even where every movement is picked', () => {
    const request = { ...picks('burpee', 'air-squat', 'sit-up'), budgetMin: 12 };
    for (const [seed, previous] of plansFor(50, request).entries()) {
      expect(fingerprint(planFor({ ...request, previous, seed }))).not.toBe(fingerprint(previous));
    }
  });
});

describe('history', () => {
  const planSnapshot = planFor({ ...picks('run', 'wall-ball', 'burpee'), profile: gym });
  const entry = (completedAt, deleted = false) => ({ planSnapshot, completedAt, deleted });
  const repeats = (history) =>
    plansFor(100, { profile: gym, history }).filter((plan) =>
      idsOf(plan).some((id) => idsOf(planSnapshot).includes(id)),
    ).length;

  it('avoids the last three days, wherever they are in the list', () => {
    const old = entry('2026-01-01T08:00:00.000Z');
    expect(repeats([old, entry('2027-01-03T01:00:00-08:00'), old])).toBeLessThanOrEqual(1);
  });

  it('ignores older and deleted entries', () => {
    const history = [entry('2027-01-03T07:00:00.000Z'), entry('2027-01-05T08:00:00.000Z', true)];
    expect(repeats(history)).toBe(repeats([]));
    expect(repeats([])).toBeGreaterThan(20);
  });
});
