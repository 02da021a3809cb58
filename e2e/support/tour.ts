import { expect, type Page } from '@playwright/test';
import { sampleLog, sampleProfile } from '../../test/sample-log';
import { seed } from './seed';
import { button, openBenchmark, openTab, planCard, spin, spinUntil, tap } from './steps';

/** Walks through every screen and sheet of the phone app, and calls `look` on each. */
export async function tour(page: Page, look: (screen: string) => Promise<void>) {
  const heading = (name: string | RegExp) => page.getByRole('heading', { name }).last();
  const choose = (name: string) => page.getByRole('radio', { name, exact: true }).click();
  async function stop(screen: string, landmark = heading(/./)) {
    await expect(landmark).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    // Lets a sheet finish sliding, and a canvas or a clip draw its first frame.
    await page.waitForTimeout(500);
    await look(screen);
  }

  await page.clock.install({ time: '2027-01-06T10:00:00Z' });
  await page.goto('/');
  await stop('onboarding', heading('Set up your gym'));
  await tap(page, 'Skip');
  await stop('today-empty', heading('Today'));
  await openTab(page, 'Log');
  await stop('log-empty', page.getByText('No workouts yet.'));

  const log = sampleLog(100).filter((_, day) => day % 7 !== 0 && day % 7 !== 4);
  await seed(page, { log, profile: sampleProfile() });
  await page.goto('/');
  await openTab(page, 'Benchmarks');
  await stop('benchmarks', button(page, /^Angie/));
  await openBenchmark(page, 'Fran');
  await stop('benchmark', button(page, 'Lock In'));
  await tap(page, 'Back');

  await openTab(page, 'Today');
  await choose('Hyrox, locked');
  await stop('paywall', button(page, 'Purchase'));
  await tap(page, 'Purchase');
  await choose('Hyrox');
  await tap(page, 'Generate');
  await stop('today-hyrox', planCard(page));
  await choose('Body Part');
  await tap(page, 'Generate');
  await stop('today-body-part', page.getByRole('alert'));
  await choose('Movement');
  await tap(page, 'Pick movements');
  await stop('picker', button(page, 'Done'));
  await tap(page, 'Done');
  await choose('Spin');
  await spin(page);
  await spinUntil(page, planCard(page).getByText('AMRAP 20 min'));
  await page.getByRole('radio', { name: 'Spin' }).scrollIntoViewIfNeeded();
  await stop('today');
  await tap(page, 'Save plan');
  await tap(page, 'Saved plans');
  await stop('saved-plans', button(page, /^Delete /));
  await tap(page, 'Back');

  await tap(page, 'Start');
  await stop('count-in', page.getByText('Get ready'));
  for (const wait of ['03:10', '03:20']) {
    await page.clock.fastForward(wait);
    await tap(page, '+1 Round');
  }
  await page.clock.fastForward('01:07');
  await stop('clock', button(page, 'Pause'));
  await tap(page, 'Pause');
  await stop('clock-paused', button(page, 'Resume'));
  await page.reload();
  await stop('resume-prompt', button(page, 'Resume workout'));
  await tap(page, 'Resume workout');
  await tap(page, 'End');
  await stop('end-question', button(page, 'Score what I did'));
  await tap(page, 'Score what I did');
  await stop('score', heading('Score'));
  await tap(page, 'Save');
  await stop('saved', heading('Saved'));
  await tap(page, 'Done');

  await stop('log', page.locator('canvas'));
  await button(page, /^AMRAP/)
    .first()
    .click();
  await stop('entry', button(page, 'Edit'));
  await tap(page, 'Share Card');
  await stop('share-card', button(page, 'Share'));
  await tap(page, 'Back');
  await tap(page, 'Edit');
  await stop('edit-entry', button(page, 'Save'));
  await tap(page, 'Back');
  await tap(page, /^Delete/);
  await stop('delete-question', button(page, 'Cancel'));
  await tap(page, 'Cancel');
  await tap(page, 'Back');

  await openTab(page, 'Movements');
  await stop('movements', button(page, /^Air squat/));
  await page.getByLabel('Search movements').fill('thruster');
  await tap(page, /^Thruster/);
  await stop('movement', heading('Thruster'));
  await tap(page, 'Back');

  await openTab(page, 'You');
  await stop('you', heading('You'));
  await tap(page, 'Equipment and skills');
  await stop('kit', heading('Equipment and skills'));
}
