import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { beepsIn } from '../../../../clock/test/track-listener';
import { createQueryClient } from '../../../lib/query-client';
import { useTestSound } from '../hooks/use-test-sound';
import { device } from './fake-audio';
import { cachedFiles, pass } from './gym';

function tapTestSound() {
  const client = createQueryClient();
  const wrapper = (props) => <QueryClientProvider client={client} {...props} />;
  const { result } = renderHook(useTestSound, { wrapper });
  act(() => result.current.play());
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  device.reset();
});

test('plays 3-2-1-go over the music, and leaves the cache empty, even of what a kill left', async () => {
  new Directory(Paths.cache, 'cues').create();
  new File(Paths.cache, 'cues', '7.wav').write('left by a kill');

  const result = tapTestSound();
  await pass(1000);
  expect(result.current.playing).toBe(true);
  await pass(3000);

  const [player] = device.players;
  expect(beepsIn(player.bytes).flatMap(({ atMs }) => player.heardAt(atMs))).toHaveLength(4);
  expect(device.modesAtPlay).toMatchObject([{ interruptionMode: 'mixWithOthers' }]);
  expect(result.current).toMatchObject({ playing: false, failed: false });
  expect(cachedFiles()).toEqual([]);
});

test('says so when it cannot be played', async () => {
  device.onCall = true;
  const result = tapTestSound();
  await pass(1000);
  expect(result.current).toMatchObject({ playing: false, failed: true });
});
