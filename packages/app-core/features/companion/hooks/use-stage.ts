import { isOver } from '@workout-timer/clock';
import { useActiveRun } from '../../run/hooks/use-active-run';
import { useClockFace } from '../../run/hooks/use-clock';

/** Which of their three screens the TV and the watch show. It follows from the run alone. */
export function useStage() {
  const { loaded, checkpoint } = useActiveRun();
  const face = useClockFace();
  if (!loaded) return { name: 'loading' } as const;
  if (!checkpoint || !face) return { name: 'board' } as const;
  return { name: isOver(face) ? 'score' : 'clock', checkpoint, face } as const;
}
