import type { Block, WorkoutPlan } from '@workout-timer/catalog';
import type { PlanRequest } from '../../src';
import { idsOf, movementOf, roundSecOf, secOf, workShare } from './measure';

/** Undefined where the preference does not apply to the request. */
type Preference = (plan: WorkoutPlan, request: PlanRequest) => boolean | undefined;

const HIGH_SKILL = /^(snatch|clean|power-snatch|overhead|pistol|handstand|rope-climb)|muscle-up/;

// prettier-ignore
const SETS: [ids: RegExp, novice: number[], intermediate: number[], advanced: number[]][] = [
  [/pull-up$/, [1, 12], [5, 12], [6, 21]],
  [/^(ring|band|dumbbell)-row$/, [5, 10], [8, 15], [10, 20]],
  [/^(knee-|pike-)?push-up$/, [5, 10], [8, 21], [9, 25]],
  [/^(sit-up|v-up|glute-bridge|superman|back-extension)$/, [10, 15], [10, 25], [15, 50]],
  [/^(box-jump|burpee|devil-press)$/, [4, 10], [6, 21], [8, 30]],
  [/^(air-squat|jump-squat|walking-lunge|box-step-up)$/, [10, 20], [9, 30], [9, 50]],
  [/wall-ball|swing|slam|goblet/, [8, 15], [9, 25], [9, 30]],
  [/deadlift|clean|snatch|thruster|jerk|push-press/, [3, 21], [3, 21], [3, 21]],
  [/^(run|row|ski-erg)$/, [200, 1000], [200, 1000], [200, 1000]],
];

const SET_COLUMN = { novice: 1, intermediate: 2, advanced: 3 } as const;

const movementsOf = (block: Block) => block.items.map((item) => movementOf(item.movementId));
const inSpin =
  (holds: Preference): Preference =>
  (plan, request) =>
    request.mode === 'spin' ? holds(plan, request) : undefined;

export const preferences: Record<string, Preference> = {
  'neighbours differ in pattern': inSpin(({ blocks }) =>
    blocks
      .map(movementsOf)
      .every((ring) =>
        ring.every(
          (each, index) => ring.length === 1 || each.pattern !== ring.at(index - 1)?.pattern,
        ),
      ),
  ),
  'one high-skill movement and one loaded hinge a block': inSpin(({ blocks }) =>
    blocks
      .map(movementsOf)
      .every(
        (block) =>
          block.filter(({ id }) => HIGH_SKILL.test(id)).length <= 1 &&
          block.filter(({ pattern, implement }) => pattern === 'hinge' && implement).length <= 1,
      ),
  ),
  'at most three pieces of equipment': inSpin(
    (plan) => new Set(idsOf(plan).flatMap((id) => movementOf(id).equipment)).size <= 3,
  ),
  'no movement is over 60% of a round': ({ blocks }, { mode, profile: { level } }) =>
    mode === 'hyrox'
      ? undefined
      : blocks.every(
          (block) =>
            block.items.length === 1 ||
            block.items.every(
              (item) => secOf(item, level) <= 0.6 * roundSecOf(block, level) + 1e-6,
            ),
        ),
  'rounds and AMRAPs keep to the set ranges': inSpin(({ blocks }, { profile: { level } }) =>
    blocks
      .filter(
        ({ format, rounds, repScheme }) =>
          format === 'amrap' || (format === 'forTime' && rounds !== 1 && !repScheme),
      )
      .flatMap((block) => block.items)
      .every(({ movementId, amount }) => {
        const row = SETS.find(([ids]) => ids.test(movementId));
        const [min = 0, max = Infinity] = row?.[SET_COLUMN[level]] ?? [];
        return amount >= min && amount <= max;
      }),
  ),
  'over 30 minutes has two to four blocks': ({ blocks }, { mode, budgetMin }) =>
    mode !== 'hyrox' && budgetMin > 30 ? blocks.length >= 2 && blocks.length <= 4 : undefined,
  'over 30 minutes is 30 to 55% cyclic': inSpin((plan, { budgetMin, profile }) => {
    const share = workShare(
      plan,
      profile.level,
      (i) => movementOf(i.movementId).pattern === 'cyclic',
    );
    return budgetMin > 30 ? share >= 0.3 && share <= 0.55 : undefined;
  }),
  'Hyrox is 40 to 60% running': (plan, { mode, profile }) => {
    const share = workShare(plan, profile.level, (i) => (i.standInFor ?? i.movementId) === 'run');
    return mode === 'hyrox' ? share >= 0.4 && share <= 0.6 : undefined;
  },
  'Body Part is mostly the chosen parts': (plan, { mode, profile, bodyParts = [] }) => {
    const share = workShare(plan, profile.level, ({ movementId }) =>
      movementOf(movementId).bodyParts.some((part) => bodyParts.includes(part)),
    );
    return mode === 'bodyPart' ? share > 0.5 : undefined;
  },
  'a plan with a For Time block is within 5%': ({ blocks, estMin }, { budgetMin }) =>
    blocks.some((block) => block.format === 'forTime')
      ? Math.abs(estMin / budgetMin - 1) <= 0.05
      : undefined,
};
