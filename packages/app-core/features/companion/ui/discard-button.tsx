import { DOUBLE_TAP_MS } from '@workout-timer/clock';
import { useState } from 'react';
import { Button } from '../../../components/button';

/** Asks in place, since a stray or double press on a remote or a wrist must not cost a workout. */
export function DiscardButton({ onDiscard }: { onDiscard: () => void }) {
  const [askedAtMs, setAskedAtMs] = useState<number>();

  function press() {
    if (askedAtMs === undefined) setAskedAtMs(performance.now());
    else if (performance.now() - askedAtMs > DOUBLE_TAP_MS) onDiscard();
  }

  return (
    <Button
      variant="danger"
      label={askedAtMs === undefined ? 'Discard' : 'Yes, discard it'}
      onPress={press}
    />
  );
}
