import { expect, test } from 'vitest';
import { cuesInTrackTime, cueTimeline } from '../src';
import { amrap, at, benchmark, emom, forTime, planOf, runOf, tabata } from './runs';

const written = (cues) => cues.map(({ atMs, kind }) => `${(atMs - at(0)) / 1000} ${kind}`);
const changes = (run) => written(cueTimeline(run).filter(({ kind }) => kind !== 'count'));

test('an EMOM has an even 3-2-1 and one cue at each rollover', () => {
  expect(written(cueTimeline(runOf([emom(2)]))).join(', ')).toBe(
    '-3 count, -2 count, -1 count, 0 go, 57 count, 58 count, 59 count, 60 interval, ' +
      '117 count, 118 count, 119 count, 120 finish',
  );
});

test('a Tabata calls each rest and each interval, and no rest after the last', () => {
  const cues = changes(runOf([tabata()]));
  expect(cues.slice(0, 3)).toEqual(['0 go', '20 rest', '30 interval']);
  expect(cues.slice(-2)).toEqual(['210 interval', '230 finish']);
  expect(cues).toHaveLength(16);
});

test("a block's end never sounds like an interval, with a rest or without", () => {
  const run = runOf([emom(2, { restAfterSec: 30 }), emom(1), emom(1, { restAfterSec: 60 })]);
  expect(changes(run)).toEqual([
    '0 go',
    '60 interval',
    '120 rest',
    '150 go',
    '210 go',
    '270 finish',
  ]);
});

test('no count lands on the cue before it in a very short rest', () => {
  const cues = written(cueTimeline(runOf([amrap(60, { restAfterSec: 2 }), amrap(60)])));
  expect(cues.slice(7, 10)).toEqual(['60 rest', '61 count', '62 go']);
});

test('a pause holds back the cues after it, and moves none in track time', () => {
  const paused = runOf([emom(2)], ['pause', 58.5]);
  expect(written(cueTimeline(paused)).at(-1)).toBe('58 count');
  const resumed = runOf([emom(2)], ['pause', 58.5], ['resume', 100]);
  expect(changes(resumed)).toEqual(['0 go', '101.5 interval', '161.5 finish']);
  expect(cuesInTrackTime(paused)).toEqual(cuesInTrackTime(resumed));
});

test('cues are known up to an unfinished For Time block, whose end is the tap', () => {
  expect(changes(runOf(benchmark('barbara')))).toEqual(['0 go']);
  const run = runOf(benchmark('barbara'), ['round', 200]);
  expect(written(cueTimeline(run)).slice(3, 6)).toEqual(['0 go', '200 rest', '377 count']);
  expect(cuesInTrackTime(run).filter((cue) => cue.byTap)).toEqual([
    { trackMs: at(200), kind: 'rest', byTap: true },
  ]);
});

test('a generated For Time plan sounds its budget, unless it is finished first', () => {
  const plan = planOf([forTime(5)], { budgetMin: 10 });
  expect(changes(runOf(plan))).toEqual(['0 go', '600 budget']);
  expect(changes(runOf(plan, ['finishBlock', 700]))).toEqual(['0 go', '600 budget', '700 finish']);
  expect(changes(runOf(plan, ['finishBlock', 600]))).toEqual(['0 go', '600 finish']);
  expect(changes(runOf(planOf([amrap(630)], { budgetMin: 10 })))).toEqual(['0 go', '630 finish']);
});

test('End silences the rest', () => {
  expect(changes(runOf([emom(5)], ['end', 70]))).toEqual(['0 go', '60 interval']);
});
