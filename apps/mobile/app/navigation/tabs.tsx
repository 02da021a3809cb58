import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useIsLater } from '@workout-timer/app-core/components/deferred';
import type { ReactNode } from 'react';
import type { TabRoutes } from '@/src/lib/routes';
import { BenchmarksScreen } from '../screens/benchmarks-screen';
import { LogScreen } from '../screens/log-screen';
import { MovementsScreen } from '../screens/movements-screen';
import { TodayScreen } from '../screens/today-screen';
import { YouScreen } from '../screens/you-screen';
import { scenes } from './scene';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabRoutes>();

/** Builds a tab in the background, between taps, so that opening it only has to show it. */
function BuiltAhead({ children }: { children: ReactNode }) {
  const isLater = useIsLater();
  return (useIsFocused() || isLater) && children;
}

const screenLayout: typeof scenes.screenLayout = ({ route, children }) =>
  scenes.screenLayout({ route, children: <BuiltAhead>{children}</BuiltAhead> });

export function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, lazy: false }}
      layout={scenes.layout}
      screenLayout={screenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Benchmarks" component={BenchmarksScreen} />
      <Tab.Screen name="Log" component={LogScreen} />
      <Tab.Screen name="Movements" component={MovementsScreen} />
      <Tab.Screen name="You" component={YouScreen} />
    </Tab.Navigator>
  );
}
