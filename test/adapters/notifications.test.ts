import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from '../../src/adapters/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const TARGET = { screen: 'trip', tripId: 'trip-1' };
const NOTIFICATION = {
  id: 'n1',
  title: 'Title',
  body: 'Body',
  channelName: 'Trips',
  target: TARGET,
};

const notifications = createNotifications();
const listener = jest.fn();

function buildResponse(data) {
  return {
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
    notification: { date: 1, request: { identifier: 'n1', content: { data }, trigger: null } },
  };
}

function tapNotification(data) {
  ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall[0](buildResponse(data));
}

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'android';
});

test('shows a notification at once, with its target as data', async () => {
  await notifications.show(NOTIFICATION);

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'n1',
    content: { title: 'Title', body: 'Body', data: TARGET },
    trigger: { channelId: 'trips' },
  });
});

test('creates the Android channel with its translated name', async () => {
  await notifications.show(NOTIFICATION);

  expect(ExpoNotifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'trips',
    expect.objectContaining({ name: 'Trips' }),
  );
});

test('schedules a notification with a date trigger', async () => {
  await notifications.schedule(NOTIFICATION, 5000);

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ trigger: { type: 'date', date: 5000, channelId: 'trips' } }),
  );
});

test('cancels a notification whether it is pending or shown', async () => {
  await notifications.cancel('n1');

  expect(ExpoNotifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('n1');
  expect(ExpoNotifications.dismissNotificationAsync).toHaveBeenCalledWith('n1');
});

test('reports a tap while the app runs', () => {
  notifications.subscribeToOpen(listener);

  tapNotification(TARGET);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test('reports the tap that launched the app to the first subscription only', () => {
  const { getLastNotificationResponse, clearLastNotificationResponse } = ExpoNotifications;
  getLastNotificationResponse.mockReturnValue(buildResponse(TARGET));
  clearLastNotificationResponse.mockImplementation(() =>
    getLastNotificationResponse.mockReturnValue(null),
  );

  notifications.subscribeToOpen(listener);
  notifications.subscribeToOpen(listener);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test('ignores a tap whose data names no target', () => {
  notifications.subscribeToOpen(listener);

  tapNotification({ screen: 'trip' });

  expect(listener).not.toHaveBeenCalled();
});
