import { movementById } from '@workout-timer/catalog';
import { button, onboard, openTab, tap } from './support/steps';
import { expect, test } from './support/test';

const searchField = (page) => page.getByLabel('Search movements');
const clip = (page) => page.getByRole('img', { name: /demo$/ }).locator('video');

async function openLibrary(page) {
  await onboard(page);
  await openTab(page, 'Movements');
}

async function openMovement(page, name) {
  await openLibrary(page);
  await searchField(page).fill(name);
  await tap(page, name);
}

test('search finds a movement however it is typed, and says what to do when it cannot', async ({
  page,
}) => {
  await openLibrary(page);
  for (const typed of ['pullup', 'pull  up ', 'Pull-ups']) {
    await searchField(page).fill(typed);
    await expect(button(page, 'Pull-up')).toBeVisible();
    await expect(button(page, 'Air squat')).toBeHidden();

    await searchField(page).fill('zumba');
    await expect(page.getByText('No movement found')).toBeVisible();
    await tap(page, 'Clear search');
    await expect(button(page, 'Air squat')).toBeVisible();
  }
});

test('a movement shows its cues, fault and unit, and Back keeps the search', async ({ page }) => {
  await openMovement(page, 'Plank');
  const { cues, fault } = movementById('plank');
  await expect(page.getByRole('listitem')).toContainText([...cues]);
  await expect(page.getByText(fault)).toBeVisible();
  await expect(page.getByText('Seconds', { exact: true })).toBeVisible();

  await tap(page, 'Back');
  await expect(searchField(page)).toHaveValue('Plank');
});

test('the clip plays muted, loops and can be paused', async ({ page }) => {
  await openMovement(page, 'Thruster');
  await expect(clip(page)).toHaveAttribute('src', /\/thruster\..*mp4/);
  await expect(clip(page)).toHaveJSProperty('muted', true);
  await expect
    .poll(() =>
      clip(page).evaluate((video: HTMLVideoElement) => {
        const { totalVideoFrames } = video.getVideoPlaybackQuality();
        return totalVideoFrames / (video.duration * 30);
      }),
    )
    .toBeGreaterThan(1.5);

  await tap(page, 'Pause demo');
  await expect(clip(page)).toHaveJSProperty('paused', true);
});

test('with reduced motion the clip is a still until it is played', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openMovement(page, 'Burpee');
  await expect(clip(page)).toHaveJSProperty('readyState', 4);
  await expect(clip(page)).toHaveJSProperty('paused', true);

  await tap(page, 'Play demo');
  await expect(button(page, 'Pause demo')).toBeVisible();
  await expect(clip(page)).toHaveJSProperty('paused', false);
});

test('a clip that fails to load leaves the cues', async ({ page }) => {
  await page.route('**/*.mp4*', (route) => route.abort());
  await openMovement(page, 'Burpee');
  await expect(page.getByText('The demo could not be played')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(3);
});
