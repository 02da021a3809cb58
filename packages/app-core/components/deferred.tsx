import { useDeferredValue, type ReactNode } from 'react';

/** For what lies below the fold: it is drawn just after the rest, and yields to taps meanwhile. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(children, null);
}

/** False at first, then true in a render that yields to taps. Unlike Deferred it never lags again. */
export const useIsLater = () => useDeferredValue(true, false);
