import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = Record<'Today' | 'Benchmarks' | 'Log' | 'Movements' | 'You', undefined>;

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Clock: undefined;
  Score: undefined;
  Entry: { entryId: string };
  EditEntry: { entryId: string };
  ShareCard: { entryId: string };
  Benchmark: { benchmarkId: string };
  Movement: { movementId: string };
  SavedPlans: undefined;
  Kit: undefined;
  Paywall: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

// Types every `useNavigation()`, in the way React Navigation asks for.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
