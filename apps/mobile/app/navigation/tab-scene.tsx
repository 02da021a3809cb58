import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/**
 * A browser leaves the other tabs under the open one, where the keyboard can still reach them.
 * Hiding them keeps their size and scroll position, which `display: none` would lose.
 */
export function TabScene({ children }: { children: ReactNode }) {
  return <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:invisible'}>{children}</View>;
}
