const { withGradleProperties, withInfoPlist } = require('expo/config-plugins');

const SIZE_KEY = 'AsyncStorage_db_size_in_MB';

/** By default AsyncStorage holds 6 MB on Android, and is left out of an iPhone's backups. */
module.exports = function withRoomForTheLog(config) {
  const backedUp = withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return mod;
  });
  return withGradleProperties(backedUp, (mod) => {
    const others = mod.modResults.filter(({ key }) => key !== SIZE_KEY);
    mod.modResults = [...others, { type: 'property', key: SIZE_KEY, value: '64' }];
    return mod;
  });
};
