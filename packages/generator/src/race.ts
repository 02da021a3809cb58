import { movementById, type Block } from '@workout-timer/catalog';
import { allowanceOf } from './allowance';
import type { Brief } from './brief';
import type { Dice } from './dice';
import { sumOf } from './estimate';
import { restChoicesSec } from './layout';
import { countWhere, repeated, sortedBy, unique } from './lists';
import { itemOf, type Move } from './move';
import type { Draft } from './draft';
import {
  pairMinutes,
  raceRun,
  raceStations,
  REAL_RUN_WEIGHT,
  RUNNING_SHARE,
  type RaceStage,
} from './rules/race';
import { bestDraft, type Attempt } from './search';
import { withRestAfter } from './sizing';
import { fill } from './sizing/fill';
import { longSetRange } from './sizing/rounds';

/** A stage of the race and the movement that the athlete does for it. */
type Leg = { stage: RaceStage; move: Move };
/** The legs of each block, and the rest between blocks. */
type Course = { blocks: readonly (readonly Leg[])[]; restSec: number };

/** The first attempts keep to an unbroken race, and the next still to one way of running. */
const ATTEMPTS = { unbroken: 3, oneWayOfRunning: 6, toImprove: 10 };
const MAX_BLOCKS = 4;

/** What the athlete can do for a stage, best first. */
export const movesFor = ({ id, standIns }: RaceStage, { usable }: Brief): Move[] =>
  [id, ...standIns].flatMap((each) => usable.get(each) ?? []);

/** Stations in race order, leaning toward those that the athlete has the real kit for. */
function stationsFor(count: number, running: readonly Move[], { brief, dice }: Attempt): Leg[] {
  // Rowing between rows would be no change of station.
  const open = raceStations.filter((stage) => !running.some((move) => move.id === stage.id));
  const rank = (stage: RaceStage) => dice.between(0, 1) - (brief.usable.has(stage.id) ? 0.6 : 0);
  const chosen = sortedBy(open, rank).slice(0, count);

  const taken = new Set<string>([...running, ...chosen].map(({ id }) => id));
  return open
    .filter((stage) => chosen.includes(stage))
    .flatMap((stage) => {
      const moves = movesFor(stage, brief);
      const move = moves.find(({ id }) => id === stage.id || !taken.has(id)) ?? moves[0];
      if (move) taken.add(move.id);
      return move ? { stage, move } : [];
    });
}

/** A hundred high knees are over in a minute, which is no leg of a long race. */
function lastsALeg(move: Move, { budgetSec }: Brief): boolean {
  const longest = Math.min(longSetRange(move)[1], Math.max(...move.amounts));
  return longest * move.unitSec * raceStations.length >= budgetSec * RUNNING_SHARE;
}

/** Where one way of running reaches its cap, the legs take turns with another. The last has none. */
function runningFor({ brief, dice, number, loose }: Attempt): Move[] {
  const ways = movesFor(raceRun, brief).filter((move) => lastsALeg(move, brief));
  if (number < ATTEMPTS.oneWayOfRunning) return ways.slice(0, 1);
  if (!loose) return ways.slice(0, 2);
  return unique([...ways.slice(0, dice.whole(0, 2)), ...ways.slice(-1)]);
}

function courseFor(attempt: Attempt): Course {
  const { brief, dice, number, loose } = attempt;
  const isUnbroken = number < ATTEMPTS.unbroken;
  const running = runningFor(attempt);
  const pairSec = 60 * dice.between(pairMinutes.min, pairMinutes.max);
  const usualPairs = brief.budgetSec / pairSec;
  const pairCount = Math.round(usualPairs * (isUnbroken ? 1 : dice.between(1, 1.5)));
  const pairs = stationsFor(pairCount, running, attempt).map((station, index) => [
    { stage: raceRun, move: running[index % running.length] ?? station.move },
    station,
  ]);

  const mostBlocks = Math.min(MAX_BLOCKS, Math.ceil(pairs.length / 2));
  const blockCount = isUnbroken ? 1 : dice.whole(loose ? mostBlocks : 1, mostBlocks);
  const rests = restChoicesSec(blockCount, brief.budgetSec);
  const restSec = rests[dice.whole(0, rests.length - 1)];
  if (restSec === undefined) return { blocks: [pairs.flat()], restSec: 0 };
  const blockOf = (index: number) => Math.floor((index * blockCount) / pairs.length);
  const legsOf = (block: number) => pairs.filter((_, index) => blockOf(index) === block).flat();
  return { blocks: repeated(blockCount, legsOf), restSec };
}

const doseSec = ({ id, dose }: RaceStage) => dose * (movementById(id)?.secPerUnit ?? 0);

/** Half the time goes to running, and the stations share the rest as they do on race day. */
export function sizeCourse(
  { blocks, restSec }: Course,
  { brief, dice }: Attempt,
): Block[] | undefined {
  const legs = blocks.flat();
  const workSec = brief.budgetSec - restSec * (blocks.length - 1);
  const isRun = (leg: Leg) => leg.stage === raceRun;
  const stationSec = sumOf(legs, (leg) => (isRun(leg) ? 0 : doseSec(leg.stage)));
  const runWeight = ({ move }: Leg) => (move.id === raceRun.id ? REAL_RUN_WEIGHT : 1);
  const runsWeight = sumOf(legs.filter(isRun), runWeight);
  const shareOf = (leg: Leg) =>
    isRun(leg)
      ? (RUNNING_SHARE * runWeight(leg)) / runsWeight
      : ((1 - RUNNING_SHARE) * doseSec(leg.stage)) / stationSec;

  // Like legs are sized as one, so that every run is the same length.
  const isLike = (a: Leg, b: Leg) => a.stage === b.stage && a.move === b.move;
  const kinds = legs.filter((leg) => legs.find((other) => isLike(leg, other)) === leg);
  const claims = legs.map(({ move }) => ({ move, weight: 1 }));
  const dials = kinds.map((leg) => {
    const { stage, move } = leg;
    const [min, max] = longSetRange(move);
    const longest = move.id === stage.id ? stage.dose : max;
    const most = Math.min(longest, allowanceOf({ move, weight: 1 }, claims));
    return {
      choices: move.amounts.filter((amount) => amount >= min && amount <= most),
      aim: ((workSec * shareOf(leg)) / move.unitSec) * dice.between(0.9, 1.1),
      unitSec: move.unitSec * countWhere(legs, (other) => isLike(leg, other)),
    };
  });
  const amounts = fill(dials, workSec);
  if (!amounts) return undefined;

  const itemFor = (leg: Leg) => ({
    ...itemOf(leg.move, amounts[kinds.findIndex((kind) => isLike(leg, kind))] ?? 0),
    ...(leg.move.id !== leg.stage.id && { standInFor: leg.stage.id }),
  });
  // Where the caps stopped the work short, longer rests make up the time.
  const spareSec = brief.budgetSec - sumOf(legs, (leg) => itemFor(leg).amount * leg.move.unitSec);
  const [restAfterSec = restSec] = sortedBy(restChoicesSec(blocks.length, brief.budgetSec), (sec) =>
    Math.abs(sec * (blocks.length - 1) - spareSec),
  );
  const sized = blocks.map((each): Block => ({
    format: 'forTime',
    rounds: 1,
    restAfterSec,
    items: each.map(itemFor),
  }));
  return withRestAfter(sized, 0);
}

export const draftRace = (brief: Brief, dice: Dice): Draft | undefined =>
  bestDraft(brief, dice, (attempt) => sizeCourse(courseFor(attempt), attempt), ATTEMPTS.toImprove);
