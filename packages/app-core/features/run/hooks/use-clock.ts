import type { ClockFace } from '@workout-timer/clock';
import { useSyncExternalStore } from 'react';
import { useRunStore } from './use-run-store';

/** What the clock shows beside its digits. Re-renders on a tap or a new phase, never on a tick. */
export function useClockFace(): ClockFace | undefined {
  const { subscribe, getFace } = useRunStore();
  return useSyncExternalStore(subscribe, getFace);
}

/** The seconds on the clock. Re-renders as each one changes, so keep its component small. */
export function useShownSec(): number {
  const { subscribe, getReading } = useRunStore();
  return useSyncExternalStore(subscribe, () => getReading()?.shownSec ?? 0);
}
