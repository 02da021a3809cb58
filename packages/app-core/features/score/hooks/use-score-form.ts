import { valibotResolver } from '@hookform/resolvers/valibot';
import type { LogEntry, WeightUnit } from '@workout-timer/catalog';
import { scoreFormSchema, scoreValuesOf, type ScoreValues } from '@workout-timer/logbook';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useProfile } from '../../records/hooks/use-profile';

export type ScoreForm = {
  /** Its `handleSubmit` gives `entry` with the typed values applied. */
  form: UseFormReturn<ScoreValues, unknown, LogEntry>;
  entry: LogEntry;
  weightUnit: WeightUnit;
};

export function useScoreForm(entry: LogEntry): ScoreForm {
  // A sync may change the profile's unit, which must not change what the typed numbers mean.
  const [weightUnit] = useState(useProfile().weightUnit);
  const form = useForm<ScoreValues, unknown, LogEntry>({
    defaultValues: scoreValuesOf(entry, weightUnit),
    resolver: (...submitted) =>
      valibotResolver(scoreFormSchema(entry, weightUnit, new Date()))(...submitted),
  });
  return { form, entry, weightUnit };
}
