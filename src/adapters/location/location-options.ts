import { Accuracy, ActivityType, type LocationTaskOptions } from 'expo-location';
import { Platform } from 'react-native';

import { MINUTE_MS, SECOND_MS } from '../../domain/durations';
import type { ServiceNotification } from '../../services/ports/location-tracker';

/** Wi-Fi and cell positions only. iOS may use GPS for `Balanced`, so it gets `Low`. */
export function getIdleOptions(): LocationTaskOptions {
  return Platform.OS === 'android'
    ? { accuracy: Accuracy.Balanced, timeInterval: MINUTE_MS, distanceInterval: 150 }
    : { accuracy: Accuracy.Low, distanceInterval: 500, pausesUpdatesAutomatically: false };
}

/** No distance filter: the fixes of a standing car are the events that end a trip. */
export function getPreciseOptions(): LocationTaskOptions {
  const sharedOptions = { accuracy: Accuracy.High, deferredUpdatesInterval: 10 * SECOND_MS };
  return Platform.OS === 'android'
    ? { ...sharedOptions, timeInterval: 2 * SECOND_MS, distanceInterval: 0 }
    : {
        ...sharedOptions,
        activityType: ActivityType.AutomotiveNavigation,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
      };
}

/** `foregroundService` lets Android record with the "while using" permission. iOS ignores it. */
export function getLiveTripOptions({ title, body }: ServiceNotification): LocationTaskOptions {
  return {
    ...getPreciseOptions(),
    foregroundService: { notificationTitle: title, notificationBody: body },
  };
}
