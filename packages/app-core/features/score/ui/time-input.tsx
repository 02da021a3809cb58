import { useRef } from 'react';
import { Button } from '../../../components/button';
import type { ScoreForm } from '../hooks/use-score-form';
import { ScoreInputWithKeys } from './score-input';

/** A phone's number pad has no colon, so the field brings its own key. */
export function TimeInput({ form }: Pick<ScoreForm, 'form'>) {
  const caret = useRef<number>(undefined);

  function typeColon() {
    const text = form.getValues('time');
    const at = caret.current ?? text.length;
    form.setValue('time', `${text.slice(0, at)}:${text.slice(at)}`, {
      shouldDirty: true,
      shouldValidate: form.getFieldState('time').invalid,
    });
    form.setFocus('time');
  }

  return (
    <ScoreInputWithKeys
      form={form}
      name="time"
      label="Time"
      placeholder="min:sec"
      onSelectionChange={({ nativeEvent }) => (caret.current = nativeEvent.selection.end)}
    >
      <Button label=":" aria-label="Colon" className="w-14" onPress={typeColon} />
    </ScoreInputWithKeys>
  );
}
