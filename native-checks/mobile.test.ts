import { beforeAll, describe, expect, test } from 'vitest';
import { linkedLibraries } from './support/expo';
import { prebuild } from './support/prebuild';

let ios, android;
beforeAll(async () => {
  ({ ios, android } = await prebuild('mobile'));
});

describe('iOS', () => {
  test('plays cues behind the lock screen, and does nothing else there', () => {
    expect(ios.info.UIBackgroundModes).toEqual(['audio']);
  });

  test('asks for no microphone, nor for anything else that needs a usage description', () => {
    expect(Object.keys(ios.info).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  test('has the Live Activity, its extension and the group that they share', () => {
    expect(ios.info.NSSupportsLiveActivities).toBe(true);
    expect(ios.xcodeProject).toContain('ExpoWidgetsTarget.appex');
    expect(ios.entitlements['com.apple.security.application-groups']).toEqual([
      'group.app.workouttimer.mobile',
    ]);
  });

  test('has iCloud for sync, and no push entitlement', () => {
    expect(ios.entitlements['com.apple.developer.icloud-services']).toContain('CloudDocuments');
    expect(ios.entitlements).not.toHaveProperty('aps-environment');
  });

  test('keeps the log in backups', () => {
    expect(ios.info.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('turns to landscape', () => {
    expect(ios.info.UISupportedInterfaceOrientations).toEqual(
      expect.arrayContaining([
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ]),
    );
  });

  test("links the cue libraries, but not Android's notification library", async () => {
    const names = Object.keys(await linkedLibraries('mobile', 'ios'));
    expect(names).toEqual(
      expect.arrayContaining(['expo-audio', 'expo-haptics', 'expo-keep-awake', 'expo-widgets']),
    );
    expect(names).not.toContain('react-native-notify-kit');
  });
});

describe('Android', () => {
  test('declares the foreground service that keeps cues playing behind the lock screen', () => {
    expect(android.services).toContainEqual(
      expect.objectContaining({
        'android:name': 'app.notifee.core.ForegroundService',
        'android:foregroundServiceType': 'mediaPlayback',
      }),
    );
  });

  test('holds only these permissions: no microphone, no exact alarm, no shared storage', () => {
    expect(android.permissions).toEqual([
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WAKE_LOCK',
      'com.android.vending.BILLING',
      'health.WRITE_EXERCISE',
    ]);
  });

  test("has the icon that the clock's notification names", () => {
    expect(android.resources).toContain('drawable-xxhdpi/notification_icon.png');
  });

  test('gives the log 64 MB', () => {
    expect(android.gradleProperties).toContain('AsyncStorage_db_size_in_MB=64');
  });

  test('turns and folds without restarting the app', () => {
    expect(android.mainActivity['android:screenOrientation']).toBe('unspecified');
    expect(android.mainActivity['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['orientation', 'screenSize', 'screenLayout', 'smallestScreenSize']),
    );
  });
});
