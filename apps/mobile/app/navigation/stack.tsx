import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import type { StackRoutes } from '@/src/lib/routes';
import { BenchmarkScreen } from '../screens/benchmark-screen';
import { ClockScreen } from '../screens/clock-screen';
import { EditEntryScreen } from '../screens/edit-entry-screen';
import { EntryScreen } from '../screens/entry-screen';
import { KitScreen } from '../screens/kit-screen';
import { MovementScreen } from '../screens/movement-screen';
import { OnboardingScreen } from '../screens/onboarding-screen';
import { PaywallScreen } from '../screens/paywall-screen';
import { SavedPlansScreen } from '../screens/saved-plans-screen';
import { ScoreScreen } from '../screens/score-screen';
import { ShareCardScreen } from '../screens/share-card-screen';
import { scenes } from './scene';
import { Tabs } from './tabs';

const { Navigator, Screen } = createNativeStackNavigator<StackRoutes>();

// In a browser, an opaque screen would discard the layout of those under it. A Scene hides them.
const presentation = Platform.OS === 'web' ? 'transparentModal' : 'card';

export function Stack({ onboarded }: { onboarded: boolean }) {
  return (
    <Navigator screenOptions={{ headerShown: false, presentation }} {...scenes}>
      {onboarded ? (
        <>
          <Screen name="Tabs" component={Tabs} />
          <Screen
            name="Clock"
            component={ClockScreen}
            options={{ gestureEnabled: false, animation: 'none' }}
          />
          <Screen name="Score" component={ScoreScreen} options={{ gestureEnabled: false }} />
          <Screen name="Entry" component={EntryScreen} />
          <Screen name="EditEntry" component={EditEntryScreen} />
          <Screen name="ShareCard" component={ShareCardScreen} />
          <Screen name="Benchmark" component={BenchmarkScreen} />
          <Screen name="Movement" component={MovementScreen} />
          <Screen name="SavedPlans" component={SavedPlansScreen} />
          <Screen name="Kit" component={KitScreen} />
          <Screen
            name="Paywall"
            component={PaywallScreen}
            options={{ presentation: 'transparentModal', animation: 'none' }}
          />
        </>
      ) : (
        <Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Navigator>
  );
}
