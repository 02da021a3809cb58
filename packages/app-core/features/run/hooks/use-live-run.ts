import { isOver } from '@workout-timer/clock';
import { useActiveRun } from './use-active-run';
import { useClockFace } from './use-clock';
import { useRunStore } from './use-run-store';

/** The run to announce. A recovered one stays silent until the athlete has taken it up again. */
export function useLiveRun() {
  const { checkpoint, recovered } = useActiveRun();
  const { nowMs } = useRunStore();
  const face = useClockFace();
  const run = checkpoint && !recovered ? checkpoint.run : null;
  return { run, nowMs, isUnderWay: run !== null && face !== undefined && !isOver(face) };
}
