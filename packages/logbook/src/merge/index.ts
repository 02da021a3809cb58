export * from './apply-to-log';
export { editProfile, mergeProfile, type ProfileChanges, type ProfilePart } from './merge-profile';
export { compareContent, mergeRecord, nextStamp, type Stamped } from './merge-record';
