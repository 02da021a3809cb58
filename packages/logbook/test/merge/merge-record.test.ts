import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyEntry, anyLog, anyTimestamp } from '../../../../test/record-arbitraries';
import { applyToLog, emptyLog, markPersonalRecords, mergeRecord, nextStamp } from '../../src';

const noon = '2027-01-06T12:00:00.000Z';
const version = (changes) => ({ id: 'a', updatedAt: noon, deleted: false, ...changes });

test.each([
  ['the later one', { updatedAt: '2027-01-06T12:00:00.001Z' }, { deleted: true, notes: 'z' }],
  ['the later moment, whatever its offset', {}, { updatedAt: '2027-01-06T13:00:00+02:00' }],
  ['a stamped one', {}, { updatedAt: undefined }],
  ['a delete, on a tie', { deleted: true, notes: 'a' }, { notes: 'z' }],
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
      let log = applyToLog(emptyLog, stored);
      for (const [choice, completedAt, deleted] of edits) {
        const index = choice % stored.length;
        stored[index] = { ...stored[index], completedAt, deleted };
        log = applyToLog(log, [stored[index]]);
      }
      const place = (entry) => entry.completedAt + entry.id;
      const live = stored.filter((entry) => !entry.deleted);
      live.sort((a, b) => (place(a) < place(b) ? 1 : -1));
      expect(log.entries).toEqual(markPersonalRecords(live));
      expect(new Set(log.deleted)).toEqual(new Set(stored.filter((entry) => entry.deleted)));
    }),
  );
});
