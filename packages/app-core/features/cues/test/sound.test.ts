import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { File } from 'expo-file-system';
import {
  amrapRun,
  benchmarkRun,
  emomRun,
  forTimeRun,
  tabataRun,
} from '../../../../clock/test/track-runs';
import { device } from './fake-audio';
import { cachedFiles, expectEveryCueHeard, freeze, pass, startCues } from './gym';

const track = () => device.players.at(-1);

beforeEach(() => {
  jest.useFakeTimers();
  device.reset();
});
afterEach(async () => {
  jest.restoreAllMocks();
  // Lets a clip end and delete its file.
  await pass(2000);
});

test("no beep stops the athlete's music: mixing is set before any playback", async () => {
  const gym = startCues(forTimeRun(5));
  await pass(6000);
  device.mode = { interruptionMode: 'doNotMix' };
  gym.tap('finishBlock');
  await pass(500);

  const mixing = {
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  };
  expect(device.modesAtPlay).toEqual([mixing, mixing, mixing]);
  expect(device.players.every(({ options }) => options.keepAudioSessionActive)).toBe(true);
});

test('every cue of a Tabata is heard once, on its beat', async () => {
  const gym = startCues(tabataRun());
  await pass(240_000);
  expectEveryCueHeard(gym);
  expect(gym.heard()).toHaveLength(64);
  expect(gym.soundFailed()).toBe(false);
});

test('cues go on behind the lock screen, where no timer runs', async () => {
  const gym = startCues(emomRun(5));
  await pass(1000);
  freeze(305_000);
  expectEveryCueHeard(gym);
  expect(gym.heard()).toHaveLength(24);
});

test('the count-in sounds while a slow disk is still taking the long track', async () => {
  const gym = startCues(emomRun(5));
  const setTimeoutAtOnce = setTimeout;
  jest
    .spyOn(global, 'setTimeout')
    .mockImplementation((then, ms = 2000) => setTimeoutAtOnce(then, ms));
  await pass(6000);
  expect(device.players).toHaveLength(1);
  await pass(60_000);
  expectEveryCueHeard(gym);
});

test('a player that is slow to start is brought onto the beat, and then left alone', async () => {
  device.latencyMs = 180;
  const gym = startCues(emomRun(2));
  await pass(126_000);
  expectEveryCueHeard(gym);
  expect(track().seeks.length).toBeLessThanOrEqual(3);
  expect(track().seeks.every(({ tolerances }) => tolerances.join() === '0,0')).toBe(true);
});

test('drift is corrected, but never during a beep', async () => {
  const gym = startCues(emomRun(1));
  await pass(61_700);
  const seeksBefore = track().seeks.length;
  track().slip(100);
  await pass(550);
  expect(track().seeks).toHaveLength(seeksBefore);
  await pass(5000);
  expect(gym.heard().slice(4)).toEqual([62_100, 63_000, 64_000, 65_000]);
});

test('Pause silences the track, and Resume finds its place in the same file', async () => {
  const gym = startCues(tabataRun());
  await pass(23_500);
  gym.tap('pause');
  expect(track().paused).toBe(true);
  await pass(60_000);
  gym.tap('resume');
  await pass(30_000);
  expectEveryCueHeard(gym);
  expect(device.players).toHaveLength(2);
});

test('End silences the track, and going on brings it back', async () => {
  const gym = startCues(tabataRun());
  await pass(10_000);
  gym.tap('end');
  await pass(5000);
  expect(track().paused).toBe(true);
  gym.tap('undo');
  await pass(30_000);
  expectEveryCueHeard(gym);
});

test('round and rep taps leave the track alone', async () => {
  const gym = startCues(amrapRun(2));
  await pass(10_000);
  const seeksBefore = track().seeks.length;
  for (const type of ['rep', 'round', 'rep', 'undo', 'round'] as const) {
    gym.tap(type);
    await pass(1000);
  }
  expect(device.players).toHaveLength(2);
  expect(track().seeks).toHaveLength(seeksBefore);
  expect(track().paused).toBe(false);
});

test("Barbara's rest sounds at the tap and counts down to the next block, with no silence played in between", async () => {
  const gym = startCues(benchmarkRun('barbara'));
  await pass(60_000);
  expect(device.players.filter(({ released }) => !released)).toEqual([]);
  gym.tap('finishBlock');
  await pass(182_000);
  expectEveryCueHeard(gym);
  expect(
    gym
      .due()
      .map(({ kind }) => kind)
      .slice(4),
  ).toEqual(['rest', 'count', 'count', 'count', 'go']);
});

test('a finish that is undone brings back the cue at the budget', async () => {
  const gym = startCues(forTimeRun(5));
  await pass(10_000);
  gym.tap('finishBlock');
  await pass(3000);
  gym.tap('undo');
  await pass(300_000);
  expect(gym.heard().slice(4)).toEqual([expect.closeTo(10_000, -2), 305_000]);
});

test('a run resumed after a kill sounds only what is still to come', async () => {
  const gym = startCues(tabataRun(), { fromMs: 100_500 });
  await pass(40_000);
  expectEveryCueHeard(gym);
});

test('the same plan started again gets its count-in again', async () => {
  const gym = startCues(tabataRun());
  await pass(10_000);
  gym.startOver();
  await pass(6000);
  expect(gym.heard().filter((atMs) => atMs > 0)).toEqual([2000, 3000, 4000, 5000]);
});

test('playback recovers from unplugged headphones', async () => {
  const gym = startCues(emomRun(1));
  await pass(20_000);
  track().pause();
  await pass(50_000);
  expectEveryCueHeard(gym);
});

test('a phone call says that sound is off, and it comes back on the beat afterwards', async () => {
  const gym = startCues(emomRun(2));
  await pass(50_000);
  device.onCall = true;
  track().pause();
  await pass(30_000);
  expect(gym.soundFailed()).toBe(true);

  device.onCall = false;
  await pass(50_000);
  expect(gym.soundFailed()).toBe(false);
  expect(gym.heard().slice(4)).toEqual([122_000, 123_000, 124_000, 125_000]);
});

test('a player that the system resumes where it stopped is moved on, even with no timer running', async () => {
  const gym = startCues(emomRun(1));
  await pass(20_000);
  track().pause();
  freeze(20_000);
  track().play();
  track().emit({});
  freeze(30_000);
  expectEveryCueHeard(gym);
});

test('a player that breaks is replaced', async () => {
  const gym = startCues(emomRun(1));
  await pass(20_000);
  track().emit({ error: 'AudioTrack write failed' });
  await pass(50_000);
  expectEveryCueHeard(gym);
  expect(gym.soundFailed()).toBe(false);
});

test.each([
  ['the audio mode is refused', setAudioModeAsync],
  ['no player can be made', createAudioPlayer],
  ['the disk is full', undefined],
])('when %s, sound is reported off and every beat still comes', async (_, call) => {
  const failing = jest.mocked(call) ?? jest.spyOn(File.prototype, 'open');
  const working = failing.getMockImplementation();
  failing.mockImplementation(() => {
    throw new Error('refused');
  });
  const gym = startCues(tabataRun());
  await pass(40_000);
  failing.mockImplementation(working);

  expect(gym.soundFailed()).toBe(true);
  expect(device.modesAtPlay).toEqual([]);
  expect(gym.beats).toEqual(gym.due());
  expect(cachedFiles()).toEqual([]);
});

test('the sound switch works in mid-run', async () => {
  const gym = startCues(tabataRun(), { audioOn: false });
  await pass(10_000);
  expect(device.players).toEqual([]);
  gym.change({ audioOn: true });
  await pass(20_000);
  gym.change({ audioOn: false });
  await pass(20_000);
  expect(gym.heard()).toEqual([22_000, 23_000, 24_000, 25_000]);
});

test.each([151, 10_000])('a run discarded after %i ms leaves no player and no file', async (ms) => {
  const gym = startCues(emomRun(3));
  await pass(ms);
  gym.change({ run: null });
  await pass(1000);
  expect(device.players.map(({ released }) => released)).toEqual([true, true]);
  expect(cachedFiles()).toEqual([]);
});

test('the finish rings out in full before its player is let go', async () => {
  startCues(emomRun(1));
  await pass(66_400);
  expect(track().paused).toBe(false);
  await pass(500);
  expect(track().released).toBe(true);
  expect(cachedFiles()).toEqual([]);
});
