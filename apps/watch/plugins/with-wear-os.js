const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** Marks the app as one for watches, and as needing its phone app. */
module.exports = function withWearOs(config) {
  return withAndroidManifest(config, (mod) => {
    mod.modResults.manifest['uses-feature'] = [
      { $: { 'android:name': 'android.hardware.type.watch' } },
    ];
    addMetaDataItemToMainApplication(
      getMainApplicationOrThrow(mod.modResults),
      'com.google.android.wearable.standalone',
      'false',
    );
    return mod;
  });
};
