import { getGrantedPermissions, initialize, insertRecords } from 'react-native-health-connect';
import { resultOf } from '../../../../../../test/results';
import { activityCredit } from '../data/activity-credit.android';

const entry = resultOf('fran', '2027-01-05', { durationSec: 300, device: 'watch' });

beforeEach(() => {
  insertRecords.mockClear();
  initialize.mockResolvedValue(true);
});

test('with consent a watch workout is written under its own id, so a repeat adds nothing', async () => {
  getGrantedPermissions.mockResolvedValue([{ accessType: 'write', recordType: 'ExerciseSession' }]);
  await activityCredit.credit(entry);
  expect(insertRecords.mock.calls[0][0]).toMatchObject([
    {
      title: 'Fran',
      startTime: '2027-01-05T11:55:00.000Z',
      endTime: '2027-01-05T12:00:00.000Z',
      metadata: { clientRecordId: entry.id },
    },
  ]);
});

test('nothing is written without consent, or without Health Connect', async () => {
  getGrantedPermissions.mockResolvedValue([]);
  await activityCredit.credit(entry);
  initialize.mockRejectedValue(new Error('Service not available'));
  await activityCredit.credit(entry);
  expect(insertRecords).not.toHaveBeenCalled();
});

test('a request that Android refuses without asking says where to allow it', async () => {
  getGrantedPermissions.mockResolvedValue([]);
  await expect(activityCredit.changeConsent()).rejects.toThrow("Health Connect's app permissions");
});
