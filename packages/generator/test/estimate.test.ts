import { benchmarks, levels, movementById } from '@workout-timer/catalog';
import { describe, expect, it } from 'vitest';
import { estimateSec, fittedModel, predictorOf, predictRounds, predictSec } from '../src/estimate';

const pace = (id) => movementById(id).secPerUnit;
const burpees = { movementId: 'burpee', amount: 10, unit: 'reps' };
const plank = { movementId: 'plank', amount: 30, unit: 'seconds' };
const forTime = (rounds, ...items) => ({ format: 'forTime', rounds, restAfterSec: 0, items });
const amrap = { format: 'amrap', durationSec: 600, restAfterSec: 90, items: [burpees, plank] };

describe('estimateSec', () => {
  it.each([
    ['novice', 1.3],
    ['intermediate', 1],
    ['advanced', 0.85],
  ])('scales work, but not holds, for a %s', (level, factor) => {
    expect(estimateSec([forTime(3, burpees, plank)], level)).toBeCloseTo(
      3 * (10 * pace('burpee') * factor + 30),
    );
  });

  it('adds up the rungs of a ladder', () => {
    expect(
      estimateSec([{ ...forTime(3, burpees), repScheme: [21, 15, 9] }], 'intermediate'),
    ).toBeCloseTo(45 * pace('burpee'));
  });

  it('counts clock time and rests, but no rest after the last block', () => {
    expect(estimateSec([amrap, amrap], 'novice')).toBe(1290);
  });

  it('still estimates a movement that has left the catalog', () => {
    expect(estimateSec([forTime(1, { ...burpees, movementId: 'tyre-flip' })], 'intermediate')).toBe(
      30,
    );
  });
});

describe('predictSec', () => {
  const thrusters = (amount, loadKg) => [
    forTime(1, { movementId: 'thruster', amount, unit: 'reps', loadKg }),
  ];
  const usualKg = movementById('thruster').loadRx.intermediate;
  const fifteenMinutes = 900 / pace('thruster');
  const correction = (blocks, standard) =>
    predictSec(blocks, 'intermediate', standard) / estimateSec(blocks, 'intermediate');

  it('equals the plain estimate for 15 minutes at the usual load', () => {
    expect(correction(thrusters(fifteenMinutes, usualKg))).toBeCloseTo(1);
    expect(correction(thrusters(fifteenMinutes, usualKg * 0.7), 'women')).toBeCloseTo(1);
  });

  it('is slower when heavier or longer, and quicker when lighter or shorter', () => {
    expect(correction(thrusters(fifteenMinutes, usualKg * 1.5))).toBeGreaterThan(1.1);
    expect(correction(thrusters(fifteenMinutes * 3, usualKg))).toBeGreaterThan(1.05);
    expect(correction(thrusters(fifteenMinutes, usualKg / 2))).toBeLessThan(0.9);
    expect(correction(thrusters(fifteenMinutes / 3, usualKg))).toBeLessThan(0.95);
  });

  it("expects the AMRAP rounds that would take the AMRAP's time", () => {
    expect(
      predictSec([forTime(predictRounds(amrap, 'novice'), burpees, plank)], 'novice'),
    ).toBeCloseTo(600, 0);
  });
});

describe('calibration', () => {
  const missOf = ({ plan, reference }, level, [low, high]) => {
    const predicted = predictorOf(fittedModel, level, 'men').score(plan.blocks, reference.measure);
    return Math.abs(predicted / Math.min(Math.max(predicted, low), high) - 1);
  };
  const withEvidence = (...kinds) =>
    benchmarks.filter(({ reference }) => kinds.includes(reference.evidence));

  it.each(withEvidence('population', 'logged'))(
    'is within 10% of what was measured for $name',
    (benchmark) => {
      for (const [level, band] of Object.entries(benchmark.reference.given)) {
        expect(missOf(benchmark, level, band), level).toBeLessThanOrEqual(0.1);
        expect(benchmark.reference.typical[level]).toBe(band[0]);
      }
    },
  );

  it('is within 10% of at least 22 of the 33 guide bands, and marks the others as modelled', () => {
    const guided = withEvidence('guide', 'modelled');
    const hits = guided.filter(
      (one) => missOf(one, 'intermediate', one.reference.given.intermediate) <= 0.1,
    );
    expect(guided).toHaveLength(33);
    expect(hits.length).toBeGreaterThanOrEqual(22);
    expect(hits).toEqual(withEvidence('guide'));
  });

  it.each(levels)('%s: is within a tenth of every referenceSec', (level) => {
    const misses = benchmarks.filter(
      ({ plan, referenceSec }) =>
        Math.abs(predictSec(plan.blocks, level) / referenceSec[level] - 1) > 0.1,
    );
    expect(misses.map(({ id }) => id)).toEqual([]);
  });
});
