// Takes the README's pictures from the web build.
import { inBrowser } from '../bench/support/browser';
import { tour } from '../e2e/support/tour';
import { buildForWeb } from './web/build';

const shown = {
  dark: ['today', 'clock', 'log', 'movement'],
  light: ['today-hyrox', 'benchmarks', 'score', 'you'],
};

buildForWeb('mobile');
void inBrowser(async (newPhone) => {
  for (const colorScheme of ['dark', 'light'] as const) {
    const page = await newPhone();
    await page.emulateMedia({ colorScheme });
    await tour(page, async (screen) => {
      if (!shown[colorScheme].includes(screen)) return;
      await page.screenshot({ path: `docs/images/${screen}.png` });
    });
  }
});
