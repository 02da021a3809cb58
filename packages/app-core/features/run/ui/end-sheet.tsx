import { formatDuration } from '@workout-timer/catalog';
import { Button } from '../../../components/button';
import { Sheet } from '../../../components/sheet';
import { Text } from '../../../components/text';
import type { EndQuestion } from '../hooks/use-end-question';

export function EndSheet({ question }: { question: EndQuestion }) {
  const { isOpen, elapsedMs, score, discard, goOn, dismiss } = question;
  const hasBegun = elapsedMs > 0;
  return (
    <Sheet title="End this workout?" visible={isOpen} onClose={dismiss}>
      <Text tone="muted">
        {hasBegun
          ? `You tapped End at ${formatDuration(Math.floor(elapsedMs / 1000))}. A score is taken from that moment.`
          : 'It has not begun, so there is nothing to score.'}
      </Text>
      <Button variant="danger" label="Discard workout" onPress={discard} />
      {hasBegun && <Button label="Score what I did" className="min-h-16" onPress={score} />}
      <Button variant="primary" label="Keep going" className="min-h-16" onPress={goOn} />
    </Sheet>
  );
}
