// The system persists these names, so renaming one orphans the task on installed phones.
export const TASK_NAMES = {
  detection: 'detection-location',
  liveTrip: 'live-trip-location',
  geofence: 'parked-geofence',
  motion: 'motion-activity',
} as const;
