import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { TabRoutes } from '@/src/lib/routes';
import { BenchmarksScreen } from '../screens/benchmarks-screen';
import { LogScreen } from '../screens/log-screen';
import { MovementsScreen } from '../screens/movements-screen';
import { TodayScreen } from '../screens/today-screen';
import { YouScreen } from '../screens/you-screen';
import { scenes } from './scene';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      {...scenes}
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
