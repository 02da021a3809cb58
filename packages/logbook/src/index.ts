export * from './backup';
export * from './merge';
export * from './stats';
export * from './forms';
