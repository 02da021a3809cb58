import type { Page } from '@playwright/test';
import { emomRun, forTimeRun } from '../packages/clock/test/track-runs';
import { sampleProfile } from '../test/sample-log';
import { listen } from './support/listen';
import { seed } from './support/seed';
import { button, openTab, tap } from './support/steps';
import { expect, test } from './support/test';

async function openToday(page: Page, { plan } = emomRun(5), settings = {}) {
  await seed(page, { profile: sampleProfile({ todayPlan: plan, countInSec: 5, ...settings }) });
  const recording = await listen(page);
  await page.goto('/');
  const count = async () => {
    const { beeps, buzzes } = await recording();
    return { beeps: beeps.app.length, buzzes: buzzes.length };
  };
  return { beeps: async () => (await count()).beeps, buzzes: async () => (await count()).buzzes };
}

/** Watches the browser's real wake locks, and can hide the page as switching tabs does. */
async function watchWakeLocks(page: Page) {
  await page.context().grantPermissions(['screen-wake-lock']);
  await page.addInitScript(() => {
    const request = navigator.wakeLock.request.bind(navigator.wakeLock);
    window.locks = [];
    navigator.wakeLock.request = async (type) => {
      const lock = await request(type);
      window.locks.push(lock);
      return lock;
    };
  });
  return {
    held: () => page.evaluate(() => window.locks.filter((lock) => !lock.released).length),
    // A headless page is always visible, so this does to it what the Wake Lock standard describes.
    setVisibility: (state) =>
      page.evaluate(async (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        if (value === 'hidden') await Promise.all(window.locks.map((lock) => lock.release()));
        document.dispatchEvent(new Event('visibilitychange'));
      }, state),
  };
}

test('acceptance 9: the screen stays on for two minutes of clock, also after being hidden', async ({
  page,
}) => {
  const screen = await watchWakeLocks(page);
  await page.clock.install();
  await openToday(page);
  await expect(button(page, 'Start')).toBeVisible();
  expect(await screen.held()).toBe(0);

  await tap(page, 'Start');
  await expect.poll(screen.held).toBe(1);
  await page.clock.fastForward('02:10');
  await expect(page.getByText('Interval 3 of 5')).toBeVisible();
  expect(await screen.held()).toBe(1);

  await screen.setVisibility('hidden');
  expect(await screen.held()).toBe(0);
  await screen.setVisibility('visible');
  await expect.poll(screen.held).toBe(1);

  await tap(page, 'Pause');
  await page.clock.fastForward('02:00');
  await tap(page, 'Resume');
  expect(await screen.held()).toBe(1);

  await page.clock.fastForward('03:00');
  await expect(page.getByRole('heading', { name: 'Score' })).toBeVisible();
  await expect.poll(screen.held).toBe(0);
});

test('3-2-1-go is heard and felt, and so is a Finish tap', async ({ page }) => {
  const heard = await openToday(page, forTimeRun(10));
  await tap(page, 'Start');
  await expect.poll(heard.beeps).toBe(4);
  expect(await heard.buzzes()).toBeGreaterThan(0);

  await page.waitForTimeout(1500);
  await tap(page, 'Finish');
  await expect.poll(heard.beeps).toBe(5);
});

test('with sound and haptics off, the clock runs in silence', async ({ page }) => {
  const heard = await openToday(page, emomRun(5), { audioOn: false, hapticsOn: false });
  await tap(page, 'Start');
  await expect(page.getByText('Interval 1 of 5')).toBeVisible();
  await page.waitForTimeout(1000);
  expect([await heard.beeps(), await heard.buzzes()]).toEqual([0, 0]);
});

test('a pause is silent, and sound comes back after a reload', async ({ page }) => {
  const heard = await openToday(page, emomRun(5), { countInSec: 10 });
  await tap(page, 'Start');
  // Any sooner would be a double tap on Start.
  await page.waitForTimeout(500);
  await tap(page, 'Pause');
  await page.waitForTimeout(8000);
  expect(await heard.beeps()).toBe(0);

  await page.reload();
  await tap(page, 'Resume workout');
  await expect(page.getByRole('dialog')).toBeHidden();
  await tap(page, 'Resume');
  await expect.poll(heard.beeps).toBe(4);
});

test('when the browser refuses to play, the clock runs on and says that sound is off', async ({
  page,
}) => {
  await page.addInitScript(() => {
    HTMLMediaElement.prototype.play = () =>
      Promise.reject(
        new DOMException("play() failed because the user didn't interact", 'NotAllowedError'),
      );
  });
  await openToday(page);
  await tap(page, 'Start');
  await expect(page.getByText(/Sound is off/)).toBeVisible();
  await expect(page.getByText('Interval 1 of 5')).toBeVisible();
});

test('the sound test on You plays a countdown', async ({ page }) => {
  const heard = await openToday(page);
  await openTab(page, 'You');
  await tap(page, /Test sound/);
  await expect.poll(heard.beeps).toBe(4);
});
