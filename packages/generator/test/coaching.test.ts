import { levels } from '@workout-timer/catalog';
import { describe, expect, it } from 'vitest';
import { idsOf, itemsOf, movementOf, workShare } from './support/measure';
import { allSkills, athlete, fullGym, planFor, plansFor } from './support/requests';

const BUDGETS = [5, 9, 14, 20, 28, 45, 60];
const spins = (profile, budgets = BUDGETS) =>
  budgets.flatMap((budgetMin) => plansFor(40, { profile, budgetMin }));
const everyId = (plans) => new Set(plans.flatMap(idsOf));
const shareOf = (plans, holds) => plans.filter(holds).length / plans.length;

describe('a spin', () => {
  const inTheGym = levels.map((level) => spins(athlete(level, fullGym, allSkills)));
  const all = inTheGym.flat();

  it('comes in every format, ladders and chippers too', () => {
    expect(new Set(all.map((plan) => plan.format)).size).toBe(5);
    expect(all.some(({ blocks }) => blocks[0].repScheme?.join() === '21,15,9')).toBe(true);
    expect(all.some(({ blocks }) => blocks.length === 1 && blocks[0].rounds === 1)).toBe(true);
  });

  it('has no backward running or shadow boxing in a gym', () => {
    expect(everyId(all)).not.toContain('backward-run');
    expect(everyId(all)).not.toContain('shadow-boxing');
  });

  it('keeps technical lifts from a novice, and knee push-ups from everyone else', () => {
    for (const id of ['snatch', 'clean-and-jerk', 'overhead-squat', 'pull-up', 'toes-to-bar']) {
      expect(everyId(inTheGym[0])).not.toContain(id);
    }
    expect(everyId(spins(athlete('advanced')))).not.toContain('knee-push-up');
  });

  it('has at most two lifts, on one implement, that suit one load', () => {
    for (const plan of all) {
      const lifts = idsOf(plan)
        .map(movementOf)
        .filter(({ implement }) => implement === 'barbell' || implement === 'dumbbell');
      const loads = lifts.map((lift) => lift.loadRx.intermediate);
      expect(lifts.length).toBeLessThanOrEqual(2);
      expect(new Set(lifts.map((lift) => lift.implement)).size).toBeLessThanOrEqual(1);
      expect(Math.max(0, ...loads) / Math.min(...loads)).toBeLessThan(1.5);
    }
  });

  it('builds no couplet on a hold or an accessory', () => {
    const couplets = spins(athlete('novice'), [5, 7, 10]).filter((p) => idsOf(p).length === 2);
    expect(couplets.length).toBeGreaterThan(20);
    expect([...everyId(couplets)].join()).not.toMatch(/plank|superman|bridge|sit$|jack|hold/);
  });

  it.each(['barbell', 'kettlebell', 'rower', 'pull-up-bar'])('uses a lone %s', (item) => {
    const plans = spins(athlete('intermediate', [item]));
    const usesIt = (plan) => idsOf(plan).some((id) => movementOf(id).equipment.includes(item));
    expect(shareOf(plans, usesIt)).toBeGreaterThan(0.9);
  });

  it('rarely runs a clock past the budget, even for a novice with nothing for an hour', () => {
    const plans = spins(athlete('novice'), [15, 20, 60]).filter(({ blocks }) =>
      blocks.every((block) => block.format !== 'forTime'),
    );
    expect(shareOf(plans, (plan) => plan.estMin > plan.budgetMin)).toBeLessThan(0.1);
  });

  it('gives an EMOM minute no token run, and hangs from the bar once', () => {
    const minutes = all.flatMap((plan) => plan.blocks).filter((block) => block.rotate);
    expect(minutes.length).toBeGreaterThan(50);
    expect(everyId([{ blocks: minutes }])).not.toContain('run');
    const onTheBar = (id) => movementOf(id).equipment.includes('pull-up-bar');
    expect(Math.max(...all.map((plan) => idsOf(plan).filter(onTheBar).length))).toBe(1);
  });

  it('seldom has a novice leap across a hotel room, and starts them on knee push-ups', () => {
    const plans = plansFor(300, { profile: athlete('novice') });
    const shareWith = (name) => shareOf(plans, (plan) => idsOf(plan).some((id) => name.test(id)));
    expect(shareWith(/broad-jump/)).toBeLessThan(0.15);
    expect(shareWith(/^knee-push-up/)).toBeGreaterThan(1.5 * shareWith(/^push-up/));
  });

  it('is not mostly shadow boxing in a hotel room', () => {
    const boxing = (plan) => workShare(plan, 'novice', (i) => i.movementId === 'shadow-boxing');
    expect(shareOf(spins(athlete('novice')), (plan) => boxing(plan) > 0.5)).toBeLessThan(0.03);
  });
});

describe('Body Part', () => {
  it('works every chosen part', () => {
    const request = { mode: 'bodyPart', bodyParts: ['chest', 'back', 'core'] };
    for (const plan of plansFor(50, { ...request, profile: athlete('advanced', fullGym) })) {
      const parts = idsOf(plan).flatMap((id) => movementOf(id).bodyParts);
      expect(parts).toEqual(expect.arrayContaining(request.bodyParts));
      expect(plan.notes).toEqual([]);
    }
  });

  it('can fill a leg day with three kinds of squat', () => {
    const request = {
      mode: 'bodyPart',
      bodyParts: ['legs'],
      profile: athlete('advanced', fullGym),
    };
    const squats = (plan) => idsOf(plan).filter((id) => movementOf(id).pattern === 'squat').length;
    expect(Math.max(...plansFor(50, request).map(squats))).toBe(3);
  });

  it('says so when the part cannot take an hour of work', () => {
    const request = { mode: 'bodyPart', bodyParts: ['chest'], profile: athlete('novice') };
    expect(planFor({ ...request, budgetMin: 60 }).notes[0]).toMatch(/other work fills the time/);
  });
});

describe('Movement', () => {
  const profile = athlete('intermediate', fullGym, allSkills);

  it('adds nothing to picks that can fill the time', () => {
    const movementIds = ['thruster', 'pull-up', 'run', 'box-jump', 'kettlebell-swing', 'sit-up'];
    for (const plan of plansFor(30, { mode: 'movement', movementIds, profile })) {
      expect(idsOf(plan).sort()).toEqual([...movementIds].sort());
    }
  });

  it('seldom writes the same block twice with a few reps changed', () => {
    const movementIds = ['row', 'burpee', 'farmers-carry'];
    const plans = [30, 36, 45].flatMap((budgetMin) =>
      plansFor(40, {
        mode: 'movement',
        movementIds,
        budgetMin,
        profile: athlete('advanced', fullGym),
      }),
    );
    const kinds = (plan, lineOf) =>
      new Set(plan.blocks.map(({ format, items }) => format + items.map(lineOf).sort())).size;
    const hasTwins = (plan) =>
      kinds(plan, (i) => i.movementId) < kinds(plan, (i) => i.movementId + i.amount);
    expect(shareOf(plans, hasTwins)).toBeLessThan(0.03);
  });

  it('spaces out five picks that cannot, and says why', () => {
    const movementIds = 'rope-climb ring-muscle-up bar-muscle-up handstand-walk pistol'.split(' ');
    const plan = planFor({ mode: 'movement', movementIds, profile, budgetMin: 60 });
    expect(plan.blocks[0].intervalSec).toBeGreaterThan(60);
    expect(plan.notes[0]).toMatch(/spread out/);
  });
});

describe('Hyrox', () => {
  const races = (kit, budgetMin) =>
    plansFor(20, { mode: 'hyrox', budgetMin, profile: athlete('intermediate', kit) });
  const standIns = (plans, id) =>
    new Set(plans.flatMap(itemsOf).flatMap((i) => (i.standInFor === id ? i.movementId : [])));

  it('is the whole race, unbroken and with equal runs, in 45 minutes', () => {
    for (const plan of races(fullGym, 45)) {
      const runs = itemsOf(plan).filter((item) => item.movementId === 'run');
      expect(plan.blocks).toHaveLength(1);
      expect(runs).toEqual(Array(8).fill(runs[0]));
    }
  });

  it('leaves no station out of an hour', () => {
    for (const plan of races(fullGym, 60)) expect(itemsOf(plan)).toHaveLength(16);
  });

  it('keeps the legs of a long race equal in a hotel room', () => {
    for (const plan of [...races([], 30), ...races([], 45)]) {
      const legs = itemsOf(plan).filter((item) => item.standInFor === 'run');
      expect(legs).toEqual(Array(legs.length).fill(legs[0]));
    }
  });

  it('says why a novice with a treadmill does not run every leg of an hour', () => {
    const plan = planFor({
      mode: 'hyrox',
      budgetMin: 60,
      profile: athlete('novice', ['treadmill']),
    });
    expect(plan.notes.join()).toMatch(/More running would be too much/);
  });

  it('lunges in place of a missing sled', () => {
    const plans = races(
      fullGym.filter((id) => id !== 'sled'),
      45,
    );
    expect(standIns(plans, 'sled-push')).toEqual(new Set(['walking-lunge']));
  });

  it('rows in place of running, and then has no rowing station', () => {
    const plans = races(['rower'], 20);
    expect(standIns(plans, 'run')).toEqual(new Set(['row']));
    expect(plans.flatMap(itemsOf).filter((i) => i.movementId === 'row' && !i.standInFor)).toEqual(
      [],
    );
  });
});

it("gives an intermediate the Open division's wall ball in Hyrox", () => {
  const plans = plansFor(10, {
    mode: 'hyrox',
    budgetMin: 40,
    profile: athlete('intermediate', fullGym),
  });
  const balls = plans.flatMap(itemsOf).filter(({ movementId }) => movementId === 'wall-ball');
  expect(new Set(balls.map(({ loadKg }) => loadKg))).toEqual(new Set([6]));
});
