import { Screen } from '@/src/components/screen';

export function OnboardingScreen() {
  return (
    <Screen title="Onboarding">
      {null}
    </Screen>
  );
}
