const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** A browser gets the same icons as plain SVG, which it draws with half of the work. */
const resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    platform === 'web' ? name.replace('lucide-react-native/', 'lucide-react/') : name,
    platform,
  );

/** Bundler settings for the app in `folder`, where `1rem` is `remPt` points on a device. */
module.exports = (folder, remPt) => {
  const config = getDefaultConfig(folder);
  return withNativeWind(
    { ...config, resolver: { ...config.resolver, resolveRequest } },
    { input: './global.css', inlineRem: remPt, disableTypeScriptGeneration: true },
  );
};
