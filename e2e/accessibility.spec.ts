import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/test';
import { tour } from './support/tour';

test.describe.configure({ timeout: 6 * 60_000 });

for (const colorScheme of ['light', 'dark'] as const) {
  test(`@a11y axe finds nothing serious on any screen, ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await tour(page, async (screen) => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const problems = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
      expect.soft(problems, screen).toEqual([]);
    });
  });
}

/** Runs in the page: text that is cut off, and controls too small for a thumb. */
function layoutFaults() {
  const scope = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const isShown = (element) => element.checkVisibility({ visibilityProperty: true });
  const faults = [];

  const texts = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
  for (let text; (text = texts.nextNode());) {
    if (!text.data.trim() || !isShown(text.parentElement)) continue;
    const range = document.createRange();
    range.selectNode(text);
    const ink = range.getBoundingClientRect();
    const middle = ink.top + ink.height / 2;
    let scrolls = false;
    for (let box = text.parentElement; box !== document.body; box = box.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(box);
      if (display === 'contents') continue;
      const edge = box.getBoundingClientRect();
      scrolls ||= overflowY === 'auto' || overflowY === 'scroll';
      const holds = overflowX !== 'visible' || box.matches('[role=button], [role=tab]');
      const isTooWide = ink.left < edge.left - 1 || ink.right > edge.right + 1;
      const isOutOfReach = !scrolls && (middle < edge.top || middle > edge.bottom);
      if (holds && (isTooWide || isOutOfReach)) faults.push(`clipped: ${text.data}`);
    }
    if (ink.left < 0 || ink.right > innerWidth) faults.push(`off screen: ${text.data}`);
  }

  for (const field of scope.querySelectorAll('input')) {
    if (isShown(field) && field.scrollWidth > field.clientWidth)
      faults.push(`clipped: ${field.value}`);
  }

  const roles = ['button', 'tab', 'radio', 'checkbox', 'switch', 'slider'];
  for (const control of scope.querySelectorAll(roles.map((role) => `[role=${role}]`).join())) {
    const { width, height } = control.getBoundingClientRect();
    if (isShown(control) && Math.min(width, height) < 43.5) {
      faults.push(`small: ${control.ariaLabel ?? control.textContent}`);
    }
  }
  return [...new Set(faults)];
}

for (const textSize of ['100%', '150%']) {
  test(`@a11y nothing clips at 320 pt wide with ${textSize} text`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await page.addInitScript((size) => {
      addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = size));
    }, textSize);
    await tour(page, async (screen) => {
      expect.soft(await page.evaluate(layoutFaults), screen).toEqual([]);
    });
  });
}
