import { entitlementDocument } from '@workout-timer/app-core/features/billing/data/entitlement-document';
import { profileRepository } from '@workout-timer/app-core/features/records/data/profile-repository';
import { disk } from '@workout-timer/app-core/features/records/test/disk';
import { changesAnything } from '@workout-timer/logbook';
import fc from 'fast-check';
import { anyAthleteData } from '../../../../../../test/record-arbitraries';
import { comparable, exportJson, importJson, store, storedData } from './device';

const lifetime = { active: true, product: 'lifetime', checkedAt: '2027-01-01T00:00:00.000Z' };

// Later than every generated record, whatever the day on which the tests run.
beforeAll(() => jest.useFakeTimers({ now: new Date('2027-01-06'), advanceTimers: true }));

test.each([
  ['a wiped phone', async () => {}],
  ['a phone fresh from onboarding', () => profileRepository.create({ equipment: ['rower'] })],
])('export, then import on %s, gives back every entity', async (_, setUpNewPhone) => {
  await fc.assert(
    fc.asyncProperty(anyAthleteData, async (data) => {
      await disk.reset();
      await store(data);
      await profileRepository.edit({ syncOn: data.profile.syncOn });
      await entitlementDocument.write(lifetime);
      const text = await exportJson();
      expect(JSON.parse(text)).toMatchObject({ entitlement: lifetime, profile: data.profile });

      await disk.reset();
      await setUpNewPhone();
      await importJson(text);

      const profile = { ...data.profile, syncOn: false };
      expect(await storedData()).toEqual(comparable({ ...data, profile }));
      expect(await entitlementDocument.read()).toBeNull();

      const writesBefore = disk.writeCount();
      expect(changesAnything(await importJson(text))).toBe(false);
      expect(disk.writeCount()).toBe(writesBefore);
    }),
  );
});

test('the export carries what could not be read', async () => {
  const newer = '{"version":2}';
  await disk.reset({ 'log/07': '{"vers', 'plans/01': newer, profile: 'null' });
  expect(JSON.parse(await exportJson()).unreadable).toEqual([
    { key: 'log/07', reason: 'damaged', text: '{"vers' },
    { key: 'profile', reason: 'damaged', text: 'null' },
    { key: 'plans/01', reason: 'newer', text: newer },
  ]);
});
