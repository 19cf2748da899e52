import * as Location from 'expo-location';
import { AppState, Linking, Platform } from 'react-native';

import { createPermissions } from '../../../src/adapters/location/permissions';

jest.mock('expo-notifications', () => ({ requestPermissionsAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };
const DENIED = { status: 'denied', granted: false, canAskAgain: false, expires: 'never' };

const permissions = createPermissions();

function readState({ foreground = GRANTED, background = DENIED, areServicesEnabled = true }) {
  Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(background);
  Location.hasServicesEnabledAsync.mockResolvedValue(areServicesEnabled);
  return permissions.getState();
}

test.each([
  [
    'a fresh install',
    { ...DENIED, status: 'undetermined', canAskAgain: true },
    DENIED,
    'undetermined',
  ],
  ['a first refusal on Android', { ...DENIED, canAskAgain: true }, DENIED, 'undetermined'],
  ['a final refusal', DENIED, DENIED, 'denied'],
  ['foreground access', GRANTED, DENIED, 'whileUsing'],
  ['background access', GRANTED, GRANTED, 'always'],
])('maps %s to its location scope', async (_title, foreground, background, expectedScope) => {
  const state = await readState({ foreground, background });

  expect(state.location).toBe(expectedScope);
});

test.each([
  [{ android: { accuracy: 'fine' } }, true],
  [{ android: { accuracy: 'coarse' } }, false],
  [{ ios: { scope: 'whenInUse', accuracy: 'full' } }, true],
  [{ ios: { scope: 'whenInUse', accuracy: 'reduced' } }, false],
])('maps the granted permission %j to isLocationPrecise %s', async (details, isPrecise) => {
  const state = await readState({ foreground: { ...GRANTED, ...details } });

  expect(state.isLocationPrecise).toBe(isPrecise);
});

test('reports that location services are off', async () => {
  const state = await readState({ areServicesEnabled: false });

  expect(state.areLocationServicesEnabled).toBe(false);
});

test('resolves a request only after the app is active again', async () => {
  AppState.currentState = 'inactive';
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const onResolved = jest.fn();

  const request = permissions.requestWhileUsingLocation().then(onResolved);
  await new Promise(setImmediate);
  expect(onResolved).not.toHaveBeenCalled();

  addEventListener.mock.lastCall[1]('active');
  await request;
  expect(onResolved).toHaveBeenCalled();
});

test('opens the system location switch on Android', async () => {
  Platform.OS = 'android';
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();

  await permissions.openLocationSettings();

  expect(sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});
