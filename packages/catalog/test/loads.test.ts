import { describe, expect, it } from 'vitest';
import {
  boardLoad,
  formatLoad,
  fromKg,
  levels,
  loadStandards,
  movementById,
  movements,
  prescribedLoadKg,
  toKg,
} from '../src';

const exists = {
  kg: {
    barbell: (kg, standard) => kg % 2.5 === 0 && kg >= (standard === 'men' ? 20 : 15),
    dumbbell: (kg) => kg % 2.5 === 0,
    kettlebell: (kg) => [8, 12, 16, 20, 24, 32].includes(kg),
    wallBall: (kg) => [4, 6, 9].includes(kg),
    slamBall: (kg) => [4, 6, 9, 14].includes(kg),
    sled: (kg) => kg % 5 === 0,
    sandbag: (kg) => kg % 5 === 0,
  },
  lb: {
    barbell: (lb, standard) => lb % 5 === 0 && lb >= (standard === 'men' ? 45 : 35),
    dumbbell: (lb) => lb % 5 === 0,
    kettlebell: (lb) => [18, 26, 35, 44, 53, 70].includes(lb),
    wallBall: (lb) => [10, 14, 20].includes(lb),
    slamBall: (lb) => [10, 15, 20, 30].includes(lb),
    sled: (lb) => lb % 10 === 0,
    sandbag: (lb) => lb % 10 === 0,
  },
};

describe('loads', () => {
  it('reads back every tenth of a pound as typed', () => {
    const typed = Array.from({ length: 11_000 }, (_, tenths) => tenths / 10);
    expect(typed.filter((lb) => fromKg(toKg(lb, 'lb'), 'lb') !== lb)).toEqual([]);
    expect(formatLoad(61.25, 'kg')).toBe('61.25 kg');
  });

  it.each(['kg', 'lb'])('prescribes only weights that exist in %s', (unit) => {
    for (const movement of movements.filter(({ loadRx }) => loadRx)) {
      for (const level of levels) {
        for (const standard of loadStandards) {
          const shown = fromKg(prescribedLoadKg(movement, level, standard, unit), unit);
          expect(
            shown > 0 && exists[unit][movement.implement](shown, standard),
            `${movement.id} ${shown}`,
          ).toBe(true);
        }
      }
    }
  });

  it('gives an intermediate the classic 95/65 lb thruster, and no load for a push-up', () => {
    const lbFor = (standard) =>
      fromKg(prescribedLoadKg(movementById('thruster'), 'intermediate', standard, 'lb'), 'lb');
    expect([lbFor('men'), lbFor('women')]).toEqual([95, 65]);
    expect(prescribedLoadKg(movementById('push-up'), 'novice', 'men', 'kg')).toBeUndefined();
  });

  it.each([
    [32, 'lb', 'kettlebell-swing', 70],
    [toKg(70, 'lb'), 'kg', 'kettlebell-swing', 32],
    [6, 'lb', 'wall-ball', 14],
    [toKg(10, 'lb'), 'kg', 'wall-ball', 4],
    [toKg(65, 'lb'), 'kg', 'thruster', 29],
    [42.5, 'kg', 'thruster', 42.5],
  ])('writes %d kg in %s for a %s as %d', (kg, unit, movementId, shown) => {
    expect(boardLoad(kg, unit, movementId)).toBe(shown);
  });
});
