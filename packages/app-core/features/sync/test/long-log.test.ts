import { sampleLog } from '../../../../../test/sample-log';
import { packBatch } from '../domain/batch';
import { createDevice, folderOf } from './device';

const log = sampleLog(4200);
const batchOf = (entries) => packBatch(entries.map((value) => ({ kind: 'entry', value })));
const ledgerValues = ({ disk }) =>
  [...disk].filter(([key]) => key.startsWith('sync/ledger')).map(([, text]) => text);

afterEach(() => jest.restoreAllMocks());

test('no value of the ledger grows with the log or the folder, and all of it is kept', async () => {
  const [folder, next, phone] = [folderOf(), folderOf(), createDevice()];
  folder.files.set('log.json', batchOf(log));
  for (let file = 0; file < 4200; file++) folder.files.set(`${file}.json`, '{}');
  await phone.syncFolder(folder);

  const pages = ledgerValues(phone).map((text) => JSON.parse(text).records[0]);
  const sizes = pages.map(({ cursor, versions }) => cursor.length + Object.keys(versions).length);
  expect(Math.max(...sizes)).toBeLessThan(2500);

  // An edit to a record of the first page is noted on the last, and so is sent once.
  await phone.log.save({ ...log[0], notes: 'Edited' });
  const [read, write] = [jest.spyOn(folder, 'read'), jest.spyOn(folder, 'write')];
  await phone.syncFolder(folder);
  phone.restart();
  await phone.syncFolder(folder);
  expect(write.mock.calls.map(([, text]) => JSON.parse(text).records.length)).toEqual([1]);
  expect(read).toHaveBeenCalledTimes(1);

  await phone.forgetStore();
  expect(ledgerValues(phone)).toEqual([]);
  await phone.syncFolder(next);
  expect([...next.files.values()].flatMap((text) => JSON.parse(text).records)).toHaveLength(4200);
});

test('a ledger of one value, as version 1.0 stored it, is still believed', async () => {
  const [folder, phone] = [folderOf(), createDevice()];
  await phone.log.merge([{ ...log[0], id: 'a', updatedAt: '2027-01-05T12:00:00.000Z' }]);
  phone.disk.set(
    'sync/ledger',
    '{"version":1,"records":[\n{"cursor":["old.json"],"versions":{"entry:a":"myinp1c0"}}\n]}',
  );
  folder.files.set('old.json', batchOf([log[1]]));
  await phone.syncFolder(folder);

  expect(folder.files.size).toBe(1);
  expect(await phone.entries()).toHaveLength(1);
});

test('a first pull gives other work its turn, both before and after it stores', async () => {
  const [folder, phone] = [folderOf(), createDevice()];
  folder.files.set('log.json', batchOf(log.slice(0, 500)));
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 5));
  const turns = new Set();
  const taps = setInterval(() => turns.add(phone.disk.size === 0 ? 'checking' : 'comparing'));
  await phone.syncFolder(folder);
  clearInterval(taps);

  expect([...turns]).toEqual(['checking', 'comparing']);
});
