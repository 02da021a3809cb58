import {
  blockHeading,
  countOf,
  describeItem,
  formatDuration,
  type TextOptions,
} from '@workout-timer/catalog';
import type { ClockFace } from '@workout-timer/clock';

/** "4 minutes 30 seconds left". A screen reader would say 4:30 as a time of day. */
export function spokenTime(sec: number, countsDown: boolean): string {
  const parts = [
    [Math.floor(sec / 3600), 'hour'],
    [Math.floor(sec / 60) % 60, 'minute'],
    [sec % 60, 'second'],
  ] as const;
  const words = parts.filter(([count]) => count > 0).map(([count, unit]) => countOf(count, unit));
  return `${words.join(' ') || '0 seconds'} ${countsDown ? 'left' : 'elapsed'}`;
}

/** "Next: 15 Thrusters · 95 lb, 15 Pull-ups", "Next: rest 1:00". */
export function nextText({ next, upNext }: ClockFace, options: TextOptions): string | undefined {
  if (!next) return undefined;
  const lead = upNext === undefined ? 'Next' : 'Then';
  if ('restSec' in next) return `${lead}: rest ${formatDuration(next.restSec)}`;
  if ('block' in next) return `${lead}: ${blockHeading(next.block)}`;
  return `${lead}: ${next.items.map((item) => describeItem(item, options)).join(', ')}`;
}

/** Says what Undo will take back. */
export const undoLabels: Record<NonNullable<ClockFace['undoes']>, string> = {
  round: 'Undo round',
  rep: 'Undo rep',
  finishBlock: 'Undo finish',
  end: 'Undo end',
};
