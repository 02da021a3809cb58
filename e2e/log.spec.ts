import { member, resultOf } from '../test/results';
import { sampleLog, sampleProfile } from '../test/sample-log';
import { seed } from './support/seed';
import { button, openBenchmark, openTab, tap } from './support/steps';
import { expect, test } from './support/test';

const thrusters = (loadKg) => [{ movementId: 'thruster', loadKg }];
const frans = [
  resultOf('fran', '2026-03-02', { scoreTimeSec: 300, loads: thrusters(40) }),
  resultOf('fran', '2026-03-04', { scoreTimeSec: 270, loads: thrusters(45) }),
  resultOf('fran', '2026-03-05', { scoreTimeSec: 285, loads: thrusters(42.51) }),
];

const rows = (page) => button(page, /^Fran/);
const row = (page, score) => rows(page).filter({ hasText: score });
const prRows = (page) => rows(page).filter({ has: page.getByText('PR', { exact: true }) });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const stat = (page, name) => page.getByRole('group', { name, exact: true });

async function openLog(page, content = {}) {
  await page.clock.install({ time: '2026-03-05T18:00:00Z' });
  await seed(page, { log: frans, documents: member, ...content });
  await page.goto('/');
  await openTab(page, 'Log');
}

async function deleteEntry(page, score) {
  await row(page, score).click();
  await tap(page, 'Delete');
  await tap(page, 'Delete workout');
  await expect(page.getByRole('heading', { name: 'Log' })).toBeVisible();
}

async function openThruster(page) {
  await openTab(page, 'Movements');
  await page.getByLabel('Search movements').fill('thruster');
  await tap(page, /^Thruster/);
}

test('acceptance 1: a fresh install has an empty log', async ({ page }) => {
  await page.goto('/');
  await tap(page, 'Skip');
  await openTab(page, 'Log');
  await expect(page.getByText('No workouts yet.')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['Build a workout']);
});

test('acceptance 12: deleting a PR moves the flag on, then clears it', async ({ page }) => {
  await openLog(page);
  await expect(prRows(page)).toHaveText([/4:30/]);
  await deleteEntry(page, '4:30');
  await expect(prRows(page)).toHaveText([/4:45/]);
  await deleteEntry(page, '4:45');

  await page.reload();
  await openTab(page, 'Log');
  await expect(rows(page)).toHaveText([/5:00/]);
  await expect(prRows(page)).toHaveCount(0);
});

test('a cancelled delete keeps the entry', async ({ page }) => {
  await openLog(page);
  await row(page, '4:30').click();
  await tap(page, 'Delete');
  await tap(page, 'Cancel');
  await tap(page, 'Back');
  await expect(rows(page)).toHaveCount(3);
});

test('the summary counts the log, and the streak ends at midnight', async ({ page }) => {
  await openLog(page);
  for (const name of ['Streak: 2 days', 'Workouts: 3', 'Minutes: 14', 'RX: 100%']) {
    await expect(stat(page, name)).toBeVisible();
  }
  const heatmap = page.getByRole('img', { name: 'trained on 3 of the last 84 days' });
  await expect(heatmap.locator('canvas')).toBeVisible();

  await page.clock.fastForward('29:58:00');
  await expect(stat(page, 'Streak: 2 days')).toBeVisible();
  await page.clock.fastForward('00:03:00');
  await expect(stat(page, 'Streak: 0 days')).toBeVisible();
});

test('an edit shows in the entry, the PRs and the streak, and survives a reload', async ({
  page,
}) => {
  await openLog(page);
  await row(page, '5:00').click();
  await tap(page, 'Edit');
  await field(page, 'Time').fill(' 04:20 ');
  await field(page, 'Thruster (kg)').fill('65,5');
  await field(page, 'Notes').fill('<b>Fast</b> 💪');
  await tap(page, 'Day after');
  await tap(page, 'Save');
  await expect(page.getByRole('region', { name: 'Result' })).toContainText(/3 March 2026.*4:20/);
  await expect(page.getByText('65.5 kg')).toBeVisible();
  await expect(page.getByText('<b>Fast</b> 💪')).toBeVisible();

  await page.reload();
  await openTab(page, 'Log');
  await expect(rows(page)).toHaveText([/4:45/, /4:30/, /3 Mar 2026.*4:20/]);
  await expect(prRows(page)).toHaveCount(0);
  await expect(stat(page, 'Streak: 3 days')).toBeVisible();
});

test('leaving an edit asks first, and only if something was typed', async ({ page }) => {
  await openLog(page);
  await row(page, '5:00').click();
  await tap(page, 'Edit');
  await tap(page, 'Back');
  await tap(page, 'Edit');
  await field(page, 'Notes').fill('Half a thought');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await expect(field(page, 'Notes')).toHaveValue('Half a thought');
  await tap(page, 'Back');
  await tap(page, 'Discard changes');
  await tap(page, 'Edit');
  await expect(field(page, 'Notes')).toHaveValue('');
});

test('an edit in pounds leaves an untouched load as it was in kilograms', async ({ page }) => {
  await openLog(page, { profile: sampleProfile({ weightUnit: 'lb' }) });
  await row(page, '4:45').click();
  await tap(page, 'Edit');
  await expect(field(page, 'Thruster (lb)')).toHaveValue('93.7');
  await field(page, 'Notes').fill('Edited');
  await tap(page, 'Save');
  await expect(button(page, 'Edit')).toBeVisible();

  await seed(page);
  await page.goto('/');
  await openTab(page, 'Log');
  await row(page, '4:45').click();
  await expect(page.getByText('Edited')).toBeVisible();
  await expect(page.getByText('42.51 kg')).toBeVisible();
});

test('the journal charts the loads of a movement, and follows a delete', async ({ page }) => {
  await openLog(page);
  await openThruster(page);
  await expect(stat(page, 'Heaviest: 45 kg')).toBeVisible();
  const chart = page.getByRole('img', { name: '40 kg on 2 Mar 2026 to 42.51 kg on 5 Mar 2026' });
  await expect(chart.locator('canvas')).toBeVisible();

  await tap(page, 'Back');
  await openTab(page, 'Log');
  await deleteEntry(page, '4:30');
  await openThruster(page);
  await expect(stat(page, 'Heaviest: 42.51 kg')).toBeVisible();
});

test('a free athlete gets the PRs and the journal of past workouts on paying', async ({ page }) => {
  await openLog(page, { documents: {} });
  await expect(rows(page)).toHaveCount(3);
  await expect(prRows(page)).toHaveCount(0);
  await openThruster(page);
  await expect(stat(page, /Heaviest/)).toHaveCount(0);

  await tap(page, 'Unlock the journal');
  await tap(page, 'Purchase');
  await expect(stat(page, 'Heaviest: 45 kg')).toBeVisible();
  await tap(page, 'Back');
  await openTab(page, 'Log');
  await expect(prRows(page)).toHaveCount(1);
});

test('the log works while Skia cannot be fetched, and draws once it can', async ({ page }) => {
  await page.route('**/canvaskit.wasm', (route) => route.abort('internetdisconnected'));
  await openLog(page);
  await expect(page.getByText('The chart could not be loaded.')).toBeVisible();
  await row(page, '4:30').click();
  await tap(page, 'Share Card');
  await expect(page.getByText('The card could not be drawn.')).toBeVisible();

  await page.unroute('**/canvaskit.wasm');
  await tap(page, 'Try again');
  await expect(button(page, 'Share')).toBeEnabled();
});

test('a long log draws only the rows near the screen after a save, and scrolls to its oldest', async ({
  page,
}) => {
  const oldest = resultOf('fran', '2001-02-03', { scoreTimeSec: 300 });
  const profile = sampleProfile({ countInSec: 5 });
  await seed(page, { log: [...sampleLog(150), oldest], profile, documents: member });
  await page.goto('/');
  await openTab(page, 'Log');
  const drawn = page.locator('button', { hasText: / 20\d\d/ });
  await expect(drawn.nth(12)).toBeAttached();

  await openBenchmark(page, 'Cindy');
  await tap(page, 'Lock In');
  await expect(button(page, '+1 Rep')).toBeVisible();
  for (const name of ['End', 'Score what I did']) await tap(page, name);
  for (const name of ['Save', 'Done']) await tap(page, name);
  await expect(page.getByText('152 workouts')).toBeVisible();
  await page.waitForTimeout(2000);
  expect(await drawn.count()).toBeLessThanOrEqual(40);

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(row(page, '3 Feb 2001')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [100] });
});

const dailyFrans = Array.from({ length: 28 }, (_, index) =>
  resultOf('fran', `2026-02-${String(index + 1).padStart(2, '0')}`, { scoreTimeSec: 300 }),
);

test('the keyboard goes down the log in the order shown', async ({ page }) => {
  await openLog(page, { log: dailyFrans });
  await button(page, / 28 Feb/).focus();
  for (let day = 27; day >= 1; day--) {
    const next = button(page, new RegExp(` ${day} Feb`));
    await expect(next).toBeAttached();
    await page.keyboard.press('Tab');
    await expect(next).toBeFocused();
  }
});

test('a benchmark shows its ten newest results, and older ones on request', async ({ page }) => {
  await openLog(page, { log: dailyFrans });
  await openBenchmark(page, 'Fran');
  await expect(rows(page)).toHaveCount(10);
  await expect(rows(page).first()).toContainText('28 Feb 2026');
  await tap(page, 'Show older');
  await tap(page, 'Show older');
  await expect(rows(page)).toHaveCount(28);
  await expect(button(page, 'Show older')).toBeHidden();
});
