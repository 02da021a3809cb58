import { expect, test } from 'vitest';
import { clockFace, cueTimeline, readClock, roundTimes, scoreOfRun, stationTimes } from '../src';
import { amrap, at, benchmark, chipper, forTime, planOf, runOf } from './runs';

const hyrox = benchmark('hyrox-open');
const nexts = (...secs) => secs.map((sec) => ['station', sec]);
const entryOf = (run) => ({ planSnapshot: run.plan, ...scoreOfRun(run) });

test('a Hyrox shows one station and the next, and the last station finishes it', () => {
  const run = runOf(hyrox, ...nexts(...Array.from({ length: 16 }, (_, i) => (i + 1) * 300.7)));
  expect(clockFace(run, at(700))).toMatchObject({
    progress: 'Station 3 of 16',
    items: [{ movementId: 'run' }],
    next: { items: [{ movementId: 'sled-push' }] },
    undoes: 'station',
    isLastStation: false,
  });
  expect(readClock(run, at(4800))).toMatchObject({ state: 'running', round: 0, shownSec: 4800 });
  expect(clockFace(run, at(4800))).toMatchObject({ isLastStation: true });
  expect(clockFace(run, at(4900))).toMatchObject({ state: 'finished', undoes: 'finishBlock' });
  expect(cueTimeline(run).at(-1)).toEqual({ atMs: at(4811.2), kind: 'finish' });

  const { scoreTimeSec, stationsSec } = scoreOfRun(run);
  expect(stationsSec[0]).toHaveLength(16);
  expect([scoreTimeSec, stationsSec[0].reduce((sum, sec) => sum + sec)]).toEqual([4811, 4811]);
});

test('Hyrox plans and long chippers have stations; short lists and rounds do not', () => {
  const takesNext = (plan) => clockFace(runOf(plan), at(1)).taps.includes('station');
  const withStations = [
    planOf([chipper(2)], { source: 'hyrox' }),
    [chipper(6)],
    benchmark('jason'),
  ];
  const without = [benchmark('murph'), benchmark('barbara'), benchmark('the-seven'), [chipper(5)]];
  expect(withStations.filter(takesNext)).toEqual(withStations);
  expect(without.filter(takesNext)).toEqual([]);
});

test('a double tap moves on once, and Undo goes back with the reps that were counted', () => {
  const run = runOf(hyrox, ['rep', 5], ...nexts(60, 60.3), ['undo', 70], ['station', 90]);
  expect(clockFace(run, at(65))).toMatchObject({
    progress: 'Station 2 of 16',
    repsLabel: undefined,
  });
  expect(clockFace(run, at(75))).toMatchObject({ progress: 'Station 1 of 16', repsLabel: '1 rep' });
  expect(scoreOfRun(run).stationsSec).toEqual([[90]]);
});

test.each(['round', 'finishBlock'])('a %s tap finishes from any station', (type) => {
  expect(scoreOfRun(runOf(hyrox, [type, 5000]))).toStrictEqual({
    scoreTimeSec: 5000,
    durationSec: 5000,
    splitsSec: [5000],
    partial: false,
  });
  expect(scoreOfRun(runOf(hyrox, ['station', 300], [type, 5000]))).toMatchObject({
    scoreTimeSec: 5000,
    stationsSec: [[300]],
    partial: false,
  });
});

test('a station split holds no pause and no rest, and keeps its name after a skipped station', () => {
  const plan = planOf([chipper(3, { restAfterSec: 120 }), chipper(2)], { source: 'hyrox' });
  const first = [
    ['pause', 10],
    ['resume', 30],
    ['station', 80],
    ['finishBlock', 220],
  ];
  const run = runOf(plan, ...first, ...nexts(250, 410, 490));
  expect(stationTimes(entryOf(run)).map(({ item, sec }) => [item.amount, sec])).toEqual([
    [1, 60],
    [1, 70],
    [2, 80],
  ]);
});

const timesOf = (plan, ...secs) =>
  roundTimes(entryOf(runOf(plan, ...secs.map((sec) => ['round', sec]))));

test('a workout of one round has no round time, and one round of several has', () => {
  expect(timesOf(benchmark('grace'), 200).roundsSec).toEqual([]);
  expect(timesOf(benchmark('helen'), 200).roundsSec).toEqual([200]);
});

test("Barbara's and The Chief's round times leave the rests out", () => {
  expect(timesOf(benchmark('barbara'), 300, 790, 1290)).toEqual({
    roundsSec: [300, 310, 320],
    includeRests: false,
  });
  expect(timesOf(benchmark('the-chief'), 80, 170, 310).roundsSec).toEqual([80, 90, 70]);
});

test('a tap just as a rest ends leaves the rounds after it right', () => {
  expect(timesOf(benchmark('barbara'), 300.1, 480.7, 960.8).roundsSec).toEqual([300, 0, 300]);
});

test('round times say so where a rest cannot be told from the round after it', () => {
  expect(timesOf([forTime(2, { restAfterSec: 60 }), amrap(300)], 50, 100, 210)).toEqual({
    roundsSec: [50, 50, 110],
    includeRests: true,
  });
});
