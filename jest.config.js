// Month boundaries and daylight-saving tests use the time zone of the app's users.
process.env.TZ = 'Europe/Berlin';

const APP_TEST_DIRECTORIES = '<rootDir>/test/(acceptance|adapters|components|screens)/';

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
      testRegex: 'test/(acceptance|adapters|components|screens)/.*\\.test\\.tsx?$',
      setupFiles: ['<rootDir>/test/support/remove-intl-features.ts'],
    },
  ],
};
