import { benchmarkById } from '@workout-timer/catalog';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyAthleteData } from '../../../../test/record-arbitraries';
import { sampleLog, sampleProfile } from '../../../../test/sample-log';
import { changesAnything, planImport } from '../../src';
import { backupOf, importOf, nothing } from './support';

const later = '2027-02-01T00:00:00.000Z';

test('an empty device takes every entity, and a full one nothing', () => {
  fc.assert(
    fc.property(anyAthleteData, (data) => {
      const text = backupOf(data);
      expect(importOf(text).changes).toEqual(data);
      expect(changesAnything(importOf(text, data))).toBe(false);
    }),
  );
});

test('the preview counts what the athlete will see change', () => {
  const [same, edited, removed, newerHere, revived, added, neverSeen] = sampleLog(7);
  const gone = (entry) => ({ ...entry, deleted: true });
  const stamped = (entry) => ({ ...entry, updatedAt: later });
  const held = [same, edited, removed, stamped(newerHere), gone(revived)];
  const changes = [
    stamped(edited),
    stamped(gone(removed)),
    stamped(revived),
    added,
    gone(neverSeen),
  ];

  const plan = importOf(backupOf({ log: [same, gone(newerHere), ...changes] }), { log: held });

  expect(plan.entries).toEqual({ added: 2, updated: 1, removed: 1 });
  expect(plan.changes.log).toEqual(changes);
});

test('an entry that is in the file twice counts once, in its later version', () => {
  const [entry] = sampleLog(1);
  const edited = { ...entry, notes: 'later', updatedAt: later };
  const plan = importOf(backupOf({ log: [entry, edited, entry] }));
  expect(plan.entries.added).toBe(1);
  expect(plan.changes.log).toEqual([edited]);
});

test.each([
  [['level', 'audioOn'], { updatedAt: later, level: 'novice', audioOn: false }],
  [['today'], { todayUpdatedAt: later, defaultBudgetMin: 45 }],
  [[], { level: 'novice' }],
])('the preview names the parts of the profile that it takes: %j', (outcome, changes) => {
  const held = { profile: sampleProfile({ updatedAt: '2026-01-01T00:00:00.000Z' }) };
  expect(importOf(backupOf({ profile: sampleProfile(changes) }), held).profile).toEqual(outcome);
});

describe('an unfinished run stays behind', () => {
  const [entry] = sampleLog(1);
  const run = { plan: benchmarkById('fran').plan, countInSec: 10, events: [] };
  const unfinishedRun = { entryId: entry.id, run, startedAt: later, atMs: 0, wallMs: 0 };

  test.each([
    ['when this device has its own', { unfinishedRun: { ...unfinishedRun, entryId: 'other' } }],
    ['when it has been scored since', { log: [entry] }],
  ])('%s', (_, held) => {
    expect(importOf(backupOf({ unfinishedRun }), held).changes.unfinishedRun).toBeNull();
  });
});

test.each([
  { scoreTimeSec: -1 },
  { rx: 'yes' },
  { updatedAt: 'yesterday' },
  { updatedAt: '2027-01-06T12:00:00+01' },
  { planSnapshot: null },
])('an entry with %o is left out and counted, and the rest is taken', (damage) => {
  const [bad, good] = sampleLog(2);
  const file = { ...JSON.parse(backupOf({})), log: [{ ...bad, ...damage }, good] };
  const plan = importOf(JSON.stringify(file));
  expect(plan.changes.log).toEqual([good]);
  expect(plan.unreadableCount).toBe(1);
});

test('a damaged profile, and what the old device had set aside, are counted too', () => {
  const unreadable = [{ key: 'log/00', reason: 'damaged', text: '{' }];
  const plan = importOf(backupOf({ profile: sampleProfile({ level: 'elite' }), unreadable }));
  expect(plan).toMatchObject({ profile: [], unreadableCount: 2 });
});

test('a long import pauses often, and its progress only rises', () => {
  const shares = [...planImport([backupOf({ log: sampleLog(1000) })], nothing)];
  expect(shares.length).toBeGreaterThan(50);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(shares.at(-1)).toBeGreaterThan(0.95);
  expect(shares.at(-1)).toBeLessThanOrEqual(1);
});
