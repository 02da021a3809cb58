import { Screen } from '@/src/components/screen';

export function PaywallScreen() {
  return (
    <Screen title="Paywall">
      {null}
    </Screen>
  );
}
