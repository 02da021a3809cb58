import type { ScoreValues } from '@workout-timer/logbook';
import { useEffect } from 'react';
import { attempt } from '../../../lib/attempt';
import { scoreDraft } from '../data/score-draft';
import type { ScoreForm } from './use-score-form';

const changedFrom = (prefilled: Record<string, unknown>, values: ScoreValues) =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => String(value) !== String(prefilled[name])),
  );

/**
 * Stores each keystroke, and puts them back after a reload or a kill. The draft is a spare copy: if
 * storage fails, the form still holds the text and Save says why.
 */
export function useKeptTyping({ form, entry, weightUnit }: ScoreForm) {
  const entryId = entry.id;

  useEffect(() => {
    void attempt(async () => {
      const draft = await scoreDraft.read();
      if (draft?.entryId !== entryId || draft.weightUnit !== weightUnit) return;
      form.reset({ ...form.getValues(), ...draft.typed }, { keepDefaultValues: true });
    });

    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        const typed = changedFrom(form.formState.defaultValues ?? {}, values);
        void attempt(() => scoreDraft.write({ entryId, weightUnit, typed }));
      },
    });
  }, [form, entryId, weightUnit]);
}
