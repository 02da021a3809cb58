export * from './backup';
export * from './merge';
export * from './stats';
export * from './forms';
export { finish, inSlices, type Job } from './slices';
