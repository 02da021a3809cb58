import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Takes a remote's Back or Menu key, and a watch's back gesture, which would close the app. */
export function useBackKey(onBack: () => void): void {
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
