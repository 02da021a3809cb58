import { Platform } from 'react-native';
import type { PersonalCloud } from '../domain/personal-cloud';
import { icloudFolder } from './icloud-folder';
import { appleTvStore, iPhoneStore } from './mailbox';

export const personalCloud: PersonalCloud = {
  store: Platform.isTV ? appleTvStore : iPhoneStore(icloudFolder),
  description: 'Through your iCloud, to your other iPhones and Apple TV.',
};
