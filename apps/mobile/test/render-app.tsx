import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { profileRepository } from '@workout-timer/app-core/features/records/data/profile-repository';
import { Root } from '../app/root';

beforeEach(() => AsyncStorage.clear());

/** Launches the whole app on what is in storage. Given `profile`, onboarding is already done. */
export async function renderApp({ profile = undefined } = {}) {
  if (profile) await profileRepository.create(profile);
  const app = render(<Root />);
  await screen.findAllByRole('heading', {}, { timeout: 30_000 });
  return app;
}

export async function press(name, role = 'button') {
  const target = await screen.findByRole(role, { name }, { timeout: 10_000 });
  await act(async () => fireEvent.press(target));
}
