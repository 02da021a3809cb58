import type { ClockFace } from '@workout-timer/clock';
import type { Tone } from '../../../theme/colors';

type Look = { word: string; fill: Tone; digits: Tone };

/** Each phase has a colour and a word, so that neither has to be made out alone. */
export const phaseLooks: Record<ClockFace['state'], Look> = {
  countIn: { word: 'Get ready', fill: 'sky', digits: 'sky' },
  running: { word: 'Work', fill: 'accent', digits: 'ink' },
  resting: { word: 'Rest', fill: 'rest', digits: 'rest' },
  paused: { word: 'Paused', fill: 'orange', digits: 'orange' },
  finished: { word: 'Finished', fill: 'pink', digits: 'ink' },
  abandoned: { word: 'Ended', fill: 'muted', digits: 'ink' },
};
