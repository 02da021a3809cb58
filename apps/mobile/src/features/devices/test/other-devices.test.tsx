import { QueryClientProvider } from '@tanstack/react-query';
import { render, waitFor } from '@testing-library/react-native';
import { createQueryClient } from '@workout-timer/app-core/lib/query-client';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { getGrantedPermissions, insertRecords } from 'react-native-health-connect';
import { resultOf } from '../../../../../../test/results';
import { OtherDevices } from '../ui/other-devices';

// The library's own JavaScript runs, over what its Java does.
jest.mock('react-native-wear-connectivity', () => {
  require('react-native').NativeModules.WearConnectivity = { sendMessage: jest.fn() };
  return jest.requireActual('react-native-wear-connectivity');
});

const launch = () =>
  render(
    <QueryClientProvider client={createQueryClient()}>
      <OtherDevices />
    </QueryClientProvider>,
  );

async function sendFromWatch(day) {
  const value = resultOf('fran', day, { durationSec: 300, device: 'watch' });
  const text = JSON.stringify({ id: day, ask: 'push', record: { kind: 'entry', value } });
  DeviceEventEmitter.emit('message', { event: 'message', text });
  await waitFor(() =>
    expect(NativeModules.WearConnectivity.sendMessage.mock.lastCall[0]).toEqual({
      event: 'message',
      text: expect.stringContaining(`"replyTo":"${day}"`),
    }),
  );
}

const expectAttempts = (...days) =>
  waitFor(() =>
    expect(insertRecords.mock.calls.map(([[{ endTime }]]) => endTime.slice(0, 10))).toEqual(days),
  );

if (Platform.OS === 'android') {
  test('a credit that fails is made at the next launch, and one without consent never', async () => {
    const { unmount } = launch();
    await sendFromWatch('2027-01-03');
    await waitFor(() => expect(getGrantedPermissions).toHaveBeenCalled());

    getGrantedPermissions.mockResolvedValue([
      { accessType: 'write', recordType: 'ExerciseSession' },
    ]);
    insertRecords.mockRejectedValueOnce(new Error('Rate limited'));
    await sendFromWatch('2027-01-04');
    await expectAttempts('2027-01-04');

    unmount();
    launch();
    await expectAttempts('2027-01-04', '2027-01-04');
    await sendFromWatch('2027-01-05');
    await expectAttempts('2027-01-04', '2027-01-04', '2027-01-05');
  });
} else {
  test('an iPhone never loads the Wear OS library', () => {
    launch().unmount();
    expect(NativeModules.WearConnectivity).toBeUndefined();
  });
}
