import { member, resultOf } from '../test/results';
import { sampleLog } from '../test/sample-log';
import { seed } from './support/seed';
import { button, openTab, tap } from './support/steps';
import { expect, test } from './support/test';

const earlierFran = resultOf('fran', '2026-03-02', { scoreTimeSec: 300 });

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const result = (page) => page.getByRole('region', { name: 'Result' });
const rows = (page) => button(page, /^Fran/);

async function launch(page, content = {}, time = '2026-03-05T18:00:00Z') {
  await page.clock.install({ time });
  await seed(page, content);
  await page.goto('/');
}

/** Locks in Fran and finishes it in exactly 4:30, which leads to Score. */
async function runFran(page) {
  await openTab(page, 'Benchmarks');
  await tap(page, /^Fran/);
  await expect(button(page, 'Lock In')).toBeVisible();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await tap(page, 'Lock In');
  await page.clock.runFor(100);
  await page.clock.fastForward(280_200);
  await tap(page, 'Finish');
  await page.clock.resume();
  await expect(field(page, 'Time')).toHaveValue('4:30');
}

test('acceptance 6: 4:30 RX after 5:00 RX earns the PR badge, and both stay', async ({ page }) => {
  await launch(page, { log: [earlierFran], documents: member });
  await runFran(page);
  await tap(page, 'Save');
  await expect(page.getByText('New personal record')).toBeVisible();
  await expect(result(page).getByText('PR', { exact: true })).toBeVisible();
  await tap(page, 'Done');
  for (const hasText of [/4:30RXPR$/, /5:00RX$/]) {
    await expect(rows(page).filter({ hasText })).toBeVisible();
  }
});

test('a repeat benchmark adds an entry, and a free athlete sees no badge', async ({ page }) => {
  await launch(page);
  for (const time of ['5:00', '4:30']) {
    await runFran(page);
    await field(page, 'Time').fill(time);
    await button(page, 'Save').dblclick();
    await expect(result(page)).toHaveText(new RegExp(`${time}RX$`));
    await tap(page, 'Done');
  }
  await expect(rows(page)).toHaveText([/4:30RX$/, /5:00RX$/]);
});

test('a score out of range gets a message at its field, and keeps what was typed', async ({
  page,
}) => {
  await launch(page);
  await runFran(page);
  const typed = { Time: '25:00:00', 'Thruster (kg)': '501', Notes: 'x'.repeat(501) };
  for (const [name, text] of Object.entries(typed)) await field(page, name).fill(text);
  await tap(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText([
    'A time must be between 0:01 and 24:00:00.',
    'A load must be between 0 and 500 kg.',
    'Notes can hold 500 characters. These have 501.',
  ]);
  for (const [name, text] of Object.entries(typed)) {
    await expect(field(page, name)).toHaveValue(text);
    await expect(field(page, name)).toHaveAttribute('aria-invalid', 'true');
  }
  await expect(field(page, 'Time')).toBeFocused();
});

test('a time can be typed with digits and the colon key alone', async ({ page }) => {
  await launch(page);
  await runFran(page);
  await field(page, 'Time').clear();
  await page.keyboard.type('12');
  await tap(page, 'Colon');
  await expect(field(page, 'Time')).toBeFocused();
  await page.keyboard.type('05');
  await tap(page, 'Save');
  await expect(result(page)).toContainText('12:05');
});

test('typing survives a reload, and a late score keeps the day of the workout', async ({
  page,
}) => {
  await launch(page, {}, '2026-03-05T23:50:00Z');
  await runFran(page);
  await field(page, 'Notes').fill('Late one');
  await page.getByRole('radio', { name: 'Scaled' }).click();
  await page.clock.fastForward('08:00:00');
  await page.waitForTimeout(300);

  await page.reload();
  await tap(page, 'Score it');
  await expect(field(page, 'Notes')).toHaveValue('Late one');
  await tap(page, 'Save');
  await expect(result(page)).toContainText(/5 March 2026.*4:30Scaled/);

  await page.reload();
  await openTab(page, 'Log');
  await expect(rows(page)).toHaveCount(1);
});

test('discarding asks first, then logs nothing and leaves no run behind', async ({ page }) => {
  await launch(page);
  await runFran(page);
  await tap(page, 'Discard');
  await tap(page, 'Keep it');
  await expect(heading(page, 'Score')).toBeVisible();
  await tap(page, 'Discard');
  await tap(page, 'Discard workout');
  await expect(heading(page, 'Benchmarks')).toBeVisible();

  await page.reload();
  await openTab(page, 'Log');
  await expect(page.getByText('No workouts yet.')).toBeVisible();
});

test('a long log that is covered while a score is saved mounts only a screenful', async ({
  page,
}) => {
  await launch(page, { log: sampleLog(2000, { lastDay: '2026-03-01' }) });
  await openTab(page, 'Log');
  await expect(heading(page, '2000 workouts')).toBeVisible();
  await runFran(page);
  await tap(page, 'Save');
  await expect(result(page)).toBeVisible();
  expect(await page.locator('button').count()).toBeLessThan(200);
  await tap(page, 'Done');
  await expect(button(page, /^Fran.*5 Mar 2026/)).toBeInViewport();
});
