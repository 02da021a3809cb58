export * from './loaded-movements';
export * from './score-form';
export { parseDay } from './typed-text';
