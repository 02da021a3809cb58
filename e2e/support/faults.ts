import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export async function axeFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
}

export const layoutFaults = (page: Page, leastTarget = 44) =>
  page.evaluate(findLayoutFaults, leastTarget);

/** Runs in the page: text that is cut off, and controls too small for a thumb. */
function findLayoutFaults(leastTarget: number) {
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
    const isAboveOrBelow = !scrolls && (middle < 0 || middle > innerHeight);
    if (ink.left < 0 || ink.right > innerWidth || isAboveOrBelow)
      faults.push(`off screen: ${text.data}`);
  }

  for (const field of scope.querySelectorAll('input')) {
    if (isShown(field) && field.scrollWidth > field.clientWidth)
      faults.push(`clipped: ${field.value}`);
  }

  const roles = ['button', 'tab', 'radio', 'checkbox', 'switch', 'slider'];
  for (const control of scope.querySelectorAll(roles.map((role) => `[role=${role}]`).join())) {
    const { width, height } = control.getBoundingClientRect();
    if (isShown(control) && Math.min(width, height) < leastTarget - 0.5) {
      faults.push(`small: ${control.ariaLabel ?? control.textContent}`);
    }
  }
  return [...new Set(faults)];
}
