import { DOUBLE_TAP_MS } from '@workout-timer/clock';
import { seed } from './support/seed';
import { shows, skip } from './support/clock';
import { openMembersPhone } from './support/devices';
import { button, openTab, tap } from './support/steps';
import { storedRecords } from './support/stored';
import { expect, test } from './support/test';
import { openCompanion } from './support/tour-companion';

/** Runs in the page: a Bluetooth strap that reports `bpm`, or a refusal when there is none. */
function scriptStrap(bpm) {
  const measurement = Object.assign(new EventTarget(), {
    value: new DataView(Uint8Array.of(0, bpm).buffer),
    startNotifications: async () =>
      setInterval(() => measurement.dispatchEvent(new Event('characteristicvaluechanged')), 500),
  });
  const service = { getCharacteristic: async () => measurement };
  const gatt = { connect: async () => ({ getPrimaryService: async () => service }) };
  async function requestDevice() {
    if (!bpm) throw new DOMException('Denied', 'NotAllowedError');
    return Object.assign(new EventTarget(), { gatt });
  }
  Object.defineProperty(navigator, 'bluetooth', { value: { requestDevice } });
}

async function openWatch(context, bpm = undefined) {
  const watch = await context.newPage();
  await watch.addInitScript(scriptStrap, bpm);
  await watch.setViewportSize({ width: 227, height: 227 });
  await watch.goto('/watch/');
  return watch;
}

async function expectOnRoundScreen(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  const reach = (from, size) => Math.max(Math.abs(from - 113.5), Math.abs(from + size - 113.5));
  expect(Math.hypot(reach(x, width), reach(y, height))).toBeLessThan(113.5);
}

for (const bpm of [150, undefined]) {
  const title = bpm ? 'with heart rate' : 'with access denied';
  test(`@watch runs a workout ${title}, and it reaches the log`, async ({ page, context }) => {
    await context.clock.install();
    await openMembersPhone(page);
    const watch = await openWatch(context, bpm);
    await shows(watch, '5 Pull-ups');
    await tap(watch, 'Start');
    await shows(watch, 'Get ready');
    await skip(watch, 60);
    await tap(watch, '+1 Round');
    await expect(watch.getByLabel('Heart rate 150')).toHaveCount(bpm ? 1 : 0);
    await expectOnRoundScreen(watch.getByRole('timer'));
    await expectOnRoundScreen(button(watch, '+1 Round'));
    await skip(watch, 60);

    // With the phone's app shut, the result waits.
    await page.goto('about:blank');
    await skip(watch, 1200);
    await tap(watch, 'Save');
    await shows(watch, '1 result waiting to reach your phone');

    await page.goto('/');
    await openTab(page, 'Log');
    await watch.reload();
    await expect(button(page, /^Cindy/)).toContainText('1 round');
    await expect(watch.getByText(/waiting/)).toBeHidden();
    const [{ device, avgHR }] = await storedRecords(page, 'log/');
    expect({ device, avgHR }).toEqual({ device: 'watch', avgHR: bpm });
  });
}

test('@watch is locked without a membership', async ({ page, context }) => {
  await seed(page);
  await page.goto('/');
  await tap(page, 'Spin');
  const watch = await openWatch(context);
  await shows(watch, /needs a membership/);
  await expect(button(watch, 'Start')).toBeHidden();
});

test('@watch asks again before it discards a workout, even at a double tap', async ({ page }) => {
  await openCompanion(page, 'watch', 'cindy');
  await tap(page, 'Start');
  await tap(page, 'End');
  await button(page, 'Discard').dblclick();
  await page.waitForTimeout(DOUBLE_TAP_MS);
  await expect(button(page, 'Keep going')).toBeVisible();
  await tap(page, 'Yes, discard it');
  await expect(button(page, 'Start')).toBeVisible();
});

test('@watch shows the station and Next without a scroll', async ({ page }) => {
  await page.setViewportSize({ width: 227, height: 227 });
  await page.clock.install();
  await openCompanion(page, 'watch', 'hyrox-open');
  await tap(page, 'Start');
  await shows(page, 'Get ready');
  await skip(page, 300);
  await tap(page, 'Next');

  await shows(page, 'Station 2 of 16');
  await expectOnRoundScreen(page.getByText('1000 m Ski erg').first());
  await expect(button(page, 'Next')).toBeInViewport({ ratio: 1 });
});
