import type { NavigationState } from '@react-navigation/native';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';

const FrontKey = createContext<string | undefined>(undefined);

/** The paywall is a sheet over the screen that opened it, which stays in sight. */
const frontKeyOf = ({ routes, index }: NavigationState) =>
  routes[routes[index]?.name === 'Paywall' ? index - 1 : index]?.key;

type SceneProps = { route: { key: string }; children: ReactNode };

/**
 * Takes a covered screen out of a browser's sight, keyboard order and layout work. Unlike
 * `display: none` it keeps the finished layout, so coming back to the screen costs little. Unlike
 * `visibility: hidden` it holds back `onLayout`, so a tab that was never opened does not load Skia.
 */
function Scene({ route, children }: SceneProps) {
  const isInFront = use(FrontKey) === route.key;
  return (
    <View className={isInFront ? 'flex-1' : 'flex-1 web:[content-visibility:hidden]'}>
      {children}
    </View>
  );
}

/** Navigator props that make each of its screens a Scene. */
export const scenes = {
  layout: ({ state, children }: { state: NavigationState; children: ReactNode }) => (
    <FrontKey value={frontKeyOf(state)}>{children}</FrontKey>
  ),
  screenLayout: ({ route, children }: SceneProps) => <Scene route={route}>{children}</Scene>,
};
