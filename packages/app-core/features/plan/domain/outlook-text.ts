import { countOf, formatDuration } from '@workout-timer/catalog';
import type { BlockOutlook, PlanOutlook } from '@workout-timer/generator';

const minutes = (sec: number) => Math.round(sec / 60);
/** An estimate is not good to the second, and should not look it. */
const roughly = (sec: number) => formatDuration(Math.round(sec / 5) * 5);

export function estimateText({ estimateSec, range }: PlanOutlook): string {
  const length = `${minutes(estimateSec)} min`;
  return range ? `About ${length}` : length;
}

export function rangeText({ range, ownPace }: PlanOutlook): string | undefined {
  if (!range) return undefined;
  const span = `Likely ${Math.floor(range.lowSec / 60)}–${Math.ceil(range.highSec / 60)} min`;
  return ownPace ? `${span} at your pace` : span;
}

export function blockOutlookText(block: BlockOutlook): string {
  switch (block.kind) {
    case 'rounds':
      return `Expect about ${countOf(Math.max(1, Math.round(block.rounds)), 'round')}`;
    case 'roundTime':
      return `Aim for ${roughly(block.sec)} a round`;
    case 'time':
      return `Aim for ${roughly(block.sec)}`;
    case 'work':
      return `About ${roughly(block.sec)} of work an interval`;
  }
}
