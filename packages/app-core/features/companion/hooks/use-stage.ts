import { isOver } from '@workout-timer/clock';
import { useActiveRun } from '../../run/hooks/use-active-run';
import { useClockFace } from '../../run/hooks/use-clock';

/** Which of their screens the TV and the watch show. It follows from the run alone. */
export function useStage() {
  const { loaded, checkpoint, recovered } = useActiveRun();
  const face = useClockFace();
  if (!loaded) return { name: 'loading' } as const;
  if (!checkpoint || !face) return { name: 'board' } as const;
  if (isOver(face)) return { name: 'score', checkpoint } as const;
  return recovered
    ? ({ name: 'recovered' } as const)
    : ({ name: 'clock', checkpoint, face } as const);
}
