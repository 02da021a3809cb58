import type { RunCheckpoint } from '@workout-timer/catalog';
import { advanceTime, timeAfterRestart, type DeviceTime } from '@workout-timer/clock';
import { AppState, type AppStateStatus } from 'react-native';

const deviceTime = (): DeviceTime => ({ monotonicMs: performance.now(), wallMs: Date.now() });

export const isHidden = (status: AppStateStatus): boolean =>
  status === 'background' || status === 'inactive';

/** A run's time on this device, from zero or onward from a checkpoint. */
export function startStopwatch(from?: RunCheckpoint) {
  let time = from ? timeAfterRestart(from, deviceTime()) : { ...deviceTime(), atMs: 0 };
  let hidden = isHidden(AppState.currentState);

  function read() {
    time = advanceTime(time, deviceTime(), hidden);
    return { atMs: Math.floor(time.atMs), wallMs: time.wallMs };
  }

  return {
    read,
    setHidden(isNowHidden: boolean) {
      // The stretch that just ended is counted by the rule that held during it.
      read();
      hidden = isNowHidden;
    },
  };
}
