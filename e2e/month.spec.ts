import { pickBackup } from './support/backup';
import { expectScoreScreen, shows, skip } from './support/clock';
import { choose, csvRows, expectStats, field, race, saveScore } from './support/month';
import {
  button,
  download,
  onboard,
  openBenchmark,
  openTab,
  planCard,
  rebuild,
  spin,
  tap,
} from './support/steps';
import { expect, test } from './support/test';

const morningOf = (day) => `2027-03-${String(day).padStart(2, '0')}T07:00:00Z`;

test('a novice in a hotel room trains through March', async ({ page }) => {
  const fillOf = (name) =>
    button(page, name).evaluate((at) => getComputedStyle(at).backgroundColor);
  await page.clock.install({ time: morningOf(1) });
  await page.goto('/');
  for (const name of ['Novice', "Women's loads", 'Pounds']) await choose(page, name);
  await tap(page, 'Skip');
  await spin(page);
  const mainFill = await fillOf('Start');

  for (const day of [1, 14, 29, 30]) {
    await page.clock.setSystemTime(morningOf(day));
    await button(page, 'Start').dblclick();
    await shows(page, 'Get ready');
    await skip(page, 10 + 5 * 60);
    await tap(page, 'End');
    await tap(page, 'Score what I did');
    await saveScore(page);
    await openTab(page, 'Today');
    await expect(planCard(page)).toContainText('Done: ');
    expect(await fillOf('Spin')).toBe(mainFill);
    await rebuild(page, 'Spin');
  }

  await openBenchmark(page, 'Chelsea');
  await shows(page, /^About \d+ intervals$/);
  await shows(page, 'Our estimate for novice level, as prescribed for women.');
  await tap(page, 'Lock In');
  await shows(page, 'Get ready');
  await skip(page, 10 + 30 * 60);
  await expectScoreScreen(page);
  await field(page, 'Intervals').fill('45');
  await tap(page, 'Save');
  await shows(page, 'This workout has only 30 intervals.');
  await field(page, 'Intervals').fill('15');
  await choose(page, 'Scaled');
  await saveScore(page);
  // 4 × 5 + 30 minutes, and the real seconds that the taps took.
  await expectStats(page, { Streak: '2 days', Workouts: 5, Minutes: '5[01]', RX: '80%' });
  await shows(page, '4 days trained');

  await race(page, 'Fran', '12:00');
  await expect(field(page, 'Thruster (lb)')).toHaveValue('65');
});

test('a garage athlete repeats benchmarks, and moves to a new phone', async ({ page }) => {
  await page.clock.install({ time: morningOf(1) });
  await onboard(page, { tick: ['Barbell', 'Pull-up bar'] });
  for (const [day, time] of Object.entries({ 1: '9:00', 8: '8:30', 15: '8:45', 22: '8:15' })) {
    await page.clock.setSystemTime(morningOf(day));
    await race(page, 'Fran', time);
    await saveScore(page);
  }

  await page.clock.setSystemTime(morningOf(24));
  await race(page, 'Fran', '6:30');
  await field(page, 'Thruster (kg)').fill('32,5');
  await shows(page, /lighter than prescribed/);
  await choose(page, 'Scaled');
  await expect(page.getByText(/lighter than prescribed/)).toBeHidden();
  await saveScore(page);
  await button(page, /^Fran.*6:30/).click();
  await tap(page, 'Edit');
  await field(page, 'Date').fill('2027-03-23');
  await tap(page, 'Save');
  await tap(page, 'Back');
  await expectStats(page, { Streak: '2 days', Workouts: 5, Minutes: 41, RX: '80%' });

  await openTab(page, 'Benchmarks');
  await shows(page, 'Best 8:15 · RX');
  await tap(page, /^Fran/);
  await shows(page, /^Our estimate from your recent results/);
  await tap(page, 'Back');

  const rows = await csvRows(page);
  expect(rows.map((row) => row.replace(/"Fran.*"/, 'Fran'))).toEqual([
    '2027-03-01,Fran,0:09:00,true,',
    '2027-03-08,Fran,0:08:30,true,',
    '2027-03-15,Fran,0:08:45,true,',
    '2027-03-22,Fran,0:08:15,true,',
    '2027-03-23,Fran,0:06:30,false,',
  ]);
  const backup = await download(page, 'Export JSON');

  const browser = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await page.goto('about:blank');
  await browser.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await page.goto('/');
  await shows(page, 'Set up your gym');
  await pickBackup(page, backup.bytes);
  await shows(page, 'Add 5 workouts');
  await tap(page, 'Import');
  expect(await csvRows(page)).toEqual(rows);
  await shows(page, '2 items, 0 skills');
});

test('a Hyrox racer sets a PR across midnight, and keeps it after a lapse', async ({ page }) => {
  await page.clock.install({ time: morningOf(10) });
  await onboard(page, { tick: ['Room to run', 'Rower'] });
  await choose(page, 'Hyrox, locked');
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await tap(page, 'Purchase');
  await race(page, 'Hyrox Open', '1:31:00');
  await expect(field(page, 'Sled push (kg)')).toHaveValue('152');
  await saveScore(page);

  await page.clock.setSystemTime('2027-03-31T23:00:00Z');
  await race(page, 'Hyrox Open', '1:24:00');
  await saveScore(page, 'New personal record');
  await shows(page, '1 Apr 2027');
  await expectStats(page, { Streak: '1 day', Workouts: 1, Minutes: 84 });

  await page.clock.setSystemTime('2027-05-01T07:00:00Z');
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Hyrox, locked' })).toBeVisible();
  await openTab(page, 'Log');
  await button(page, /^Hyrox Open.*1:24:00/).click();
  await expect(page.getByRole('region', { name: 'Result' })).toContainText('1:24:00');
  await shows(page, /^50\sm Sled push · 152\skg$/);
  await expect(page.getByText('PR', { exact: true })).toHaveCount(0);
  await tap(page, 'Back');
  expect(await csvRows(page)).toEqual([
    expect.stringMatching(/^2027-03-10,"Hyrox Open.*",1:31:00,true,$/),
    expect.stringMatching(/^2027-04-01,"Hyrox Open.*",1:24:00,true,$/),
  ]);
});
