import type { Coordinates } from '../coordinates';
import type { LocationFix, MotionEvent } from './events';

/** JSON-serialisable and bounded in size. Persist it after every call that returns one. */
export interface DetectorState {
  /** The reorder window, oldest first: the track points. It is empty while the phase is idle. */
  recentFixes: LocationFix[];
  /** Opaque to callers; store it as JSON. */
  summary: object;
}

export const INITIAL_DETECTOR_STATE: DetectorState = { recentFixes: [], summary: {} };

/** One delivery. With `nowMs` alone it is a clock tick. Events may be late, repeated or shuffled. */
export interface DetectorInput {
  /** The phone's clock at delivery. */
  nowMs: number;
  fixes?: readonly LocationFix[];
  motionEvents?: readonly MotionEvent[];
  hasExitedGeofence?: boolean;
}

export interface RecordedTrip {
  source: 'auto' | 'live';
  startedAtMs: number;
  /** Never before `startedAtMs`. For a detected trip, the time of its last movement. */
  endedAtMs: number;
  /** 0 to 2,000. A completed detected trip has at least 0.5 unless it was stopped by hand. */
  distanceKm: number;
}

export interface ActiveTrip extends Omit<RecordedTrip, 'endedAtMs'> {
  /** Equals `startedAtMs` until the car has moved. */
  lastMovementAtMs: number;
  /** Null until a fix has passed the accuracy filter. */
  lastAccurateFixAtMs: number | null;
}

export interface DetectorStatus {
  /** 'probing' and 'recording' need high-accuracy fixes and motion events; 'idle' needs neither. */
  phase: 'idle' | 'probing' | 'recording';
  /** Set exactly while recording. It includes the newest fixes; `startedAtMs` can be revised. */
  activeTrip: ActiveTrip | null;
  /** The geofence centre, rounded to 3 decimals. Null until a position is known. */
  parkedPosition: Coordinates | null;
}

/**
 * The first of `completedTrips` is the trip that was active before the call, if there was one. An
 * active trip that disappears without a completed trip was discarded (too short, or a bicycle).
 */
export interface DetectorResult {
  state: DetectorState;
  completedTrips: RecordedTrip[];
}

/**
 * Applies one delivery or clock tick. Without fixes, a tick ends a detected trip after at most 20
 * minutes, so a replay finishes with a tick one hour after its last row.
 */
export declare function advanceDetector(state: DetectorState, input: DetectorInput): DetectorResult;

/**
 * Starts a trip that only `stopTrip` ends. An active detected trip becomes the live trip and keeps
 * its distance; an active live trip is unchanged.
 */
export declare function startLiveTrip(state: DetectorState, nowMs: number): DetectorState;

/**
 * Completes the active trip, live or detected, whatever its distance, and suppresses detection for
 * the rest of that drive. With detection switched off, persist `INITIAL_DETECTOR_STATE` instead of
 * the returned state, which holds the parked position.
 */
export declare function stopTrip(state: DetectorState, nowMs: number): DetectorResult;

export declare function getDetectorStatus(state: DetectorState): DetectorStatus;
