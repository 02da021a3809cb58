import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** A busy page can hold a sliding sheet still for two frames, which Playwright takes for rest. */
const SLIDING = '[role="dialog"] [style*="translateY"]:not([style*="translateY(0px)"])';

export const tap = (page: Page, name: string | RegExp) =>
  button(page, name)
    .and(page.locator(`button:not(${SLIDING} *)`))
    .click();

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** Wheels the list on show, which draws its rows as they come near, from its top to `row`. */
export async function scrollTo(page: Page, row: Locator) {
  if (await row.isVisible()) return;
  await page.mouse.move(200, 400);
  let distance = -100_000;
  await expect(async () => {
    await page.mouse.wheel(0, distance);
    distance = 500;
    await expect(row).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
}

export async function openBenchmark(page: Page, name: string) {
  await openTab(page, 'Benchmarks');
  const row = button(page, new RegExp(`^${name}`));
  await scrollTo(page, row);
  await row.click();
}

/** Opens the app for the first time and gets to Today. With nothing to tick, it taps Skip. */
export async function onboard(page: Page, { tick = [] as string[], choose = [] as string[] } = {}) {
  await page.goto('/');
  for (const name of tick) await page.getByRole('checkbox', { name, exact: true }).click();
  for (const name of choose) await page.getByRole('radio', { name, exact: true }).click();
  await tap(page, tick.length + choose.length > 0 ? 'Save' : 'Skip');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
}

export const planCard = (page: Page) => page.getByRole('region', { name: "Today's workout" });

export async function spin(page: Page) {
  await tap(page, 'Spin');
  await expect(planCard(page)).toBeVisible();
}

/** Taps, and waits for the plan to change. */
export async function rebuild(page: Page, name: string) {
  const before = await planCard(page).innerText();
  await tap(page, name);
  await expect(planCard(page)).not.toHaveText(before, { useInnerText: true });
}

export async function spinUntil(page: Page, locator: Locator) {
  await spin(page);
  for (let spins = 0; spins < 100 && !(await locator.isVisible()); spins++) {
    await rebuild(page, 'Spin');
  }
  await expect(locator).toBeVisible();
}

/** Taps a button that downloads a file, and reads the file. */
export async function download(page: Page, name: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, name)]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}
