import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import '../../index';
import { defineBackgroundTasks } from '../../src/adapters/location/background-tasks';
import { AppRoot } from '../../src/app-root';
import { createServices } from '../../src/services/create-services';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-location/next', () => ({ Location: {} }));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('../../src/adapters/location/background-tasks');
jest.mock('../../src/app-root', () => ({ AppRoot: jest.fn(() => null) }));
jest.mock('../../src/services/create-services', () => ({ createServices: jest.fn(() => ({})) }));

// Captured before any test renders, as in a headless start.
const taskDefinitionCalls = [...defineBackgroundTasks.mock.calls];
const serviceCountAtLoad = createServices.mock.calls.length;
const [[App]] = registerRootComponent.mock.calls;

test('defines the background tasks while the module loads', () => {
  expect(taskDefinitionCalls).toEqual([[expect.any(Function)]]);
});

test('does not open the database while the module loads, where a failure would crash', () => {
  expect(serviceCountAtLoad).toBe(0);
});

test('gives the screens and the background tasks the same services', async () => {
  const [[getTaskServices]] = taskDefinitionCalls;

  await render(<App />);

  const [{ getServices }] = AppRoot.mock.lastCall;
  expect(getServices()).toBe(getTaskServices());
});
