import { format } from 'node:util';

// Installs the Gesture Handler, Worklets and Reanimated mocks before any app module loads.
import 'expo-router/testing-library';
import '@shopify/flash-list/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Expected on a fresh install: onboarding must not have the tabs below it.
const logWarning = console.warn;
console.warn = (...values) => {
  if (!format(...values).startsWith('Expo Router skipped the anchor')) {
    logWarning(...values);
  }
};

// React swallows an error thrown inside console.error, so the calls are checked after the test.
let consoleErrors: string[] = [];

beforeEach(() => {
  consoleErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...values) => {
    consoleErrors.push(format(...values));
  });
});

afterEach(() => {
  if (consoleErrors.length > 0) {
    throw new Error(`console.error was called:\n${consoleErrors.join('\n\n')}`);
  }
});
