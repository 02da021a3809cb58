import { logRepository } from '@workout-timer/app-core/features/records/data/log-repository';
import { unreadableReport } from '@workout-timer/app-core/features/records/data/unreadable-report';
import { disk, inShard } from '@workout-timer/app-core/features/records/test/disk';
import { sampleLog, sampleProfile } from '../../../../../../test/sample-log';
import { exportJson, importJson, store, storedData } from './device';

const later = '2027-02-01T00:00:00.000Z';
const [entry, neighbour, added] = inShard('log/07', sampleLog(3));
const others = sampleLog(30, { seed: 2 });
const savedPlan = { ...entry.planSnapshot, updatedAt: later, deleted: false };
const run = { plan: entry.planSnapshot, countInSec: 10, events: [] };

let backup;
let contentsBefore;

beforeAll(async () => {
  // A still clock, so that every attempt stamps its record alike.
  jest.useFakeTimers({ now: new Date('2027-03-01'), doNotFake: ['setTimeout', 'nextTick'] });
  await disk.reset();
  await store({
    profile: sampleProfile({ level: 'advanced', updatedAt: later }),
    savedPlans: [savedPlan],
    log: [added, ...others.map((one, i) => ({ ...one, deleted: i % 3 === 0, updatedAt: later }))],
    unfinishedRun: { entryId: 'running', run, startedAt: later, atMs: 0, wallMs: 0 },
  });
  backup = await exportJson();

  await disk.reset();
  const log = [entry, neighbour, ...others.slice(0, 15)];
  await store({ profile: sampleProfile(), savedPlans: [], log, unfinishedRun: null });
  contentsBefore = await disk.contents();
});

const recordsOf = ({ log, savedPlans, ...documents }) => ({ ...log, ...savedPlans, ...documents });
const storedRecords = async () => recordsOf(await storedData());

describe.each([
  ['a save', () => logRepository.save(added)],
  ['an edit', () => logRepository.save({ ...entry, notes: 'edited' })],
  ['a delete', () => logRepository.delete(entry.id)],
  ['an import', () => importJson(backup)],
])('%s', (_, change) => {
  test.each([
    ['a full disk, or a kill just before', false],
    ['a kill just after', true],
  ])('leaves each record old or new through %s any write', async (__, lands) => {
    await disk.reset(contentsBefore);
    const before = await storedRecords();
    await change();
    const writeCount = disk.writeCount();
    const after = await storedRecords();
    expect(writeCount).toBeGreaterThan(0);

    for (let completed = 0; completed < writeCount; completed++) {
      await disk.reset(contentsBefore);
      disk.failAfter(completed, { lands });
      await expect(change()).rejects.toThrow(/Could not save/);

      disk.repair();
      const found = await storedRecords();
      for (const id of Object.keys({ ...after, ...found })) {
        expect([before[id], after[id]]).toContainEqual(found[id]);
      }
      expect(unreadableReport.all()).toEqual([]);

      await change();
      const unstamped = (records) => Object.values(records).map((r) => ({ ...r, updatedAt: 0 }));
      expect(new Set(unstamped(await storedRecords()))).toEqual(new Set(unstamped(after)));
    }
  });
});
