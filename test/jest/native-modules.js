// Stand-ins for the native modules that any screen may load. A test of an adapter brings its own.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The preset's mock returns zeros, which would give every record the same id.
jest.mock('expo-crypto', () => ({
  getRandomValues: (array) => require('node:crypto').randomFillSync(array),
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-audio', () => require('../../packages/app-core/features/cues/test/fake-audio'));
jest.mock('expo-widgets', () => require('@/src/features/live-status/test/fake-widgets'));
jest.mock('expo-notifications', () =>
  require('@/src/features/live-status/test/fake-notifications'),
);
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock('expo-video', () => require('@/src/features/movements/test/fake-video'));
jest.mock('react-native-health-connect', () => ({
  ExerciseType: { HIGH_INTENSITY_INTERVAL_TRAINING: 36 },
  initialize: jest.fn(async () => true),
  getGrantedPermissions: jest.fn(async () => []),
  insertRecords: jest.fn(),
  requestPermission: jest.fn(async () => []),
}));
jest.mock('react-native-wear-connectivity', () => ({
  sendMessage: jest.fn(),
  watchEvents: { on: () => () => {} },
}));
