import { movements } from '@workout-timer/catalog';
import { member } from '../test/results';
import { sampleProfile } from '../test/sample-log';
import { seed } from './support/seed';
import { button, onboard, openTab, planCard, rebuild, spin, spinUntil, tap } from './support/steps';
import { expect, test } from './support/test';

const linesOf = (page) => planCard(page).getByRole('button', { name: /^Swap/ }).allInnerTexts();

/** The longest name wins, so that "Dumbbell thruster" is not taken for "Thruster". */
const movementOf = (line) =>
  movements
    .filter(({ name }) => line.toLowerCase().includes(name.toLowerCase().replace(/y$/, '')))
    .sort((a, b) => b.name.length - a.name.length)[0];

async function pick(page, names) {
  await page.getByRole('radio', { name: 'Movement' }).click();
  await tap(page, 'Pick movements');
  for (const name of names) {
    await page.getByLabel('Search movements').last().fill(name);
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await tap(page, 'Done');
}

test('acceptance 2: twenty spins with bodyweight only use no equipment', async ({ page }) => {
  await onboard(page);
  await expect(page.getByText("Spin to build today's workout.")).toBeVisible();
  await spin(page);
  for (let spins = 0; spins < 20; spins++) {
    const lines = await linesOf(page);
    expect(lines.length).toBeGreaterThan(1);
    for (const line of lines) expect(movementOf(line)?.equipment, line).toEqual([]);
    await rebuild(page, 'Spin');
  }
});

test('acceptance 3: a 20-minute budget gives an estimate of 18 to 22 minutes', async ({ page }) => {
  await onboard(page, { tick: ['Barbell', 'Pull-up bar', 'Rower'], choose: ['Intermediate'] });
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '20');
  await spin(page);
  for (let spins = 0; spins < 10; spins++) {
    await expect(planCard(page).getByText(/^(About )?(18|19|20|21|22) min$/)).toBeVisible();
    await rebuild(page, 'Regenerate');
  }
});

test('acceptance 4: Without the rower gives a plan with no rowing', async ({ page }) => {
  await onboard(page, { tick: ['Rower'] });
  await spinUntil(page, button(page, 'Without Rower'));
  await expect(planCard(page)).toContainText(/m Row/);

  await rebuild(page, 'Without Rower');
  for (let spins = 0; spins < 10; spins++) {
    await expect(planCard(page)).not.toContainText(/m Row/);
    await rebuild(page, 'Regenerate');
  }

  await tap(page, 'Use again Rower');
  await expect(button(page, 'Use again Rower')).toBeHidden();
  await openTab(page, 'You');
  await expect(button(page, 'Equipment and skills')).toContainText('1 item');
});

test('acceptance 7: a plank is prescribed in seconds', async ({ page }) => {
  await seed(page, { documents: member });
  await page.goto('/');
  await pick(page, ['Plank']);
  await tap(page, 'Generate');
  await expect(planCard(page)).toContainText(/\d:\d\d Plank/);
  expect((await linesOf(page)).filter((line) => /(^|\s)\d+ Plank/.test(line))).toEqual([]);
});

test('every pick appears, and a pick cannot lose its equipment', async ({ page }) => {
  await seed(page, { documents: member });
  await page.goto('/');
  await pick(page, ['Thruster', 'Pull-up']);
  await tap(page, 'Generate');
  await expect(planCard(page)).toContainText('Thruster');
  await expect(planCard(page)).toContainText('Pull-up');

  await tap(page, 'Without Barbell');
  await expect(page.getByRole('alert')).toContainText('Thruster');
  await expect(planCard(page)).toContainText('Thruster');
});

test('Body Part asks for a part, then builds to the chosen budget', async ({ page }) => {
  await onboard(page);
  await page.getByRole('radio', { name: 'Body Part' }).click();
  await tap(page, 'Generate');
  await expect(page.getByRole('alert')).toHaveText('Choose at least one body part.');
  await expect(planCard(page)).toBeHidden();

  await page.getByRole('checkbox', { name: 'Legs' }).click();
  await page.getByRole('slider').click({ position: { x: 1, y: 22 } });
  await expect(button(page, 'One minute less')).toBeDisabled();
  await tap(page, 'One minute more');
  await tap(page, 'Generate');
  await expect(planCard(page).getByText(/^(About )?[567] min$/)).toBeVisible();

  await page.reload();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '6');
  await expect(page.getByRole('checkbox', { name: 'Legs' })).toBeChecked();
});

test('tapping a movement swaps it and keeps the others', async ({ page }) => {
  await seed(page);
  await page.goto('/');
  await spin(page);
  const idsOf = async () => new Set((await linesOf(page)).map((line) => movementOf(line).id));
  const [swapped, ...others] = await idsOf();

  await planCard(page).getByRole('button', { name: /^Swap/ }).first().click();
  await expect.poll(async () => (await idsOf()).has(swapped)).toBe(false);
  expect([...(await idsOf())]).toEqual(expect.arrayContaining(others));
});

test('a saved plan comes back to Today, and can be deleted', async ({ page }) => {
  await onboard(page);
  await spin(page);
  const saved = await linesOf(page);
  await tap(page, 'Save plan');
  await expect(button(page, 'Saved')).toBeDisabled();
  await rebuild(page, 'Spin');

  await page.reload();
  await tap(page, 'Saved plans');
  await page.getByRole('button', { name: /\d+ min$/ }).click();
  await expect.poll(() => linesOf(page)).toEqual(saved);

  await tap(page, 'Saved plans');
  await tap(page, /^Delete ./);
  await tap(page, 'Delete');
  await expect(page.getByText('No saved plans yet.')).toBeVisible();
});

test('settings are kept, and a plan built for the old ones says so', async ({ page }) => {
  await seed(page, { profile: sampleProfile({ equipment: [] }) });
  await page.goto('/');
  await spin(page);
  await openTab(page, 'You');
  await page.getByRole('radio', { name: 'Novice' }).click();
  await page.getByRole('switch', { name: 'Haptics' }).click();
  await page.getByRole('radio', { name: '5 s', exact: true }).click();
  await tap(page, 'Equipment and skills');
  await page.getByRole('checkbox', { name: 'Rings' }).click();
  await page.getByRole('checkbox', { name: 'Muscle-ups' }).click();
  await tap(page, 'Back');
  await expect(button(page, 'Equipment and skills')).toContainText('1 item, 1 skill');
  await openTab(page, 'Today');
  await expect(page.getByText(/no longer matches/)).toBeVisible();
  await rebuild(page, 'Spin');
  await expect(page.getByText(/no longer matches/)).toBeHidden();

  await page.reload();
  await openTab(page, 'You');
  await expect(page.getByRole('radio', { name: 'Novice' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Haptics' })).not.toBeChecked();
  await expect(page.getByRole('radio', { name: '5 s', exact: true })).toBeChecked();
  await expect(button(page, 'Equipment and skills')).toContainText('1 item, 1 skill');
});

test('a change of unit gives today and saved plans weights that exist', async ({ page }) => {
  const profile = sampleProfile({ level: 'novice', loadStandard: 'women', weightUnit: 'lb' });
  await seed(page, { profile: { ...profile, equipment: ['dumbbells'] }, documents: member });
  await page.goto('/');
  await pick(page, ['Dumbbell thruster']);
  await tap(page, 'Generate');
  await expect(planCard(page)).toContainText(/2\s×\s15\slb/);
  await tap(page, 'Save plan');

  await openTab(page, 'You');
  await page.getByRole('radio', { name: 'Kilograms' }).click();
  await openTab(page, 'Today');
  await expect(planCard(page)).toContainText(/2\s×\s7\.5\skg/);
  await tap(page, 'Saved plans');
  await expect(page.getByRole('button', { name: /\d+ min$/ })).toContainText(/7\.5\skg/);
});

test.describe('@fold Today', () => {
  async function boxesAt(page, viewport) {
    await page.setViewportSize(viewport);
    await seed(page);
    await page.goto('/');
    await spin(page);
    return {
      plan: await planCard(page).boundingBox(),
      start: await button(page, 'Start').boundingBox(),
      tabs: await page.getByRole('tablist').boundingBox(),
    };
  }

  const expectSideBar = ({ plan, start, tabs }) => {
    expect(start.x).toBeGreaterThanOrEqual(plan.x + plan.width);
    expect(start.y + start.height).toBeLessThanOrEqual(tabs.y);
  };

  test('the cover shows the workout, with Start in a side bar', async ({ page }) => {
    const boxes = await boxesAt(page, { width: 360, height: 374 });
    expect(boxes.plan.y).toBeLessThan(100);
    expectSideBar(boxes);
  });

  test('unfolded, the equipment and clock are right of the plan', async ({ page }) => {
    const { plan, start } = await boxesAt(page, { width: 690, height: 829 });
    for (const part of [
      page.getByRole('heading', { name: 'Equipment' }),
      page.getByRole('timer'),
    ]) {
      expect((await part.boundingBox()).x).toBeGreaterThan(plan.x + plan.width);
    }
    expect(start.width).toBeGreaterThan(200);
  });

  test('open in landscape, the main actions are in a side bar', async ({ page }) => {
    expectSideBar(await boxesAt(page, { width: 829, height: 690 }));
  });
});
