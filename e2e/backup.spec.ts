import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import { sampleLog } from '../test/sample-log';
import { seed } from './support/seed';
import { button, download, onboard, openTab, tap } from './support/steps';
import { pickBackup } from './support/backup';
import { expect, test } from './support/test';

const log = sampleLog(3);
const exported = async (page) => JSON.parse((await download(page, 'Export JSON')).bytes.toString());

async function openYou(page) {
  await page.goto('/');
  await openTab(page, 'You');
}

test('acceptance 10: three entries export as a header and three rows', async ({ page }) => {
  await seed(page, { log });
  await openYou(page);
  const { name, bytes } = await download(page, 'Export CSV');

  expect(name).toMatch(/^workout-log-\d{4}-\d\d-\d\d\.csv$/);
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const [header, ...rows] = parse(bytes, { bom: true });
  expect(header).toEqual(['date', 'workout', 'score', 'rx', 'notes']);
  expect(rows.map(([date, , , , notes]) => [date, notes])).toEqual(
    log.map(({ localDate, notes }) => [localDate, notes]),
  );
});

test('a backup restores a new phone after its onboarding, and only once', async ({ page }) => {
  const original = JSON.parse(readFileSync('test/fixtures/format-1/export.json', 'utf8'));
  // Without its unfinished run, whose prompt would cover the screen.
  const bytes = Buffer.from(JSON.stringify({ ...original, unfinishedRun: null }));
  await onboard(page);
  await openTab(page, 'You');

  await pickBackup(page, bytes.subarray(0, 900));
  await expect(page.getByRole('alert')).toContainText('cut off');
  await pickBackup(page, bytes);
  await expect(page.getByText('Add 5 workouts')).toBeVisible();
  await tap(page, 'Import');
  await expect(page.getByText('Backup imported.')).toBeVisible();

  await openYou(page);
  const restored = await exported(page);
  expect(restored).toMatchObject({ profile: original.profile, log: original.log });
  expect(restored.entitlement?.active).not.toBe(true);
  await pickBackup(page, bytes);
  await expect(page.getByText('nothing new')).toBeVisible();
});

test('a long backup keeps the emoji that fall between its pieces', async ({ page }) => {
  await seed(page);
  await openYou(page);
  const notes = '🥵'.repeat(500);
  const long = sampleLog(1200).map((entry) => ({ ...entry, notes }));
  const text = JSON.stringify({ ...(await exported(page)), log: long });
  // The file is read a million bytes at a time. Spaces move that cut into an emoji.
  const bytes = Buffer.from(text);
  const padding = ' '.repeat(1_000_000 - 2 - bytes.lastIndexOf('🥵', 999_990));
  await pickBackup(page, Buffer.from(padding + text));
  await tap(page, 'Import');
  await expect(page.getByText('Backup imported.')).toBeVisible();
  expect((await exported(page)).log.map((entry) => entry.notes)).toEqual(long.map(() => notes));
});

test('two tabs that write at once lose nothing, and see each other', async ({ page, context }) => {
  await seed(page);
  const tabs = [page, await context.newPage()];
  for (const [index, tab] of tabs.entries()) {
    await openYou(tab);
    const backup = { ...(await exported(tab)), log: sampleLog(400, { seed: index + 1 }) };
    await pickBackup(tab, Buffer.from(JSON.stringify(backup)));
    await expect(button(tab, 'Import')).toBeVisible();
  }

  await Promise.all(tabs.map((tab) => button(tab, 'Import').dispatchEvent('click')));

  for (const tab of tabs) {
    await openTab(tab, 'Log');
    await expect(tab.getByRole('heading', { name: '800 workouts' })).toBeVisible();
  }
  await openYou(page);
  expect((await exported(page)).log).toHaveLength(800);
});

test('damaged data is reported and exported, and the rest stays readable', async ({ page }) => {
  await seed(page, { log, raw: { 'log/00': '{"version":1,"rec' } });
  await openYou(page);
  expect(await exported(page)).toMatchObject({
    log: { length: 3 },
    unreadable: [{ key: 'log/00', reason: 'damaged', text: '{"version":1,"rec' }],
  });
  await expect(page.getByRole('alert')).toContainText('set aside');
});
