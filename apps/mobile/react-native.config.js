module.exports = {
  dependencies: {
    // Only Android uses it. On iOS it would take over the delegate that expo-notifications needs.
    'react-native-notify-kit': { platforms: { ios: null } },
  },
};
