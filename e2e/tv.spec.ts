import { shows, skip } from './support/clock';
import { openMembersPhone, pickSharedFolder } from './support/devices';
import { button, openTab, tap } from './support/steps';
import { storedRecords } from './support/stored';
import { expect, test } from './support/test';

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
