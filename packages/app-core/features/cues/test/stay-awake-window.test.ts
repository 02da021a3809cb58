import { renderHook } from '@testing-library/react-native';
import { useStayAwake } from '../hooks/use-stay-awake';
import { pass } from './gym';

const mockPhone = { window: { staysOn: false }, tags: new Set() };
// As on Android: the tags outlive the window, only the first and the last tag change it, and with
// no window both calls throw before they touch the tags.
jest.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync(tag) {
    if (!mockPhone.window) throw new Error('The current activity is no longer available');
    if (mockPhone.tags.size === 0) mockPhone.window.staysOn = true;
    mockPhone.tags.add(tag);
  },
  async deactivateKeepAwake(tag) {
    if (!mockPhone.window) throw new Error('The current activity is no longer available');
    if (mockPhone.tags.delete(tag) && mockPhone.tags.size === 0) mockPhone.window.staysOn = false;
  },
}));

test('the screen stays on for a run that is resumed after the app was swiped away', async () => {
  jest.useFakeTimers();
  const before = renderHook(useStayAwake, { initialProps: true });
  await pass(0);
  mockPhone.window = undefined;
  before.unmount();
  await pass(0);

  mockPhone.window = { staysOn: false };
  renderHook(useStayAwake, { initialProps: true });
  await pass(0);
  expect(mockPhone.window.staysOn).toBe(true);
});
