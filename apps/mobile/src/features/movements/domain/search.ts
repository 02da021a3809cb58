import type { Movement } from '@workout-timer/catalog';

/** What a gym whiteboard writes for a movement or part of its name. */
const shorthand = new Map(
  Object.entries({
    bmu: 'bar muscle up',
    c2b: 'chest to bar',
    db: 'dumbbell',
    dl: 'deadlift',
    du: 'double under',
    hspu: 'handstand push up',
    k2e: 'knees to elbows',
    kb: 'kettlebell',
    ohs: 'overhead squat',
    rmu: 'ring muscle up',
    sdhp: 'sumo deadlift high pull',
    t2b: 'toes to bar',
    ttb: 'toes to bar',
  }),
);

const wordsOf = (text: string) => text.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
const stemOf = (word: string) => (word.length > 2 ? word.replace(/(ie|e)?s$/, '') : word);

// Without its spaces and hyphens, "Pull-up" holds "pullup" as well as "pull" and "up".
const runTogether = (movement: Movement) => wordsOf(movement.name).join('');

function termsOf(query: string) {
  return wordsOf(query)
    .flatMap((word) => wordsOf(shorthand.get(word) ?? shorthand.get(stemOf(word)) ?? word))
    .map(stemOf);
}

/** Movements whose name holds every word typed: those that start so first, then A to Z. */
export function searchMovements(movements: readonly Movement[], query: string): Movement[] {
  const terms = termsOf(query);
  const rank = (movement: Movement) => (runTogether(movement).startsWith(terms.join('')) ? 0 : 1);
  return movements
    .filter((movement) => terms.every((term) => runTogether(movement).includes(term)))
    .sort((a, b) => rank(a) - rank(b) || a.name.localeCompare(b.name));
}
