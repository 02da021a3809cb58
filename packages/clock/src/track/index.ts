export { renderTrack } from './render';
export { cueSoundMs } from './sounds';
export type { WavPart } from './wav';
