import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { movementById, movements } from '@workout-timer/catalog';
import { useReducedMotion } from 'react-native-reanimated';
import { clipFiles } from '@/assets/clips';
import { MovementClip } from '../ui/movement-clip';
import { players } from './fake-video';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

function showClip({ status = 'readyToPlay', reduceMotion = false } = {}) {
  jest.mocked(useReducedMotion).mockReturnValue(reduceMotion);
  render(<MovementClip movement={movementById('thruster')} />);
  const player = players.at(-1);
  act(() => player.becomes(status));
  return player;
}

test("the clip loops in silence and never stops the athlete's music", () => {
  expect(showClip().plays).toEqual([{ audioMixingMode: 'mixWithOthers', muted: true, loop: true }]);
});

test('it can be paused', () => {
  const player = showClip();
  fireEvent.press(screen.getByRole('button', { name: 'Pause demo' }));
  expect(player.playing).toBe(false);
});

test('with reduced motion it waits to be played', () => {
  const player = showClip({ reduceMotion: true });
  expect(player.plays).toEqual([]);
  fireEvent.press(screen.getByRole('button', { name: 'Play demo' }));
  expect(player.playing).toBe(true);
});

test('a clip that cannot be played says so', () => {
  showClip({ status: 'error' });
  expect(screen.getByText(/The demo could not be played/)).toBeOnTheScreen();
});

test("every movement's clip is bundled", () => {
  expect(Object.keys(clipFiles).sort()).toEqual(movements.map(({ clip }) => clip).sort());
});
