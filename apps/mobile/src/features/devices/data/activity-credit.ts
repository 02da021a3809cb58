import type { ActivityCredit } from '../domain/activity-credit';

/** Only Android has Health Connect. */
export const activityCredit: ActivityCredit | undefined = undefined;
