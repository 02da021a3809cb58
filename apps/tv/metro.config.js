const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  // Larger than a phone's, to be read across a room. global.css gives a browser the same.
  inlineRem: 24,
  disableTypeScriptGeneration: true,
});
