import { benchmarkById, benchmarks } from '@workout-timer/catalog';
import { describe, expect, it } from 'vitest';
import { planOutlook, predictRounds, predictSec } from '../src';
import { planFor, sweepRequest } from './support/requests';

const level = 'intermediate';
const helen = benchmarkById('helen').plan;
const cindy = benchmarkById('cindy').plan;
const helenSec = predictSec(helen.blocks, level);

const results = (count, pace, changes = {}) =>
  Array.from({ length: count }, (_, day) => ({
    planSnapshot: helen,
    scoreTimeSec: Math.round(helenSec * pace),
    completedAt: new Date(Date.UTC(2026, 0, 1 + day)).toISOString(),
    deleted: false,
    ...changes,
  }));
const paceFrom = (history) => planOutlook(helen, { level, history }).estimateSec / helenSec;

it('puts a range round the estimate of any plan that the athlete ends', () => {
  for (let index = 0; index < 672; index++) {
    const plan = planFor(sweepRequest(index));
    const { estimateSec, range, blocks } = planOutlook(plan, plan);
    expect(estimateSec).toBe(plan.estMin * 60);
    expect(blocks).toHaveLength(plan.blocks.length);
    expect(Boolean(range)).toBe(plan.blocks.some((block) => block.format === 'forTime'));
    if (!range) continue;
    expect(range.lowSec).toBeLessThanOrEqual(estimateSec);
    expect(range.highSec).toBeGreaterThanOrEqual(estimateSec);
    expect(range.highSec / range.lowSec).toBeLessThan(2);
  }
});

it('gives each kind of block its own figure', () => {
  const first = (id) => planOutlook(benchmarkById(id).plan, { level }).blocks[0];
  expect(first('cindy')).toEqual({
    kind: 'rounds',
    rounds: Math.round(predictRounds(cindy.blocks[0], level)),
  });
  expect(first('helen').kind).toBe('roundTime');
  expect(Math.abs(first('helen').sec - helenSec / 3)).toBeLessThanOrEqual(2.5);
  expect(first('fran').kind).toBe('time');
  expect(first('chelsea').kind).toBe('work');
});

it('has finite figures for every benchmark', () => {
  for (const { plan } of benchmarks) {
    expect(JSON.stringify(planOutlook(plan, { level: 'novice' }))).not.toContain('null');
  }
});

describe("the athlete's own pace", () => {
  it('starts at five usable results', () => {
    const unusable = [
      ...results(3, 1.3, { partial: true }),
      ...results(3, 1.3, { deleted: true }),
      ...results(3, 0.05),
    ];
    const history = [...unusable, ...results(4, 1.3)];
    expect(planOutlook(helen, { level, history }).ownPace).toBe(false);
    expect(planOutlook(helen, { level, history: results(5, 1.3) }).ownPace).toBe(true);
  });

  it('is pulled toward the prediction, and bounded', () => {
    expect(paceFrom(results(5, 1.3))).toBeGreaterThan(1.15);
    expect(paceFrom(results(5, 1.3))).toBeLessThan(1.25);
    expect(paceFrom(results(10, 2.4))).toBeCloseTo(1.5);
  });

  it('follows the newest results in any order', () => {
    const history = [...results(1000, 1.4).slice(0, 990), ...results(1000, 0.8).slice(990)];
    expect(paceFrom(history)).toBeLessThan(0.9);
    expect(paceFrom([...history].reverse())).toBe(paceFrom(history));
    expect(paceFrom([...history.slice(500), ...history.slice(0, 500)])).toBe(paceFrom(history));
  });

  it("is the same from an export's log, which lists deleted entries last", () => {
    const live = [...results(1000, 1.4).slice(0, 990), ...results(1000, 0.8).slice(990)].reverse();
    const deleted = results(1001, 1, { deleted: true }).slice(-1);
    expect(paceFrom([...live, ...deleted])).toBe(paceFrom(live));
  });

  it('learns from AMRAPs', () => {
    const scoreRounds = Math.round(predictRounds(cindy.blocks[0], level) * 0.7);
    const amraps = results(6, 1, { planSnapshot: cindy, scoreTimeSec: undefined, scoreRounds });
    expect(paceFrom(amraps)).toBeGreaterThan(1.2);
  });

  it("moves a generated plan's range and not its estimate", () => {
    const plan = planFor({ mode: 'hyrox' });
    const usual = planOutlook(plan, { level });
    const slower = planOutlook(plan, { level, history: results(10, 1.4) });
    expect(slower.estimateSec).toBe(usual.estimateSec);
    expect(slower.range.lowSec).toBeGreaterThan(usual.range.lowSec);
  });
});

it("gives a benchmark's likely score in its own measure, at the athlete's pace", () => {
  const history = results(10, 1.3);
  for (const { plan, reference } of benchmarks) {
    const usual = planOutlook(plan, { level }).score;
    const slower = planOutlook(plan, { level, history }).score;
    expect(usual.measure).toBe(plan.format === 'emom' ? 'intervals' : reference.measure);
    expect(slower.value > usual.value).toBe(reference.measure === 'sec');
    expect(slower.value).not.toBe(usual.value);
  }
  const generated = planFor(sweepRequest(0));
  expect(planOutlook(generated, generated).score).toBeUndefined();
});

it('expects no more intervals of Chelsea than she has', () => {
  const athlete = { level: 'advanced', history: results(10, 0.45) };
  expect(planOutlook(benchmarkById('chelsea').plan, athlete).score).toEqual({
    measure: 'intervals',
    value: 30,
  });
});
