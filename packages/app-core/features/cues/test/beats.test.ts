import { impactAsync, notificationAsync } from 'expo-haptics';
import { forTimeRun, tabataRun } from '../../../../clock/test/track-runs';
import { buzz } from '../data/haptics';
import { freeze, pass, startCues } from './gym';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

let felt;

beforeEach(() => {
  jest.useFakeTimers();
  felt = [];
  const feel = async (pulse) => void felt.push({ pulse, wallMs: Date.now() });
  jest.mocked(impactAsync).mockImplementation(feel);
  jest.mocked(notificationAsync).mockImplementation(feel);
});

const startSilently = (run, options = {}) => startCues(run, { audioOn: false, ...options });

test('every cue is one beat, felt at its time, through taps and a pause', async () => {
  const startedAt = Date.now();
  const gym = startSilently(tabataRun());
  await pass(5000);
  gym.tap('rep');
  await pass(18_400);
  gym.tap('pause');
  await pass(7000);
  gym.tap('resume');
  await pass(240_000);

  expect(gym.beats).toHaveLength(64);
  expect(gym.beats).toEqual(gym.due());
  expect(felt.map(({ wallMs }) => wallMs - startedAt)).toEqual(
    expect.arrayContaining(gym.due().map(({ atMs }) => atMs)),
  );
});

test('each kind feels different, and none is a weak impact', async () => {
  const patterns = [];
  for (const kind of ['count', 'go', 'interval', 'rest', 'finish', 'budget'] as const) {
    felt = [];
    buzz(kind);
    await pass(2000);
    patterns.push(felt.map(({ pulse }) => pulse).join());
  }
  expect(new Set(patterns).size).toBe(6);
  for (const pattern of patterns) expect(pattern).toMatch(/^((heavy|success|error),?)+$/);
});

test('a Finish tap is a beat at once', async () => {
  const gym = startSilently(forTimeRun(5));
  await pass(30_000);
  gym.tap('finishBlock');
  expect(gym.beats.at(-1)).toEqual({ atMs: 30_000, kind: 'finish' });
});

test('beats missed while hidden are dropped, not replayed in a burst', async () => {
  const gym = startSilently(tabataRun());
  await pass(10_000);
  freeze(60_000);
  await pass(12_500);
  expect(gym.beats.slice(4)).toEqual([{ atMs: 82_000, kind: 'count' }]);
});

test('the next run beats from its own start', async () => {
  const gym = startSilently(tabataRun());
  await pass(30_000);
  gym.change({ run: null });
  gym.startOver();
  await pass(5000);
  expect(gym.beats.slice(8)).toEqual(gym.beats.slice(0, 4));
});

test('with haptics off, the flash still gets its beats', async () => {
  const gym = startSilently(tabataRun(), { hapticsOn: false });
  await pass(6000);
  expect(felt).toEqual([]);
  expect(gym.beats).toHaveLength(4);
});

test('a device with no motor, such as a TV, loses no beat', async () => {
  jest.mocked(impactAsync).mockRejectedValue(new Error('Haptics is not available'));
  jest.mocked(notificationAsync).mockRejectedValue(new Error('Haptics is not available'));
  const gym = startSilently(tabataRun());
  await pass(40_000);
  expect(gym.beats).toHaveLength(12);
  expect(gym.beats).toEqual(gym.due());
});
