import { defineTask } from 'expo-task-manager';

import { defineBackgroundTasks } from '../../../src/adapters/location/background-tasks';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const handleEvents = jest.fn();

function runTask(taskName, body, getServices = () => ({ recording: { handleEvents } })) {
  defineBackgroundTasks(getServices);
  const [, executor] = jest.mocked(defineTask).mock.calls.find(([name]) => name === taskName);
  return executor({ error: null, executionInfo: { eventId: '1', taskName }, ...body });
}

function buildActivity(confidenceByName) {
  const names = ['automotive', 'cycling', 'running', 'walking', 'stationary', 'unknown'];
  const entries = names.map((name) => [
    name,
    { detected: name in confidenceByName, confidence: confidenceByName[name] ?? 0 },
  ]);
  return { activities: Object.fromEntries(entries), timestamp: 1000.5 };
}

beforeEach(() => jest.clearAllMocks());

test('defines every task without opening the database', () => {
  const getServices = jest.fn();

  defineBackgroundTasks(getServices);

  expect(jest.mocked(defineTask).mock.calls.map(([name]) => name)).toEqual([
    'detection-location',
    'live-trip-location',
    'motion-activity',
    'parked-geofence',
  ]);
  expect(getServices).not.toHaveBeenCalled();
});

test.each(['detection-location', 'live-trip-location'])(
  'passes the fixes of %s on with the platform sentinel values',
  async (taskName) => {
    const coords = { latitude: 52.5, longitude: 13.4, altitude: 34, accuracy: 5, speed: -1 };

    await runTask(taskName, { data: { locations: [{ coords, timestamp: 1000.25 }] } });

    expect(handleEvents).toHaveBeenCalledWith({
      fixes: [
        { timestampMs: 1000.25, latitude: 52.5, longitude: 13.4, accuracyM: 5, speedMps: -1 },
      ],
    });
  },
);

test('turns an iOS location error into an empty delivery', async () => {
  const error = { code: 0, message: 'Error Domain=kCLErrorDomain Code=0 "(null)"' };

  await runTask('detection-location', { data: null, error });

  expect(handleEvents).toHaveBeenCalledWith({});
});

test.each([
  ['a red light on iOS', { automotive: 2, stationary: 2 }, 'automotive', 'high'],
  ['running', { running: 1 }, 'walking', 'medium'],
  ['no detected activity', {}, 'unknown', 'low'],
])('maps the motion payload for %s', async (_title, confidenceByName, activity, confidence) => {
  await runTask('motion-activity', { data: { activity: buildActivity(confidenceByName) } });

  expect(handleEvents).toHaveBeenCalledWith({
    motionEvents: [{ timestampMs: 1000.5, activity, confidence }],
  });
});

test.each([
  [1, false],
  [2, true],
])('maps geofence eventType %d to hasExitedGeofence %s', async (eventType, hasExitedGeofence) => {
  await runTask('parked-geofence', { data: { eventType, region: { identifier: 'parked' } } });

  expect(handleEvents).toHaveBeenCalledWith({ hasExitedGeofence });
});

test('fails the run when the database cannot be opened', async () => {
  const taskRun = runTask('detection-location', { data: { locations: [] } }, () => {
    throw new Error('unable to open database file');
  });

  await expect(taskRun).rejects.toThrow('unable to open database file');
});
