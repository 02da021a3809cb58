import { benchmarks, logEntrySchema, runCheckpointSchema } from '@workout-timer/catalog';
import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import {
  advanceTime,
  clockFace,
  cueTimeline,
  isOver,
  readClock,
  recordTap,
  scoreOfRun,
} from '../src';
import { amrap, chipper, emom, forTime, planOf, tabata } from './runs';

const upTo = (max, min = 1) => fc.integer({ min, max });
const fields = fc.record({ restAfterSec: fc.constantFrom(0, 1, 3, 20) });
const anyBlock = fc.oneof(
  fc.tuple(upTo(3), fields).map(([rounds, rest]) => forTime(rounds, rest)),
  fields.map((rest) => forTime(3, { repScheme: [9, 6, 3], ...rest })),
  fc.tuple(upTo(90), fields).map(([sec, rest]) => amrap(sec, rest)),
  fc
    .tuple(upTo(4), upTo(40), fc.boolean(), fields)
    .map(([rounds, intervalSec, rotate, rest]) => emom(rounds, { intervalSec, rotate, ...rest })),
  fields.map((rest) => chipper(6, rest)),
  fields.map(tabata),
);
const anyPlan = fc.oneof(
  { weight: 4, arbitrary: fc.array(anyBlock, { minLength: 1, maxLength: 4 }).map(planOf) },
  { weight: 1, arbitrary: fc.constantFrom(...benchmarks.map(({ plan }) => plan)) },
);

const counting = ['round', 'round', 'rep', 'rep', 'station', 'station', 'station', 'finishBlock'];
const common = ['pause', 'resume', 'resume', ...counting];
// Whole seconds make taps land exactly on boundaries; short gaps make double taps.
const anyGapMs = fc.oneof(
  upTo(500),
  upTo(20_000),
  upTo(30).map((sec) => sec * 1000),
);

const runsOf = (types) =>
  fc
    .tuple(
      anyPlan,
      fc.constantFrom(5, 10, 15),
      fc.array(fc.tuple(fc.constantFrom(...types), anyGapMs), { maxLength: 30, size: 'max' }),
    )
    .map(([plan, countInSec, taps]) => {
      let atMs = 0;
      const events = taps.map(([type, gapMs]) => ({ type, atMs: (atMs += gapMs) }));
      return { plan, countInSec, events };
    });
const anyRun = runsOf([...common, ...common, 'undo', 'undo', 'undo', 'end']);

const check = (...args) => fc.assert(fc.property(...args), { numRuns: 300 });
const lastTapMs = (run) => run.events.at(-1)?.atMs ?? 0;
const allOf = (run, atMs) => [
  readClock(run, atMs),
  clockFace(run, atMs),
  cueTimeline(run),
  scoreOfRun(run),
];

test('one long jump gives the same state as many short steps', () => {
  check(anyRun, upTo(3000, 200), upTo(300_000), (run, stepMs, afterMs) => {
    let stepped = { ...run, events: [] };
    let time = { atMs: 0, monotonicMs: 0, wallMs: 0 };
    const stepTo = (untilMs) => {
      while (time.atMs < untilMs) {
        const ms = Math.min(untilMs, time.atMs + stepMs);
        time = advanceTime(time, { monotonicMs: ms, wallMs: ms }, false);
        readClock(stepped, time.atMs);
      }
    };
    for (const { type, atMs } of run.events) {
      stepTo(atMs);
      stepped = recordTap(stepped, { type, atMs: time.atMs });
    }
    const endMs = lastTapMs(run) + afterMs;
    stepTo(endMs);

    // The jump is one deep sleep, which the monotonic clock never saw.
    const asleep = { atMs: 0, monotonicMs: 0, wallMs: 0 };
    const jumped = advanceTime(asleep, { monotonicMs: 0, wallMs: endMs + 10 }, true).atMs - 10;
    expect(readClock(stepped, time.atMs)).toEqual(readClock(run, jumped));
    expect(cueTimeline(stepped)).toEqual(cueTimeline(run));
  });
});

test('rebuilding from storage after any event changes nothing', () => {
  check(anyRun, ({ events, ...start }) => {
    let run = { ...start, events: [] };
    for (const event of events) {
      run = recordTap(run, event);
      const checkpoint = { entryId: 'e', run, startedAt: run.plan.createdAt, atMs: 0, wallMs: 0 };
      const stored = v.parse(runCheckpointSchema, JSON.parse(JSON.stringify(checkpoint))).run;
      expect(allOf(stored, event.atMs + 700)).toEqual(allOf(run, event.atMs + 700));
    }
  });
});

/** Watches the clock from change to change, as a screen would, and notes when the phase turns. */
function boundariesSeen(run, untilMs) {
  const seen = [];
  let before = readClock(run, 0);
  for (let atMs = 0; atMs < untilMs;) {
    const nextTapMs = run.events.find((event) => event.atMs > atMs)?.atMs ?? untilMs;
    atMs = Math.min(atMs + before.changesInMs, nextTapMs, untilMs);
    const now = readClock(run, atMs);
    const place = ({ state, phase }) =>
      [state === 'finished', phase.kind, phase.blockIndex, phase.interval].join();
    if (place(now) !== place(before)) seen.push(atMs);
    before = now;
  }
  return seen;
}

test('each boundary has exactly one cue, and nothing else has one but its 3-2-1', () => {
  // Undo is left out: it rewrites the past, and with it the boundaries that were seen.
  check(runsOf([...common, ...common, 'end']), (run) => {
    const untilMs = lastTapMs(run) + 400_000;
    const cues = cueTimeline(run).filter((cue) => cue.atMs <= untilMs);
    const changes = cues.filter((cue) => cue.kind !== 'count').map((cue) => cue.atMs);
    // A tap in the very millisecond that a block opens makes two boundaries of one moment.
    const isTapOnBoundary = (atMs, index) =>
      atMs === changes[index - 1] && run.events.some((event) => event.atMs === atMs);
    expect(changes.filter((atMs, index) => !isTapOnBoundary(atMs, index))).toEqual(
      boundariesSeen(run, untilMs),
    );
    for (const { atMs } of cues.filter((cue) => cue.kind === 'count')) {
      const { phase, trackMs } = readClock(run, atMs);
      expect([3000, 2000, 1000]).toContain(phase.endMs - trackMs);
    }
  });
});

test('Undo leaves the clock as if the tap had never been made', () => {
  const anyTap = fc.constantFrom('round', 'rep', 'station', 'finishBlock', 'end');
  check(anyRun, anyTap, anyGapMs, anyGapMs, (run, type, beforeMs, afterMs) => {
    const tapped = recordTap(run, { type, atMs: lastTapMs(run) + beforeMs });
    fc.pre(tapped !== run);
    const atMs = lastTapMs(tapped) + afterMs;
    expect(readClock(recordTap(tapped, { type: 'undo', atMs }), atMs)).toEqual(
      readClock(run, atMs),
    );
  });
});

test('the digits hold until the moment that the reading names, and then change', () => {
  check(anyRun, upTo(200_000), (run, afterMs) => {
    const atMs = lastTapMs(run) + afterMs;
    const now = readClock(run, atMs);
    const shown = (ms) => {
      const { shownSec, phase, state } = readClock(run, ms);
      return [shownSec, phase, state];
    };
    const standsStill = now.state === 'paused' || isOver(now);
    expect(now.changesInMs === Infinity).toBe(standsStill);
    if (standsStill) return;
    expect(shown(atMs + now.changesInMs - 1)).toEqual(shown(atMs));
    expect(shown(atMs + now.changesInMs)).not.toEqual(shown(atMs));
  });
});

test('any run gives a score that the log accepts', () => {
  const scoreSchema = v.pick(logEntrySchema, [
    'scoreTimeSec',
    'scoreRounds',
    'scoreReps',
    'durationSec',
    'splitsSec',
    'stationsSec',
  ]);
  check(anyRun, (run) => {
    const score = scoreOfRun(run);
    expect(v.safeParse(scoreSchema, score).issues).toBeUndefined();
    expect(score.splitsSec).toEqual([...score.splitsSec].sort((a, b) => a - b));
    expect(Math.max(0, ...score.splitsSec)).toBeLessThanOrEqual(score.durationSec);
  });
});
