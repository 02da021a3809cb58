import type { ScoreValues } from '@workout-timer/logbook';
import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from '../../../components/text';
import { TextField } from '../../../components/text-field';
import type { ScoreForm } from '../hooks/use-score-form';

type Props = ComponentProps<typeof TextField> & {
  form: ScoreForm['form'];
  name: Exclude<keyof ScoreValues, 'rx' | 'partial' | 'loads'> | `loads.${number}`;
};

/** A text field of the score form, with its error under it. */
export function ScoreInput({ form, name, ...input }: Props) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...input}
    />
  );
}

/** A number-pad field with its children beside it, as the keys that the pad lacks. */
export function ScoreInputWithKeys({ children, ...input }: Props) {
  return (
    <View className="gap-1.5">
      <Text variant="label">{input.label}</Text>
      <View className="flex-row flex-wrap items-start gap-2">
        <ScoreInput inputMode="numeric" hideLabel className="min-w-[7.5rem] flex-1" {...input} />
        {children}
      </View>
    </View>
  );
}
