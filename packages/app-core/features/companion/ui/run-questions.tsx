// These take the whole screen. On Apple TV, Menu would close a sheet that must be answered.
import { Button } from '../../../components/button';
import { Text } from '../../../components/text';
import { useRunStore } from '../../run/hooks/use-run-store';
import type { EndQuestion } from '../../run/hooks/use-end-question';
import { DiscardButton } from './discard-button';
import { firstFocus } from './first-focus';

const Title = ({ children }: { children: string }) => (
  <Text variant="strong" role="heading" className="px-4 text-center">
    {children}
  </Text>
);

export function EndChoices({ question }: { question: EndQuestion }) {
  return (
    <>
      <Title>End this workout?</Title>
      <Button variant="primary" label="Keep going" onPress={question.goOn} {...firstFocus} />
      {question.elapsedMs > 0 && <Button label="Score what I did" onPress={question.score} />}
      <DiscardButton onDiscard={question.discard} />
    </>
  );
}

export function RecoveredChoices() {
  const { resume, endRecovered } = useRunStore();
  return (
    <>
      <Title>Unfinished workout</Title>
      <Button variant="primary" label="Resume workout" onPress={resume} {...firstFocus} />
      <Button label="Score it" onPress={endRecovered} />
    </>
  );
}
