import { PROFILE_ID, type Profile } from '@workout-timer/catalog';
import { getLocales } from 'expo-localization';

/** A profile with every preference filled in. */
export type FullProfile = Profile & Required<Pick<Profile, 'weightUnit' | 'loadStandard'>>;

const [locale] = getLocales();
// A browser tells only the region.
const usesPounds = locale.measurementSystem
  ? locale.measurementSystem === 'us'
  : locale.regionCode === 'US';

/** What Skip leaves: bodyweight only. */
export const defaultProfile: FullProfile = {
  id: PROFILE_ID,
  level: 'intermediate',
  equipment: [],
  skills: [],
  defaultBudgetMin: 20,
  audioOn: true,
  hapticsOn: true,
  countInSec: 10,
  syncOn: false,
  weightUnit: usesPounds ? 'lb' : 'kg',
  loadStandard: 'men',
};
