import { useEndQuestion } from '../../run/hooks/use-end-question';
import { useBackKey } from './use-back-key';

/** The End question, which Back also opens and closes: leaving the app would silence the clock. */
export function useEndOrBack() {
  const question = useEndQuestion();
  useBackKey(question.isOpen ? question.goOn : question.ask);
  return question;
}
