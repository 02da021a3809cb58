import { expect, test } from 'vitest';
import { prebuild } from './support/prebuild';

test('the TV app is a tvOS and Android TV project with the iCloud mailbox', async () => {
  const { ios, android } = await prebuild('tv');
  expect(ios.xcodeProject).toContain('appletvos');
  expect(ios.entitlements['com.apple.developer.ubiquity-kvstore-identifier']).toBeTruthy();
  expect(JSON.stringify(android.manifest)).toContain('android.intent.category.LEANBACK_LAUNCHER');
  expect(android.permissions).not.toContain('android.permission.RECORD_AUDIO');
});

test('the watch app is a Wear OS project', async () => {
  const { android } = await prebuild('watch');
  expect(JSON.stringify(android.manifest)).toContain('android.hardware.type.watch');
  expect(android.permissions).not.toContain('android.permission.RECORD_AUDIO');
});
