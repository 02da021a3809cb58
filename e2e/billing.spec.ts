import { parse } from 'csv-parse/sync';
import { benchmarkById } from '@workout-timer/catalog';
import { generatePlan } from '@workout-timer/generator';
import { resultOf } from '../test/results';
import { sampleProfile } from '../test/sample-log';
import { seed } from './support/seed';
import { button, download, onboard, openBenchmark, openTab, planCard, tap } from './support/steps';
import { expect, test } from './support/test';

const paywall = (page) => page.getByRole('heading', { name: 'Unlock everything' });
const countIn = (page) => page.getByText('Get ready');
const mode = (page, name) => page.getByRole('radio', { name });

async function expectPaywall(page) {
  await expect(paywall(page)).toBeVisible();
  await expect(countIn(page)).toBeHidden();
  await tap(page, 'Close');
  await expect(paywall(page)).toBeHidden();
}

const openById = (page, id) => openBenchmark(page, benchmarkById(id).name);

const frans = [
  resultOf('fran', '2027-01-02', {
    scoreTimeSec: 300,
    loads: [{ movementId: 'thruster', loadKg: 43 }],
  }),
  resultOf('fran', '2027-01-04', { scoreTimeSec: 270 }),
];

test('acceptance 8: a Hero benchmark opens the paywall, not the clock', async ({ page }) => {
  await onboard(page);
  await openById(page, 'murph');
  await expectPaywall(page);
  await expect(button(page, 'Lock In')).toBeHidden();
});

test('a free athlete sees the best result, past results and both published loads', async ({
  page,
}) => {
  await seed(page, { log: frans });
  await page.goto('/');
  await openTab(page, 'Benchmarks');
  await expect(button(page, /^Fran/)).toContainText('Best 4:30');
  await tap(page, /^Fran/);
  await expect(page.getByText('Thrusters · 43/29 kg')).toBeVisible();
  await expect(button(page, /^Fran.*(5:00|4:30)/)).toHaveCount(2);
  await tap(page, 'Lock In');
  await expect(countIn(page)).toBeVisible();
});

test('every paid feature is locked until a purchase, and open after it', async ({ page }) => {
  await seed(page, { log: frans });
  await page.goto('/');
  for (const name of ['Movement', 'Hyrox']) {
    await mode(page, name).click();
    await expectPaywall(page);
    await expect(mode(page, 'Spin')).toBeChecked();
  }
  await openTab(page, 'Log');
  await expect(button(page, /^Fran.*4:30/)).not.toContainText('PR');
  await openTab(page, 'Movements');
  await page.getByLabel('Search movements').fill('thruster');
  await tap(page, /^Thruster/);
  await expect(page.getByLabel(/^Heaviest/)).toBeHidden();
  await tap(page, 'Back');

  await openById(page, 'hyrox-pro');
  await expect(page.getByText('This is a test purchase.')).toBeVisible();
  await tap(page, 'Purchase');
  await expect(paywall(page)).toBeHidden();

  await page.reload();
  for (const name of ['Movement', 'Hyrox']) {
    await mode(page, name).click();
    await expect(mode(page, name)).toBeChecked();
  }
  await openTab(page, 'Log');
  await expect(button(page, /^Fran.*4:30/)).toContainText('PR');
  await openTab(page, 'Movements');
  await page.getByLabel('Search movements').fill('thruster');
  await tap(page, /^Thruster/);
  await expect(page.getByLabel(/^Heaviest/)).toBeVisible();
  await tap(page, 'Back');
  await openById(page, 'hyrox-pro');
  await tap(page, 'Lock In');
  await expect(countIn(page)).toBeVisible();
});

test('a purchase offline says so and unlocks nothing', async ({ page, context }) => {
  await onboard(page);
  await context.setOffline(true);
  await mode(page, 'Hyrox').click();
  await tap(page, 'Purchase');
  await expect(page.getByRole('alert')).toHaveText('Store unavailable, try later.');
  await tap(page, 'Close');
  await expect(mode(page, 'Hyrox, locked')).toBeVisible();
});

test('after a lapse paid plans are locked, and the data can be read and exported', async ({
  page,
}) => {
  const createdAt = '2027-01-06T10:00:00.000Z';
  const request = { mode: 'hyrox', budgetMin: 30, seed: 1, id: 'race', createdAt } as const;
  const { plan } = generatePlan({ ...request, profile: sampleProfile() });
  await page.clock.install({ time: createdAt });
  await seed(page, {
    log: [resultOf('murph', '2027-01-03', { scoreTimeSec: 3000 })],
    profile: sampleProfile({ todayPlan: plan }),
  });
  await page.goto('/');
  await tap(page, 'Save plan');
  await tap(page, 'Start');
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await tap(page, 'Purchase');
  await expect(paywall(page)).toBeHidden();
  await expect(mode(page, 'Hyrox, locked')).toBeHidden();

  await page.clock.setSystemTime('2027-02-07T10:00:00Z');
  await page.reload();
  await expect(mode(page, 'Hyrox, locked')).toBeVisible();
  for (const name of ['Start', 'Regenerate', 'Generate']) {
    await tap(page, name);
    await expectPaywall(page);
  }
  await expect(planCard(page)).toContainText('Run');
  await tap(page, 'Saved plans');
  await tap(page, /^Hyrox session.*Locked/);
  await expectPaywall(page);
  await tap(page, 'Back');

  await openTab(page, 'Log');
  await tap(page, /^Murph/);
  await expect(page.getByLabel('Result')).toContainText('50:00');
  await tap(page, 'Back');
  await openTab(page, 'You');
  const { bytes } = await download(page, 'Export CSV');
  expect(parse(bytes, { bom: true, columns: true })).toMatchObject([{ score: '0:50:00' }]);
});
