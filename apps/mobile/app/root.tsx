import { AppProviders } from '@workout-timer/app-core/components/app-providers';
import { Button } from '@workout-timer/app-core/components/button';
import { EmptyState } from '@workout-timer/app-core/components/empty-state';
import {
  useEntitlement,
  useEntitlementChecks,
} from '@workout-timer/app-core/features/billing/hooks/use-entitlement';
import { useIsOnboarded } from '@workout-timer/app-core/features/records/hooks/use-profile';
import { StatusBar } from 'expo-status-bar';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { View } from 'react-native';
import { RunHost } from '@/src/features/clock/ui/run-host';
import { OtherDevices } from '@/src/features/devices/ui/other-devices';
import { HingeProvider } from '@/src/features/posture/hooks/use-posture';
import { useSplashUntil } from '@/src/lib/splash';
import { Navigation } from './navigation/navigation';
import { Stack } from './navigation/stack';

export function Root() {
  return (
    <AppProviders>
      <StatusBar style="auto" />
      <HingeProvider>
        <App />
      </HingeProvider>
    </AppProviders>
  );
}

function App() {
  const { data: isOnboarded, error, refetch } = useIsOnboarded();
  const entitlement = useEntitlement();
  useEntitlementChecks();
  useSplashUntil(!entitlement.isLoading && (isOnboarded !== undefined || error !== null));

  // Otherwise a member's first quick tap could meet the paywall.
  if (entitlement.isLoading) return null;

  if (isOnboarded === undefined) {
    return (
      error && (
        <View className="flex-1 justify-center">
          <EmptyState icon={HardDrive} title="Your data could not be opened" hint={error.message}>
            <Button label="Try again" onPress={() => void refetch()} />
          </EmptyState>
        </View>
      )
    );
  }

  return (
    <Navigation>
      {isOnboarded && <OtherDevices />}
      <RunHost>
        <Stack onboarded={isOnboarded} />
      </RunHost>
    </Navigation>
  );
}
