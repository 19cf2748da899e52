import { type Coordinates, roundCoordinates } from '../coordinates';
import { SECOND_MS } from '../durations';
import {
  GEOFENCE_RADIUS_M,
  MAX_ACCURACY_M,
  MAX_CAR_SPEED_MPS,
  MAX_COARSE_ACCURACY_M,
  MAX_WAKE_UP_DISTANCE_M,
  MAX_WALKING_SPEED_MPS,
  PARKED_POSITION_DECIMAL_COUNT,
  PARKED_POSITION_ERROR_M,
  SIGNAL_LOSS_TIMEOUT_MS,
  START_SPEED_MPS,
} from './constants';
import type { ValidFix } from './fix-filter';
import { calculateDistanceM, type TimedPosition } from './geometry';

/** A rounded position, with the last time at which the phone was seen near it. */
export type Parking = TimedPosition;

export function createParking(position: Coordinates, timestampMs: number): Parking {
  return { ...roundCoordinates(position, PARKED_POSITION_DECIMAL_COUNT), timestampMs };
}

function reportsDrivingSpeed(fix: ValidFix): boolean {
  return fix.accuracyM <= MAX_ACCURACY_M && (fix.speedMps ?? 0) >= START_SPEED_MPS;
}

export function isOutsideGeofence(parking: Parking, fix: ValidFix): boolean {
  return calculateDistanceM(parking, fix) > GEOFENCE_RADIUS_M + fix.accuracyM;
}

export function shouldWakeUp(parking: Parking, fix: ValidFix): boolean {
  return reportsDrivingSpeed(fix) || isOutsideGeofence(parking, fix);
}

/**
 * The lowest speed that explains `fix`. At `parking.timestampMs` the phone can already have been
 * `accuracyM` beyond the edge of the geofence.
 */
function calculateExitSpeedMps(parking: Parking, fix: ValidFix, accuracyM: number): number {
  const distanceM = calculateDistanceM(parking, fix) - GEOFENCE_RADIUS_M - accuracyM;
  return (distanceM * SECOND_MS) / Math.max(fix.timestampMs - parking.timestampMs, 1);
}

/** Whether the phone has left `parking` faster than on foot. */
export function isStillDriving(parking: Parking, fix: ValidFix): boolean {
  return (
    reportsDrivingSpeed(fix) ||
    calculateExitSpeedMps(parking, fix, fix.accuracyM) > MAX_WALKING_SPEED_MPS
  );
}

/** The distance driven before `firstFix` while GPS was off, or 0 where that is implausible. */
export function calculateWakeUpDistanceM(parking: Parking, firstFix: ValidFix): number {
  const distanceM = calculateDistanceM(parking, firstFix);
  const isRecent = firstFix.timestampMs - parking.timestampMs <= SIGNAL_LOSS_TIMEOUT_MS;
  const isPlausible =
    distanceM > PARKED_POSITION_ERROR_M &&
    (isRecent || distanceM <= MAX_WAKE_UP_DISTANCE_M) &&
    calculateExitSpeedMps(parking, firstFix, MAX_COARSE_ACCURACY_M) <= MAX_CAR_SPEED_MPS;
  return isPlausible ? distanceM : 0;
}
