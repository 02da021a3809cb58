import { benchmarkById } from '@workout-timer/catalog';

const item = (movementId, amount) => ({ movementId, amount, unit: 'reps' });

/** 15 reps a round. */
const couplet = [item('push-up', 5), item('air-squat', 10)];

const block = (format, fields) => ({ format, restAfterSec: 0, items: couplet, ...fields });

export const forTime = (rounds, fields = {}) => block('forTime', { rounds, ...fields });
/** One round of `length` movements: 1 push-up, 2 push-ups and so on. */
export const chipper = (length, fields = {}) =>
  forTime(1, {
    items: Array.from({ length }, (_, index) => item('push-up', index + 1)),
    ...fields,
  });
export const amrap = (durationSec, fields = {}) => block('amrap', { durationSec, ...fields });
export const emom = (rounds, { intervalSec = 60, ...fields } = {}) =>
  block('emom', { rounds, intervalSec, durationSec: rounds * intervalSec, ...fields });
export const tabata = (fields = {}) =>
  block('tabata', { rounds: 8, intervalSec: 30, durationSec: 230, ...fields });

export const planOf = (blocks, fields = {}) => ({
  id: 'plan',
  source: 'spin',
  format: blocks.length > 1 ? 'multiBlock' : blocks[0].format,
  blocks,
  estMin: 10,
  excludedEquipment: [],
  createdAt: '2027-01-06T07:00:00.000Z',
  ...fields,
});

export const benchmark = (id) => benchmarkById(id).plan;

/** The moment `sec` seconds after a ten-second count-in. */
export const at = (sec) => Math.round((10 + sec) * 1000);

/** Taps are written as [type, seconds after the count-in]. */
export const runOf = (plan, ...taps) => ({
  plan: Array.isArray(plan) ? planOf(plan) : plan,
  countInSec: 10,
  events: taps.map(([type, sec]) => ({ type, atMs: at(sec) })),
});

/** `count` rep taps, a tenth of a second apart. */
export const reps = (count, fromSec) =>
  Array.from({ length: count }, (_, index) => ['rep', fromSec + index / 10]);
