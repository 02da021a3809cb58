import type { PlanFormat } from '@workout-timer/catalog';
import type { Tone } from '../../../theme/colors';

/** The colour of the strip beside a block or a row, so that a format is known at a glance. */
export const formatTones: Record<PlanFormat, Tone> = {
  forTime: 'orange',
  amrap: 'sky',
  emom: 'violet',
  tabata: 'pink',
  multiBlock: 'gold',
};
