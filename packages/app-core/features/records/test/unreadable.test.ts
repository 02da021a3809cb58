import fc from 'fast-check';
import { sampleLog, sampleProfile } from '../../../../../test/sample-log';
import { logRepository } from '../data/log-repository';
import { profileRepository } from '../data/profile-repository';
import { unreadableReport } from '../data/unreadable-report';
import { checkpointDocument } from '../../run/data/checkpoint-document';
import { pack } from '../domain/stored-value';
import { disk, inShard } from './disk';

const KEY = 'log/07';
const [first, second, third, added] = inShard(KEY, sampleLog(4));
const [elsewhere] = inShard('log/08', sampleLog(1));
const storedIds = async () => (await logRepository.readAll()).map(({ id }) => id).sort();
const idsOf = (...entries) => entries.map(({ id }) => id).sort();

test.each([' ', '\0\0\0', '{"vers', 'null', '[]', '{"version":1}', '{"version":0,"records":[]}'])(
  'the value %j is reported, hides no other key, and outlives a save to its own',
  async (text) => {
    await disk.reset({ [KEY]: text, 'log/08': pack([elsewhere]) });
    expect(await storedIds()).toEqual([elsewhere.id]);
    const found = unreadableReport.all();
    expect(found).toEqual([{ key: KEY, reason: 'damaged', text }]);

    await logRepository.save(added);

    expect(await storedIds()).toEqual(idsOf(added, elsewhere));
    expect(unreadableReport.all()).toEqual(found);
  },
);

test('a value cut off anywhere still gives every entry before the cut', async () => {
  const entries = [first, second, third];
  const whole = pack(entries);
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: whole.length - 1 }), async (length) => {
      const text = whole.slice(0, length);
      await disk.reset({ [KEY]: text });
      await logRepository.save(added);

      const intact = entries.filter((entry) => text.includes(JSON.stringify(entry)));
      expect(await storedIds()).toEqual(idsOf(...intact, added));
      expect(unreadableReport.all()).toContainEqual({ key: KEY, reason: 'damaged', text });
    }),
  );
});

test('garbage in the middle of a value costs only the entry that it hit', async () => {
  await disk.reset({ [KEY]: pack([first, second, third]).replace(second.id, '\0"\0') });
  expect(await storedIds()).toEqual(idsOf(first, third));
});

test('a record that fails its schema is kept, even when its id is saved again', async () => {
  const invalid = { ...first, rx: 'yes' };
  await disk.reset({ [KEY]: pack([invalid, second]) });
  await logRepository.save(first);

  expect(await storedIds()).toEqual(idsOf(first, second));
  expect(unreadableReport.all()).toEqual([
    { key: KEY, reason: 'damaged', text: JSON.stringify(invalid) },
  ]);
});

test("a field from a later release outlives a save of the entry's neighbour", async () => {
  await disk.reset({ [KEY]: pack([{ ...first, mood: 'great' }]) });
  await logRepository.save(added);
  expect((await disk.contents())[KEY]).toContain('"mood":"great"');
});

test('data from a newer version is reported and never written', async () => {
  const text = '{"version":2,"rows":[]}';
  const contents = { [KEY]: text, profile: text, run: text };
  await disk.reset(contents);

  expect(await logRepository.readAll()).toEqual([]);
  expect(unreadableReport.all()).toEqual([{ key: KEY, reason: 'newer', text }]);
  for (const change of [
    () => logRepository.save(added),
    () => logRepository.merge([added]),
    () => profileRepository.create({}),
    () => checkpointDocument.remove(),
  ]) {
    await expect(change()).rejects.toThrow(/newer version/);
  }
  expect(await disk.contents()).toEqual(contents);
});

test('a key that the device fails to read hides no other, and is not written over', async () => {
  await disk.reset({ [KEY]: pack([first]), 'log/08': pack([elsewhere]) });
  disk.failToRead(KEY);

  expect(await storedIds()).toEqual([elsewhere.id]);
  expect(unreadableReport.all()).toEqual([{ key: KEY, reason: 'unavailable' }]);
  await expect(logRepository.save(added)).rejects.toThrow(/Could not save/);

  disk.repair();
  expect(await storedIds()).toEqual(idsOf(first, elsewhere));
  expect(unreadableReport.all()).toEqual([]);
});

test('a damaged document is kept through a write and a remove', async () => {
  await disk.reset({ profile: '{"level":', run: '{"atMs":' });
  expect(await profileRepository.read()).toBeNull();

  await profileRepository.merge(sampleProfile());
  await checkpointDocument.remove();

  expect(await profileRepository.read()).toEqual(sampleProfile());
  expect(await checkpointDocument.read()).toBeNull();
  expect(unreadableReport.all().map(({ text }) => text)).toEqual(['{"level":', '{"atMs":']);
});
