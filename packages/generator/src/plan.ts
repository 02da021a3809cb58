import {
  prescribedLoadKg,
  type Block,
  type Implement,
  type Item,
  type PlanFormat,
  type WorkoutPlan,
} from '@workout-timer/catalog';
import { unique } from './lists';
import { notes } from './messages';
import type { Move } from './move';
import { raceLoadLevel } from './rules/race';
import { missesTarget, mixesRunning, type Draft } from './draft';

export type PlanResult = { ok: true; plan: WorkoutPlan } | { ok: false; message: string };

/** Nobody changes plates, or fetches a second pair, against the clock. */
const oneLoadEach: readonly (Implement | undefined)[] = ['barbell', 'dumbbell', 'kettlebell'];

function withLoads({ blocks, ids, brief }: Draft): Block[] {
  const { level, loadStandard = 'men', weightUnit = 'kg' } = brief.request.profile;
  const moves = ids.flatMap((id) => brief.usable.get(id) ?? []);
  const levelFor = ({ id }: Move) => (brief.mode === 'hyrox' ? raceLoadLevel(id, level) : level);
  const ownLoadKg = (move: Move) =>
    prescribedLoadKg(move, levelFor(move), loadStandard, weightUnit) ?? [];

  function loaded(item: Item): Item {
    const move = brief.usable.get(item.movementId);
    if (!move?.implement) return item;
    const sharing = oneLoadEach.includes(move.implement)
      ? moves.filter((other) => other.implement === move.implement)
      : [move];
    const loadKg = Math.min(...sharing.flatMap(ownLoadKg));
    return { ...item, loadKg, ...(move.paired && { implements: 2 }) };
  }

  return blocks.map((block) => ({ ...block, items: block.items.map(loaded) }));
}

function formatOf(blocks: readonly Block[]): PlanFormat {
  if (blocks.every((block) => block.format === 'tabata')) return 'tabata';
  return blocks.length === 1 && blocks[0] ? blocks[0].format : 'multiBlock';
}

function notesOf(draft: Draft): string[] {
  const { blocks, brief } = draft;
  const reasons: [boolean, string][] = [
    [missesTarget(draft), notes.otherWork],
    [
      blocks.some(({ rotate, intervalSec = 0 }) => rotate === true && intervalSec > 60),
      notes.spaced,
    ],
    [brief.mode === 'hyrox' && blocks.length > 1, notes.raceRests],
    [mixesRunning(draft), notes.lessRunning],
  ];
  return reasons.filter(([applies]) => applies).map(([, note]) => note);
}

/** The finished record: loads, notes and what the plan was asked to be. */
export function planOf(draft: Draft): WorkoutPlan {
  const { request, mode, level, bodyParts, picks } = draft.brief;
  return {
    id: request.id,
    source: mode,
    format: formatOf(draft.blocks),
    blocks: withLoads(draft),
    estMin: draft.sec / 60,
    excludedEquipment: unique(request.excludedEquipment ?? []),
    createdAt: request.createdAt,
    notes: notesOf(draft),
    budgetMin: request.budgetMin,
    ...(mode === 'bodyPart' && { bodyParts: [...bodyParts] }),
    ...(mode === 'movement' && { pickedMovementIds: picks.map(({ id }) => id) }),
    level,
    loadStandard: request.profile.loadStandard ?? 'men',
  };
}
