import { act, fireEvent, screen } from '@testing-library/react-native';
import { device } from '@workout-timer/app-core/features/cues/test/fake-audio';
import { parse } from 'csv-parse/sync';
import { File } from 'expo-file-system';
import { impactAsync } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { press, renderApp } from './render-app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

const pass = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

async function exported(name) {
  await press(name);
  await pass(1);
  return new File(shareAsync.mock.lastCall[0]).text();
}

test('set up, spin, run, score, relaunch and export', async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 10) });
  let spins = 0;
  jest.spyOn(Math, 'random').mockImplementation(() => (++spins * 0.618) % 1);

  const app = await renderApp();
  await press('Dumbbells', 'checkbox');
  await press('Save');
  for (let tries = 0; tries < 50 && !screen.queryByText('AMRAP 20 min'); tries++) {
    await press('Spin');
    await pass(0.1);
  }

  await press('Start');
  await pass(11);
  expect(device.modesAtPlay[0]).toMatchObject({ interruptionMode: 'mixWithOthers' });
  expect(impactAsync).toHaveBeenCalledTimes(3);
  for (let round = 0; round < 2; round++) {
    await pass(500);
    await press('+1 Round');
  }
  await press('+1 Rep');
  await pass(205);

  fireEvent.changeText(await screen.findByLabelText('Notes'), 'Felt good');
  await press('Save');
  await press('Done');
  app.unmount();

  await renderApp();
  await press('Log', 'tab');
  expect(await screen.findByText('2 rounds + 1 rep')).toBeOnTheScreen();

  await press('You', 'tab');
  expect(parse(await exported('Export CSV'), { bom: true, columns: true })).toMatchObject([
    { date: '2027-01-06', score: '2 rounds + 1 rep', rx: 'true', notes: 'Felt good' },
  ]);
  expect(JSON.parse(await exported('Export JSON')).log).toMatchObject([
    { scoreRounds: 2, scoreReps: 1, durationSec: 1200, device: 'phone' },
  ]);
});
