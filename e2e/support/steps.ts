import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const tap = (page: Page, name: string | RegExp) => button(page, name).click();

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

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
