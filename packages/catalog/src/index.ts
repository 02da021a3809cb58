export * from './movements/types';
export * from './records';
