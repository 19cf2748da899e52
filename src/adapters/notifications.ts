import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import type {
  LocalNotification,
  Notifications,
  NotificationTarget,
} from '../services/ports/notifications';

const CHANNEL_ID = 'trips';

const targetSchema: z.ZodType<NotificationTarget> = z.union([
  z.object({ screen: z.literal('trip'), tripId: z.string() }),
  z.object({ screen: z.literal('activeTrip') }),
  z.object({ screen: z.literal('home') }),
]);

async function submitNotification(
  { id, title, body, channelName, target }: LocalNotification,
  trigger: ExpoNotifications.NotificationTriggerInput,
): Promise<void> {
  if (Platform.OS === 'android') {
    // Creates the channel, or renames it after a change of language.
    await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: ExpoNotifications.AndroidImportance.DEFAULT,
    });
  }
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: target },
    trigger,
  });
}

function subscribeToOpen(listener: (target: NotificationTarget) => void): () => void {
  function handleResponse(response: ExpoNotifications.NotificationResponse): void {
    // The module keeps the last response, which the next subscriber would open a second time.
    ExpoNotifications.clearLastNotificationResponse();
    const target = targetSchema.safeParse(response.notification.request.content.data);
    if (target.success) {
      listener(target.data);
    }
  }

  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNotifications(): Notifications {
  return {
    show: (notification) => submitNotification(notification, { channelId: CHANNEL_ID }),
    schedule: (notification, timeMs) =>
      submitNotification(notification, {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: timeMs,
        channelId: CHANNEL_ID,
      }),
    async cancel(id) {
      await ExpoNotifications.cancelScheduledNotificationAsync(id);
      await ExpoNotifications.dismissNotificationAsync(id);
    },
    subscribeToOpen,
  };
}
