import { screen } from '@testing-library/react-native';
import { profileRepository } from '@workout-timer/app-core/features/records/data/profile-repository';
import { press, renderApp } from './render-app';

test('Save stores the choices and leads to Today', async () => {
  await renderApp();
  await press('Rower', 'checkbox');
  await press('Double-unders', 'checkbox');
  await press('Novice', 'radio');
  await press("Women's loads", 'radio');
  await press('Pounds', 'radio');
  await press('Save');

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(await profileRepository.read()).toMatchObject({
    equipment: ['rower'],
    skills: ['double-unders'],
    level: 'novice',
    loadStandard: 'women',
    weightUnit: 'lb',
  });
});

test('Skip keeps bodyweight only', async () => {
  await renderApp();
  await press('Skip');

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(await profileRepository.read()).toMatchObject({ equipment: [], skills: [] });
});
