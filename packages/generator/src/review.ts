import type { Block } from '@workout-timer/catalog';
import { roundSec } from './allowance';
import { movementIdsOf } from './brief';
import { isLong } from './cast';
import { missesTarget, missOf, mixesRunning, targetShare, type Draft } from './draft';
import { itemSec, sumOf } from './estimate';
import { countWhere, unique } from './lists';
import { isCyclic, usesKit, worksAny } from './move';
import { FILLER } from './rules/menu';
import { emomWorkSec, MAX_MOVEMENT_SHARE } from './rules/numbers';
import { raceRun, RUNNING_SHARE } from './rules/race';

/** Each gives 0 for no complaint, and about 1 for one that a coach would act on. */
type Fault = (draft: Draft) => number;

const beyond = (value: number, low: number, high: number) => Math.max(0, low - value, value - high);

/** Running over is the worse miss: the athlete may not have the time. */
const offBudget: Fault = (draft) => {
  const isRaced = draft.blocks.some((block) => block.format === 'forTime');
  const cost = !isRaced && draft.sec > draft.brief.budgetSec ? 8 : 2;
  return cost * missOf(draft) + (isRaced && missOf(draft) > 0.045 ? 1.5 : 0);
};

/** A small share of an hour is still a long time to be left with. */
const endsEarly: Fault = ({ sec, brief }) =>
  0.5 * beyond((brief.budgetSec - sec) / 60, -Infinity, 2);

const lopsidedRound: Fault = ({ blocks, brief: { level } }) =>
  countWhere(blocks, (block) => {
    const mostSec = roundSec(block, level) * MAX_MOVEMENT_SHARE;
    return block.items.length > 1 && block.items.some((item) => itemSec(item, level) > mostSec);
  });

/** An EMOM that is mostly standing around. */
const idleMinutes: Fault = ({ blocks, brief: { level } }) =>
  sumOf(blocks, (block) => {
    if (block.format !== 'emom') return 0;
    const minutes = ((block.intervalSec ?? 60) / 60) * (block.rotate ? block.items.length : 1);
    const fullness = roundSec(block, level) / minutes / emomWorkSec[level];
    return (4 * beyond(fullness, 0.65, Infinity)) / blocks.length;
  });

/** Sets too small to be worth starting, or too large to repeat. */
const oddSets: Fault = ({ blocks, brief: { usable, level } }) =>
  sumOf(blocks, ({ format, rounds, repScheme, rotate, items }) => {
    if (repScheme || format === 'tabata') return 0;
    const isDoneOnce = format === 'forTime' && rounds === 1;
    const oddness = sumOf(items, (item) => {
      const [min, max] = usable.get(item.movementId)?.set ?? [0, Infinity];
      const fillsItsMinute = rotate && itemSec(item, level) >= emomWorkSec[level] * 0.7;
      const smallness = fillsItsMinute ? 1 : min / item.amount;
      return beyond(Math.max(smallness, isDoneOnce ? 1 : item.amount / max), 0, 1);
    });
    return (2 * oddness) / blocks.length;
  });

const kitLeftIdle: Fault = ({ shareOf, brief: { mode, pool } }) => {
  return mode === 'spin' && pool.some(({ move }) => usesKit(move)) && !shareOf(usesKit) ? 1 : 0;
};

const standBys: Fault = ({ ids, brief: { pool, picks, level } }) =>
  (level === 'novice' ? 0.1 : 0.5) *
  countWhere(
    pool,
    ({ move, isStandBy }) => isStandBy && ids.includes(move.id) && !picks.includes(move),
  );

const tooMuchFiller: Fault = ({ shareOf, brief }) => {
  const share = shareOf((move) => move.id === FILLER && !brief.picks.includes(move));
  return 3 * beyond(share, 0, 0.25);
};

const cyclicBalance: Fault = ({ shareOf, brief }) =>
  isLong(brief) && brief.mode === 'spin' ? 6 * beyond(shareOf(isCyclic), 0.3, 0.52) : 0;

const offTarget: Fault = (draft) => (missesTarget(draft) ? 3 - 4 * targetShare(draft) : 0);

const partsMissed: Fault = ({ shareOf, brief: { bodyParts } }) =>
  countWhere(bodyParts, (part) => !shareOf((move) => worksAny(move, [part]))) /
  Math.max(1, bodyParts.length - 2);

const uninvited: Fault = ({ ids, brief: { picks } }) =>
  picks.length < 2 ? 0 : 0.2 * (ids.length - picks.length);

const doneLately: Fault = ({ ids, brief }) =>
  0.3 *
  countWhere(ids, (id) => brief.recentIds.has(id) && !brief.picks.some((pick) => pick.id === id));

const workOf = (blocks: readonly Block[]) =>
  blocks
    .map(({ format, items }) => format + items.map((item) => item.movementId + item.amount).sort())
    .join();

/** Blocks that differ only by a few reps read as a slip of the pen. */
const nearTwins: Fault = ({ blocks }) => {
  if (blocks.length === 1) return 0;
  const castOf = (block: Block) => block.format + movementIdsOf([block]).sort();
  return unique(blocks.map((block) => workOf([block]))).length - unique(blocks.map(castOf)).length;
};

const tooLikePrevious: Fault = ({ blocks, ids, brief: { request, previousIds, picks, mode } }) => {
  if (!request.previous) return 0;
  if (workOf(blocks) === workOf(request.previous.blocks)) return 10;
  const kept = countWhere(ids, (id) => previousIds.has(id));
  const mayKeep = Math.max(picks.length, Math.min(ids.length, previousIds.size) / 2);
  // The race fixes most of a Hyrox session, so there it is only a nudge.
  return kept <= mayKeep ? 0 : mode === 'hyrox' ? 0.3 : 5;
};

const runningBalance: Fault = ({ shareOf }) => {
  const share = shareOf((move, standInFor) => (standInFor ?? move.id) === raceRun.id);
  return 5 * beyond(share, RUNNING_SHARE - 0.07, RUNNING_SHARE + 0.07);
};

const brokenRace: Fault = ({ blocks }) => (blocks.length > 1 ? 0.4 : 0);

const mixedRunning: Fault = (draft) => (mixesRunning(draft) ? 0.5 : 0);

const everyMode = [offBudget, tooMuchFiller, tooLikePrevious];
const raceFaults = [...everyMode, runningBalance, brokenRace, mixedRunning];
const workoutFaults = [
  ...everyMode,
  endsEarly,
  lopsidedRound,
  idleMinutes,
  oddSets,
  nearTwins,
  kitLeftIdle,
  standBys,
  cyclicBalance,
  offTarget,
  partsMissed,
  uninvited,
  doneLately,
];

export const faultsOf = (draft: Draft): number =>
  sumOf(draft.brief.mode === 'hyrox' ? raceFaults : workoutFaults, (fault) => fault(draft));
