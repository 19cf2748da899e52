// Month boundaries and daylight-saving tests use the time zone of the app's users.
process.env.TZ = 'Europe/Berlin';

const APP_TEST_DIRECTORIES = '<rootDir>/test/(acceptance|adapters|components|screens)/';

const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@?react-native',
  '@?expo',
  '@shopify/flash-list',
  'sonner-native',
  'standard-navigation',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      // Code without React Native imports. It runs as native ESM, which msw requires.
      displayName: 'core',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: [APP_TEST_DIRECTORIES],
      extensionsToTreatAsEsm: ['.ts'],
      transform: {
        '\\.ts$': ['babel-jest', { configFile: false, presets: ['@babel/preset-typescript'] }],
      },
      setupFiles: ['<rootDir>/test/support/remove-intl-features.ts'],
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      resolver: 'react-native-reanimated/jest/resolver',
      testRegex: 'test/(acceptance|adapters|components|screens)/.*\\.test\\.tsx?$',
      setupFiles: ['<rootDir>/test/support/remove-intl-features.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/set-up-app-tests.ts'],
      // Jest would load these packages' ESM builds natively, which evaluates every lazy export of
      // react-native. The targets are their "source" and "require" exports.
      moduleNameMapper: {
        '^sonner-native$': '<rootDir>/node_modules/sonner-native/src/index.tsx',
        '^lucide-react-native/icons/(.*)$':
          '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      },
      transformIgnorePatterns: [
        `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
      ],
    },
  ],
};
