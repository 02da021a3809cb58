import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** For a navigator's `screenLayout`. */
export const asScene = ({ children }: { children: ReactElement }) => <Scene>{children}</Scene>;

/**
 * Takes a covered screen out of a browser's sight, keyboard order and layout work. Unlike
 * `display: none` it keeps the finished layout, so coming back to the screen costs little.
 */
function Scene({ children }: { children: ReactElement }) {
  const { key } = useRoute();
  // The paywall is a sheet over the screen that opened it.
  const isInFront = useNavigationState(
    ({ routes, index }) =>
      routes[routes[index]?.name === 'Paywall' ? index - 1 : index]?.key === key,
  );
  return (
    <View className={isInFront ? 'flex-1' : 'flex-1 web:[content-visibility:hidden]'}>
      {children}
    </View>
  );
}
