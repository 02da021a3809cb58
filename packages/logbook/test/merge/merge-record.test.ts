import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyEntry, anyLog, anyTimestamp } from '../../../../test/record-arbitraries';
import { sampleLog } from '../../../../test/sample-log';
import {
  applyToLog,
  buildLog,
  finish,
  liveEntry,
  markPersonalRecords,
  mergeRecord,
  nextStamp,
} from '../../src';

const noon = '2027-01-06T12:00:00.000Z';
const version = (changes) => ({ id: 'a', updatedAt: noon, deleted: false, ...changes });
const indexes = ['calendar', 'byBenchmark', 'byLoadedMovement', 'byIdEnding'];
const contentOf = (index) =>
  [...index].flatMap(([key, list]) => list.map((entry) => key + JSON.stringify(entry))).sort();

test.each([
  ['the later one', { updatedAt: '2027-01-06T12:00:00.001Z' }, { deleted: true, notes: 'z' }],
  ['the later moment, whatever its offset', {}, { updatedAt: '2027-01-06T13:00:00+02:00' }],
  ['a stamped one', {}, { updatedAt: undefined }],
  ['a delete, on a tie', { deleted: true, notes: 'a' }, { notes: 'z' }],
  ['the one that an older release has not stripped', { stationsSec: [[240]] }, {}],
  ['the greater canonical JSON, on a tie', { rx: false, notes: 'b' }, { rx: true, notes: 'a' }],
])('%s wins', (_, winning, losing) => {
  const [winner, loser] = [version(winning), version(losing)];
  expect(mergeRecord(winner, loser)).toBe(winner);
  expect(mergeRecord(loser, winner)).toBe(winner);
});

test('key order and the derived PR flag are no change', () => {
  const held = version({ rx: true, notes: 'a', isPR: false });
  expect(mergeRecord(held, version({ isPR: true, notes: 'a', rx: true }))).toBe(held);
});

test('devices agree, in whatever order versions reach them', () => {
  const anyVersion = fc
    .tuple(anyEntry, fc.constantFrom(noon, '2027-01-07T00:00:00.000Z'))
    .map(([entry, updatedAt]) => ({ ...entry, id: 'a', updatedAt }));
  fc.assert(
    fc.property(anyVersion, anyVersion, anyVersion, (a, b, c) => {
      expect([c, a, b, a].reduce(mergeRecord)).toEqual([a, b, c].reduce(mergeRecord));
    }),
  );
});

test('an edit is stamped now, or just past the last stamp if the clock is behind it', () => {
  expect(nextStamp(undefined, noon)).toBe(noon);
  expect(nextStamp('2027-01-05T12:00:00.000Z', noon)).toBe(noon);
  expect(nextStamp(noon, noon)).toBe('2027-01-06T12:00:00.001Z');
  expect(nextStamp(noon, '2020-01-01T00:00:00.000Z')).toBe('2027-01-06T12:00:00.001Z');
});

test('a log kept current change by change equals one sorted afresh', () => {
  const anyEdit = fc.tuple(fc.nat(), fc.oneof(anyTimestamp, fc.constant(noon)), fc.boolean());
  fc.assert(
    fc.property(anyLog, anyEntry, fc.array(anyEdit), (others, first, edits) => {
      const stored = [...others, { ...first, id: 'first' }];
      let log = finish(buildLog(stored));
      for (const [choice, completedAt, deleted] of edits) {
        const index = choice % stored.length;
        stored[index] = { ...stored[index], completedAt, deleted };
        log = applyToLog(log, [stored[index]]);
      }
      const place = (entry) => entry.completedAt + entry.id;
      const live = stored.filter((entry) => !entry.deleted);
      live.sort((a, b) => (place(a) < place(b) ? 1 : -1));
      expect(log.entries).toEqual(markPersonalRecords(live));
      const rebuilt = finish(buildLog(stored));
      for (const index of indexes) {
        expect(contentOf(log[index])).toEqual(contentOf(rebuilt[index]));
      }
      expect(new Set(log.deleted)).toEqual(new Set(stored.filter((entry) => entry.deleted)));
    }),
  );
});

test('batches of new, changed and deleted results move the PRs as a rebuild would', () => {
  const [sample] = sampleLog(1);
  const anyResult = fc
    .record({
      id: fc.nat(11).map(String),
      benchmarkId: fc.constantFrom('fran', 'grace', undefined),
      scoreTimeSec: fc.integer({ min: 200, max: 210 }),
      completedAt: fc.integer({ min: 1, max: 9 }).map((day) => `2027-01-0${day}T12:00:00.000Z`),
      deleted: fc.constantFrom(false, false, false, true),
    })
    .map((fields) => ({ ...sample, ...fields }));
  fc.assert(
    fc.property(fc.array(fc.uniqueArray(anyResult, { selector: ({ id }) => id })), (batches) => {
      const log = batches.reduce(applyToLog, finish(buildLog([])));
      const stored = new Map(batches.flat().map((entry) => [entry.id, entry]));
      const rebuilt = finish(buildLog([...stored.values()]));
      expect(log.entries).toEqual(rebuilt.entries);
      for (const index of indexes) expect(contentOf(log[index])).toEqual(contentOf(rebuilt[index]));
      for (const id of stored.keys()) {
        expect(liveEntry(log, id)).toBe(log.entries.find((entry) => entry.id === id));
      }
    }),
  );
});

test('a save reads few of the entries in a long log', () => {
  const read = new Set();
  const get = (entry, field) => read.add(entry) && entry[field];
  const stored = sampleLog(2000);
  const log = finish(buildLog(stored.map((entry) => new Proxy(entry, { get }))));
  read.clear();
  const saved = { ...stored.findLast((entry) => entry.benchmarkId === 'fran'), id: 'new' };
  expect(liveEntry(applyToLog(log, [saved]), 'new')).toMatchObject({ benchmarkId: 'fran' });
  expect(read.size).toBeLessThan(100);
});
