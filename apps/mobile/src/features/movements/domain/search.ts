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

// Hermes builds a new collator for each `localeCompare`.
const alphabet = new Intl.Collator('en');

const wordsOf = (text: string) => text.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];

// Without its spaces and hyphens, "Pull-up" holds "pullup" as well as "pull" and "up".
const runTogether = (text: string) => wordsOf(text).join('');

/** The word without its plural ending, and what it stands for if it is shorthand. */
function readingsOf(word: string) {
  const stem = word.length > 2 ? word.replace(/(ch|sh|ss)es$|ies$|s$/, '$1') : word;
  const inFull = shorthand.get(word) ?? shorthand.get(stem);
  return inFull ? [stem, runTogether(inFull)] : [stem];
}

/** Movements whose name holds every word typed: those that start so first, then A to Z. */
export function searchMovements(movements: readonly Movement[], query: string): Movement[] {
  const words = wordsOf(query).map(readingsOf);
  const matches = ({ name }: Movement) =>
    words.every((readings) => readings.some((reading) => runTogether(name).includes(reading)));
  const rank = ({ name }: Movement) =>
    words[0]?.some((reading) => runTogether(name).startsWith(reading)) ? 0 : 1;
  return movements
    .filter(matches)
    .sort((a, b) => rank(a) - rank(b) || alphabet.compare(a.name, b.name));
}
