import { Button } from '@workout-timer/app-core/components/button';
import { Notice } from '@workout-timer/app-core/components/notice';
import { Text } from '@workout-timer/app-core/components/text';
import { useCompleteOnboarding } from '@workout-timer/app-core/features/records/hooks/use-profile';
import { View } from 'react-native';
import { Screen } from '@/src/components/screen';
import { NewPhoneCard } from '@/src/features/backup/ui/new-phone-card';
import { useAthleteForm } from '@/src/features/profile/hooks/use-athlete-form';
import { KitFields } from '@/src/features/profile/ui/kit-fields';
import { ScalingFields } from '@/src/features/profile/ui/scaling-fields';

export function OnboardingScreen() {
  const { control, handleSubmit } = useAthleteForm();
  const { mutate: complete, error } = useCompleteOnboarding();
  return (
    <Screen
      title="Set up your gym"
      kind="plain"
      footer={
        <>
          {error && <Notice kind="error" message={error.message} />}
          <View className="flex-row gap-2">
            <Button
              label="Skip"
              className="flex-1"
              onPress={handleSubmit((choices) =>
                complete({ ...choices, equipment: [], skills: [] }),
              )}
            />
            <Button
              label="Save"
              variant="primary"
              className="flex-[2]"
              onPress={handleSubmit((choices) => complete(choices))}
            />
          </View>
        </>
      }
    >
      <Text variant="small" tone="muted">
        Every workout is built from what you choose here. Skip for bodyweight only. You can change
        it all later under You.
      </Text>
      <NewPhoneCard />
      <ScalingFields control={control} />
      <KitFields control={control} />
    </Screen>
  );
}
