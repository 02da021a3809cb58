import { resultOf } from '../test/results';
import { seed } from './support/seed';
import { download, openTab, tap } from './support/steps';
import { expect, test } from './support/test';

for (const [benchmarkId, title] of [
  ['fran', /^Fran/],
  ['hyrox-pro', /^Hyrox/],
]) {
  test(`the share card of ${benchmarkId} has text, and none in its margins`, async ({ page }) => {
    await seed(page, { log: [resultOf(benchmarkId, '2026-03-05', { scoreTimeSec: 86_399 })] });
    await page.goto('/');
    await openTab(page, 'Log');
    await tap(page, title);
    await tap(page, 'Share Card');
    const { name, bytes } = await download(page, 'Share');
    expect(name).toBe('workout-2026-03-05.png');

    const { width, height, text } = await page.evaluate(measureText, bytes.toString('base64'));
    expect(width).toBe(1080);
    expect(text.bottom - text.top).toBeGreaterThan(0.8 * height);
    const margins = [text.left, text.top, width - text.right, height - text.bottom];
    expect(Math.min(...margins)).toBeGreaterThan(48);
  });
}

/** The box round a picture's bright pixels, which on the dark card are its text. */
async function measureText(base64) {
  const image = await createImageBitmap(
    await (await fetch(`data:image/png;base64,${base64}`)).blob(),
  );
  const { width, height } = image;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0);
  const { data } = context.getImageData(0, 0, width, height);
  const text = { left: width, top: height, right: 0, bottom: 0 };
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      if (data[4 * (y * width + x)] < 150) continue;
      text.left = Math.min(text.left, x);
      text.right = Math.max(text.right, x);
      text.top = Math.min(text.top, y);
      text.bottom = y;
    }
  }
  return { width, height, text };
}
