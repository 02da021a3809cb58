const { AndroidConfig, withEntitlementsPlist } = require('expo/config-plugins');

/** What the template and the libraries ask for on Android, by the feature that the app lacks. */
const unused = {
  recording: ['android.permission.RECORD_AUDIO'],
  overlays: ['android.permission.SYSTEM_ALERT_WINDOW'],
  sharedStorage: [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ],
  scheduledNotifications: [
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.ACCESS_NOTIFICATION_POLICY',
  ],
  push: ['com.google.android.c2dm.permission.RECEIVE'],
  installTracking: ['com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'],
  launcherBadges: [
    'android.permission.READ_APP_BADGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
  ],
};

/** Keep this first in app.json: the plugin that is listed first edits each file last. */
module.exports = function withoutUnusedPermissions(config) {
  // expo-notifications and expo-widgets both add the push entitlement, whatever they are told.
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return AndroidConfig.Permissions.withBlockedPermissions(
    withoutPush,
    Object.values(unused).flat(),
  );
};
