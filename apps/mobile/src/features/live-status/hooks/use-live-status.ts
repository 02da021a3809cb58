import type { Run } from '@workout-timer/catalog';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { surface } from '../data/surface';
import { LiveStatusCoordinator } from '../domain/coordinator';

const coordinator = new LiveStatusCoordinator(surface);

/**
 * Shows the run on the lock screen. Mount it once, from launch: with no run, it clears whatever a
 * kill left there.
 */
export function useLiveStatus(run: Run | null, nowMs: () => number): void {
  const now = useEffectEvent(nowMs);

  useEffect(() => {
    const publish = () => coordinator.publish(run, () => now());
    publish();
    // Out of view, updates may have been dropped, the time changed or a permission given.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') publish();
    });
    return () => subscription.remove();
  }, [run]);

  // Swiping the app away on Android unmounts it, but would leave the service running.
  useEffect(() => () => coordinator.publish(null, () => 0), []);
}
