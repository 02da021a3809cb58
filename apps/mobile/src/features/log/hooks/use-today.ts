import { dayOf } from '@workout-timer/logbook';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_EVERY_MS = 30_000;

function subscribe(check: () => void) {
  const timer = setInterval(check, CHECK_EVERY_MS);
  const appState = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

/** The calendar day, which follows midnight and a change of time zone while the app stays open. */
export const useToday = (): string => useSyncExternalStore(subscribe, () => dayOf(Date.now()));
