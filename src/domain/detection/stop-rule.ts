import {
  MAX_ACCURACY_M,
  MAX_COARSE_ACCURACY_M,
  MAX_DELIVERY_DELAY_MS,
  MAX_WALKING_SPEED_MPS,
  PROBING_TIMEOUT_MS,
  REPORTED_SPEED_VALIDITY_MS,
  SIGNAL_GAP_MS,
  SIGNAL_LOSS_TIMEOUT_MS,
  STOP_DURATION_MS,
  STOP_SPEED_MPS,
  WALK_AWAY_DISTANCE_M,
  WALKING_PACE_DURATION_MS,
} from './constants';
import { type Drive, getLastMovementAtMs } from './drive';
import type { MotionActivity } from './events';
import type { ValidFix } from './fix-filter';
import { calculateDistanceM, calculateMeanSpeedMps } from './geometry';

/** Half the stop speed: a stroll with pauses, yet more than a parked phone drifts. */
const MIN_WALKING_SPEED_MPS = STOP_SPEED_MPS / 2;

/** Whether a probe that has seen no driving follows a pedestrian. */
function isPedestrian(probe: Drive, activity: MotionActivity): boolean {
  const [oldest] = probe.samples;
  const newest = probe.filter.accepted?.last;
  if (!oldest || !newest) {
    return false;
  }
  const durationMs = newest.timestampMs - oldest.timestampMs;
  const speedMps = calculateMeanSpeedMps(oldest, newest);
  if (speedMps > MAX_WALKING_SPEED_MPS || activity === 'automotive') {
    return false;
  }
  return activity === 'walking'
    ? durationMs >= REPORTED_SPEED_VALIDITY_MS
    : durationMs >= WALKING_PACE_DURATION_MS && speedMps >= MIN_WALKING_SPEED_MPS;
}

/** Whether `fix` shows where the phone is relative to the odometer's anchor. */
function confirmsPosition({ odometer }: Drive, fix: ValidFix): boolean {
  if (!odometer || fix.accuracyM > MAX_COARSE_ACCURACY_M) {
    return false;
  }
  return fix.accuracyM <= MAX_ACCURACY_M
    ? odometer.lastFixAtMs === fix.timestampMs
    : calculateDistanceM(odometer.anchor, fix) <= WALK_AWAY_DISTANCE_M + fix.accuracyM;
}

/** Whether a probe or detected trip is over, given that `drive` already includes `fix`. */
export function hasStopped(drive: Drive, fix: ValidFix, activity: MotionActivity): boolean {
  const { odometer } = drive;
  if (!odometer?.lastDrivingFix) {
    return (
      fix.timestampMs - drive.startedAtMs >= PROBING_TIMEOUT_MS || isPedestrian(drive, activity)
    );
  }
  const hasWalkedAway =
    activity === 'walking' &&
    calculateDistanceM(odometer.lastDrivingFix, odometer.anchor) >= WALK_AWAY_DISTANCE_M;
  const standstillMs = fix.timestampMs - getLastMovementAtMs(drive);
  return hasWalkedAway || (standstillMs >= STOP_DURATION_MS && confirmsPosition(drive, fix));
}

/** Whether the gap before a fix at `timestampMs` is too long to belong to one trip. */
export function hasLostSignal(drive: Drive, timestampMs: number): boolean {
  return timestampMs - getLastMovementAtMs(drive) >= SIGNAL_LOSS_TIMEOUT_MS;
}

/**
 * The stop rule for a clock tick. Missing fixes can mean a tunnel or a late batch, so the timeout
 * is longer than STOP_DURATION_MS, and longest when the car was last seen moving.
 */
export function hasTimedOut(drive: Drive, nowMs: number, activity: MotionActivity): boolean {
  if (!drive.odometer?.lastDrivingFix) {
    return nowMs - drive.startedAtMs >= PROBING_TIMEOUT_MS;
  }
  const lastMovementAtMs = getLastMovementAtMs(drive);
  const wasSeenStopped =
    activity === 'walking' || drive.odometer.lastFixAtMs - lastMovementAtMs >= SIGNAL_GAP_MS;
  return wasSeenStopped
    ? nowMs - lastMovementAtMs >= STOP_DURATION_MS + MAX_DELIVERY_DELAY_MS
    : hasLostSignal(drive, nowMs);
}
