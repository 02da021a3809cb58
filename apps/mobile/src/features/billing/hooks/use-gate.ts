import { useNavigation } from '@react-navigation/native';
import type { Feature } from '@workout-timer/app-core/features/billing/domain/gates';
import { useUnlocks } from '@workout-timer/app-core/features/billing/hooks/use-entitlement';

/** Runs the action if its feature is free or paid for, and opens the paywall if not. */
export function useGate(): (feature: Feature | undefined, action: () => void) => void {
  const navigation = useNavigation();
  const isUnlocked = useUnlocks();
  return (feature, action) => (isUnlocked(feature) ? action() : navigation.navigate('Paywall'));
}
