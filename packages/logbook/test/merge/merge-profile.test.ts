import { benchmarkById } from '@workout-timer/catalog';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyProfile, anyTimestamp } from '../../../../test/record-arbitraries';
import { sampleProfile } from '../../../../test/sample-log';
import { editProfile, mergeProfile } from '../../src';

const now = '2027-01-06T12:00:00.000Z';
const fran = benchmarkById('fran').plan;
const newPhone = sampleProfile({ level: 'novice', equipment: [], createdAt: now });

describe.each([
  ['never edited', sampleProfile({ level: 'advanced' })],
  ['edited', sampleProfile({ level: 'advanced', updatedAt: '2025-06-01T00:00:00.000Z' })],
])('a backup whose profile was %s', (_, backup) => {
  test('beats the onboarding of a new phone', () => {
    expect(mergeProfile(newPhone, backup)).toEqual(backup);
    expect(mergeProfile(backup, newPhone)).toBe(backup);
  });

  test('keeps its kit when the new phone has spun, moved the slider and turned sync on', () => {
    const today = { todayPlan: fran, defaultBudgetMin: 35, syncOn: true };
    const used = editProfile(newPhone, today, now);
    expect(mergeProfile(used, backup)).toEqual({ ...backup, ...today, todayUpdatedAt: now });
  });

  test('brings back everything but the kit, when that was changed on the new phone', () => {
    const changes = { equipment: ['rower'] };
    const edited = editProfile({ ...newPhone, weightUnit: 'lb', audioOn: false }, changes, now);
    const merged = mergeProfile(edited, backup);
    expect(merged).toMatchObject({ ...backup, ...changes, updatedAt: now });
    expect(mergeProfile(backup, edited)).toEqual(merged);
  });

  test('keeps a change from each of two devices', () => {
    const phone = editProfile(backup, { level: 'novice' }, now);
    const tablet = editProfile(backup, { audioOn: false }, '2027-01-07T12:00:00.000Z');
    expect(mergeProfile(phone, tablet)).toMatchObject({ level: 'novice', audioOn: false });
  });
});

test('a later profile without `editedAt` wins whole', () => {
  const edited = editProfile(newPhone, { equipment: ['rower'] }, now);
  const later = sampleProfile({ updatedAt: '2027-01-07T12:00:00.000Z' });
  expect(mergeProfile(edited, later)).toEqual(later);
});

test('an edit that changes nothing stamps nothing', () => {
  expect(editProfile(newPhone, { equipment: [], defaultBudgetMin: 20 }, now)).toEqual(newPhone);
});

test('syncOn never comes from another device', () => {
  const incoming = sampleProfile({ syncOn: true, updatedAt: now });
  expect(mergeProfile(null, incoming).syncOn).toBe(false);
  expect(mergeProfile(newPhone, incoming).syncOn).toBe(false);
});

test('devices agree, in whatever order profiles reach them', () => {
  const merged = (profiles) => profiles.reduce(mergeProfile, null);
  const anyChange = fc.constantFrom({}, { level: 'novice' }, { equipment: [] }, { countInSec: 5 });
  const anyEdited = fc.tuple(anyProfile, anyChange, anyTimestamp).map((it) => editProfile(...it));
  fc.assert(
    fc.property(anyEdited, anyEdited, anyEdited, (a, b, c) => {
      const result = merged([a, b, c]);
      expect(merged([c, merged([b, a])])).toEqual(result);
      expect(merged([b, c, a])).toEqual(result);
      expect(mergeProfile(result, b)).toBe(result);
    }),
    { numRuns: 500 },
  );
});
