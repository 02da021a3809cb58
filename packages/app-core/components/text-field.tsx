import type { Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../lib/use-announcement';
import { useColors } from '../theme/colors';
import { Text } from './text';

type Props = TextInputProps & {
  label: string;
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
};

export function TextField({ label, hideLabel, hint, error, className, ...input }: Props) {
  const colors = useColors();
  useAnnouncement(error);
  return (
    <View className={`gap-1.5 ${className ?? ''}`}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        placeholderTextColor={colors.muted}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        // Not `text-base`, whose line height pushes typed text off centre on iOS.
        className={`rounded-xl border bg-bar px-3 py-2 font-normal text-[1rem] text-ink ${input.multiline ? 'min-h-24' : 'min-h-12'} ${error ? 'border-danger' : 'border-outline'}`}
        {...input}
      />
      {error !== undefined && (
        <Text variant="small" tone="danger" role="alert">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
