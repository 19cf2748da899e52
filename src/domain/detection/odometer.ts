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

/** Returns null while `fix` differs from the anchor by no more than position noise. */
function measureSegment({ anchor, lastFixAtMs }: Odometer, fix: ValidFix): Segment | null {
  const lengthM = calculateDistanceM(anchor, fix);
  const isRecent = fix.timestampMs - lastFixAtMs <= REPORTED_SPEED_VALIDITY_MS;
  const reportedSpeedMps = isRecent ? fix.speedMps : null;
  const isReportedMoving = reportedSpeedMps !== null && reportedSpeedMps >= STOP_SPEED_MPS;
  const noiseM = Math.max(anchor.accuracyM + fix.accuracyM, MIN_DISPLACEMENT_M);
  if (!isReportedMoving && lengthM <= noiseM) {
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
  const next = { ...odometer, lastFixAtMs: fix.timestampMs };
  if (!segment) {
    return next;
  }

  next.anchor = fix;
  const isOnFoot = activity === 'walking' && segment.speedMps < START_SPEED_MPS;
  if (isOnFoot || !isReachable(odometer.anchor, fix)) {
    return next;
  }

  // Only a live trip outlasts a stop. What was pending before the stop was a walk.
  const standstillMs = odometer.lastFixAtMs - (odometer.lastMovementAtMs ?? odometer.lastFixAtMs);
  next.pendingM = (standstillMs >= STOP_DURATION_MS ? 0 : odometer.pendingM) + segment.lengthM;
  if (activity === 'cycling' && segment.speedMps <= MAX_CYCLING_SPEED_MPS) {
    next.cyclingM += segment.lengthM;
  } else {
    next.nonCyclingM += segment.lengthM;
  }
  if (segment.speedMps >= STOP_SPEED_MPS) {
    next.lastMovementAtMs = fix.timestampMs;
  }
  if (isDrivingSegment(segment, odometer.pendingM)) {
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
