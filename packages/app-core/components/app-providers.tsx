import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createQueryClient } from '../lib/query-client';
import { palettes, SchemeContext } from '../theme/colors';
import { fonts } from '../theme/fonts';
import { CrashBoundary } from './crash-boundary';

/** What the phone, TV and watch apps each need around their first screen. */
export function AppProviders({ children }: { children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  const [fontsLoaded, fontError] = useFonts(fonts);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SchemeContext value={scheme}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: palettes[scheme].page }}>
        <SafeAreaProvider>
          <QueryClientProvider client={queryClient}>
            <CrashBoundary>{(fontsLoaded || fontError !== null) && children}</CrashBoundary>
          </QueryClientProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </SchemeContext>
  );
}
