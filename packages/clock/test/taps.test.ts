import { describe, expect, test } from 'vitest';
import { clockFace, readClock, recordTap, runEndMs, scoreOfRun } from '../src';
import { amrap, at, benchmark, emom, forTime, reps, runOf } from './runs';

describe('Pause', () => {
  test.each([
    ['the count-in', -4, 4, 'countIn'],
    ['work', 30, 150, 'running'],
    ['a rest', 200, 40, 'resting'],
  ])('holds %s', (_, sec, shownSec, state) => {
    const run = runOf(benchmark('the-chief'), ['pause', sec], ['resume', sec + 500]);
    expect(readClock(run, at(sec + 499))).toMatchObject({ state: 'paused', shownSec });
    expect(readClock(run, at(sec + 500))).toMatchObject({ state, shownSec });
    expect(runEndMs(run)).toBe(at(1640));
  });

  test('is left out of the time and the splits, also when the athlete finishes during it', () => {
    const run = runOf(
      [forTime(2)],
      ['pause', 10],
      ['resume', 70],
      ['round', 80],
      ['pause', 100],
      ['round', 130],
    );
    expect(scoreOfRun(run)).toMatchObject({
      scoreTimeSec: 40,
      splitsSec: [20, 40],
      partial: false,
    });
    expect(runEndMs(run)).toBe(at(130));
  });
});

describe('a double tap', () => {
  test('on +1 Round counts once within 400 ms, and twice after that', () => {
    expect(readClock(runOf([amrap(60)], ['round', 5], ['round', 5.4]), at(6)).round).toBe(1);
    expect(readClock(runOf([amrap(60)], ['round', 5], ['round', 5.401]), at(6)).round).toBe(2);
  });

  test('on Start does not pause the count-in', () => {
    const run = recordTap(runOf([amrap(60)]), { type: 'pause', atMs: 200 });
    expect(readClock(run, 1000).state).toBe('countIn');
  });

  test('on Pause stays paused, and on Resume keeps running', () => {
    const paused = [
      ['pause', 5],
      ['resume', 5.2],
    ];
    expect(readClock(runOf([amrap(60)], ...paused), at(6)).state).toBe('paused');
    const resumed = runOf([amrap(60)], ...paused, ['resume', 9], ['pause', 9.2]);
    expect(readClock(resumed, at(10)).state).toBe('running');
  });

  test('on Finish does not finish the next block as well', () => {
    const run = runOf([forTime(3), forTime(3)], ['finishBlock', 50], ['finishBlock', 50.2]);
    expect(readClock(run, at(51))).toMatchObject({ state: 'running', blockIndex: 1 });
  });
});

describe('Undo', () => {
  test('takes back one counted tap at a time, with its split, and leaves pauses be', () => {
    const taps = [
      ['round', 5],
      ['round', 20],
      ['round', 20.1],
      ['rep', 22],
      ['pause', 23],
    ];
    const run = runOf([amrap(60)], ...taps, ['undo', 24], ['undo', 25]);
    expect(readClock(run, at(24))).toMatchObject({ round: 2, reps: 0, state: 'paused' });
    expect(scoreOfRun(run)).toMatchObject({ scoreRounds: 1, splitsSec: [5] });
  });

  test('of a rep that filled a round gives the reps back', () => {
    const run = runOf([amrap(60)], ...reps(15, 1), ['undo', 9]);
    expect(readClock(run, at(9))).toMatchObject({ round: 0, reps: 14 });
  });

  test.each(['finishBlock', 'round', 'end'])('of an ending by %s counts the time since', (tap) => {
    const run = runOf([forTime(1)], [tap, 100], ['undo', 112]);
    expect(clockFace(run, at(111)).undoes).toBe(tap === 'end' ? 'end' : 'finishBlock');
    expect(readClock(run, at(112))).toMatchObject({ state: 'running', round: 0, shownSec: 112 });
  });

  test('of a Finish is offered through its rest, and not once the next block has begun', () => {
    const run = runOf(benchmark('barbara'), ['round', 200]);
    expect(clockFace(run, at(379)).undoes).toBe('finishBlock');
    expect(clockFace(run, at(380)).undoes).toBeUndefined();
  });

  test('of a Finish with no rest after it is offered in the phase that it opened', () => {
    const run = runOf([forTime(1), emom(5)], ['round', 200]);
    expect(clockFace(run, at(201)).undoes).toBe('finishBlock');
    expect(clockFace(run, at(260)).undoes).toBeUndefined();
  });
});

describe('End', () => {
  test('stops the clock at the tap and scores what was done', () => {
    const run = runOf([amrap(600)], ['round', 50], ...reps(2, 60), ['end', 75.5], ['round', 80]);
    expect(readClock(run, at(9000))).toMatchObject({ state: 'abandoned', elapsedMs: 75_500 });
    expect(scoreOfRun(run)).toEqual({
      scoreRounds: 1,
      scoreReps: 2,
      durationSec: 75,
      splitsSec: [50],
      partial: true,
    });
  });

  test('gives a time that can be stored, however early or late it comes', () => {
    expect(scoreOfRun(runOf([forTime(1)], ['end', -3])).scoreTimeSec).toBe(1);
    expect(scoreOfRun(runOf([forTime(1)], ['end', 200_000])).scoreTimeSec).toBe(86_400);
  });
});

describe('recordTap', () => {
  test.each([
    ['round', -1],
    ['resume', 5],
    ['undo', 5],
    ['finishBlock', 5],
    ['rep', 60],
    ['end', 60],
  ])('keeps no %s at %d s, which changes nothing', (type, sec) => {
    const run = runOf([amrap(60)]);
    expect(recordTap(run, { type, atMs: at(sec) })).toBe(run);
  });

  test('reading a run of 5,000 taps looks at no tap but the last', () => {
    let looks = 0;
    const { events, ...rest } = runOf([amrap(3600)], ...reps(5000, 1));
    const watched = events.map(({ type, atMs }) => ({
      type,
      get atMs() {
        looks++;
        return atMs;
      },
    }));
    const run = { ...rest, events: watched };
    readClock(run, at(600));

    looks = 0;
    const tapped = recordTap(run, { type: 'rep', atMs: at(601) });
    expect(readClock(tapped, at(602))).toMatchObject({ round: 333, reps: 6 });
    expect(looks).toBeLessThan(5);
  });
});
