import { act, screen } from '@testing-library/react-native';
import * as text from '@workout-timer/app-core/components/text';
import { profileRepository } from '@workout-timer/app-core/features/records/data/profile-repository';
import { checkpointDocument } from '@workout-timer/app-core/features/run/data/checkpoint-document';
import { benchmarkById } from '@workout-timer/catalog';
import { AccessibilityInfo, AppState, BackHandler } from 'react-native';
import { press, renderApp } from '@/test/render-app';

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const spoken = () => screen.getByRole('timer').props['aria-label'];
const storedTaps = async () => (await checkpointDocument.read()).run.events.map(({ type }) => type);

const appStateListeners = new Set();
const backListeners = new Set();
const listenInto = (listeners) => (_, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};
const becomes = (state) => act(async () => appStateListeners.forEach((tell) => tell(state)));

/** Cindy, an AMRAP of 20 minutes, a moment after Go. */
beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(AppState, 'addEventListener').mockImplementation(listenInto(appStateListeners));
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation(listenInto(backListeners));
  await profileRepository.create({ audioOn: false, countInSec: 5 });
  await profileRepository.edit({ todayPlan: benchmarkById('cindy').plan });
  await renderApp();
  await press('Start');
  await pass(5000);
});
afterEach(() => jest.useRealTimers());

test('a tick re-renders only the digits, as the second changes, and they can be spoken', async () => {
  const render = jest.spyOn(text, 'Text');
  await press('+1 Rep');
  render.mockClear();
  await pass(999);
  expect(render).not.toHaveBeenCalled();
  await pass(1);
  expect(render.mock.calls.map(([props]) => props.children)).toEqual(['19:59']);
  expect(spoken()).toBe('19 minutes 59 seconds left');
  render.mockRestore();
});

test('a deep sleep behind the lock screen counts, and a wall clock changed in view does not', async () => {
  jest.setSystemTime(Date.now() + 3_600_000);
  await pass(1000);
  expect(spoken()).toBe('19 minutes 59 seconds left');

  await becomes('background');
  jest.setSystemTime(Date.now() + 299_000);
  await becomes('active');
  expect(spoken()).toBe('15 minutes left');
});

test('a failed checkpoint is shown, stops nothing, and is made up for', async () => {
  const update = jest.spyOn(checkpointDocument, 'update').mockRejectedValue(new Error('Disk full'));
  await press('+1 Round');
  await pass(2000);
  expect(screen.getByText(/cannot be backed up/)).toBeOnTheScreen();
  expect(spoken()).toBe('19 minutes 58 seconds left');

  update.mockRestore();
  await pass(5000);
  expect(screen.queryByText(/cannot be backed up/)).toBeNull();
  expect(await storedTaps()).toEqual(['round']);
});

test('a screen reader is told of each change of phase and each tap, and of no tick', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  for (const name of ['+1 Round', 'Pause', 'Resume']) {
    await press(name);
    await pass(2000);
  }
  await pass(1_200_000);
  expect(announce.mock.calls.flat()).toEqual([
    'Work, 1 round + 0 reps',
    'Paused',
    'Work, 1 round + 0 reps',
    'Finished',
  ]);
});

test('the second half of a double tap on End does not close its question', async () => {
  await press('End');
  await pass(200);
  await press('Close');
  await pass(1000);
  expect(screen.getByText('End this workout?')).toBeOnTheScreen();
  await press('Close');
  await pass(1000);
  expect(screen.queryByText('End this workout?')).toBeNull();
});

test('Back only asks, and a score is taken from the moment of asking', async () => {
  await pass(3000);
  await act(async () => [...backListeners].reverse().some((listener) => listener()));
  await pass(4000);
  expect(await storedTaps()).toEqual([]);
  await press('Score what I did');
  expect((await checkpointDocument.read()).run.events).toEqual([{ type: 'end', atMs: 8000 }]);
});
