import type { Block, Item } from '@workout-timer/catalog';
import { roundSec } from '../allowance';
import { estimateSec, sumOf } from '../estimate';
import { sortedBy } from '../lists';
import { itemOf, type Move } from '../move';
import { FILLER } from '../rules/menu';
import {
  emomWorkSec,
  ladders,
  MAX_FILLER_SHARE,
  MAX_MOVEMENT_SHARE,
  repeatEverySec,
  roundCounts,
} from '../rules/numbers';
import { AMRAP_MARGIN, type Range } from '../rules/volume';
import type { Attempt } from '../search';
import { fill } from './fill';
import type { Part, Sizer, Station } from './part';

/** Near enough to stop looking for better amounts. */
const CLOSE_ENOUGH = 0.03;
/** A set sometimes stops short of the largest allowed, or a small pool would repeat its amounts. */
const HOLD_BACK = [0.8, 1.15] as const;
const TYPICAL_ROUNDS = 4;
/** The rounds that make an AMRAP neither a chipper nor a blur. */
const AMRAP_ROUNDS = { min: 3, max: 10 };
/** How far an AMRAP's round may come out short of the length that its caps were shared for. */
const AMRAP_SLACK = 0.97;
/** A ladder's top rung, as a multiple of the largest ordinary set. */
const LADDER_STRETCH = 1.8;

const FEWEST_REPEATS = 3;
/** A round of repeats aims this far up its limit, since amounts may round upward. */
const REPEAT_FULLNESS = 0.93;

const setRange = (move: Move): Range => move.set;

/** A movement that is done once may be several sets' worth, which the athlete breaks up. */
export const longSetRange = ({ set: [min, max] }: Move): Range => [min, max * 3];

const aimSec = (stations: readonly Station[]) =>
  sumOf(stations, ({ move, aim }) => aim * move.unitSec);

function roundOf(
  stations: readonly Station[],
  { rounds, sec, rangeOf }: { rounds: number; sec: number; rangeOf: (move: Move) => Range },
  { loose, dice }: Attempt,
): Item[] | undefined {
  const dials = stations.map(({ move, allowance, aim, keptAmount }) => {
    const [min, max] = loose ? [0, longSetRange(move)[1]] : rangeOf(move);
    const share = move.id === FILLER ? MAX_FILLER_SHARE : MAX_MOVEMENT_SHARE;
    const largest = Math.min(max, allowance / rounds, (sec * share) / move.unitSec);
    const heldBack = Math.max(min, largest * dice.between(...HOLD_BACK));
    const most = loose ? largest : Math.min(largest, heldBack);
    const choices = move.amounts.filter((amount) => amount >= min && amount <= most);
    return { choices: keptAmount ? [keptAmount] : choices, aim, unitSec: move.unitSec };
  });
  const amounts = fill(dials, sec);
  return amounts && stations.map(({ move }, index) => itemOf(move, amounts[index] ?? 0));
}

const missOf = (block: Block, part: Part, { brief }: Attempt) =>
  Math.abs(estimateSec([block], brief.level) / part.sec - 1);

export const sizeRounds: Sizer = (part, stations, attempt) => {
  // Halfway between the count that usual sets would need and the count that coaches like.
  const wanted = Math.sqrt((part.sec / aimSec(stations)) * TYPICAL_ROUNDS);
  const keptRounds = part.kept?.[0]?.rounds;
  const liked = sortedBy(
    roundCounts,
    ({ rounds, reluctance }) => Math.abs(Math.log(rounds / wanted)) + reluctance,
  );
  const counts = keptRounds ? [keptRounds] : liked.slice(0, 4).map(({ rounds }) => rounds);

  // Aiming a touch off keeps the same movements from always getting the same amounts.
  const sec = part.sec * attempt.dice.between(1 - CLOSE_ENOUGH, 1 + CLOSE_ENOUGH / 2);
  const tried: Block[] = [];
  for (const rounds of counts) {
    const items = roundOf(stations, { rounds, sec: sec / rounds, rangeOf: setRange }, attempt);
    if (!items) continue;
    const block: Block = { format: 'forTime', rounds, restAfterSec: 0, items };
    if (missOf(block, part, attempt) <= CLOSE_ENOUGH) return [block];
    tried.push(block);
  }
  const [closest] = sortedBy(tried, (block) => missOf(block, part, attempt));
  return closest && [closest];
};

export const sizeChipper: Sizer = (part, stations, attempt) => {
  const items = roundOf(stations, { rounds: 1, sec: part.sec, rangeOf: longSetRange }, attempt);
  return items && [{ format: 'forTime', rounds: 1, restAfterSec: 0, items }];
};

export const sizeLadder: Sizer = (part, stations, attempt) => {
  const suitsAll = (rungs: readonly number[]) => {
    const top = Math.max(...rungs);
    const total = sumOf(rungs, (rung) => rung);
    return stations.every(
      ({ move, allowance }) =>
        total <= allowance &&
        top >= move.set[0] &&
        top <= move.set[1] * LADDER_STRETCH &&
        !(move.alternating && rungs.some((rung) => rung % 2 === 1)),
    );
  };
  const blocks = ladders.filter(suitsAll).map((rungs): Block => ({
    format: 'forTime',
    rounds: rungs.length,
    repScheme: [...rungs],
    restAfterSec: 0,
    items: stations.map(({ move }) => itemOf(move, rungs[0] ?? 0)),
  }));
  const [closest] = sortedBy(blocks, (block) => missOf(block, part, attempt));
  return closest && [closest];
};

export const sizeAmrap: Sizer = (part, stations, attempt) => {
  const { level } = attempt.brief;
  const durationSec = Math.round(part.sec / 60) * 60;
  const longestSec = durationSec / (attempt.loose ? 2 : AMRAP_ROUNDS.min);
  const kept = part.kept?.[0];
  // The round must be long enough that even the smallest sets stay within their caps.
  const mostSets = Math.min(...stations.map(({ move, allowance }) => allowance / move.set[0]));
  const mostRounds = Math.min(AMRAP_ROUNDS.max, (mostSets * AMRAP_SLACK) / AMRAP_MARGIN - 0.01);
  const usualSec = Math.max(aimSec(stations), durationSec / mostRounds);
  const lengths = kept ? [roundSec(kept, level)] : [usualSec, usualSec * 1.2, usualSec * 0.7];

  for (const length of lengths) {
    const sec = Math.min(length, longestSec);
    const rounds = (AMRAP_MARGIN * durationSec) / (sec * AMRAP_SLACK);
    const items = roundOf(stations, { rounds, sec, rangeOf: setRange }, attempt);
    if (!items) continue;
    const block: Block = { format: 'amrap', durationSec, restAfterSec: 0, items };
    const actualSec = roundSec(block, level);
    if (actualSec <= durationSec / 2 && (kept || actualSec >= sec * AMRAP_SLACK)) return [block];
  }
  return undefined;
};

export const sizeRepeats: Sizer = (part, stations, attempt) => {
  const { level } = attempt.brief;
  const keptSec = part.kept?.[0]?.intervalSec;
  const clocks = (keptSec ? [keptSec] : repeatEverySec).map((intervalSec) => ({
    intervalSec,
    rounds: Math.max(FEWEST_REPEATS, Math.round(part.sec / intervalSec)),
    mostSec: (emomWorkSec[level] * intervalSec) / 60,
  }));
  // First the clock that ends on time, then the one that usual sets would fill.
  const liked = sortedBy(
    clocks,
    ({ intervalSec, rounds, mostSec }) =>
      Math.abs(rounds * intervalSec - part.sec) / 120 +
      Math.abs(Math.log(mostSec / aimSec(stations))),
  );

  for (const { intervalSec, rounds, mostSec } of liked) {
    const sec = mostSec * REPEAT_FULLNESS;
    // Full sets are the point of repeats, so their ranges never give way.
    const items = roundOf(
      stations,
      { rounds, sec, rangeOf: setRange },
      { ...attempt, loose: false },
    );
    if (!items) continue;
    const durationSec = rounds * intervalSec;
    const block: Block = {
      format: 'emom',
      durationSec,
      rounds,
      intervalSec,
      restAfterSec: 0,
      items,
    };
    if (roundSec(block, level) <= mostSec) return [block];
  }
  return undefined;
};
