import { renderHook } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { useStayAwake } from '../hooks/use-stay-awake';
import { pass } from './gym';

const mockHeld = new Set();
// As in a browser: taking the lock is slow, and giving up one that is not held throws.
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async (tag) => {
    await new Promise((resolve) => setTimeout(resolve, 50));
    mockHeld.add(tag);
  }),
  deactivateKeepAwake: async (tag) => {
    if (!mockHeld.delete(tag)) throw new Error('The wake lock has not activated yet');
  },
}));

const comeBack = () => jest.mocked(AppState.addEventListener).mock.calls.at(-1)[1]('active');

beforeEach(() => jest.useFakeTimers());

test('the screen stays on for as long as the run, and no longer', async () => {
  const { rerender } = renderHook(useStayAwake, { initialProps: true });
  await pass(120_000);
  expect(mockHeld.size).toBe(1);
  rerender(false);
  await pass(100);
  expect(mockHeld.size).toBe(0);
});

test('a run that ends before the lock is taken does not leave it held', async () => {
  renderHook(useStayAwake, { initialProps: true }).unmount();
  await pass(100);
  expect(mockHeld.size).toBe(0);
});

test('a lock that was refused is asked for again on coming back into view', async () => {
  jest.mocked(activateKeepAwakeAsync).mockRejectedValueOnce(new Error('The page is hidden'));
  renderHook(useStayAwake, { initialProps: true });
  await pass(100);
  expect(mockHeld.size).toBe(0);
  comeBack();
  await pass(100);
  expect(mockHeld.size).toBe(1);
});
