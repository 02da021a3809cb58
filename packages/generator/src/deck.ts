import type { Dice } from './dice';
import type { Move } from './move';
import type { Candidate } from './pool';

export type Wish = (move: Move) => boolean;
export type Deck = ReturnType<typeof deckOf>;

/**
 * The pool as a queue in which a heavier movement has shorter waits between its turns. Taking the
 * first that fits is then a weighted draw, without weighing the whole pool each time.
 */
export function deckOf(pool: readonly Candidate[], dice: Dice) {
  const waitOf = (weight: number) => -Math.log(1 - dice.between(0, 1)) / weight;
  const queue = pool
    .map(({ move, weight }) => ({ move, weight, turn: waitOf(weight) }))
    .sort((a, b) => a.turn - b.turn);
  const drawn = new Set<Move>();

  /** An allowed movement that grants the first wish that can be met. */
  function draw(wishes: readonly Wish[], isAllowed: Wish): Move | undefined {
    for (const wish of wishes) {
      const card = queue.find(({ move }) => wish(move) && isAllowed(move));
      if (!card) continue;
      queue.splice(queue.indexOf(card), 1);
      card.turn += waitOf(card.weight);
      const later = queue.findIndex(({ turn }) => turn > card.turn);
      queue.splice(later < 0 ? queue.length : later, 0, card);
      drawn.add(card.move);
      return card.move;
    }
    return undefined;
  }

  return { draw, wasDrawn: (move: Move) => drawn.has(move) };
}
