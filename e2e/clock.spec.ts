import { amrap, benchmark, emom, planOf, tabata } from '../packages/clock/test/runs';
import {
  digits,
  expectScoreScreen,
  shows,
  skip,
  startPlan,
  startWork,
  tapRound,
} from './support/clock';
import { button, openTab, tap } from './support/steps';
import { expect, test } from './support/test';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test('acceptance 5: The Chief shows five blocks with rests between, then finishes', async ({
  page,
}) => {
  await startWork(page, benchmark('the-chief'));
  for (let block = 1; block <= 5; block++) {
    await shows(page, 'Work');
    await shows(page, `Block ${block} of 5`);
    await expect(digits(page)).toHaveText(/^[23]:\d\d$/);
    await skip(page, 180);
    if (block === 5) break;
    await shows(page, 'Rest');
    await expect(digits(page)).toHaveText(/^(1:00|0:\d\d)$/);
    await skip(page, 60);
  }
  await expectScoreScreen(page);
});

test('For Time climbs down its ladder, and a finish can be undone from Score', async ({ page }) => {
  await startWork(page, benchmark('fran'));
  await skip(page, 240);
  await tapRound(page);
  await shows(page, '15 Pull-ups');
  await tap(page, 'Finish');
  await expect(field(page, 'Time')).toHaveValue(/^4:\d\d$/);
  await tap(page, 'Back');
  await tap(page, 'Undo finish');
  await shows(page, 'Round 2 of 3');
});

test('a Hyrox is tapped off station by station, and its splits reach the entry', async ({
  page,
}) => {
  const next = async (sec) => {
    await skip(page, sec);
    await tap(page, 'Next');
  };
  await startWork(page, benchmark('hyrox-open'));
  await next(300);
  await next(240);
  await tap(page, 'Undo next');
  await page.reload();
  await tap(page, 'Resume workout');
  await shows(page, 'Station 2 of 16');
  await shows(page, '1000 m Ski erg');
  await shows(page, 'Next: 1000 m Run');
  for (let station = 2; station < 16; station++) await next(60);
  await expect(button(page, 'Next')).toHaveCount(0);
  await skip(page, 420);
  await tap(page, 'Finish');

  const splits = page.getByRole('list', { name: 'Station splits' }).getByRole('listitem');
  await expect(splits).toHaveCount(16);
  await tap(page, 'Save');
  await tap(page, 'Done');
  await openTab(page, 'Log');
  await tap(page, /^Hyrox Open/);
  await expect(splits.first()).toHaveText(/^1000 m Run5:\d\d$/);
  await expect(splits.last()).toHaveText(/^100 Wall balls7:\d\d$/);
  await expect(page.getByText(/^R1 /)).toHaveCount(0);
});

for (const { id, line, leastPx } of [
  { id: 'hyrox-open', line: '1000 m Run', leastPx: 36 },
  { id: 'cindy', line: '15 Air squats', leastPx: 26 },
]) {
  test(`${line} is large and in view, upright and on its side`, async ({ page }) => {
    await startWork(page, benchmark(id));
    const work = page.getByText(line, { exact: true }).filter({ visible: true }).last();
    for (const [width, height] of [
      [390, 844],
      [844, 390],
    ]) {
      await page.setViewportSize({ width, height });
      await expect(async () => {
        const size = await work.evaluate((text) => parseFloat(getComputedStyle(text).fontSize));
        expect(size).toBeGreaterThanOrEqual(leastPx);
        await expect(work).toBeInViewport({ ratio: 1 });
      }).toPass({ timeout: 10_000 });
    }
  });
}

test('the count-in shows the first two stations whole on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await startPlan(page, benchmark('hyrox-open'));
  await expect(page.getByText('Then: 1000 m Ski erg')).toBeInViewport({ ratio: 1 });
});

test("Barbara's rounds are timed without her rests, and only the last says Finish", async ({
  page,
}) => {
  await startWork(page, benchmark('barbara'));
  for (let block = 1; block < 5; block++) {
    await skip(page, 300);
    await tap(page, 'Finish block');
    await shows(page, /^Done in 5:\d\d$/);
    await skip(page, 180);
  }
  await skip(page, 360);
  await tap(page, 'Finish');
  await shows(page, /^R2 · 5:\d\d$/);
  await shows(page, /^R5 · 6:\d\d$/);
});

test('an AMRAP counts rounds and reps, and End scores them', async ({ page }) => {
  await startWork(page, planOf([amrap(600)]));
  await tapRound(page);
  await tap(page, '+1 Rep');
  await tap(page, 'End');
  await tap(page, 'Keep going');
  await tapRound(page);
  await tap(page, '+1 Rep');
  await shows(page, '2 rounds + 1 rep');
  await tap(page, 'End');
  await tap(page, 'Score what I did');
  await expect(field(page, 'Rounds')).toHaveValue('2');
  await expect(field(page, 'Reps')).toHaveValue('1');
});

test('an EMOM shows this station and the next, and scores its intervals', async ({ page }) => {
  await startWork(page, planOf([emom(4, { rotate: true })]));
  await skip(page, 60);
  await shows(page, 'Interval 2 of 4');
  await shows(page, 'Next: 5 Push-ups');
  await skip(page, 180);
  await expect(field(page, 'Intervals')).toHaveValue('4');
});

test('a Tabata scores its reps', async ({ page }) => {
  await startWork(page, planOf([tabata()]));
  await tap(page, '+1 Rep');
  await skip(page, 30);
  await tap(page, '+1 Rep');
  await shows(page, /^Interval [23] of 8 · 2 reps$/);
  await skip(page, 200);
  await expect(field(page, 'Reps')).toHaveValue('2');
});

test('reloading at any point loses nothing and logs nothing twice', async ({ page }) => {
  const reloadAnd = async (choice) => {
    await page.reload();
    await tap(page, choice);
  };
  await startPlan(page, benchmark('the-chief'));
  await skip(page, 1);
  await tap(page, 'Pause');
  await shows(page, 'Paused');
  await reloadAnd('Resume workout');
  await shows(page, 'Up next: AMRAP 3 min');
  await tap(page, 'Resume');
  await skip(page, 15);

  await tapRound(page);
  await shows(page, '1 round + 0 reps');
  await page.reload();
  await expect(button(page, 'Resume workout')).toBeVisible();
  await reloadAnd('Resume workout');
  await shows(page, '1 round + 0 reps');

  await tap(page, 'Pause');
  await shows(page, 'Paused');
  const held = await digits(page).innerText();
  await skip(page, 600);
  await reloadAnd('Resume workout');
  await expect(digits(page)).toHaveText(held);
  await tap(page, 'Resume');

  const [minutes, seconds] = held.split(':').map(Number);
  await skip(page, minutes * 60 + seconds);
  await shows(page, 'Rest');
  await reloadAnd('Resume workout');
  await shows(page, 'Rest');

  await skip(page, 1000);
  await expectScoreScreen(page);
  await reloadAnd('Score it');
  await expect(field(page, 'Rounds')).toHaveValue('1');
  await tap(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Saved' })).toBeVisible();
  await page.reload();
  await page.getByRole('tab', { name: 'Log' }).click();
  await expect(button(page, /^The Chief/)).toHaveCount(1);
  await expect(button(page, 'Score it')).toHaveCount(0);
});

test('+1 Round is the largest target, End is far from Pause, and rotating resets nothing', async ({
  page,
}) => {
  await startWork(page, benchmark('cindy'));
  await tapRound(page);
  const sizes = [
    [390, 844],
    [844, 390],
    [320, 568],
  ];
  for (const [width, height] of sizes) {
    await page.setViewportSize({ width, height });
    await shows(page, '1 round + 0 reps');
    await expect(async () => {
      const [round, rep, pause, end] = await Promise.all(
        ['+1 Round', '+1 Rep', 'Pause', 'End'].map((name) => button(page, name).boundingBox()),
      );
      for (const other of [rep, pause, end]) {
        expect(round.width * round.height).toBeGreaterThan(other.width * other.height);
      }
      expect(pause.y - end.y).toBeGreaterThan(height / 2);
      expect(round.y + round.height).toBeLessThanOrEqual(height);
    }).toPass({ timeout: 10_000 });
  }
});

test.describe(() => {
  test.use({ viewport: null, colorScheme: 'dark' });

  test('@fold folding changes the layout of a running clock and nothing else', async ({ page }) => {
    const session = await page.context().newCDPSession(page);
    const hold = (width, height, displayFeature = undefined) =>
      session.send('Emulation.setDeviceMetricsOverride', {
        width,
        height,
        deviceScaleFactor: 1,
        mobile: true,
        displayFeature,
      });
    const box = (locator) => locator.boundingBox();
    await hold(390, 844);
    await startWork(page, benchmark('the-chief'));
    await tapRound(page);
    await tap(page, 'Pause');
    await shows(page, 'Paused');
    const held = await digits(page).innerText();

    await hold(820, 720);
    const plan = page.getByRole('region', { name: 'Plan', exact: true });
    await expect(plan).toContainText('5 × AMRAP 3 min');
    await expect(plan.getByText('6 Push-ups')).toHaveCSS('font-size', '24px');
    expect((await box(digits(page))).x).toBeGreaterThanOrEqual(410);
    await page.getByRole('switch', { name: 'Tabletop layout' }).click();
    await expect(plan).toBeHidden();
    await page.getByRole('switch', { name: 'Tabletop layout' }).click();

    await hold(720, 820, { orientation: 'horizontal', offset: 400, maskLength: 20 });
    await session.send('Emulation.setDevicePostureOverride', { posture: { type: 'folded' } });
    await expect(plan).toBeHidden();
    const time = await box(digits(page));
    expect(time.y + time.height).toBeLessThanOrEqual(400);
    for (const name of ['+1 Round', 'Resume', '+1 Rep']) {
      expect((await box(button(page, name))).y).toBeGreaterThanOrEqual(420);
    }
    await expect(digits(page)).toHaveText(held);
    await shows(page, '1 round + 0 reps');
  });
});
