import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { sumOf } from './estimate';
import { sortedBy } from './lists';

const GOLDEN_RATIO_BITS = 0x9e3779b1;

export type Dice = ReturnType<typeof diceFrom>;

export function diceFrom(seed: number) {
  // Scattering the seed and jumping ahead keep neighbouring seeds from rolling alike.
  const source = xoroshiro128plus(Math.imul(seed, GOLDEN_RATIO_BITS));
  source.jump();

  const between = (low: number, high: number) => low + uniformFloat32(source) * (high - low);

  /** One of the choices, each as likely as its weight. */
  function draw<T extends { weight: number }>(choices: readonly T[]): T | undefined {
    let left = between(0, 1) * sumOf(choices, (choice) => choice.weight);
    return choices.find((choice) => (left -= choice.weight) < 0);
  }

  return {
    between,
    draw,
    whole: (low: number, high: number) => Math.floor(between(low, high + 1)),
    shuffle: <T>(values: readonly T[]): T[] => sortedBy(values, () => between(0, 1)),
  };
}
