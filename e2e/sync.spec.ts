import { phone } from '../scripts/web/chromium';
import { member, resultOf } from '../test/results';
import { shows, skip } from './support/clock';
import { pickSharedFolder } from './support/devices';
import { seed } from './support/seed';
import { button, onboard, openTab, tap } from './support/steps';
import { expect, test } from './support/test';

const filesOf = (page) =>
  page.evaluate(async () => {
    const files = [];
    for await (const [name, handle] of await navigator.storage.getDirectory()) {
      if (name.endsWith('.json')) files.push([name, await (await handle.getFile()).text()]);
    }
    return files;
  });

/** Does what a cloud drive does: copies the files that one phone's folder lacks from the other's. */
async function carryFiles(from, to) {
  const held = new Map(await filesOf(to));
  const fresh = (await filesOf(from)).filter(([name, text]) => text && !held.has(name));
  await to.evaluate(async (files) => {
    const folder = await navigator.storage.getDirectory();
    for (const [name, text] of files) {
      const file = await (await folder.getFileHandle(name, { create: true })).createWritable();
      await file.write(text);
      await file.close();
    }
  }, fresh);
}

const arrives = (from, to, check) =>
  expect(async () => {
    await carryFiles(from, to);
    await skip(to, 31);
    await check({ timeout: 1500 });
  }).toPass({ timeout: 40_000 });

async function startSyncing(page, log) {
  await page.clock.install();
  await pickSharedFolder(page);
  await seed(page, { log, documents: member });
  await page.goto('/');
  await openTab(page, 'You');
  await page.getByRole('switch', { name: 'Sync' }).click();
  await shows(page, 'On. Your changes are sent.');
  await openTab(page, 'Log');
}

test('@sync two phones exchange an entry, an edit and a delete', async ({
  page,
  browser,
  origin,
}) => {
  const other = await browser.newPage({ ...phone, baseURL: origin });
  await startSyncing(page, [resultOf('fran', '2026-03-05', { scoreTimeSec: 300 })]);
  await startSyncing(other, []);
  await arrives(page, other, (wait) => expect(button(other, /^Fran.*5:00/)).toBeVisible(wait));

  await tap(other, /^Fran/);
  await tap(other, 'Edit');
  await other.getByLabel('Time', { exact: true }).fill('4:45');
  await tap(other, 'Save');
  await tap(other, 'Back');
  await arrives(other, page, (wait) => expect(button(page, /^Fran.*4:45/)).toBeVisible(wait));

  await tap(page, /^Fran/);
  await tap(page, 'Delete');
  await tap(page, 'Delete workout');
  await arrives(page, other, (wait) =>
    expect(other.getByText('No workouts yet.')).toBeVisible(wait),
  );
  await other.close();
});

test('@sync is locked without a membership', async ({ page }) => {
  await onboard(page);
  await openTab(page, 'You');
  await page.getByRole('switch', { name: 'Sync, locked' }).click();
  await expect(button(page, 'Purchase')).toBeVisible();
});

test('@sync says when a file stays unreadable, until it has arrived', async ({ page }) => {
  const writeFile = (text) =>
    page.evaluate(async (text) => {
      const folder = await navigator.storage.getDirectory();
      const file = await (await folder.getFileHandle('a.json', { create: true })).createWritable();
      await file.write(text);
      await file.close();
    }, text);
  const notice = page.getByText('1 file in the sync folder cannot be read');
  const pollsUntil = (visible) =>
    expect(async () => {
      await skip(page, 31);
      await expect(notice).toBeVisible({ visible, timeout: 1500 });
    }).toPass({ timeout: 40_000 });

  await startSyncing(page, []);
  await openTab(page, 'You');
  await writeFile('{"format":"workout-timer-sync","version":1,"records":[');
  await pollsUntil(true);
  await writeFile('{"format":"workout-timer-sync","version":1,"records":[]}');
  await pollsUntil(false);
});
