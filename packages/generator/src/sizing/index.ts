import type { Block } from '@workout-timer/catalog';
import { allowanceOf, spentOn } from '../allowance';
import { isLong } from '../cast';
import { estimateSec, sumOf } from '../estimate';
import { repeated } from '../lists';
import { isCyclic, type Move } from '../move';
import { workPerSec, type BlockKind } from '../rules/outlines';
import type { Attempt } from '../search';
import { sizeEmom, sizeSpaced, sizeTabatas } from './intervals';
import type { Part, Sizer, Station } from './part';
import { sizeAmrap, sizeChipper, sizeLadder, sizeRepeats, sizeRounds } from './rounds';

const sizers: Record<BlockKind, Sizer> = {
  rounds: sizeRounds,
  ladder: sizeLadder,
  chipper: sizeChipper,
  amrap: sizeAmrap,
  emom: sizeEmom,
  tabata: sizeTabatas,
  repeats: sizeRepeats,
  spaced: sizeSpaced,
};

/** Body Part leans every round toward the chosen parts. */
const EMPHASIS = { chosen: 1.3, other: 0.6 };
/** In a long plan, cyclic work aims for this much of the time that the rest of its round takes. */
const CYCLIC_TO_OTHER = 0.75;

/** The middle of a movement's set range, varied so that no two plans come out alike. */
const aimOf = (move: Move, { dice }: Attempt): number =>
  Math.sqrt(move.set[0] * move.set[1]) * dice.between(0.7, 1.4);

function withEmphasis(stations: readonly Station[], { brief }: Attempt): readonly Station[] {
  if (brief.mode !== 'bodyPart') return stations;
  return stations.map((station) => ({
    ...station,
    aim: station.aim * (brief.onTarget.has(station.move) ? EMPHASIS.chosen : EMPHASIS.other),
  }));
}

function withCyclicShare(stations: readonly Station[]): readonly Station[] {
  const cyclic = stations.filter(({ move }) => isCyclic(move));
  const otherSec = sumOf(stations, ({ move, aim }) => (isCyclic(move) ? 0 : aim * move.unitSec));
  if (otherSec === 0) return stations;
  const secEach = (otherSec * CYCLIC_TO_OTHER) / cyclic.length;
  return stations.map((station) =>
    cyclic.includes(station) ? { ...station, aim: secEach / station.move.unitSec } : station,
  );
}

/** The stations of the first of the parts still to be sized. */
function stationsOf(
  part: Part,
  pending: readonly Part[],
  done: readonly Block[],
  attempt: Attempt,
) {
  const spent = spentOn(done, attempt.brief.level);
  const weightIn = ({ kind, sec }: Part) => sec * workPerSec[kind];
  const claims = pending.flatMap((each) =>
    each.moves.map((move) => ({ move, weight: weightIn(each) * each.copies })),
  );
  const keptItems = part.kept?.flatMap((block) => block.items) ?? [];
  const stations = part.moves.map((move) => ({
    move,
    allowance: allowanceOf({ move, weight: weightIn(part) }, claims, spent),
    aim: aimOf(move, attempt),
    keptAmount: keptItems.find((item) => item.movementId === move.id)?.amount,
  }));
  return withEmphasis(isLong(attempt.brief) ? withCyclicShare(stations) : stations, attempt);
}

export const withRestAfter = (blocks: readonly Block[], restAfterSec: number): Block[] =>
  blocks.map((block, index) => (index === blocks.length - 1 ? { ...block, restAfterSec } : block));

/** Sizes the parts in order. Each makes up the time that those before it gained or lost. */
export function sizeParts(parts: readonly Part[], attempt: Attempt): Block[] | undefined {
  const done: Block[] = [];
  let owedSec = 0;
  for (const [index, part] of parts.entries()) {
    const stations = stationsOf(part, parts.slice(index), done, attempt);
    const sec = part.kept ? part.sec : part.sec + owedSec;
    const blocks = sizers[part.kind]({ ...part, sec }, stations, attempt);
    if (!blocks) return undefined;
    owedSec = sec - estimateSec(blocks, attempt.brief.level);
    done.push(...repeated(part.copies, () => withRestAfter(blocks, part.restAfterSec)).flat());
  }
  return withRestAfter(done, 0);
}
