import { countOf, formatDuration } from '@workout-timer/catalog';
import type { BlockOutlook, PlanOutlook } from '@workout-timer/generator';

const nouns = { rounds: 'round', intervals: 'interval', reps: 'rep' };

const minutes = (sec: number) => Math.round(sec / 60);

export function estimateText({ estimateSec, range }: PlanOutlook): string {
  const length = `${minutes(estimateSec)} min`;
  return range ? `About ${length}` : length;
}

/** "About 6 min", "About 14 rounds": a benchmark's likely result. */
export function scoreText({ score }: PlanOutlook): string | undefined {
  if (!score) return undefined;
  const { measure, value } = score;
  if (measure === 'sec') return `About ${minutes(value)} min`;
  return `About ${countOf(Math.round(value), nouns[measure])}`;
}

export function rangeText({ range, ownPace }: PlanOutlook): string | undefined {
  if (!range) return undefined;
  const { lowSec, highSec } = range;
  const span =
    lowSec % 60 === 0 && highSec % 60 === 0
      ? `Likely ${minutes(lowSec)}–${minutes(highSec)} min`
      : `Likely ${formatDuration(lowSec)}–${formatDuration(highSec)}`;
  return ownPace ? `${span} at your pace` : span;
}

export function blockOutlookText(block: BlockOutlook): string {
  switch (block.kind) {
    case 'rounds':
      return `Expect about ${countOf(block.rounds, 'round')}`;
    case 'roundTime':
      return `Aim for ${formatDuration(block.sec)} a round`;
    case 'time':
      return `Aim for ${formatDuration(block.sec)}`;
    case 'work':
      return `About ${formatDuration(block.sec)} of work an interval`;
  }
}
