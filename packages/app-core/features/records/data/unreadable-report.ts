import type { Unreadable } from '@workout-timer/logbook';
import { createListeners } from '../domain/listeners';

const { subscribe, notify } = createListeners<[]>();
let found: readonly Unreadable[] = [];

/** What could not be read, as of the latest read of each key. */
export const unreadableReport = {
  subscribe,
  all: () => found,
  replace(key: string, unreadable: readonly Unreadable[]) {
    const others = found.filter((item) => item.key !== key);
    if (others.length === found.length && unreadable.length === 0) return;
    found = [...others, ...unreadable];
    notify();
  },
};
