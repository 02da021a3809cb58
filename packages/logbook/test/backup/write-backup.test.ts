import { benchmarkById } from '@workout-timer/catalog';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyAthleteData } from '../../../../test/record-arbitraries';
import { sampleLog } from '../../../../test/sample-log';
import { journalOf } from '../../src';
import { backupOf } from './support';

const idsIn = (text, field) =>
  new Set([...text.matchAll(new RegExp(`"${field}":"([^"]+)"`, 'g'))].map(([, id]) => id));

test('is compact JSON with every entity, and exactly the catalog records that they name', () => {
  const entitlement = { active: true, product: 'lifetime', checkedAt: '2027-01-01T00:00:00.000Z' };
  const unreadable = [{ key: 'log/00', reason: 'damaged', text: '{"vers' }];
  fc.assert(
    fc.property(anyAthleteData, (data) => {
      const text = backupOf({ ...data, entitlement, unreadable });
      const { movements, benchmarks, ...file } = JSON.parse(text);

      expect(JSON.stringify(JSON.parse(text))).toBe(text);
      expect(file).toEqual({
        format: 'workout-timer-backup',
        version: 1,
        encodingCheck: 'é',
        exportedAt: '2027-01-06T12:00:00.000Z',
        ...data,
        journal: journalOf(data.log),
        entitlement,
        unreadable,
      });
      expect(new Set(movements.map(({ id }) => id))).toEqual(idsIn(text, 'movementId'));
      expect(new Set(benchmarks.map(({ id }) => id))).toEqual(idsIn(text, 'benchmarkId'));
    }),
  );
});

test('stays valid when whole slices of the log have no journal row', () => {
  const loads = [{ movementId: 'thruster', loadKg: 43 }];
  const log = sampleLog(300).map((entry, index) => ({
    ...entry,
    loads: index === 120 || index === 299 ? loads : [],
  }));
  const file = JSON.parse(backupOf({ log }));
  expect(file.log).toEqual(log);
  expect(file.journal.map(({ id }) => id)).toEqual([
    `${log[120].id}:thruster`,
    `${log[299].id}:thruster`,
  ]);
});

test('describes a picked movement and the Hyrox station that another stands in for', () => {
  const { plan } = benchmarkById('grace');
  const items = [{ movementId: 'burpee', amount: 10, unit: 'reps', standInFor: 'sled-push' }];
  const blocks = [{ ...plan.blocks[0], items }];
  const saved = { ...plan, benchmarkId: undefined, blocks, pickedMovementIds: ['plank'] };
  const { movements } = JSON.parse(backupOf({ savedPlans: [saved] }));
  expect(movements.map(({ id }) => id).sort()).toEqual(['burpee', 'plank', 'sled-push']);
});
