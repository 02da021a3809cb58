import { Button } from '../../../components/button';
import type { ScoreForm } from '../hooks/use-score-form';
import { ScoreInputWithKeys } from './score-input';

/** A phone's number pad has no colon, so the field brings its own key. */
export function TimeInput({ form }: Pick<ScoreForm, 'form'>) {
  function typeColon() {
    form.setValue('time', `${form.getValues('time')}:`, { shouldDirty: true });
    form.setFocus('time');
  }
  return (
    <ScoreInputWithKeys form={form} name="time" label="Time" placeholder="min:sec">
      <Button label=":" aria-label="Colon" className="w-14" onPress={typeColon} />
    </ScoreInputWithKeys>
  );
}
