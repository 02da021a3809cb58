import { render, screen, waitFor } from '@testing-library/react-native';
import { disk } from '@workout-timer/app-core/features/records/test/disk';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Root } from '../app/root';
import { holdSplash } from '../src/lib/splash';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

beforeEach(async () => {
  hide.mockClear();
  await disk.reset();
});
afterEach(() => jest.useRealTimers());

const splashGoes = () => waitFor(() => expect(hide).toHaveBeenCalled(), { timeout: 30_000 });

test('the splash stays until there is a first screen', async () => {
  render(<Root />);
  expect(hide).not.toHaveBeenCalled();
  await splashGoes();
  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
});

test('it gives way to the message that storage could not be opened', async () => {
  disk.failToRead('profile');
  render(<Root />);
  await splashGoes();
  expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();
});

test('it does not hide a launch that never gets that far', () => {
  jest.useFakeTimers();
  holdSplash();
  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hide).not.toHaveBeenCalled();
  jest.advanceTimersByTime(3000);
  expect(hide).toHaveBeenCalled();
});
