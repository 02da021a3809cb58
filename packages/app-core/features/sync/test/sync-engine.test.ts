import { sampleLog, sampleProfile } from '../../../../../test/sample-log';
import { memoryStore } from '../data/memory-store';
import { backoffMs } from '../domain/backoff';
import { packBatch } from '../domain/batch';
import { createDevice, folderOf } from './device';

const [first, second] = sampleLog(2);
const asRecord = (value) => ({ kind: 'entry', value }) as const;
const idsOn = async (device) => (await device.entries()).map(({ id }) => id);

test('entries, saved plans and the profile travel, but the sync switch stays', async () => {
  const [store, phone, other] = [memoryStore(), createDevice(), createDevice()];
  await phone.profile.edit({ level: 'advanced', syncOn: true, todayPlan: first.planSnapshot });
  await phone.log.save(first);
  await phone.plans.save({ ...first.planSnapshot, deleted: false });
  await phone.sync(store);
  await other.sync(store);

  expect(await other.entries()).toEqual(await phone.entries());
  expect(await other.plans.readAll()).toEqual(await phone.plans.readAll());
  expect(await other.profile.read()).toEqual({ ...(await phone.profile.read()), syncOn: false });
});

test("a new phone's onboarding does not beat the profile in the cloud", async () => {
  const [store, old, fresh] = [memoryStore(), createDevice(), createDevice()];
  await old.profile.merge(sampleProfile({ equipment: ['barbell'] }));
  await old.sync(store);
  await fresh.profile.create({});
  await fresh.profile.edit({ syncOn: true });
  await fresh.sync(store);

  expect(await fresh.profile.read()).toMatchObject({ equipment: ['barbell'], syncOn: true });
});

test('the queue survives a failed push and a restart, and nothing is sent twice', async () => {
  const [folder, phone, other] = [folderOf(), createDevice(), createDevice()];
  await phone.log.save(first);
  const failing = { ...folder, write: () => Promise.reject(new Error('Offline')) };
  await expect(phone.syncFolder(failing)).rejects.toThrow('Offline');

  phone.restart();
  for (const device of [phone, other, phone, other]) await device.syncFolder(folder);
  expect(await idsOn(other)).toEqual([first.id]);
  expect(folder.files.size).toBe(1);
});

test('a bad record is set aside and reported, and blocks nothing', async () => {
  const [folder, phone] = [folderOf(), createDevice()];
  const bad = asRecord({ ...first, scoreReps: -1 });
  folder.files.set('a.json', packBatch([bad, null, asRecord(second)]));
  folder.files.set('b.json', packBatch([bad]).replace('-1,', '-2,'));
  await phone.syncFolder(folder);
  phone.restart();
  await phone.syncFolder(folder);

  expect(await idsOn(phone)).toEqual([second.id]);
  expect(phone.unreadable()).toHaveLength(3);
  expect(phone.unreadable()[0]).toMatchObject({ reason: 'damaged', text: JSON.stringify(bad) });
});

test('foreign files are read once; half-written and newer files are read again', async () => {
  const [folder, phone] = [folderOf(), createDevice()];
  const whole = packBatch([asRecord(first)]);
  folder.files.set('foreign.json', '{"records":[1]}');
  folder.files.set('half.json', whole.slice(0, 100));
  folder.files.set('newer.json', '{"format":"workout-timer-sync","version":2}');
  expect(await phone.syncFolder(folder)).toEqual(['half.json', 'newer.json']);
  expect(await idsOn(phone)).toEqual([]);

  folder.files.set('half.json', whole);
  const read = jest.spyOn(folder, 'read');
  await phone.syncFolder(folder);
  expect(read.mock.calls.flat()).toEqual(['half.json', 'newer.json']);
  expect(await idsOn(phone)).toEqual([first.id]);
  expect(phone.unreadable()).toEqual([]);
});

test('a long log goes in batches, and goes again to a new folder', async () => {
  const [folder, next, phone] = [folderOf(), folderOf(), createDevice()];
  await phone.log.merge(sampleLog(600));
  await phone.syncFolder(folder);
  await phone.forgetStore();
  await phone.syncFolder(next);

  const sizes = ({ files }) => [...files.values()].map((text) => JSON.parse(text).records.length);
  expect([sizes(folder), sizes(next)]).toEqual([
    [500, 100],
    [500, 100],
  ]);
});

test('the wait doubles up to five minutes, and chance takes off up to half', () => {
  expect([0, 1, 2, 8, 5000].map((failures) => backoffMs(failures, 0))).toEqual([
    2_000, 4_000, 8_000, 300_000, 300_000,
  ]);
  expect(backoffMs(2, 1)).toBe(4_000);
});
