import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

/** A launch that has crashed or stalled by now must not stay hidden behind the splash. */
const LONGEST_HOLD_MS = 3000;

/** Left alone, the splash goes at the first view, which is blank until fonts and storage load. */
export function holdSplash(): void {
  void preventAutoHideAsync();
  setTimeout(hide, LONGEST_HOLD_MS);
}

export function useSplashUntil(isReady: boolean): void {
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);
}
