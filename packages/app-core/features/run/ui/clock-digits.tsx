import { formatDuration } from '@workout-timer/catalog';
import type { ClockFace } from '@workout-timer/clock';
import { spokenTime } from '../domain/clock-text';
import { phaseLooks } from '../domain/phase-look';
import { useShownSec } from '../hooks/use-clock';
import { FittedDigits, type DigitsBox } from './fitted-digits';

/** The running time, filling the box that the caller gives it. All that a tick redraws. */
export function ClockDigits({ face, ...box }: DigitsBox & { face: ClockFace }) {
  const sec = useShownSec();
  return (
    <FittedDigits
      text={formatDuration(sec)}
      spoken={spokenTime(sec, face.countsDown)}
      tone={phaseLooks[face.state].digits}
      {...box}
    />
  );
}
