import * as Location from 'expo-location';
import { Location as NextLocation } from 'expo-location/next';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import { createLocationTracker } from '../../../src/adapters/location/location-tracker';

jest.mock('expo-task-manager', () => ({
  isTaskRegisteredAsync: jest.fn(),
  getTaskOptionsAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  startLocationUpdatesAsync: jest.fn(),
  startGeofencingAsync: jest.fn(),
  startMotionActivityUpdatesAsync: jest.fn(),
  getMotionActivityPermissionsAsync: jest.fn(),
}));
jest.mock('expo-location/next', () => ({
  Location: {
    ensureBackgroundSessionStarted: jest.fn(),
    stopBackgroundSession: jest.fn(),
    getBackgroundSessionStatus: jest.fn(),
  },
}));

const NOTIFICATION = { title: 'Recording', body: 'Tap to open' };
const IDLE = { mode: 'idle', parkedPosition: { latitude: 52.52, longitude: 13.405 } };
const LIVE = { mode: 'live', notification: NOTIFICATION };

const { ensureBackgroundSessionStarted, getBackgroundSessionStatus } = NextLocation;
const tracker = createLocationTracker();
const optionsByTask = new Map();

function getTaskNames() {
  return [...optionsByTask.keys()].sort();
}

// The stand-ins reject where LocationModule.kt and TaskService.java throw.
beforeEach(() => {
  jest.resetAllMocks();
  optionsByTask.clear();
  Platform.OS = 'android';
  AppState.currentState = 'active';
  TaskManager.isTaskRegisteredAsync.mockImplementation(async (name) => optionsByTask.has(name));
  TaskManager.getTaskOptionsAsync.mockImplementation(async (name) => optionsByTask.get(name));
  TaskManager.unregisterTaskAsync.mockImplementation(async (name) => {
    if (!optionsByTask.delete(name)) {
      throw new Error(`Task '${name}' not found`);
    }
  });
  Location.startLocationUpdatesAsync.mockImplementation(async (name, options) => {
    if (options.foregroundService && AppState.currentState !== 'active') {
      throw new Error('ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED');
    }
    optionsByTask.set(name, options);
  });
  Location.startGeofencingAsync.mockImplementation(async (name, regions) => {
    optionsByTask.set(name, { regions });
  });
  Location.startMotionActivityUpdatesAsync.mockImplementation(async (name) => {
    optionsByTask.set(name, {});
  });
  Location.getMotionActivityPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('idle mode', () => {
  test.each([
    ['android', { accuracy: Location.Accuracy.Balanced, distanceInterval: 150 }],
    ['ios', { accuracy: Location.Accuracy.Low, distanceInterval: 500 }],
  ])('requests no GPS on %s', async (platform, expectedOptions) => {
    Platform.OS = platform;

    await tracker.setTracking(IDLE);

    expect(optionsByTask.get('detection-location')).toMatchObject(expectedOptions);
  });

  test('registers an exit geofence around the parked position', async () => {
    await tracker.setTracking(IDLE);

    expect(optionsByTask.get('parked-geofence').regions).toMatchObject([
      { latitude: 52.52, longitude: 13.405, radius: 250, notifyOnEnter: false },
    ]);
  });

  test('moves the geofence to a new parked position', async () => {
    await tracker.setTracking(IDLE);

    await tracker.setTracking({ mode: 'idle', parkedPosition: { latitude: 48, longitude: 11 } });

    expect(optionsByTask.get('parked-geofence').regions).toMatchObject([{ latitude: 48 }]);
  });

  test('removes the geofence when the parked position is erased', async () => {
    await tracker.setTracking(IDLE);

    await tracker.setTracking({ mode: 'idle', parkedPosition: null });

    expect(getTaskNames()).toEqual(['detection-location']);
  });

  test('stops motion updates', async () => {
    await tracker.setTracking({ mode: 'precise' });

    await tracker.setTracking(IDLE);

    expect(getTaskNames()).toEqual(['detection-location', 'parked-geofence']);
  });

  test('restarts nothing when a headless start repeats the request', async () => {
    await tracker.setTracking(IDLE);
    AppState.currentState = 'background';

    await tracker.setTracking(IDLE);

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
    expect(Location.startGeofencingAsync).toHaveBeenCalledTimes(1);
  });

  test('restarts the updates when the foreground repeats the request', async () => {
    await tracker.setTracking(IDLE);

    await tracker.setTracking(IDLE);

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(2);
  });

  test('keeps the coarse fixes on a phone without geofencing', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    Location.startGeofencingAsync.mockRejectedValue(new Error('Geofencing is not available'));

    await tracker.setTracking(IDLE);

    expect(getTaskNames()).toEqual(['detection-location']);
  });
});

describe('precise mode', () => {
  test('starts from the background on Android', async () => {
    await tracker.setTracking(IDLE);
    AppState.currentState = 'background';

    await tracker.setTracking({ mode: 'precise' });

    expect(optionsByTask.get('detection-location')).toEqual({
      accuracy: Location.Accuracy.High,
      timeInterval: 2000,
      distanceInterval: 0,
      deferredUpdatesInterval: 10_000,
    });
  });

  test.each([
    [true, ['detection-location', 'motion-activity']],
    [false, ['detection-location']],
  ])('with the motion permission granted=%s runs %j', async (granted, expectedTaskNames) => {
    Location.getMotionActivityPermissionsAsync.mockResolvedValue({ granted });

    await tracker.setTracking({ mode: 'precise' });

    expect(getTaskNames()).toEqual(expectedTaskNames);
  });
});

describe('live mode', () => {
  test('uses a foreground service, which needs only the "while using" permission', async () => {
    await tracker.setTracking(LIVE);

    expect(optionsByTask.get('live-trip-location').foregroundService).toEqual({
      notificationTitle: 'Recording',
      notificationBody: 'Tap to open',
    });
  });

  test('replaces the detection tasks', async () => {
    await tracker.setTracking(IDLE);

    await tracker.setTracking(LIVE);

    expect(getTaskNames()).toEqual(['live-trip-location']);
  });

  test('continues when a headless start repeats the request', async () => {
    await tracker.setTracking(LIVE);
    AppState.currentState = 'background';

    await tracker.setTracking(LIVE);

    expect(getTaskNames()).toEqual(['live-trip-location']);
  });
});

test('off mode unregisters exactly the registered tasks', async () => {
  await tracker.setTracking(IDLE);

  await tracker.setTracking({ mode: 'off' });

  expect(getTaskNames()).toEqual([]);
});

describe('background session', () => {
  test('shows the given notification', async () => {
    await tracker.startBackgroundSession(NOTIFICATION);

    expect(ensureBackgroundSessionStarted).toHaveBeenCalledWith({
      notificationTitle: 'Recording',
      notificationBody: 'Tap to open',
    });
  });

  test('reports throttling on Android after a reboot', () => {
    getBackgroundSessionStatus.mockReturnValue({ state: 'NOT_RUNNING', unthrottled: false });

    expect(tracker.isBackgroundThrottled()).toBe(true);
  });

  test('reports no throttling on iOS, where the status call throws', () => {
    Platform.OS = 'ios';
    getBackgroundSessionStatus.mockImplementation(() => {
      throw new Error('getBackgroundSessionStatus is not available on ios');
    });

    expect(tracker.isBackgroundThrottled()).toBe(false);
  });
});
