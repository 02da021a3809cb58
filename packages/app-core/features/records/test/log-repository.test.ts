import { sampleLog } from '../../../../../test/sample-log';
import { logRepository } from '../data/log-repository';
import { profileRepository } from '../data/profile-repository';
import { shardKey } from '../domain/shard-key';
import { byId, disk, inShard } from './disk';

beforeEach(() => disk.reset());

const [entry] = sampleLog(1);

test('a save, an edit and a delete are one write each, and each stamp is later', async () => {
  const stamps = [];
  for (const change of [
    () => logRepository.save(entry),
    () => logRepository.save({ ...entry, notes: 'edited' }),
    () => logRepository.delete(entry.id),
  ]) {
    await change();
    stamps.push((await logRepository.readAll())[0].updatedAt);
    expect(disk.writeCount()).toBe(stamps.length);
  }
  expect(await logRepository.readAll()).toEqual([
    { ...entry, notes: 'edited', deleted: true, updatedAt: stamps[2] },
  ]);
  expect(stamps).toEqual([...new Set(stamps)].sort());
});

test('an edit beats a record from a device whose clock runs ahead', async () => {
  const ahead = { ...entry, updatedAt: '2099-01-01T00:00:00.000Z' };
  await logRepository.merge([ahead]);
  await logRepository.save({ ...entry, notes: 'edited' });
  await logRepository.merge([ahead]);
  expect(await logRepository.readAll()).toMatchObject([{ notes: 'edited' }]);
});

test('saves that overlap on one key all land', async () => {
  const neighbours = inShard('log/07', sampleLog(20));
  await Promise.all(neighbours.map(logRepository.save));
  expect(await logRepository.readAll()).toHaveLength(20);
});

test('an entry that could not be read back is refused', async () => {
  await expect(logRepository.save({ ...entry, scoreReps: -1 })).rejects.toThrow(/out of range/);
  expect(await disk.contents()).toEqual({});
});

test('20,000 entries fill 256 keys, each far below what Android can read', async () => {
  await logRepository.merge(sampleLog(20_000));
  const sizes = Object.values(await disk.contents()).map((text) => Buffer.byteLength(text));
  expect(sizes).toHaveLength(256);
  expect(Math.max(...sizes)).toBeLessThan(200_000);
});

test('the key of an id never changes: it is the low byte of its FNV-1a hash', () => {
  // The hash's published test vectors are 0xe40c292c and 0xbf9cf968.
  expect([shardKey('log', 'a'), shardKey('log', 'foobar')]).toEqual(['log/2c', 'log/68']);
});

test('a short value is padded past the length at which iOS can lose it', async () => {
  await profileRepository.create({});
  expect((await disk.contents()).profile.length).toBeGreaterThan(1024);
});

test('a merge writes and announces only what changed', async () => {
  const [old, added] = sampleLog(2);
  await logRepository.merge([old]);
  const listener = jest.fn();
  const unsubscribe = logRepository.subscribe(listener);

  await logRepository.merge([old, added]);
  await logRepository.merge([old, added]);
  await logRepository.delete('unknown');
  unsubscribe();

  expect(listener.mock.calls).toEqual([[[added], 'sync']]);
  expect(disk.writeCount()).toBe(2);
  expect(byId(await logRepository.readAll())).toEqual(byId([old, added]));
});

test('a long merge announces its records in batches, each record once', async () => {
  const listener = jest.fn();
  const unsubscribe = logRepository.subscribe(listener);
  await logRepository.merge(sampleLog(600));
  unsubscribe();

  const batches = listener.mock.calls.map(([changed]) => changed);
  expect(batches).toHaveLength(3);
  expect(batches.flat()).toHaveLength(600);
});
