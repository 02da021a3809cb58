import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useColors } from '@workout-timer/app-core/theme/colors';
import type { ReactNode } from 'react';

export function Navigation({ children }: { children: ReactNode }) {
  const { page } = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}
