import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { attempt } from '../../../lib/attempt';
import { createQueue } from '../../../lib/queue';

const TAG = 'workout';

// In turn, because a browser cannot give up a lock that it has not finished taking.
const enqueue = createQueue();
const inTurn = (call: (tag: string) => Promise<void>) =>
  void attempt(() => enqueue(() => call(TAG)));

/** Keeps the screen on while `active`. */
export function useStayAwake(active: boolean): void {
  useEffect(() => {
    if (!active) return;
    inTurn(activateKeepAwakeAsync);
    // A browser drops the lock when the page is hidden, and does not take it back.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') inTurn(activateKeepAwakeAsync);
    });
    return () => {
      subscription.remove();
      inTurn(deactivateKeepAwake);
    };
  }, [active]);
}
