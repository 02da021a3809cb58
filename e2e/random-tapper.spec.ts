import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { sampleLog } from '../test/sample-log';
import { pickSharedFolder } from './support/devices';
import { seed } from './support/seed';
import { storedRecords } from './support/stored';
import { openTab } from './support/steps';
import { expect, test } from './support/test';

const ACTIONS = 2000;
const TYPED = ['', '4:30', '12', '65,5', '-1', '99999', 'pull', '=1+1', '🥵 "ok"', '2027-01-02'];
/** Left to chance, a tapper would seldom get through a workout. */
const FORWARD = /^(Spin|Start|Lock In|Score|Score it|Score what I did|Resume workout|Save|Done)$/;

/** Runs in the page: the enabled controls that a finger could reach, after scrolling if need be. */
function reachableControls() {
  const scope = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
  const roles = ['button', 'tab', 'radio', 'checkbox', 'switch'].map((role) => `[role=${role}]`);
  window.controls = [...scope.querySelectorAll([...roles, 'input', 'textarea'].join())].filter(
    (control) =>
      control.checkVisibility({ visibilityProperty: true }) &&
      !control.closest('[aria-disabled=true], [aria-hidden=true]'),
  );
  return window.controls.map((control) => ({
    name: control.ariaLabel ?? control.textContent,
    kind: control.role ?? 'field',
  }));
}

function centreOf(index) {
  const control = window.controls[index];
  control.scrollIntoView({ block: 'nearest' });
  const { x, y, width, height } = control.getBoundingClientRect();
  return [x + width / 2, y + height / 2];
}

test('a random tapper meets no crash, no dead end and no lost entry', async ({ page }) => {
  test.setTimeout(20 * 60_000);
  const random = xoroshiro128plus(Number(process.env.TAPPER_SEED ?? 1));
  const below = (count) => uniformInt(random, 0, count - 1);
  const oneOf = (list) => list[below(list.length)];

  // A reload may take the picker away before it is cancelled.
  page.on('filechooser', (chooser) => chooser.setFiles([]).catch(() => {}));
  await pickSharedFolder(page);
  await page.clock.install({ time: '2027-01-06T10:00:00Z' });
  await seed(page, { log: sampleLog(5) });
  await page.goto('/');

  async function controls() {
    let found;
    await expect
      .poll(async () => (found = await page.evaluate(reachableControls)).length, 'a dead end')
      .toBeGreaterThan(0);
    expect(await page.getByText('Something went wrong').count(), 'a crash').toBe(0);
    return found.map((control, index) => ({ ...control, index }));
  }

  async function tapSomething() {
    const all = await controls();
    const forward = all.filter(({ name, kind }) => kind === 'button' && FORWARD.test(name));
    // By kind first, so that a list of 82 rows does not crowd out the tabs.
    const kind = oneOf([...new Set(all.map((control) => control.kind)), 'button', 'button']);
    const alike = all.filter((control) => control.kind === kind);
    const control = oneOf([below(4) === 0 ? forward : [], alike, all].find((list) => list.length));
    await page.mouse.click(...(await page.evaluate(centreOf, control.index)));
    if (control.kind === 'field') {
      await page.keyboard.press('ControlOrMeta+A');
      await page.keyboard.insertText(oneOf(TYPED));
    }
    return control.name;
  }

  const known = new Set();
  let deleteTaps = 0;
  async function liveEntries() {
    const stored = await storedRecords(page, 'log/');
    for (const { id } of stored) known.add(id);
    expect(stored.length, 'a lost or doubled entry').toBe(known.size);
    const live = stored.filter(({ deleted }) => !deleted);
    expect(stored.length - live.length, 'a deletion nobody asked for').toBeLessThanOrEqual(
      deleteTaps / 2,
    );
    return live;
  }

  for (let action = 0; action < ACTIONS; action++) {
    const roll = below(100);
    if (roll < 2) await page.reload();
    else if (roll < 8) await page.clock.fastForward(oneOf([15_000, 200_000, 1_500_000]));
    else if (/^Delete/.test(await tapSomething())) deleteTaps++;
    if (action % 20 === 0) await liveEntries();
  }

  // Wherever the tapper stopped, there is a way back to the log, and it shows what is stored.
  while (!(await controls()).some(({ kind }) => kind === 'tab')) await tapSomething();
  await page.reload();
  await openTab(page, 'Log');
  const live = await liveEntries();
  await expect(page.getByRole('heading', { name: `${live.length} workout` })).toBeVisible();
  expect(known.size).toBeGreaterThan(10);
});
