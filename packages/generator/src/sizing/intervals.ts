import { TABATA, type Block, type Item } from '@workout-timer/catalog';
import { allDefined } from '../lists';
import { itemOf } from '../move';
import { BUDGET_TOLERANCE, emomWorkSec, TABATA_REST_SEC } from '../rules/numbers';
import type { Attempt } from '../search';
import type { Sizer, Station } from './part';

const MIN_CYCLES = 3;
/** Any set this near to the largest that fits is a good one. */
const FULL_SET = 0.78;
const SPACED_STEP_SEC = 15;

/** The set for an interval that is done `times` times and may hold `workSec` of work. */
function setOf(
  { move, allowance, keptAmount }: Station,
  { times, workSec, mayBeSmall }: { times: number; workSec: number; mayBeSmall: boolean },
  { dice }: Attempt,
): Item | undefined {
  // A swap may shorten the interval, and the old set may no longer fit it.
  if (keptAmount && keptAmount * move.unitSec <= workSec) return itemOf(move, keptAmount);
  const [min, max] = move.set;
  const timeAllows = workSec / move.unitSec;
  // An erg's usual set does not fit a minute, and 150 m is still worth rowing.
  const least = mayBeSmall ? 0 : Math.min(min, timeAllows * 0.7);
  const most = Math.min(max, timeAllows, allowance / times);
  const choices = move.amounts.filter((amount) => amount >= least && amount <= most);
  const full = choices.filter((choice) => choice >= (choices.at(-1) ?? 0) * FULL_SET);
  const amount = full[dice.whole(0, full.length - 1)];
  return amount === undefined ? undefined : itemOf(move, amount);
}

function rotation(
  stations: readonly Station[],
  { cycles, intervalSec }: { cycles: number; intervalSec: number },
  attempt: Attempt,
): Block[] | undefined {
  const workSec = (emomWorkSec[attempt.brief.level] * intervalSec) / 60;
  const items = stations.map((station) =>
    setOf(station, { times: cycles, workSec, mayBeSmall: attempt.loose }, attempt),
  );
  if (!allDefined(items)) return undefined;
  const rounds = cycles * stations.length;
  const durationSec = rounds * intervalSec;
  return [
    {
      format: 'emom',
      durationSec,
      rounds,
      intervalSec,
      rotate: true,
      restAfterSec: 0,
      items,
    },
  ];
}

export const sizeEmom: Sizer = (part, stations, attempt) => {
  const cycles = Math.round(part.sec / 60 / stations.length);
  if (cycles < MIN_CYCLES - (attempt.loose ? 1 : 0)) return undefined;
  return rotation(stations, { cycles, intervalSec: 60 }, attempt);
};

/** As many cycles as the caps allow, with the intervals stretched to fill the time. */
export const sizeSpaced: Sizer = (part, stations, attempt) => {
  const mostCycles = Math.round(part.sec / 60 / stations.length);
  // Sets of a useful size come before more of them.
  const usefulCycles = Math.min(...stations.map(({ move, allowance }) => allowance / move.set[0]));
  const firstTry = Math.min(mostCycles, Math.max(MIN_CYCLES, Math.floor(usefulCycles)));

  for (let cycles = firstTry; cycles >= 1; cycles--) {
    const exactSec = part.sec / (cycles * stations.length);
    const intervalSec = Math.max(60, Math.round(exactSec / SPACED_STEP_SEC) * SPACED_STEP_SEC);
    if (Math.abs(intervalSec / exactSec - 1) >= BUDGET_TOLERANCE) continue;
    const blocks = rotation(stations, { cycles, intervalSec }, attempt);
    if (blocks) return blocks;
  }
  return undefined;
};

/** One Tabata for each movement. */
export const sizeTabatas: Sizer = (_part, stations, attempt) => {
  const { workSec, restSec, intervals } = TABATA;
  const items = stations.map((station) =>
    setOf(station, { times: intervals, workSec, mayBeSmall: false }, attempt),
  );
  if (!allDefined(items)) return undefined;
  return items.map((item) => ({
    format: 'tabata',
    durationSec: intervals * (workSec + restSec) - restSec,
    rounds: intervals,
    intervalSec: workSec + restSec,
    restAfterSec: TABATA_REST_SEC,
    items: [item],
  }));
};
