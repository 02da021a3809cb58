export * from './apply-to-log';
export * from './merge-profile';
export { mergeRecord, nextStamp, type Stamped } from './merge-record';
