import { GeofencingEventType, type LocationObject, type MotionActivityObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import {
  MOTION_ACTIVITIES,
  MOTION_CONFIDENCES,
  type LocationFix,
  type MotionEvent,
} from '../../domain/detection/events';
import type { TrackerEventHandler, TrackerEvents } from '../../services/ports/location-tracker';
import { TASK_NAMES } from './task-names';

function toLocationFix({ coords, timestamp }: LocationObject): LocationFix {
  return {
    timestampMs: timestamp,
    latitude: coords.latitude,
    longitude: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
  };
}

function toMotionEvent({ activities, timestamp }: MotionActivityObject): MotionEvent {
  const states = {
    ...activities,
    walking: activities.running.detected ? activities.running : activities.walking,
  };
  const activity = MOTION_ACTIVITIES.find((name) => states[name].detected) ?? 'unknown';
  return {
    timestampMs: timestamp,
    activity,
    confidence: MOTION_CONFIDENCES[states[activity].confidence],
  };
}

/**
 * Call it while the entry module loads: a headless start loads no route, and an event for an
 * undefined task unregisters that task. If `getServices` throws, only that run of the task fails.
 */
export function defineBackgroundTasks(getServices: () => { recording: TrackerEventHandler }): void {
  function defineEventTask<Data>(taskName: string, toEvents: (data: Data) => TrackerEvents): void {
    defineTask<Data>(taskName, async ({ data, error }) => {
      // An iOS error is often transient. It becomes an empty delivery, which ends no trip.
      await getServices().recording.handleEvents(error ? {} : toEvents(data));
    });
  }

  for (const taskName of [TASK_NAMES.detection, TASK_NAMES.liveTrip]) {
    defineEventTask<{ locations: LocationObject[] }>(taskName, ({ locations }) => ({
      fixes: locations.map(toLocationFix),
    }));
  }
  defineEventTask<{ activity: MotionActivityObject }>(TASK_NAMES.motion, ({ activity }) => ({
    motionEvents: [toMotionEvent(activity)],
  }));
  // iOS reports the initial state as Enter even when `notifyOnEnter` is false.
  defineEventTask<{ eventType: GeofencingEventType }>(TASK_NAMES.geofence, ({ eventType }) => ({
    hasExitedGeofence: eventType === GeofencingEventType.Exit,
  }));
}
