import { test as base, expect } from '@playwright/test';
import { serveBuilds } from '../../scripts/web/serve';

/**
 * Makes every run of a test spin the same plans. Each click starts a stream of its own, since
 * libraries draw more or fewer numbers between clicks as the timing varies.
 */
function loadTheDice() {
  let stream = 20270106;
  let state = stream;
  addEventListener('click', () => (state = stream = (stream * 16807) % 2147483647), true);
  Math.random = () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/** Every test fails on an uncaught error in the app, or on a request beyond the app's origin. */
export const test = base.extend<object, { origin: string }>({
  origin: [
    async ({ browserName: _ }, provide) => {
      const { origin, close } = await serveBuilds(0);
      await provide(origin);
      close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ origin }, provide) => provide(origin),
  context: async ({ context, origin }, provide) => {
    const faults = [];
    await context.addInitScript(loadTheDice);
    context.on('weberror', (fault) => faults.push(fault.error().stack));
    context.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== origin) faults.push(`Requested ${url}`);
    });
    await provide(context);
    expect(faults).toEqual([]);
  },
});

export { expect };
