import type { LocationFix, MotionActivity } from '../src/domain/detection/events';
import { calculateDistanceM } from '../src/domain/detection/geometry';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../src/domain/durations';
import { buildDrive, splitIntoBatches, type Leg } from './build-drive';
import { openNodeApp } from './node-app';

const BATCH_INTERVAL_MS = 10 * SECOND_MS;
const WORKING_DAY_COUNT = 5;
const COMMUTE_KM = 20;
const COMMUTE_MINUTES = 24;
const IDLE_FIX_DISTANCE_M = 150;
const GEOFENCE_RADIUS_M = 250;

const buildWalk = (distanceKm: number): Leg => ({ distanceKm, speedKmh: 5, activity: 'walking' });
const buildStay = (hours: number): Leg => ({ durationMs: hours * HOUR_MS, activity: 'stationary' });
const buildCommute = (distanceKm: number): Leg => ({
  distanceKm,
  durationMs: COMMUTE_MINUTES * MINUTE_MS,
  activity: 'automotive',
});

/** Two commutes, the walks from and to the car, and a walk to lunch. */
function buildWorkingDay(carParkDistanceKm: number): Leg[] {
  return [
    buildStay(1),
    buildCommute(COMMUTE_KM),
    buildWalk(carParkDistanceKm),
    buildStay(4),
    buildWalk(0.6),
    buildStay(0.5),
    buildWalk(-0.6),
    buildStay(4),
    buildWalk(-carParkDistanceKm),
    buildCommute(-COMMUTE_KM),
    buildStay(1),
  ];
}

function isIdleFixDue(previousFix: LocationFix | undefined, fix: LocationFix): boolean {
  return (
    previousFix === undefined ||
    (calculateDistanceM(previousFix, fix) >= IDLE_FIX_DISTANCE_M &&
      fix.timestampMs - previousFix.timestampMs >= MINUTE_MS)
  );
}

/**
 * Runs a week through the real services on a phone that honours the requested location mode:
 * while idle, it delivers only a geofence exit and one coarse fix per 150 m and minute.
 */
export async function simulateCommuterWeek(carParkDistanceKm: number) {
  const { ports, services } = openNodeApp();
  const legs = Array.from({ length: WORKING_DAY_COUNT }, () => buildWorkingDay(carParkDistanceKm));
  const week = buildDrive(legs.flat(), {
    startAtMs: ports.clock.getTimeMs(),
    fixIntervalMs: 5 * SECOND_MS,
  });
  await services.detection.enable();
  let activity: MotionActivity = 'unknown';
  let lastIdleFix: LocationFix | undefined;
  let gpsMs = 0;

  for (const { nowMs, fixes, motionEvents } of splitIntoBatches(week, BATCH_INTERVAL_MS)) {
    const { request } = ports.locationTracker;
    const fix = fixes.at(-1);
    activity = motionEvents.at(-1)?.activity ?? activity;
    ports.clock.advanceTo(nowMs);
    if (request.mode === 'precise') {
      gpsMs += BATCH_INTERVAL_MS;
      await services.recording.handleEvents({
        fixes,
        motionEvents: [{ timestampMs: nowMs, activity, confidence: 'high' }],
      });
    } else if (request.mode === 'idle' && fix) {
      const { parkedPosition } = request;
      if (parkedPosition && calculateDistanceM(parkedPosition, fix) > GEOFENCE_RADIUS_M) {
        await services.recording.handleEvents({ hasExitedGeofence: true });
      } else if (isIdleFixDue(lastIdleFix, fix)) {
        lastIdleFix = fix;
        await services.recording.handleEvents({ fixes: [{ ...fix, accuracyM: 100, speedMps: 0 }] });
      }
    }
  }

  const commuteCount = 2 * WORKING_DAY_COUNT;
  return {
    trips: services.history.getTripPage(null, 100),
    excessGpsMinutesPerTrip: gpsMs / MINUTE_MS / commuteCount - COMMUTE_MINUTES,
  };
}
