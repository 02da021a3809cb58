import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { entitlementDocument } from '@workout-timer/app-core/features/billing/data/entitlement-document';
import { member } from '../../../test/results';
import { renderApp } from './render-app';

test('a member never sees a lock, however slowly the membership is read', async () => {
  await entitlementDocument.write(member.entitlement);
  const read = AsyncStorage.getItem.getMockImplementation();
  AsyncStorage.getItem.mockImplementation(async (key) => {
    if (key === 'entitlement') await new Promise((resolve) => setTimeout(resolve, 500));
    return read(key);
  });

  await renderApp({ profile: {} });
  expect(screen.getByRole('radio', { name: 'Hyrox' })).toBeOnTheScreen();

  // Reads share one queue, so this waits for those that the launch began.
  AsyncStorage.getItem.mockImplementation(read);
  await act(() => entitlementDocument.read());
});
