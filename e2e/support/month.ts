import { expect, type Page } from '@playwright/test';
import { expectScoreScreen, shows, skip } from './clock';
import { download, openBenchmark, openTab, tap } from './steps';

export const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });

export const choose = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

/** Locks in a For Time benchmark, finishes it after `time` (m:ss), and ends on Score. */
export async function race(page: Page, name: string, time: string) {
  const secondsOf = (text) => text.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);
  await openBenchmark(page, name);
  await tap(page, 'Lock In');
  await shows(page, 'Get ready');
  await skip(page, 10 + secondsOf(time));
  await tap(page, 'Finish');
  await expectScoreScreen(page);
  // Real seconds pass too while the test taps, so the athlete corrects the prefilled time.
  const lateSec = secondsOf(await field(page, 'Time').inputValue()) - secondsOf(time);
  expect(lateSec).toBeGreaterThanOrEqual(0);
  expect(lateSec).toBeLessThan(30);
  await field(page, 'Time').fill(time);
}

/** Saves the score, and ends on Log. */
export async function saveScore(page: Page, headline = 'Added to your log') {
  await tap(page, 'Save');
  await shows(page, headline);
  await tap(page, 'Done');
}

export async function expectStats(page: Page, stats: Record<string, string | number>) {
  for (const [label, value] of Object.entries(stats)) {
    await expect(page.locator('body')).toContainText(new RegExp(`${label}\\s*${value}(?!\\d)`));
  }
}

/** The rows of the CSV under its header. */
export async function csvRows(page: Page) {
  await openTab(page, 'You');
  const { bytes } = await download(page, 'Export CSV');
  return bytes.toString().trim().split('\r\n').slice(1);
}
