const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@logicwind',
  '@shopify',
  '@expo',
  'expo',
  'nativewind',
  'uuid',
];

const project = (os) => ({
  displayName: os,
  preset: `jest-expo/${os}`,
  roots: ['<rootDir>/apps', '<rootDir>/packages/app-core'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testEnvironment: '<rootDir>/test/jest/environment.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/test/jest/native-modules.js',
    '<rootDir>/test/seed-properties.ts',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/apps/mobile/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: require.resolve('./apps/mobile/babel.config.js'),
        caller: { name: 'metro', bundler: 'metro', platform: os, supportsReactCompiler: true },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
