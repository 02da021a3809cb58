export * from './apply-to-log';
export * from './merge-profile';
export { compareContent, mergeRecord, nextStamp, type Stamped } from './merge-record';
