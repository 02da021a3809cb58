import { movementName } from '../movements';
import type { Block, Item, WorkoutPlan } from '../records';
import { blockHeading, planTitle } from './headings';
import {
  describeItem,
  itemDetails,
  pluralName,
  weightText,
  workText,
  type TextOptions,
} from './item';
import { formatDuration } from './numbers';

export type BoardSection = {
  heading: string;
  /** The first of the `blockCount` identical blocks that this section stands for. */
  blockIndex: number;
  blockCount: number;
  lines: { text: string; movementId: string }[];
  restText?: string;
};

export type Board = { title: string; sections: BoardSection[]; notes: string[] };

/** Consecutive identical blocks, such as The Chief's five, which a coach writes once. */
type Repeat = { block: Block; blockIndex: number; count: number; isLast: boolean };

const workOf = (block: Block) => JSON.stringify({ ...block, restAfterSec: 0 });

function repeatsOf(blocks: readonly Block[]): Repeat[] {
  const repeats: Repeat[] = [];
  blocks.forEach((block, blockIndex) => {
    const isLast = blockIndex === blocks.length - 1;
    const open = repeats.at(-1);
    const restsAlike = isLast || open?.block.restAfterSec === block.restAfterSec;
    if (open && restsAlike && workOf(open.block) === workOf(block)) {
      open.count += 1;
      open.isLast = isLast;
    } else {
      repeats.push({ block, blockIndex, count: 1, isLast });
    }
  });
  return repeats;
}

function headingOf({ block, count }: Repeat): string {
  if (count === 1) return blockHeading(block);
  const isOneRound = block.format === 'forTime' && (block.rounds ?? 1) === 1;
  return isOneRound
    ? blockHeading({ ...block, rounds: count })
    : `${count} × ${blockHeading(block)}`;
}

function restOf({ block, count, isLast }: Repeat): string | undefined {
  if (block.restAfterSec === 0) return undefined;
  const rest = `Rest ${formatDuration(block.restAfterSec)}`;
  if (count === 1) return isLast ? undefined : rest;
  return isLast ? `${rest} between` : `${rest} after each`;
}

function lineOf(block: Block, item: Item, index: number, options: TextOptions): string {
  if (block.repScheme)
    return [pluralName(item.movementId), ...itemDetails(item, options)].join(' · ');
  const takesTurns = block.format === 'emom' && block.rotate && block.items.length > 1;
  const turn = (block.intervalSec ?? 60) === 60 ? 'Min' : 'Interval';
  return (takesTurns ? `${turn} ${index + 1}: ` : '') + describeItem(item, options);
}

/** A plan as it would stand on the gym's whiteboard. */
export function boardOf(plan: WorkoutPlan, options: TextOptions): Board {
  const vestNotes = plan.vest
    ? [`Wear a ${weightText(plan.vest, options)} vest if you have one.`]
    : [];
  return {
    title: planTitle(plan),
    sections: repeatsOf(plan.blocks).map((repeat) => ({
      heading: headingOf(repeat),
      blockIndex: repeat.blockIndex,
      blockCount: repeat.count,
      lines: repeat.block.items.map((item, index) => ({
        text: lineOf(repeat.block, item, index, options),
        movementId: item.movementId,
      })),
      restText: restOf(repeat),
    })),
    notes: [...(plan.notes ?? []), ...vestNotes],
  };
}

function phraseOf(block: Block, item: Item, options: TextOptions): string {
  const work = block.repScheme ? movementName(item.movementId) : workText(item, item.amount);
  const [first, ...others] = itemDetails(item, options);
  if (first === undefined) return work;
  return others.length === 0 ? `${work} ${first}` : `${work} ${first} (${others.join(', ')})`;
}

/** A plan on one line: "Fran: 21-15-9 for time: Thruster 95 lb, Pull-up". */
export function describePlan(plan: WorkoutPlan, { weightUnit, loadStandard }: TextOptions): string {
  const options = { weightUnit, loadStandard: plan.loadStandard ?? loadStandard ?? 'men' };
  const parts = repeatsOf(plan.blocks).map((repeat) => {
    const work = repeat.block.items.map((item) => phraseOf(repeat.block, item, options));
    const rest = restOf(repeat);
    // One line has no "Min 1:" to show that the stations take turns.
    const turns = repeat.block.rotate && work.length > 1 ? ', alternating' : '';
    return `${headingOf(repeat)}${turns}: ${work.join(', ')}${rest ? `; ${rest}` : ''}`;
  });
  return (plan.name ? `${plan.name}: ` : '') + parts.join('; ');
}
