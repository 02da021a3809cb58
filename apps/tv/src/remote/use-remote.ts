import { useEffect } from 'react';
import { TVEventControl } from 'react-native';

/**
 * A TV's own focus engine moves between the buttons. Apple TV passes Menu to the app only while
 * asked to, and wherever there is nothing to go back from it must lead to the home screen.
 */
export function useRemote({ takesMenuKey }: { takesMenuKey: boolean }): void {
  useEffect(() => {
    if (!takesMenuKey) return;
    TVEventControl.enableTVMenuKey();
    return () => TVEventControl.disableTVMenuKey();
  }, [takesMenuKey]);
}
