import * as views from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { palettes } from '@workout-timer/app-core/theme/colors';
import { recordTap } from '@workout-timer/clock';
import { benchmarkRun, forTimeRun } from '@workout-timer/clock/test/track-runs';
import { runInNewContext } from 'node:vm';
import { liveStatusOf } from '../domain/live-status';
import '../ui/clock-activity';
import { system } from './fake-widgets';

const START = Date.UTC(2027, 0, 6, 7);

/** Runs the layout as the widget extension does: from its text, with only @expo/ui in scope. */
function layoutAt(run, atMs, isStale = false) {
  const jsx = (type, props) => ({ type, ...props });
  const viewNames = Object.fromEntries(Object.keys(views).map((name) => [name, name]));
  const layout = runInNewContext(`(${system.layout})`, {
    ...viewNames,
    ...modifiers,
    _jsx: jsx,
    _jsxs: jsx,
  });
  const props = { status: liveStatusOf(run, atMs, START + atMs), colors: palettes.dark };
  return layout(JSON.parse(JSON.stringify(props)), { isStale });
}

/** Its words, and its self-counting views with their times in seconds from Start. */
function read(node) {
  if (!node || typeof node === 'string') return node ?? [];
  const { type, timerInterval, countsDown, children } = node;
  if (!timerInterval) return [children].flat().flatMap(read);
  const [from, to] = [timerInterval.lower, timerInterval.upper].map(
    (date) => (date - START) / 1000,
  );
  return [`${type} ${countsDown ? 'down' : 'up'} ${from}-${to}`];
}

test('the banner counts the whole workout, the phase and the progress by itself', () => {
  expect(read(layoutAt(benchmarkRun('the-chief'), 190_000).banner)).toEqual([
    'The Chief',
    'Text down 5-1145',
    'Rest · Block 1 of 5',
    'Text down 185-245',
    'ProgressView up 5-1145',
  ]);
});

test('once the phase is stale, only what is still true remains', () => {
  expect(read(layoutAt(benchmarkRun('the-chief'), 190_000, true).banner)).toEqual([
    'The Chief',
    'Text down 5-1145',
    'Under way',
    'ProgressView up 5-1145',
  ]);
});

test('the watch and the Dynamic Island get the clock too', () => {
  const { bannerSmall, compactTrailing } = layoutAt(forTimeRun(10), 60_000);
  expect(read(bannerSmall)).toEqual(['Text up 5-86405', 'Work · Round 1 of 3']);
  expect(read(compactTrailing)).toEqual(['Text up 5-86405']);
});

test('nothing counts during a pause', () => {
  const paused = recordTap(benchmarkRun('the-chief'), { type: 'pause', atMs: 190_000 });
  expect(read(layoutAt(paused, 200_000).banner)).toEqual([
    'The Chief',
    '0:55',
    'Paused · Block 1 of 5',
  ]);
});
