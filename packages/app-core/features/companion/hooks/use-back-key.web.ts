import { useEffect, useEffectEvent } from 'react';

/** In a browser, Escape is the Back key. */
export function useBackKey(onBack: () => void): void {
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    const onKey = ({ key, repeat }: KeyboardEvent) => key === 'Escape' && !repeat && handle();
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, []);
}
