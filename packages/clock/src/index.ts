export { clockFace, type ClockFace } from './clock-face';
export {
  cuesInTrackTime,
  cueTimeline,
  type Cue,
  type CueKind,
  type TrackCue,
} from './cue-timeline';
export { isBetweenBlocks, type Phase } from './phases';
export { isOver, readClock, runEndMs, type ClockReading } from './read-clock';
export { phasesOf, recordTap } from './replay';
export { scoreOfRun, type RunScore } from './score-of-run';
export { roundTimes, stationTimes } from './splits';
export { DOUBLE_TAP_MS } from './tally';
export { advanceTime, timeAfterRestart, type DeviceTime, type RunTime } from './timekeeping';
export type { ClockEvent, Run } from '@workout-timer/catalog';
export * from './track';
