import { press, renderApp } from '@/test/render-app';
import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

async function openPaywall() {
  jest.useFakeTimers();
  await renderApp({ profile: {} });
  await press('Hyrox, locked', 'radio');
  await screen.findByRole('button', { name: 'Purchase' });
}

test('the paywall opens no native modal inside its modal route, and closes back to Today', async () => {
  await openPaywall();
  expect(screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible)).toEqual([]);

  await act(() => jest.advanceTimersByTimeAsync(1000));
  await press('Close');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.queryByText('Unlock everything')).toBeNull();
  expect(screen.getByRole('button', { name: 'Spin' })).toBeOnTheScreen();
});

test('the terms and the privacy policy can be read before buying', async () => {
  await openPaywall();
  await press('Terms of use');
  expect(screen.getByText(/renews at the price shown/)).toBeOnTheScreen();
  await press('Privacy policy');
  expect(screen.getByText(/receive nothing/)).toBeOnTheScreen();
});
