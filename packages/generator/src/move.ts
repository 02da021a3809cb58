import { movements, type Item, type Level, type Movement } from '@workout-timer/catalog';
import { itemSec } from './estimate';
import {
  accessories,
  appeal,
  highSkill,
  lineExtras,
  lookalikes,
  tabataMovements,
  tooLongForAMinute,
} from './rules/menu';
import { boardAmounts } from './rules/numbers';
import { narrowerSets, volumeClasses, type Range } from './rules/volume';

/** One volume class at one level. Moves that share a cap hold the same object. */
export type Cap = { most: number };

/** A movement with the rule tables already read for one level. */
export type Move = Movement & {
  unitSec: number;
  amounts: readonly number[];
  set: Range;
  caps: readonly Cap[];
  /** The work that its tightest cap allows. */
  mostSec: number;
  /** Off limits at this level unless the athlete picks it. */
  locked: boolean;
  appeal: number;
  accessory: boolean;
  highSkill: boolean;
  suitsMinute: boolean;
  suitsTabata: boolean;
  lookalikes: readonly string[];
  extras?: Pick<Item, 'height' | 'detail'>;
};

const columns = { novice: 0, intermediate: 1, advanced: 2 } as const;

function readTables(level: Level): ReadonlyMap<string, Move> {
  const column = columns[level];
  const classes = volumeClasses.map((row) => ({
    ...row,
    most: row.cap[column] || Math.floor(row.cap[columns.intermediate] / 2),
  }));

  function moveOf(movement: Movement): Move {
    const { id, unit, skill } = movement;
    const isIn = (ids: readonly string[]) => ids.includes(id);
    const caps = classes.filter((row) => isIn(row.ids));
    const sizes = narrowerSets.find((row) => isIn(row.ids)) ?? caps.find((row) => row.set);
    if (!sizes?.set) throw new Error(`${id} has no row in the volume table.`);
    const unitSec = itemSec({ movementId: id, amount: 1, unit }, level);
    return {
      ...movement,
      unitSec,
      mostSec: unitSec * Math.min(...caps.map((cap) => cap.most)),
      amounts: boardAmounts(movement),
      set: sizes.set[column],
      caps,
      locked: !skill && caps.some((row) => row.cap[column] === 0),
      appeal: appeal.find((row) => isIn(row.ids))?.weight[column] ?? 1,
      accessory: isIn(accessories),
      highSkill: isIn(highSkill),
      suitsMinute: !isIn(tooLongForAMinute),
      suitsTabata: isIn(tabataMovements),
      lookalikes: lookalikes.filter(isIn).flat(),
      extras: lineExtras[id]?.[level],
    };
  }

  return new Map(movements.map((movement) => [movement.id, moveOf(movement)]));
}

const movesByLevel = new Map<Level, ReadonlyMap<string, Move>>();

export function movesAt(level: Level): ReadonlyMap<string, Move> {
  const moves = movesByLevel.get(level) ?? readTables(level);
  movesByLevel.set(level, moves);
  return moves;
}

export const isCyclic = (move: Move): boolean => move.pattern === 'cyclic';

export const usesKit = (move: Move): boolean => move.equipment.length > 0;

export const worksAny = (move: Move, parts: readonly string[]): boolean =>
  move.bodyParts.some((part) => parts.includes(part));

export const itemOf = (move: Move, amount: number): Item => ({
  movementId: move.id,
  amount,
  unit: move.unit,
  ...move.extras,
});
