import { benchmarkById, type Block, type Run } from '@workout-timer/catalog';

const items: Block['items'] = [{ movementId: 'burpee', amount: 10, unit: 'reps' }];

export const benchmarkRun = (id: string): Run => ({
  plan: benchmarkById(id).plan,
  countInSec: 5,
  events: [],
});

const runOf = (block: Omit<Block, 'items' | 'restAfterSec'>, budgetMin: number): Run => ({
  countInSec: 5,
  events: [],
  plan: {
    id: 'plan',
    source: 'spin',
    format: block.format,
    blocks: [{ ...block, items, restAfterSec: 0 }],
    estMin: budgetMin,
    budgetMin,
    excludedEquipment: [],
    createdAt: '2027-01-06T07:00:00.000Z',
  },
});

export const emomRun = (minutes: number) =>
  runOf({ format: 'emom', rounds: minutes, intervalSec: 60, durationSec: minutes * 60 }, minutes);

export const amrapRun = (minutes: number) =>
  runOf({ format: 'amrap', durationSec: minutes * 60 }, minutes);

export const tabataRun = () =>
  runOf({ format: 'tabata', rounds: 8, intervalSec: 30, durationSec: 230 }, 5);

export const forTimeRun = (budgetMin: number) => runOf({ format: 'forTime', rounds: 3 }, budgetMin);
