import { describe, expect, test } from 'vitest';
import { clockFace, readClock, runEndMs, scoreOfRun } from '../src';
import { amrap, at, benchmark, emom, forTime, reps, runOf, tabata } from './runs';

const amounts = (items) => items.map((item) => item.amount);
const movements = (items) => items.map((item) => item.movementId);

test('the count-in counts down, and is no part of the time', () => {
  const run = runOf([amrap(60)]);
  expect(readClock(run, 0)).toMatchObject({ state: 'countIn', shownSec: 10, elapsedMs: 0 });
  expect(readClock(run, 9999)).toMatchObject({ state: 'countIn', shownSec: 1, changesInMs: 1 });
  expect(readClock(run, 10_000)).toMatchObject({ state: 'running', shownSec: 60, elapsedMs: 0 });
  expect(readClock({ ...run, countInSec: 0 }, 0).state).toBe('running');
});

describe('For Time', () => {
  test('counts up until the athlete ends it', () => {
    const run = runOf([forTime(3)]);
    expect(readClock(run, at(7200.9))).toMatchObject({ state: 'running', shownSec: 7200 });
    expect(runEndMs(run)).toBeUndefined();
  });

  test("shows each rung of a ladder, and the last round's tap finishes it", () => {
    const run = runOf(benchmark('fran'), ['round', 100], ['round', 190], ['round', 270.9]);
    const first = clockFace(run, at(1));
    expect([first.progress, amounts(first.items), amounts(first.next.items)]).toEqual([
      'Round 1 of 3',
      [21, 21],
      [15, 15],
    ]);
    const last = clockFace(run, at(200));
    expect([amounts(last.items), last.next, last.isLastRound]).toEqual([[9, 9], undefined, true]);
    expect(readClock(run, at(999))).toMatchObject({ state: 'finished', round: 3, shownSec: 270 });
    expect(scoreOfRun(run)).toEqual({
      scoreTimeSec: 270,
      durationSec: 270,
      splitsSec: [100, 190, 270],
      partial: false,
    });
  });

  test('Finish ends it with rounds untapped, and invents no split', () => {
    const run = runOf([forTime(5)], ['round', 60], ['finishBlock', 300]);
    expect(readClock(run, at(300))).toMatchObject({ state: 'finished', round: 5 });
    expect(scoreOfRun(run)).toMatchObject({ scoreTimeSec: 300, splitsSec: [60], partial: false });
  });

  test('reps keep the place in a round and never finish it', () => {
    const run = runOf([forTime(2)], ...reps(20, 1), ['round', 30]);
    expect(clockFace(run, at(20))).toMatchObject({
      progress: 'Round 1 of 2',
      repsLabel: '20 reps',
    });
    expect(readClock(run, at(30))).toMatchObject({ round: 1, reps: 0 });
  });
});

describe('AMRAP', () => {
  test('counts down and ends by itself', () => {
    const run = runOf([amrap(600)], ['round', 50], ['round', 110], ...reps(4, 590));
    expect(readClock(run, at(599.5))).toMatchObject({ state: 'running', shownSec: 1 });
    expect(clockFace(run, at(599.5)).progress).toBe('2 rounds + 4 reps');
    expect(readClock(run, at(5000))).toMatchObject({ state: 'finished', elapsedMs: 600_000 });
    expect(scoreOfRun(run)).toMatchObject({ scoreRounds: 2, scoreReps: 4, splitsSec: [50, 110] });
  });

  test('surplus reps carry into rounds', () => {
    const run = runOf([amrap(600)], ...reps(33, 1));
    expect(scoreOfRun(run)).toMatchObject({ scoreRounds: 2, scoreReps: 3 });
  });

  test('a round contains the reps tapped during it', () => {
    const run = runOf([amrap(600)], ...reps(6, 1), ['round', 40]);
    expect(scoreOfRun(run)).toMatchObject({ scoreRounds: 1, scoreReps: 0 });
  });
});

describe('EMOM', () => {
  test('rotates through its stations, showing the next', () => {
    const run = runOf([emom(4, { rotate: true })]);
    const second = clockFace(run, at(60));
    expect([second.progress, movements(second.items), movements(second.next.items)]).toEqual([
      'Interval 2 of 4',
      ['air-squat'],
      ['push-up'],
    ]);
    expect(readClock(run, at(60))).toMatchObject({ round: 1, shownSec: 60 });
    expect(clockFace(run, at(239)).next).toBeUndefined();
  });

  test('Chelsea has all three movements in each of 30 minutes', () => {
    const run = runOf(benchmark('chelsea'));
    expect(amounts(clockFace(run, at(1000)).items)).toEqual([5, 10, 15]);
    expect(scoreOfRun(run)).toMatchObject({ scoreRounds: 30, durationSec: 1800, partial: false });
  });

  test('ended early, it scores the intervals completed', () => {
    const run = runOf([emom(10, { intervalSec: 90 })], ['round', 5], ['end', 359]);
    expect(scoreOfRun(run)).toMatchObject({ scoreRounds: 3, partial: true });
  });
});

test('a Tabata alternates 20 and 10 seconds, ends on work, and scores all its reps', () => {
  const run = runOf([tabata()], ...reps(18, 21), ...reps(2, 225));
  expect(readClock(run, at(19))).toMatchObject({ state: 'running', round: 0, shownSec: 1 });
  expect(readClock(run, at(20))).toMatchObject({ state: 'resting', round: 1, shownSec: 10 });
  expect(clockFace(run, at(210))).toMatchObject({
    progress: 'Interval 8 of 8',
    repsLabel: '18 reps',
  });
  expect(readClock(run, at(230))).toMatchObject({ state: 'finished', round: 8 });
  expect(scoreOfRun(run)).toMatchObject({ scoreRounds: 0, scoreReps: 20, durationSec: 230 });
  expect(runEndMs(runOf([tabata({ durationSec: 240 })]))).toBe(at(230));
});

test.each(['lynne', 'nicole'])('%s keeps reps from round to round and scores them alone', (id) => {
  const run = runOf(benchmark(id), ...reps(25, 1), ['round', 60], ...reps(12, 70), [
    'finishBlock',
    99,
  ]);
  expect(clockFace(run, at(80)).repsLabel).toBe('37 reps');
  expect(scoreOfRun(run)).toMatchObject({ scoreRounds: 0, scoreReps: 37, partial: false });
});

describe('several blocks', () => {
  test('The Chief runs 19:00: five blocks and four rests', () => {
    const run = runOf(benchmark('the-chief'));
    for (let block = 0; block < 5; block++) {
      expect(readClock(run, at(block * 240))).toMatchObject({
        state: 'running',
        blockIndex: block,
        shownSec: 180,
      });
      expect(readClock(run, at(block * 240 + 180)).state).toBe(block < 4 ? 'resting' : 'finished');
    }
    expect(runEndMs(run)).toBe(at(1140));
  });

  test("The Chief restarts each block, takes a block's last reps in its rest, and sums them", () => {
    const run = runOf(
      benchmark('the-chief'),
      ['round', 50],
      ['round', 182],
      ...reps(10, 185),
      ...reps(10, 300),
    );
    expect(readClock(run, at(240))).toMatchObject({ round: 0, reps: 0 });
    expect(scoreOfRun(run)).toMatchObject({ scoreRounds: 3, scoreReps: 2, splitsSec: [50, 180] });
  });

  test("Barbara's rests run by themselves and count in her time", () => {
    const finishes = [200, 600, 1000, 1400, 1800].map((sec) => ['round', sec]);
    const run = runOf(benchmark('barbara'), ...finishes);
    expect(readClock(run, at(201))).toMatchObject({ state: 'resting', shownSec: 179 });
    expect(readClock(run, at(380))).toMatchObject({
      state: 'running',
      blockIndex: 1,
      shownSec: 380,
    });
    expect(scoreOfRun(run)).toMatchObject({ scoreTimeSec: 1800, partial: false });
  });

  test('a mixed plan shows what comes next, skips a zero rest and sums its rounds and reps', () => {
    const blocks = [
      forTime(2, { restAfterSec: 30 }),
      emom(2),
      amrap(60),
      tabata({ restAfterSec: 99 }),
    ];
    const run = runOf(
      blocks,
      ['finishBlock', 100],
      ['round', 260],
      ...reps(3, 270),
      ...reps(20, 320),
    );
    expect(clockFace(run, at(50)).next).toBeUndefined();
    expect(clockFace(run, at(110))).toMatchObject({ upNext: 'Up next: EMOM 2 min', taps: [] });
    expect(clockFace(run, at(249)).next).toEqual({ block: blocks[2] });
    expect(clockFace(run, at(250))).toMatchObject({ state: 'running', blockLabel: 'Block 3 of 4' });
    expect(scoreOfRun(run)).toMatchObject({ scoreRounds: 5, scoreReps: 23, durationSec: 540 });
  });
});

test("the rest after a block is named as next only in the block's last round or interval", () => {
  const tabatas = runOf([tabata({ restAfterSec: 60 }), tabata()]);
  expect(clockFace(tabatas, at(5)).next).toBeUndefined();
  expect(clockFace(tabatas, at(25)).next).toBeUndefined();
  expect(clockFace(tabatas, at(215)).next).toEqual({ restSec: 60 });

  const rounds = runOf([forTime(2, { restAfterSec: 60 }), tabata()], ['round', 50]);
  expect(clockFace(rounds, at(5)).next).toBeUndefined();
  expect(clockFace(rounds, at(55)).next).toEqual({ restSec: 60 });
});

test('the rest after a For Time block shows how long that block took', () => {
  const run = runOf(benchmark('barbara'), ['round', 300], ['round', 790.5]);
  expect(clockFace(run, at(310)).progress).toBe('Done in 5:00');
  expect(clockFace(run, at(500)).progress).toBe('For time');
  expect(clockFace(run, at(800)).progress).toBe('Done in 5:10');
});
