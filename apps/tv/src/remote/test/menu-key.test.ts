import { renderHook } from '@testing-library/react-native';
import { useBackKey } from '@workout-timer/app-core/features/companion/hooks/use-back-key';
import { BackHandler } from 'react-native';
import { useRemote } from '../use-remote';

test("Apple TV's Menu key is taken only while asked for, so it leads home elsewhere", () => {
  let isTaken = false;
  // Jest runs on the phone's React Native, which lacks this part of react-native-tvos.
  require('react-native').TVEventControl = {
    enableTVMenuKey: () => (isTaken = true),
    disableTVMenuKey: () => (isTaken = false),
  };
  const { rerender } = renderHook(useRemote, { initialProps: { takesMenuKey: false } });
  const seen = [true, false].map((takesMenuKey) => (rerender({ takesMenuKey }), isTaken));
  expect(seen).toEqual([true, false]);
});

test('Back goes to the latest handler, and does not close the app', () => {
  const remove = jest.fn();
  const listen = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  const onBack = jest.fn();
  const { rerender, unmount } = renderHook(useBackKey, { initialProps: () => {} });
  rerender(onBack);

  expect(listen.mock.lastCall[1]()).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);
  unmount();
  expect(remove).toHaveBeenCalled();
});
