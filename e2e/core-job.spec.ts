import { parse } from 'csv-parse/sync';
import { listen } from './support/listen';
import { seed } from './support/seed';
import { button, download, onboard, openTab, planCard, spinUntil, tap } from './support/steps';
import { expect, test } from './support/test';

const spinAnAmrap = (page) => spinUntil(page, planCard(page).getByText('AMRAP 20 min'));

/** Does three rounds and two reps, and lets the clock run out. */
async function work(page) {
  for (let round = 0; round < 3; round++) {
    await page.clock.fastForward('05:00');
    await tap(page, '+1 Round');
  }
  await tap(page, '+1 Rep');
  await tap(page, '+1 Rep');
  await page.clock.fastForward('05:30');
  await expect(page.getByRole('heading', { name: 'Score' })).toBeVisible();
}

async function saveScore(page) {
  await tap(page, 'Save');
  await tap(page, 'Done');
  await expect(button(page, /^AMRAP/)).toContainText('3 rounds + 2 reps');
}

test('set up, spin, run, score, reload and export', async ({ page }) => {
  const heard = await listen(page);
  await page.clock.install({ time: '2027-01-06T10:00:00Z' });
  await onboard(page, { tick: ['Dumbbells', 'Pull-up bar'], choose: ['Pounds'] });
  await spinAnAmrap(page);

  await tap(page, 'Start');
  await expect(page.getByText('Get ready')).toBeVisible();
  await expect(button(page, '+1 Round')).toBeEnabled({ timeout: 30_000 });
  await expect.poll(async () => (await heard()).beeps.app.length).toBeGreaterThan(0);
  expect((await heard()).buzzes.length).toBeGreaterThan(0);
  await work(page);

  await page.getByLabel('Notes').fill('Hot, "humid" gym');
  await saveScore(page);

  await page.reload();
  await expect(planCard(page)).toContainText('Done: 3 rounds + 2 reps');
  await openTab(page, 'Log');
  await expect(button(page, /^AMRAP/)).toContainText('3 rounds + 2 reps');

  await openTab(page, 'You');
  const csv = await download(page, 'Export CSV');
  expect(parse(csv.bytes, { bom: true, columns: true })).toEqual([
    {
      date: '2027-01-06',
      workout: expect.stringMatching(/^AMRAP 20 min: /),
      score: '3 rounds + 2 reps',
      rx: 'true',
      notes: 'Hot, "humid" gym',
    },
  ]);
  const json = JSON.parse((await download(page, 'Export JSON')).bytes.toString());
  expect(json.profile).toMatchObject({ equipment: ['dumbbells', 'pull-up-bar'], weightUnit: 'lb' });
  expect(json.log).toMatchObject([{ scoreRounds: 3, scoreReps: 2, durationSec: 1200 }]);
});

test('acceptance 11: generating, running and scoring work offline', async ({ page, context }) => {
  await page.clock.install();
  await onboard(page);
  await context.setOffline(true);

  await spinAnAmrap(page);
  await tap(page, 'Start');
  await expect(page.getByText('Get ready')).toBeVisible();
  await work(page);
  await saveScore(page);
});

test('a returning athlete reaches the count-in in two taps', async ({ page }) => {
  await seed(page);
  await page.goto('/');
  await tap(page, 'Spin');
  await tap(page, 'Start');
  await expect(page.getByText('Get ready')).toBeVisible();
});
