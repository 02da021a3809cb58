import { canDo, planSchema, type Item, type WorkoutPlan } from '@workout-timer/catalog';
import { is } from 'valibot';
import type { PlanRequest } from '../../src';
import { caps } from './caps';
import {
  idsOf,
  itemsOf,
  movementOf,
  planSecOf,
  restSecOf,
  roundSecOf,
  secOf,
  sum,
  volumeOf,
  workShare,
} from './measure';

type Rule = (plan: WorkoutPlan, request: PlanRequest) => boolean;

// prettier-ignore
const BOARD_REPS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12, 14, 15, 16, 18, 20, 21, 24, 25, 30, 35, 40, 45, 50, 60, 75, 80, 100];
// prettier-ignore
const RACE_ORDER = ['ski-erg', 'sled-push', 'sled-pull', 'burpee-broad-jump', 'row', 'farmers-carry', 'sandbag-lunge', 'wall-ball'];
const RACE_DOSES = [1000, 50, 50, 80, 1000, 200, 100, 100];
const EMOM_WORK_SEC = { novice: 35, intermediate: 40, advanced: 45 };
const SIZES: Record<string, Record<'kg' | 'lb', number[]>> = {
  kettlebell: { kg: [8, 12, 16, 20, 24, 32], lb: [18, 26, 35, 44, 53, 70] },
  wallBall: { kg: [4, 6, 9], lb: [10, 14, 20] },
};
const EMPTY_BAR = { men: { kg: 20, lb: 45 }, women: { kg: 15, lb: 35 } };
const HIGH_SKILL =
  /snatch|clean|jerk|muscle-up|handstand|pistol|climb$|double|pull-up|overhead|ghd/;
const TINY = 1e-6;

function isBoardAmount({ movementId, unit }: Item, amount: number): boolean {
  if (amount <= 0) return false;
  if (unit === 'reps' || unit === 'calories') {
    return BOARD_REPS.includes(amount) && !(movementOf(movementId).alternating && amount % 2);
  }
  if (movementId.endsWith('run')) return amount % 100 === 0;
  return amount % (['row', 'ski-erg'].includes(movementId) ? 50 : 5) === 0;
}

function loadExists({ movementId, loadKg }: Item, { profile }: PlanRequest): boolean {
  const { weightUnit = 'kg', loadStandard = 'men' } = profile;
  const { implement } = movementOf(movementId);
  if (!implement || !loadKg) return !implement && loadKg === undefined;
  const load = weightUnit === 'kg' ? loadKg : Math.round((loadKg / 0.45359237) * 10) / 10;
  const sizes = SIZES[implement]?.[weightUnit];
  if (sizes) return sizes.includes(load);
  if (implement !== 'barbell' && implement !== 'dumbbell') return true;
  const lightest = implement === 'barbell' ? EMPTY_BAR[loadStandard][weightUnit] : 0;
  return load % (weightUnit === 'kg' ? 2.5 : 5) === 0 && load >= lightest;
}

function capRule([, list, novice, intermediate, advanced]: (typeof caps)[number]): Rule {
  const ids = list.split(' ');
  return (plan, { profile: { level, skills } }) => {
    const used = idsOf(plan).filter((id) => ids.includes(id));
    if (used.length === 0) return true;
    const isUnlocked = used.every(
      (id) => plan.pickedMovementIds?.includes(id) || skills.includes(movementOf(id).skill ?? ''),
    );
    const cap = { novice, intermediate, advanced }[level] || (isUnlocked ? intermediate / 2 : 0);
    const volumes = plan.blocks.flatMap((block) =>
      block.items
        .filter((item) => ids.includes(item.movementId))
        .map((item) => volumeOf(block, item, level, 1.15)),
    );
    return sum(volumes) <= cap + TINY;
  };
}

const followsTheRace: Rule = (plan) => {
  const items = itemsOf(plan);
  const stages = items.map((item) => item.standInFor ?? item.movementId);
  const places = stages.filter((_, index) => index % 2).map((id) => RACE_ORDER.indexOf(id));
  return (
    items.length === 2 * places.length &&
    stages.every((id, index) => index % 2 || id === 'run') &&
    places.every((place, index) => place > (places[index - 1] ?? -1)) &&
    items.every(
      ({ movementId, amount, standInFor }) =>
        standInFor || amount <= (RACE_DOSES[RACE_ORDER.indexOf(movementId)] ?? 1000),
    )
  );
};

const rules: Record<string, Rule> = {
  'is a valid record': (plan) => is(planSchema, plan),
  'uses only the kit and skills at hand': (plan, { profile, excludedEquipment = [] }) => {
    const equipment = profile.equipment.filter((id) => !excludedEquipment.includes(id));
    return idsOf(plan)
      .map(movementOf)
      .every(
        (movement) =>
          canDo(movement, { ...profile, equipment }) &&
          !movement.equipment.some((id) => excludedEquipment.includes(id)),
      );
  },
  'states its estimate': (plan, { profile }) =>
    Math.abs(plan.estMin * 60 - planSecOf(plan, profile.level)) < TINY,
  'fits the budget': (plan, { budgetMin }) => Math.abs(plan.estMin - budgetMin) <= budgetMin / 10,
  'has 2 to 5 movements': (plan, { mode, movementIds = [] }) => {
    const mayHaveMore = mode === 'hyrox' || (mode === 'movement' && movementIds.length === 6);
    return idsOf(plan).length >= 2 && (idsOf(plan).length <= 5 || mayHaveMore);
  },
  'spreads a spin over the body': (plan, { mode }) => {
    const parts = idsOf(plan).flatMap((id) => movementOf(id).bodyParts);
    return mode !== 'spin' || parts.every((a) => parts.filter((b) => a === b).length <= 2);
  },
  'has every pick': (plan, { mode, movementIds = [] }) =>
    mode !== 'movement' || movementIds.every((id) => idsOf(plan).includes(id)),
  'hits the chosen parts or says why not': (plan, { mode, bodyParts = [], profile }) => {
    const share = workShare(plan, profile.level, ({ movementId }) =>
      movementOf(movementId).bodyParts.some((part) => bodyParts.includes(part)),
    );
    return mode !== 'bodyPart' || share > 0.5 || (share > 0 && Boolean(plan.notes?.length));
  },
  'follows the race': (plan, request) => request.mode !== 'hyrox' || followsTheRace(plan, request),
  'uses real units': (plan) =>
    itemsOf(plan).every((item) => item.unit === movementOf(item.movementId).unit),
  'uses whiteboard numbers': (plan) =>
    plan.blocks.every(({ items, repScheme }) =>
      items.every((item) => (repScheme ?? [item.amount]).every((n) => isBoardAmount(item, n))),
    ),
  'writes a ladder properly': (plan) =>
    plan.blocks.every(
      ({ repScheme, rounds, items }) =>
        !repScheme ||
        (rounds === repScheme.length && items.every(({ amount }) => amount === repScheme[0])),
    ),
  'uses loads that exist': (plan, request) =>
    itemsOf(plan).every((item) => loadExists(item, request)),
  'puts one load on the bar': (plan) => {
    const lifts = itemsOf(plan).filter((i) => movementOf(i.movementId).implement === 'barbell');
    return new Set(lifts.map((item) => item.loadKg)).size <= 1;
  },
  'leaves rest in every EMOM minute': (plan, { profile: { level } }) =>
    plan.blocks.every((block) => {
      const { format, items, rotate, rounds = 0, intervalSec = 0, durationSec } = block;
      if (format !== 'emom') return true;
      const works = rotate ? items.map((item) => secOf(item, level)) : [roundSecOf(block, level)];
      return (
        Math.max(...works) <= (EMOM_WORK_SEC[level] * intervalSec) / 60 + TINY &&
        rounds % works.length === 0 &&
        rounds * intervalSec === durationSec
      );
    }),
  'keeps a Tabata simple': (plan, { profile: { level } }) =>
    plan.blocks.every(
      (block) =>
        block.format !== 'tabata' ||
        (block.rounds === 8 &&
          block.intervalSec === 30 &&
          block.durationSec === 230 &&
          roundSecOf(block, level) <= 20 + TINY &&
          !block.items.some((item) => HIGH_SKILL.test(item.movementId))),
    ),
  'names its format': ({ format, blocks }) => {
    if (blocks.every((block) => block.format === 'tabata')) return format === 'tabata';
    return format === (blocks.length > 1 ? 'multiBlock' : blocks[0]?.format);
  },
  'rests at most a quarter of the time': (plan) =>
    restSecOf(plan) <= (plan.estMin * 60) / 4 && plan.blocks.at(-1)?.restAfterSec === 0,
  ...Object.fromEntries(caps.map((row) => [`stays under the cap on ${row[0]}`, capRule(row)])),
};

/** The names of the hard rules that a plan breaks. */
export const brokenRules = (plan: WorkoutPlan, request: PlanRequest): string[] =>
  Object.entries(rules)
    .filter(([, holds]) => !holds(plan, request))
    .map(([name]) => name);
