import { useNavigation } from '@react-navigation/native';
import type { Feature } from '@workout-timer/app-core/features/billing/domain/gates';
import { useEntitlement } from '@workout-timer/app-core/features/billing/hooks/use-entitlement';
import { useCallback } from 'react';

/** Runs the action if its feature is free or paid for, and opens the paywall if not. */
export function useGate(): (feature: Feature | undefined, action: () => void) => void {
  const navigation = useNavigation();
  const isMember = useEntitlement().data?.active;
  return useCallback(
    (feature, action) =>
      feature === undefined || isMember ? action() : navigation.navigate('Paywall'),
    [isMember, navigation],
  );
}
