import { planTitle } from '@workout-timer/catalog';
import { subSeconds } from 'date-fns/subSeconds';
import {
  ExerciseType,
  getGrantedPermissions,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  requestPermission,
} from 'react-native-health-connect';
import type { ActivityCredit } from '../domain/activity-credit';

const permission = { accessType: 'write', recordType: 'ExerciseSession' } as const;

const isInstalled = () => initialize().catch(() => false);

async function isAllowed() {
  if (!(await isInstalled())) return false;
  return (await getGrantedPermissions()).some(
    ({ accessType, recordType }) =>
      accessType === permission.accessType && recordType === permission.recordType,
  );
}

export const activityCredit: ActivityCredit | undefined = {
  isAllowed,

  async changeConsent() {
    if (!(await isInstalled())) throw new Error('Install or update Health Connect first.');
    if (await isAllowed()) return openHealthConnectSettings();
    await requestPermission([permission]);
    // After two refusals Android no longer asks, and the switch would seem dead.
    if (!(await isAllowed()))
      throw new Error("Not allowed. You can allow it in Health Connect's app permissions.");
  },

  async credit({ id, planSnapshot, completedAt, durationSec }) {
    if (!durationSec || !(await isAllowed())) return;
    await insertRecords([
      {
        recordType: 'ExerciseSession',
        exerciseType: ExerciseType.HIGH_INTENSITY_INTERVAL_TRAINING,
        title: planTitle(planSnapshot),
        startTime: subSeconds(completedAt, durationSec).toISOString(),
        endTime: new Date(completedAt).toISOString(),
        metadata: { clientRecordId: id },
      },
    ]);
  },
};
