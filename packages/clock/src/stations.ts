import type { Block, WorkoutPlan } from '@workout-timer/catalog';

/** A shorter list can be read whole, and may be split up at will, as Murph's is. */
const LONG_LIST = 6;

/** The rounds that finish a For Time block. */
export const roundsToDo = (block: Block): number => block.repScheme?.length ?? block.rounds ?? 1;

export const isOneRound = (block: Block): boolean =>
  block.format === 'forTime' && roundsToDo(block) === 1;

/** A Hyrox course or a long chipper is tapped off one movement at a time. */
export const hasStations = ({ source }: WorkoutPlan, block: Block): boolean =>
  isOneRound(block) && block.items.length >= (source === 'hyrox' ? 2 : LONG_LIST);
