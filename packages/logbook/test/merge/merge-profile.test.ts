import { benchmarkById } from '@workout-timer/catalog';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyProfile } from '../../../../test/record-arbitraries';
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

  test('loses to a later change of kit', () => {
    const edited = editProfile(newPhone, { equipment: ['rower'] }, now);
    expect(mergeProfile(edited, backup)).toBe(edited);
  });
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
  fc.assert(
    fc.property(anyProfile, anyProfile, anyProfile, (a, b, c) => {
      const result = merged([a, b, c]);
      expect(merged([c, merged([b, a])])).toEqual(result);
      expect(merged([b, c, a])).toEqual(result);
      expect(mergeProfile(result, b)).toBe(result);
    }),
    { numRuns: 500 },
  );
});
