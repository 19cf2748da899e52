import * as Location from 'expo-location';
import { Location as NextLocation } from 'expo-location/next';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import type { Coordinates } from '../../domain/coordinates';
import { GEOFENCE_RADIUS_M } from '../../domain/detection/constants';
import type { LocationTracker, TrackingRequest } from '../../services/ports/location-tracker';
import { getIdleOptions, getLiveTripOptions, getPreciseOptions } from './location-options';
import { TASK_NAMES } from './task-names';

/** The module's own stop functions throw for an unregistered task or a revoked permission. */
async function stopTasks(...taskNames: string[]): Promise<void> {
  for (const taskName of taskNames) {
    if (await TaskManager.isTaskRegisteredAsync(taskName)) {
      await TaskManager.unregisterTaskAsync(taskName);
    }
  }
}

async function getTaskOptions<Options>(taskName: string): Promise<Options | null> {
  const isRegistered = await TaskManager.isTaskRegisteredAsync(taskName);
  return isRegistered ? TaskManager.getTaskOptionsAsync<Options>(taskName) : null;
}

/**
 * A headless start repeats the current request. That must not restart the updates: each restart
 * delivers a fix, and Android rejects `foregroundService` in the background. The foreground does
 * restart them, because Android delivers nothing to a request made while location was off.
 */
async function startLocationTask(
  taskName: string,
  options: Location.LocationTaskOptions,
): Promise<void> {
  const currentOptions = await getTaskOptions<Location.LocationTaskOptions>(taskName);
  if (currentOptions?.accuracy !== options.accuracy || AppState.currentState === 'active') {
    await Location.startLocationUpdatesAsync(taskName, options);
  }
}

/** An unchanged geofence stays registered, because each registration can report an exit. */
async function startGeofence({ latitude, longitude }: Coordinates): Promise<void> {
  const currentOptions = await getTaskOptions<{ regions?: Coordinates[] }>(TASK_NAMES.geofence);
  const currentCenter = currentOptions?.regions?.[0];
  if (currentCenter?.latitude !== latitude || currentCenter.longitude !== longitude) {
    await Location.startGeofencingAsync(TASK_NAMES.geofence, [
      {
        identifier: 'parked',
        latitude,
        longitude,
        radius: GEOFENCE_RADIUS_M,
        notifyOnEnter: false,
      },
    ]);
  }
}

async function startMotionUpdates(): Promise<void> {
  const { granted } = await Location.getMotionActivityPermissionsAsync();
  if (granted && !(await TaskManager.isTaskRegisteredAsync(TASK_NAMES.motion))) {
    await Location.startMotionActivityUpdatesAsync(TASK_NAMES.motion);
  }
}

/** Detection works from fixes alone, so a phone without geofences or motion sensors is no error. */
function warnAboutOptionalTask(error: unknown): void {
  console.warn('An optional detection task did not start', error);
}

// Each mode starts its task before it stops the others: iOS suspends an app without updates.
async function setTracking(request: TrackingRequest): Promise<void> {
  switch (request.mode) {
    case 'off':
      return stopTasks(...Object.values(TASK_NAMES));
    case 'idle':
      await startLocationTask(TASK_NAMES.detection, getIdleOptions());
      await stopTasks(TASK_NAMES.liveTrip, TASK_NAMES.motion);
      return request.parkedPosition
        ? startGeofence(request.parkedPosition).catch(warnAboutOptionalTask)
        : stopTasks(TASK_NAMES.geofence);
    case 'precise':
      await startLocationTask(TASK_NAMES.detection, getPreciseOptions());
      await stopTasks(TASK_NAMES.liveTrip);
      return startMotionUpdates().catch(warnAboutOptionalTask);
    case 'live':
      await startLocationTask(TASK_NAMES.liveTrip, getLiveTripOptions(request.notification));
      return stopTasks(TASK_NAMES.detection, TASK_NAMES.geofence, TASK_NAMES.motion);
  }
}

export function createLocationTracker(): LocationTracker {
  return {
    setTracking,
    startBackgroundSession: ({ title, body }) =>
      NextLocation.ensureBackgroundSessionStarted({
        notificationTitle: title,
        notificationBody: body,
      }),
    stopBackgroundSession: NextLocation.stopBackgroundSession,
    // getBackgroundSessionStatus throws on iOS, which does not throttle.
    isBackgroundThrottled: () =>
      Platform.OS === 'android' && !NextLocation.getBackgroundSessionStatus().unthrottled,
  };
}
