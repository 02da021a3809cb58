import { formatDuration, planTitle, type RunCheckpoint } from '@workout-timer/catalog';
import { isOver, readClock } from '@workout-timer/clock';
import { useState } from 'react';
import { Button } from '../../../components/button';
import { Sheet } from '../../../components/sheet';
import { Text } from '../../../components/text';
import { useActiveRun } from '../hooks/use-active-run';
import { useClockFace } from '../hooks/use-clock';
import { useRunStore } from '../hooks/use-run-store';

/** Offers a run that was found in storage. It must be answered, so that no result is forgotten. */
export function ResumeSheet({ onOpenClock }: { onOpenClock: () => void }) {
  const { checkpoint, recovered } = useActiveRun();
  const face = useClockFace();
  const hasEnded = face !== undefined && isOver(face);
  return (
    <Sheet title={hasEnded ? 'Workout not scored yet' : 'Unfinished workout'} visible={recovered}>
      {checkpoint && (
        <Choices checkpoint={checkpoint} hasEnded={hasEnded} onOpenClock={onOpenClock} />
      )}
    </Sheet>
  );
}

type Props = { checkpoint: RunCheckpoint; hasEnded: boolean; onOpenClock: () => void };

function Choices({ checkpoint: { run, atMs }, hasEnded, onOpenClock }: Props) {
  const { resume, endRecovered, clear } = useRunStore();
  const [isDiscarding, setDiscarding] = useState(false);
  const title = planTitle(run.plan);
  const { elapsedMs } = readClock(run, atMs);
  const thenOpen = (action: () => void) => () => {
    action();
    onOpenClock();
  };

  if (isDiscarding) {
    return (
      <>
        <Text tone="muted">{title} will not be logged. This cannot be undone.</Text>
        <Button variant="danger" label="Yes, discard it" onPress={() => void clear()} />
        <Button label="Keep it" onPress={() => setDiscarding(false)} />
      </>
    );
  }
  return (
    <>
      <Text tone="muted">
        {hasEnded
          ? `${title} is over, and its result is waiting to be saved.`
          : `${title} stood at ${formatDuration(Math.floor(elapsedMs / 1000))} when the app closed. Resume with the time since then counted, or score it as it stood.`}
      </Text>
      {!hasEnded && <Button variant="primary" label="Resume workout" onPress={thenOpen(resume)} />}
      {(hasEnded || elapsedMs > 0) && (
        <Button
          variant={hasEnded ? 'primary' : 'secondary'}
          label="Score it"
          onPress={thenOpen(endRecovered)}
        />
      )}
      <Button variant="danger" label="Discard workout" onPress={() => setDiscarding(true)} />
    </>
  );
}
