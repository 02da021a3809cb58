import { entitlementDocument } from '@workout-timer/app-core/features/billing/data/entitlement-document';
import { unreadableReport } from '@workout-timer/app-core/features/records/data/unreadable-report';
import { disk } from '@workout-timer/app-core/features/records/test/disk';
import exported from '../../../../../../test/fixtures/format-1/export.json';
import stored from '../../../../../../test/fixtures/format-1/stored.json';
import { comparable, importJson, storedData } from './device';

// Every later release must open these two files, so they are never regenerated.
const { profile, savedPlans, log, unfinishedRun } = exported;
const athlete = comparable({ profile, savedPlans, log, unfinishedRun });

test('data stored in format 1 opens whole', async () => {
  await disk.reset(stored);
  expect(await storedData()).toEqual(athlete);
  expect(await entitlementDocument.read()).toEqual(exported.entitlement);
  expect(unreadableReport.all()).toEqual([]);
});

test('an export in format 1 imports whole', async () => {
  await disk.reset();
  const plan = await importJson(JSON.stringify(exported));
  expect(plan).toMatchObject({ entries: { added: 5 }, unreadableCount: 0 });
  expect(await storedData()).toEqual(athlete);
});
