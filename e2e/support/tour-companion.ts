import { expect, type Page } from '@playwright/test';
import { benchmarkById } from '@workout-timer/catalog';
import { member } from '../../test/results';
import { sampleProfile } from '../../test/sample-log';
import { shows, skip } from './clock';
import { seed } from './seed';
import { button, tap } from './steps';

/** Opens the TV or the watch as if the phone had sent it a membership and a benchmark, if any. */
export async function openCompanion(page: Page, app: 'tv' | 'watch', benchmarkId?: string) {
  const profile = sampleProfile({ todayPlan: benchmarkById(benchmarkId)?.plan });
  await seed(page, { app, profile, documents: member });
  await page.goto(`/${app}/`);
}

/** Walks through every screen of the TV or the watch, and calls `look` on each. */
export async function tourCompanion(
  page: Page,
  app: 'tv' | 'watch',
  look: (screen: string) => Promise<void>,
) {
  async function stop(screen: string, landmark: string | RegExp) {
    await shows(page, landmark);
    // Lets a beat's flash fade.
    await page.waitForTimeout(500);
    await look(screen);
  }

  await page.clock.install({ time: '2027-01-06T10:00:00Z' });
  await page.goto(`/${app}/`);
  await stop('locked', /needs a membership/);
  await openCompanion(page, app);
  await stop('no-plan', /pin today's workout/);

  // The longest boards: a race, and a workout of several blocks.
  for (const benchmarkId of ['hyrox-pro', 'the-chief']) {
    await openCompanion(page, app, benchmarkId);
    await stop(`${benchmarkId}-board`, 'Start');
    await tap(page, 'Start');
    await stop(`${benchmarkId}-count-in`, 'Get ready');
    await skip(page, 60);
    if (benchmarkId === 'hyrox-pro') await tap(page, 'Next');
    await stop(`${benchmarkId}-clock`, 'Work');
    // Into a rest of The Chief, and past the hour in a race.
    await skip(page, benchmarkId === 'the-chief' ? 140 : 4000);
    await tap(page, 'Pause');
    await stop(`${benchmarkId}-paused`, 'Resume');
    await page.reload();
    await stop(`${benchmarkId}-recovered`, 'Unfinished workout');
    await tap(page, 'Resume workout');
    await tap(page, 'End');
    await stop(`${benchmarkId}-end-question`, 'Keep going');
    await tap(page, 'Score what I did');
    await stop(`${benchmarkId}-score`, 'Save');
    await tap(page, 'Save');
    await expect(button(page, 'Start')).toBeVisible();
  }
  await stop('waiting', /2 results waiting/);
}
