import { blockClockSec, hasMaxReps, TABATA } from '../blocks';
import type { Block, PlanFormat, WorkoutPlan } from '../records';
import { countOf, formatDuration } from './numbers';

const formatNames: Record<PlanFormat, string> = {
  forTime: 'For Time',
  amrap: 'AMRAP',
  emom: 'EMOM',
  tabata: 'Tabata',
  multiBlock: 'Multi-block',
};

const formatName = (format: PlanFormat): string => formatNames[format];

function clockText(block: Block): string {
  const sec = blockClockSec(block) ?? 0;
  return sec % 60 === 0 ? `${sec / 60} min` : formatDuration(sec);
}

function forTimeHeading(block: Block): string {
  const { repScheme, rounds = 1 } = block;
  if (repScheme) return `${repScheme.join('-')} for time`;
  if (hasMaxReps(block)) return `${countOf(rounds, 'round')} for max reps`;
  return rounds === 1 ? 'For time' : `${rounds} rounds for time`;
}

function emomHeading(block: Block): string {
  const { intervalSec = 60 } = block;
  return intervalSec === 60
    ? `EMOM ${clockText(block)}`
    : `Every ${formatDuration(intervalSec)} for ${clockText(block)}`;
}

/** "5 rounds for time", "21-15-9 for time", "AMRAP 20 min". */
export function blockHeading(block: Block): string {
  switch (block.format) {
    case 'forTime':
      return forTimeHeading(block);
    case 'amrap':
      return `AMRAP ${clockText(block)}`;
    case 'emom':
      return emomHeading(block);
    case 'tabata':
      return `Tabata ${block.rounds ?? TABATA.intervals} × ${TABATA.workSec}/${TABATA.restSec} s`;
  }
}

/** A benchmark's name, or what kind of workout a generated plan is. */
export function planTitle({ name, source, format, blocks }: WorkoutPlan): string {
  if (name) return name;
  if (source === 'hyrox') return 'Hyrox session';
  if (format === 'multiBlock') return `${blocks.length}-part workout`;
  const [first] = blocks;
  if (format !== 'forTime' || !first) return formatName(format);
  if (first.repScheme) return 'Ladder';
  return (first.rounds ?? 1) === 1 && first.items.length > 2 ? 'Chipper' : formatName(format);
}
