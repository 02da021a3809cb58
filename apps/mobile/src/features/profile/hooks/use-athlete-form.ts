import type { FullProfile } from '@workout-timer/app-core/features/records/data/default-profile';
import {
  useProfile,
  useUpdateProfile,
} from '@workout-timer/app-core/features/records/hooks/use-profile';
import { useEffect, useMemo } from 'react';
import { useForm } from 'react-hook-form';

export type AthleteChoices = Pick<
  FullProfile,
  'level' | 'loadStandard' | 'weightUnit' | 'equipment' | 'skills'
>;

/** A form that follows the profile, which an import or a sync may change under it. */
export function useAthleteForm() {
  const { level, loadStandard, weightUnit, equipment, skills } = useProfile();
  const values = useMemo(
    () => ({ level, loadStandard, weightUnit, equipment, skills }),
    [level, loadStandard, weightUnit, equipment, skills],
  );
  return useForm<AthleteChoices>({ values });
}

/** The same form, saving each change as it is made, as settings do. */
export function useSavingAthleteForm() {
  const { control, subscribe } = useAthleteForm();
  const { mutate, error } = useUpdateProfile();
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type, values }) => type === 'change' && mutate(values),
      }),
    [subscribe, mutate],
  );
  return { control, error };
}
