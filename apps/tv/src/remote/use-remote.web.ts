import { firstFocus } from '@workout-timer/app-core/features/companion/ui/first-focus';
import { useEffect } from 'react';

const steps: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

function moveFocus(step: number) {
  const all = [...document.querySelectorAll<HTMLElement>('button:enabled')];
  const index = all.findIndex((button) => button === document.activeElement);
  const first = document.getElementById(firstFocus.id) ?? all[0];
  (index < 0 ? first : all.at((index + step) % all.length))?.focus();
}

/** In a browser the arrow keys step through the buttons, and one of them always has the focus. */
export function useRemote(): void {
  useEffect(() => {
    function onKey({ key }: KeyboardEvent) {
      const step = steps[key];
      if (step) moveFocus(step);
    }
    const screenChanges = new MutationObserver(() => moveFocus(0));
    screenChanges.observe(document.body, { subtree: true, childList: true });
    document.addEventListener('keydown', onKey);
    moveFocus(0);
    return () => {
      screenChanges.disconnect();
      document.removeEventListener('keydown', onKey);
    };
  }, []);
}
