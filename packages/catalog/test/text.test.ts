import { describe, expect, it } from 'vitest';
import {
  benchmarkById,
  blockClockSec,
  boardOf,
  describeItem,
  describePlan,
  formatDuration,
  formatScore,
  itemsOfRound,
  planForAthlete,
  repsPerRound,
  scoreKindOf,
} from '../src';

const lb = { weightUnit: 'lb' };
const planOf = (id) => benchmarkById(id).plan;
const linesOf = (plan, options = lb) => {
  const { sections, notes } = boardOf(plan, options);
  return [
    ...sections.flatMap(({ heading, lines, restText }) => [
      heading,
      ...lines.map(({ text }) => text),
      ...(restText ? [restText] : []),
    ]),
    ...notes,
  ];
};
const burpees = { movementId: 'burpee', amount: 8, unit: 'reps' };
const plank = { movementId: 'plank', amount: 45, unit: 'seconds' };
const emom = {
  format: 'emom',
  rounds: 12,
  intervalSec: 60,
  rotate: true,
  restAfterSec: 120,
  items: [burpees, plank],
};
const tabata = { format: 'tabata', restAfterSec: 60, items: [burpees] };

describe('whiteboard text', () => {
  it.each([
    [{ movementId: 'thruster', amount: 12, unit: 'reps', loadKg: 43.09 }, '12 Thrusters · 95 lb'],
    [plank, '0:45 Plank'],
    [{ movementId: 'rope-climb', amount: 1, unit: 'reps' }, '1 Rope climb'],
    [{ movementId: 'air-bike', amount: 15, unit: 'calories' }, '15 cal Air bike'],
    [
      { movementId: 'devil-press', amount: 6, unit: 'reps', loadKg: 15.88 },
      '6 Devil presses · 2 × 35 lb',
    ],
    [
      { movementId: 'walking-lunge', amount: 20, unit: 'reps', standInFor: 'sled-push' },
      '20 Walking lunges · in place of sled push',
    ],
    [{ movementId: 'tyre-flip', amount: 5, unit: 'reps', loadKg: 100 }, '5 Tyre flip · 220 lb'],
  ])('writes %j', (item, text) => {
    expect(describeItem(item, lb)).toBe(text);
  });

  it('shows both published loads in either unit', () => {
    expect(linesOf(planOf('fran'))).toEqual([
      '21-15-9 for time',
      'Thrusters · 95/65 lb',
      'Pull-ups',
    ]);
    expect(linesOf(planOf('fran'), { weightUnit: 'kg' })).toContain('Thrusters · 43/29 kg');
    expect(linesOf(planOf('hyrox-open'))).toContain('100 Wall balls · 14/10 lb · 3/2.7 m');
  });

  it("keeps only the athlete's own load, height and vest once started", () => {
    const started = (id) => planForAthlete(planOf(id), { level: 'novice', loadStandard: 'women' });
    expect(linesOf(started('karen'))).toContain('150 Wall balls · 14 lb · 9 ft');
    expect(linesOf(started('murph'))).toContain('Wear a 14 lb vest if you have one.');
    expect(describePlan(started('grace'), lb)).toBe('Grace: For time: 30 Clean and jerks 95 lb');
  });

  it('writes identical blocks once', () => {
    expect(linesOf(planOf('the-chief')).slice(0, 5)).toEqual([
      '5 × AMRAP 3 min',
      '3 Power cleans · 135/95 lb',
      '6 Push-ups',
      '9 Air squats',
      'Rest 1:00 between',
    ]);
    expect(boardOf(planOf('barbara'), lb).sections).toMatchObject([
      { heading: '5 rounds for time', restText: 'Rest 3:00 between' },
    ]);
  });

  it('numbers EMOM stations and shows no rest after the last block', () => {
    expect(linesOf({ format: 'multiBlock', blocks: [emom, tabata] })).toEqual([
      'EMOM 12 min',
      'Min 1: 8 Burpees',
      'Min 2: 0:45 Plank',
      'Rest 2:00',
      'Tabata 8 × 20/10 s',
      '8 Burpees',
    ]);
  });

  it('shows whether longer intervals take turns or hold every movement', () => {
    const linesFor = (rotate) =>
      linesOf({ format: 'emom', blocks: [{ ...emom, intervalSec: 120, rounds: 6, rotate }] });
    expect(linesFor(true).slice(1)).toEqual(['Interval 1: 8 Burpees', 'Interval 2: 0:45 Plank']);
    expect(linesFor(false)).toEqual(['Every 2:00 for 12 min', '8 Burpees', '0:45 Plank']);
  });

  it('puts a plan on one line', () => {
    expect(describePlan(planOf('fran'), lb)).toBe(
      'Fran: 21-15-9 for time: Thruster 95 lb, Pull-up',
    );
  });

  it('formats durations', () => {
    expect([0, 59.6, 270, 3723].map(formatDuration)).toEqual(['0:00', '1:00', '4:30', '1:02:03']);
  });
});

describe('blocks', () => {
  it('follow a ladder down and stations in turn', () => {
    const [fran] = planOf('fran').blocks;
    expect([0, 1, 2].map((round) => repsPerRound(fran, round))).toEqual([42, 30, 18]);
    expect([0, 1, 2].map((round) => itemsOfRound(emom, round))).toEqual([
      [burpees],
      [plank],
      [burpees],
    ]);
  });

  it('end a Tabata with its last work interval and leave For Time open', () => {
    expect([tabata, emom, planOf('fran').blocks[0]].map(blockClockSec)).toEqual([
      230,
      720,
      undefined,
    ]);
  });
});

describe('scores', () => {
  it.each([
    ['barbara', { scoreTimeSec: 2270 }, '37:50'],
    ['the-chief', { scoreRounds: 20, scoreReps: 1 }, '20 rounds + 1 rep'],
    ['chelsea', { scoreRounds: 22 }, '22 intervals'],
    ['lynne', { scoreRounds: 0, scoreReps: 96 }, '96 reps'],
  ])('read naturally for %s', (id, score, text) => {
    expect(formatScore({ planSnapshot: planOf(id), ...score })).toBe(text);
  });

  it('add up rounds and reps over mixed blocks', () => {
    expect(scoreKindOf({ blocks: [emom, tabata] })).toBe('roundsReps');
  });
});

it('says on one line that the stations of an EMOM take turns', () => {
  expect(describePlan({ blocks: [emom] }, lb)).toBe(
    'EMOM 12 min, alternating: 8 Burpees, 0:45 Plank',
  );
});
