import {
  MAX_CYCLING_SPEED_MPS,
  MAX_WALKING_SPEED_MPS,
  MIN_DISPLACEMENT_M,
  REPORTED_SPEED_VALIDITY_MS,
  START_SPEED_MPS,
  STOP_DURATION_MS,
  STOP_SPEED_MPS,
  WALK_AWAY_DISTANCE_M,
} from './constants';
import type { MotionActivity } from './events';
import { isReachable, type ValidFix } from './fix-filter';
import { calculateDistanceM, calculateMeanSpeedMps } from './geometry';

/** The distance accumulator of live and detected trips. */
export interface Odometer {
  /** The start of the next segment. It stays put while the position only jitters. */
  anchor: ValidFix;
  lastFixAtMs: number;
  /** The last time at or above the stop speed, other than on foot. */
  lastMovementAtMs: number | null;
  /** The last fix at a speed that rules out walking. */
  lastDrivingFix: ValidFix | null;
  /** The distance up to `lastDrivingFix`. */
  drivenM: number;
  /** The distance since then: a queue if driving resumes, otherwise a walk from the car. */
  pendingM: number;
  /** The distance measured while the activity was cycling, at a speed that a bicycle reaches. */
  cyclingM: number;
  nonCyclingM: number;
}

export function createOdometer(firstFix: ValidFix, pendingM: number): Odometer {
  return {
    anchor: firstFix,
    lastFixAtMs: firstFix.timestampMs,
    lastMovementAtMs: null,
    lastDrivingFix: null,
    drivenM: 0,
    pendingM,
    cyclingM: 0,
    nonCyclingM: 0,
  };
}

interface Segment {
  lengthM: number;
  speedMps: number;
  /** Reported speed comes from the Doppler shift and is far less noisy than displacement. */
  isSpeedReported: boolean;
}

/**
 * A third of all fixes lie outside their accuracy radius. Over a long standstill some pair exceeds
 * the sum of the radii, so pulling away takes twice that displacement.
 */
function calculateNoiseM({ anchor, lastFixAtMs, lastDrivingFix }: Odometer, fix: ValidFix): number {
  const noiseM = Math.max(anchor.accuracyM + fix.accuracyM, MIN_DISPLACEMENT_M);
  const isUnderWay =
    lastDrivingFix !== null &&
    lastFixAtMs - lastDrivingFix.timestampMs < REPORTED_SPEED_VALIDITY_MS;
  return isUnderWay ? noiseM : 2 * noiseM;
}

/** Returns null while `fix` differs from the anchor by no more than position noise. */
function measureSegment(odometer: Odometer, fix: ValidFix): Segment | null {
  const { anchor, lastFixAtMs } = odometer;
  const lengthM = calculateDistanceM(anchor, fix);
  const isRecent = fix.timestampMs - lastFixAtMs <= REPORTED_SPEED_VALIDITY_MS;
  const reportedSpeedMps = isRecent ? fix.speedMps : null;
  const isReportedMoving = reportedSpeedMps !== null && reportedSpeedMps >= STOP_SPEED_MPS;
  if (!isReportedMoving && lengthM <= calculateNoiseM(odometer, fix)) {
    return null;
  }
  return {
    lengthM,
    speedMps: reportedSpeedMps ?? calculateMeanSpeedMps(anchor, fix),
    isSpeedReported: reportedSpeedMps !== null,
  };
}

/** Anything faster than walking is driving, but a noisy speed during a walk needs more margin. */
function isDrivingSegment(segment: Segment, pendingM: number): boolean {
  const isManoeuvre = segment.isSpeedReported && pendingM < WALK_AWAY_DISTANCE_M;
  const isReliable = isManoeuvre || segment.lengthM >= WALK_AWAY_DISTANCE_M;
  return segment.speedMps >= (isReliable ? MAX_WALKING_SPEED_MPS : START_SPEED_MPS);
}

export function advanceOdometer(
  odometer: Odometer,
  fix: ValidFix,
  activity: MotionActivity,
): Odometer {
  const segment = measureSegment(odometer, fix);
  const isMoving = segment !== null && segment.speedMps >= STOP_SPEED_MPS;
  const standstillMs = fix.timestampMs - (odometer.lastMovementAtMs ?? fix.timestampMs);
  // A live trip outlasts parking. What was pending by then was a walk.
  const isParked = !isMoving && standstillMs >= STOP_DURATION_MS;
  const pendingM = isParked ? 0 : odometer.pendingM;
  const next = { ...odometer, lastFixAtMs: fix.timestampMs, pendingM };
  if (!segment) {
    return next;
  }

  next.anchor = fix;
  const isOnFoot = activity === 'walking' && segment.speedMps < START_SPEED_MPS;
  if (isOnFoot || !isReachable(odometer.anchor, fix)) {
    return next;
  }

  next.pendingM += segment.lengthM;
  if (activity === 'cycling' && segment.speedMps <= MAX_CYCLING_SPEED_MPS) {
    next.cyclingM += segment.lengthM;
  } else {
    next.nonCyclingM += segment.lengthM;
  }
  if (isMoving) {
    next.lastMovementAtMs = fix.timestampMs;
  }
  if (isDrivingSegment(segment, pendingM)) {
    next.lastDrivingFix = fix;
    next.drivenM += next.pendingM;
    next.pendingM = 0;
  }
  return next;
}

/** Cars also produce cycling events, so the majority of the distance decides. */
export function isBicycleRide(odometer: Odometer): boolean {
  return odometer.cyclingM > odometer.nonCyclingM;
}
