// Native code cannot be run here, so these check that a build would compile the patched source.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { appFolder, apps, linkedLibraries, nativePlatformsOf, runExpo } from './support/expo';

const STORAGE = '@react-native-async-storage/async-storage';

async function linkedSource(app, platform, library, file) {
  const folder = (await linkedLibraries(app, platform))[library];
  return readFileSync(path.join(folder, platform, file), 'utf8').replace(/\s+/g, ' ');
}

test.each(apps)('%s keeps its database on Android when it fails to open', async (app) => {
  const file = 'src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java';
  const source = await linkedSource(app, 'android', STORAGE, file);
  const [opening] = source.match(/boolean ensureDatabase.*?setMaximumSize/);
  expect(opening).not.toMatch(/deleteDatabase|throw last/);
});

test.each(apps.filter((app) => nativePlatformsOf(app).includes('ios')))(
  '%s on iOS neither forgets a value that it failed to read nor caches a failed write',
  async (app) => {
    const source = await linkedSource(app, 'ios', STORAGE, 'RNCAsyncStorage.mm');
    expect(source).toMatch(/else if \(!errorOut \|\| !\*errorOut\) {[^}]*removeObjectForKey/);
    expect(source).toContain('if (!error) { [RCTGetCache() setObject');

    const args = ['resolve', '--platform', 'apple', '--json'];
    const { configuration } = JSON.parse(await runExpo('autolinking', args, appFolder(app)));
    expect(configuration.buildFromSource, 'a precompiled copy lacks the patch').toContain(STORAGE);
  },
);

test("Android's notification comes back from a swipe as it last stood", async () => {
  const file = 'src/main/java/app/notifee/core/ForegroundService.java';
  expect(await linkedSource('mobile', 'android', 'react-native-notify-kit', file)).toContain(
    'equals(notificationModel.getId())) { mCurrentNotification = notification;',
  );
});
