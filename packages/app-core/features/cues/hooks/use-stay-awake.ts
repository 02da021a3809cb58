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

function takeLock() {
  // Android keeps the tag of a window that was swiped away, and would not lock the next one.
  inTurn(deactivateKeepAwake);
  inTurn(activateKeepAwakeAsync);
}

/** Keeps the screen on while `active`. */
export function useStayAwake(active: boolean): void {
  useEffect(() => {
    if (!active) return;
    takeLock();
    // A browser drops the lock when the page is hidden, and does not take it back.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') takeLock();
    });
    return () => {
      subscription.remove();
      inTurn(deactivateKeepAwake);
    };
  }, [active]);
}
