import { AppProviders } from '@workout-timer/app-core/components/app-providers';
import { StatusBar } from 'expo-status-bar';
import { Navigation } from './navigation/navigation';

export function Root() {
  return (
    <AppProviders>
      <StatusBar style="auto" />
      <Navigation />
    </AppProviders>
  );
}
