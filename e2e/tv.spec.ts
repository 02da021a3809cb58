import { shows, skip } from './support/clock';
import { openMembersPhone, pickSharedFolder } from './support/devices';
import { button, openTab, tap } from './support/steps';
import { storedRecords } from './support/stored';
import { expect, test } from './support/test';
import { openCompanion } from './support/tour-companion';

async function openTv(context) {
  const tv = await context.newPage();
  await pickSharedFolder(tv);
  await tv.setViewportSize({ width: 1920, height: 1080 });
  await tv.goto('/tv/');
  return tv;
}

/** Presses the right arrow until the button has the focus, then Enter. */
async function choose(tv, name) {
  await expect(async () => {
    const hasFocus = await button(tv, name).evaluate((own) => own === document.activeElement);
    if (!hasFocus) await tv.keyboard.press('ArrowRight');
    expect(hasFocus).toBe(true);
  }).toPass({ intervals: [50], timeout: 30_000 });
  await tv.keyboard.press('Enter');
}

test('@tv is locked without a membership', async ({ context }) => {
  const tv = await openTv(context);
  await choose(tv, 'Restore');
  await shows(tv, 'This store account has no membership.');
  await expect(button(tv, 'Start')).toBeHidden();
});

test("@tv runs the phone's workout by remote, and it reaches the log", async ({
  page,
  context,
}) => {
  await context.clock.install();
  await pickSharedFolder(page);
  await openMembersPhone(page);
  await openTab(page, 'You');
  await page.getByRole('switch', { name: 'Sync' }).click();
  await shows(page, 'On. Your changes are sent.');

  const tv = await openTv(context);
  await choose(tv, 'Test purchase');
  await choose(tv, 'Choose folder');
  await shows(tv, '10 Push-ups');
  await choose(tv, 'Start');
  await shows(tv, 'Get ready');
  for (const progress of ['1 round + 0 reps', '2 rounds + 0 reps']) {
    await skip(tv, 60);
    await shows(tv, 'Work');
    await choose(tv, '+1 Round');
    await shows(tv, progress);
  }
  await skip(tv, 1200);
  await choose(tv, 'More reps');
  await choose(tv, 'Save');
  await expect(button(tv, 'Start')).toBeVisible();

  await openTab(page, 'Log');
  await expect(button(page, /^Cindy/)).toContainText('2 rounds + 1 rep', { timeout: 45_000 });
  await tap(page, /^Cindy/);
  expect(await storedRecords(page, 'log/')).toMatchObject([{ device: 'tv', durationSec: 1200 }]);
});

test('@tv each screen starts on its main button, and Back asks before it ends', async ({
  page,
}) => {
  await page.clock.install();
  await openCompanion(page, 'tv', 'chelsea');
  await expect(button(page, 'Start')).toBeFocused();
  await page.keyboard.press('Enter');
  await shows(page, 'Get ready');
  await skip(page, 100);

  await page.keyboard.press('Escape');
  await expect(button(page, 'Keep going')).toBeFocused();
  await page.keyboard.press('Escape');
  await shows(page, 'Work');
  await skip(page, 1800);
  await expect(button(page, 'Save')).toBeFocused();
});

test('@tv says why a score cannot be saved', async ({ page }) => {
  await page.clock.install();
  await openCompanion(page, 'tv', 'chelsea');
  await choose(page, 'Start');
  await shows(page, 'Get ready');
  await skip(page, 1900);
  await choose(page, 'More rounds');
  await choose(page, 'Save');
  await shows(page, 'This workout has only 30 intervals.');
});

test('@tv runs a race with one key, station by station', async ({ page }) => {
  await page.clock.install();
  await openCompanion(page, 'tv', 'hyrox-open');
  await choose(page, 'Start');
  await shows(page, 'Get ready');
  for (let station = 1; station <= 16; station++) {
    await skip(page, 240);
    await shows(page, `Station ${station} of 16`);
    await page.keyboard.press('Enter');
  }
  await expect(button(page, 'Save')).toBeFocused();
});
