import { useSyncExternalStore } from 'react';
import type { RunStatus } from '../data/run-store';
import { useRunStore } from './use-run-store';

/** The run in progress. Re-renders on a tap, never on a tick. */
export function useActiveRun(): RunStatus {
  const { subscribe, getStatus } = useRunStore();
  return useSyncExternalStore(subscribe, getStatus);
}
