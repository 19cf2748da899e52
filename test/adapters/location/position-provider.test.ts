import * as Location from 'expo-location';

import { createPositionProvider } from '../../../src/adapters/location/position-provider';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const LOCATION = { coords: { latitude: 52.52, longitude: 13.4, accuracy: 2000 }, timestamp: 1 };
const AVAILABLE = { status: 'available', coordinates: { latitude: 52.52, longitude: 13.4 } };

const { getPosition } = createPositionProvider();

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

test('reports a missing permission', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await getPosition()).toEqual({ status: 'noPermission' });
});

test('prefers a recent cached position to a new measurement', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(LOCATION);

  expect(await getPosition()).toEqual(AVAILABLE);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('measures without a settings dialog when nothing is cached', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(LOCATION);

  expect(await getPosition()).toEqual(AVAILABLE);
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

test('reports a rejected measurement as unavailable', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));

  expect(await getPosition()).toEqual({ status: 'unavailable' });
});

test('reports a measurement as unavailable after 8 seconds', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = getPosition();
  await jest.advanceTimersByTimeAsync(8000);

  expect(await result).toEqual({ status: 'unavailable' });
});
