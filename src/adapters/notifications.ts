import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  type NotificationResponse,
  type NotificationTriggerInput,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import * as v from 'valibot';

import type {
  LocalNotification,
  Notifications,
  NotificationTarget,
} from '../services/ports/notifications';

const CHANNEL_ID = 'trips';

const targetSchema: v.GenericSchema<NotificationTarget> = v.union([
  v.object({ screen: v.literal('trip'), tripId: v.string() }),
  v.object({ screen: v.literal('activeTrip') }),
  v.object({ screen: v.literal('home') }),
]);

async function submitNotification(
  { id, title, body, channelName, target }: LocalNotification,
  trigger: NotificationTriggerInput,
): Promise<void> {
  if (Platform.OS === 'android') {
    // Creates the channel, or renames it after a change of language.
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: AndroidImportance.DEFAULT,
    });
  }
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: target },
    trigger,
  });
}

function subscribeToOpen(listener: (target: NotificationTarget) => void): () => void {
  function handleResponse(response: NotificationResponse): void {
    // The module keeps the last response, which the next subscriber would open a second time.
    clearLastNotificationResponse();
    const target = v.safeParse(targetSchema, response.notification.request.content.data);
    if (target.success) {
      listener(target.output);
    }
  }

  const launchResponse = getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  const subscription = addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNotifications(): Notifications {
  return {
    show: (notification) => submitNotification(notification, { channelId: CHANNEL_ID }),
    schedule: (notification, timeMs) =>
      submitNotification(notification, {
        type: SchedulableTriggerInputTypes.DATE,
        date: timeMs,
        channelId: CHANNEL_ID,
      }),
    async cancel(id) {
      await cancelScheduledNotificationAsync(id);
      await dismissNotificationAsync(id);
    },
    subscribeToOpen,
  };
}
