import { Paywall } from '@/src/features/billing/ui/paywall';
import type { ScreenProps } from '@/src/lib/routes';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  return <Paywall onClosed={() => navigation.goBack()} />;
}
