import { benchmarkById } from '@workout-timer/catalog';
import type { Page } from '@playwright/test';
import { member } from '../../test/results';
import { sampleProfile } from '../../test/sample-log';
import { seed } from './seed';

/** Makes the folder picker answer with the origin's own file system, which its pages share. */
export const pickSharedFolder = (page: Page) =>
  page.addInitScript(() => {
    window.showDirectoryPicker = () => navigator.storage.getDirectory();
  });

/** A member's phone with Cindy, a 20-minute AMRAP, on Today. */
export async function openMembersPhone(page: Page) {
  const todayPlan = benchmarkById('cindy')?.plan;
  const profile = sampleProfile({ todayPlan, todayUpdatedAt: '2026-01-01T00:00:00.000Z' });
  await seed(page, { profile, documents: member });
  await page.goto('/');
}
