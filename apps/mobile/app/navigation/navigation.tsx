import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useColors } from '@workout-timer/app-core/theme/colors';
import { useMemo, type ReactNode } from 'react';

export function Navigation({ children }: { children: ReactNode }) {
  const { page } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}
