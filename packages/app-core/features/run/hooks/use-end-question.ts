import { DOUBLE_TAP_MS, readClock } from '@workout-timer/clock';
import { useState } from 'react';
import { useRunStore } from './use-run-store';

/**
 * End only asks. The clock and its cues run on meanwhile, so a stray tap costs nothing, and a score
 * is still taken from the moment of the tap.
 */
export function useEndQuestion() {
  const store = useRunStore();
  const [asked, setAsked] = useState({ isOpen: false, atMs: 0, elapsedMs: 0 });
  const close = () => setAsked({ ...asked, isOpen: false });

  return {
    isOpen: asked.isOpen,
    /** The workout time at the End tap; 0 in the count-in, when there is nothing to score. */
    elapsedMs: asked.elapsedMs,
    ask() {
      const run = store.getStatus().checkpoint?.run;
      const atMs = store.nowMs();
      if (run) setAsked({ isOpen: true, atMs, elapsedMs: readClock(run, atMs).elapsedMs });
    },
    goOn: close,
    /** The second half of a double tap on End lands beside the question, and is no answer. */
    dismiss: () => store.nowMs() - asked.atMs > DOUBLE_TAP_MS && close(),
    score() {
      store.tap('end', asked.atMs);
      close();
    },
    discard() {
      void store.clear();
      close();
    },
  };
}

export type EndQuestion = ReturnType<typeof useEndQuestion>;
