export * from './loaded-movements';
export * from './score-form';
export { parseCount, parseDay, parseTime } from './typed-text';
