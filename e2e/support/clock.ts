import { expect, type Page } from '@playwright/test';
import { member } from '../../test/results';
import { sampleProfile } from '../../test/sample-log';
import { seed } from './seed';
import { button, tap } from './steps';

export const digits = (page: Page) => page.getByRole('timer');

export const shows = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text, { exact: true }).filter({ visible: true }).first()).toBeVisible();

export const skip = (page: Page, sec: number) => page.clock.fastForward(sec * 1000);

/** Starts `plan` from Today on a clock that the test can wind forward. It ends in the count-in. */
export async function startPlan(page: Page, plan) {
  await seed(page, {
    profile: sampleProfile({ todayPlan: plan, countInSec: 15 }),
    // The Chief is a Hero workout, and so is paid.
    documents: member,
  });
  await page.clock.install();
  await page.goto('/');
  await tap(page, 'Start');
  await shows(page, 'Get ready');
}

/** Starts `plan` and winds past the count-in. */
export async function startWork(page: Page, plan) {
  await startPlan(page, plan);
  await skip(page, 15);
  await shows(page, 'Work');
}

/** A second apart, so that it is no double tap. */
export async function tapRound(page: Page) {
  await skip(page, 1);
  await button(page, '+1 Round').click();
}

export const expectScoreScreen = (page: Page) =>
  expect(page.getByRole('heading', { name: 'Score', exact: true, level: 1 })).toBeVisible();
