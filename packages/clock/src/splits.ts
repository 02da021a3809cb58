import { blockClockSec, itemsOfRound, type Item, type LogEntry } from '@workout-timer/catalog';
import { isOneRound } from './stations';

type Timed = Pick<LogEntry, 'planSnapshot' | 'splitsSec' | 'stationsSec'>;

type Start = { sec: number; isAfterRest: boolean };

/** A split in a block's first second is that block's, unless the one before ended in that second. */
const hasBegunBy = (start: Start, splitSec: number) =>
  start.isAfterRest ? splitSec >= start.sec : splitSec > start.sec;

/** When each block began, up to one of several rounds For Time: its Finish may have left no split. */
function blockStarts({ planSnapshot, splitsSec = [] }: Timed): Start[] {
  const starts: Start[] = [];
  let start = { sec: 0, isAfterRest: false };
  for (const block of planSnapshot.blocks) {
    starts.push(start);
    const clockSec = blockClockSec(block);
    if (clockSec === undefined && !isOneRound(block)) break;
    const endSec =
      clockSec === undefined
        ? (splitsSec.find((sec) => hasBegunBy(start, sec)) ?? Infinity)
        : start.sec + clockSec;
    start = { sec: endSec + block.restAfterSec, isAfterRest: block.restAfterSec > 0 };
  }
  return starts;
}

/** How long each round took. A workout of one round has none to show: its time is its score. */
export function roundTimes(entry: Timed): { roundsSec: number[]; includeRests: boolean } {
  const { planSnapshot, splitsSec = [] } = entry;
  const { blocks } = planSnapshot;
  if (blocks.length === 1 && blocks.every(isOneRound))
    return { roundsSec: [], includeRests: false };

  const starts = blockStarts(entry);
  const roundsSec = splitsSec.map((endSec, index) => {
    const begun = starts.filter((start) => hasBegunBy(start, endSec));
    return endSec - Math.max(splitsSec[index - 1] ?? 0, begun.at(-1)?.sec ?? 0);
  });
  return { roundsSec, includeRests: starts.length < blocks.length };
}

/** Each station that was tapped off, and how long it took. */
export const stationTimes = ({ planSnapshot, stationsSec }: Timed): { item: Item; sec: number }[] =>
  planSnapshot.blocks.flatMap((block, blockIndex) =>
    itemsOfRound(block, 0).flatMap((item, index) => {
      const sec = stationsSec?.[blockIndex]?.[index];
      return sec === undefined ? [] : [{ item, sec }];
    }),
  );
