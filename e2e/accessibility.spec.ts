import { axeFaults, layoutFaults } from './support/faults';
import { expect, test } from './support/test';
import { tourCompanion } from './support/tour-companion';
import { tour } from './support/tour';

test.describe.configure({ timeout: 6 * 60_000 });

for (const colorScheme of ['light', 'dark'] as const) {
  test(`@a11y axe finds nothing serious on any screen, ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await tour(page, async (screen) => {
      expect.soft(await axeFaults(page), screen).toEqual([]);
    });
  });
}

for (const textSize of ['100%', '150%']) {
  test(`@a11y nothing clips at 320 pt wide with ${textSize} text`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await page.addInitScript((size) => {
      addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = size));
    }, textSize);
    await tour(page, async (screen) => {
      expect.soft(await layoutFaults(page), screen).toEqual([]);
    });
  });
}

const companions = [
  { name: 'Apple TV', app: 'tv', width: 1920, height: 1080, leastTarget: 44 },
  // The same picture in half as many points, and no thumb has to hit it.
  { name: 'Android TV', app: 'tv', width: 960, height: 540, leastTarget: 22 },
  { name: 'large watch', app: 'watch', width: 227, height: 227, leastTarget: 44 },
  { name: 'small watch', app: 'watch', width: 192, height: 192, leastTarget: 44 },
] as const;

for (const { name, app, leastTarget, ...size } of companions) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test(`@a11y @${app} nothing serious and nothing clipped: ${name}, ${colorScheme}`, async ({
      page,
    }) => {
      await page.setViewportSize(size);
      await page.emulateMedia({ colorScheme });
      await tourCompanion(page, app, async (screen) => {
        expect.soft(await axeFaults(page), screen).toEqual([]);
        expect.soft(await layoutFaults(page, leastTarget), screen).toEqual([]);
      });
    });
  }
}
