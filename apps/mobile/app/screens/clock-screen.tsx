import { useActiveRun } from '@workout-timer/app-core/features/run/hooks/use-active-run';
import { useClockFace } from '@workout-timer/app-core/features/run/hooks/use-clock';
import { useEndQuestion } from '@workout-timer/app-core/features/run/hooks/use-end-question';
import { EndSheet } from '@workout-timer/app-core/features/run/ui/end-sheet';
import { useClockNavigation } from '@/src/features/clock/hooks/use-clock-navigation';
import { ClockView } from '@/src/features/clock/ui/clock-view';

export function ClockScreen() {
  const { checkpoint } = useActiveRun();
  const face = useClockFace();
  const question = useEndQuestion();
  useClockNavigation(face, question);

  if (!checkpoint || !face) return null;
  return (
    <>
      <ClockView plan={checkpoint.run.plan} face={face} onEnd={question.ask} />
      <EndSheet question={question} />
    </>
  );
}
