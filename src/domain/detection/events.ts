import type { Coordinates } from '../coordinates';

/**
 * Android reports an unknown accuracy or speed as 0 and iOS as a negative number. The detector
 * treats null, 0 and negative values alike as unknown, so adapters pass them through unchanged.
 */
export interface LocationFix extends Coordinates {
  /** Time of the measurement, not of its delivery. It can be fractional. */
  timestampMs: number;
  /** A fix of unknown accuracy is ignored. */
  accuracyM: number | null;
  /** An unknown speed is derived from displacement. */
  speedMps: number | null;
}

/**
 * In order of precedence: when the platform detects several activities at once (iOS reports
 * automotive and stationary at a red light), the event carries the first. Running is 'walking'.
 */
export const MOTION_ACTIVITIES = [
  'automotive',
  'cycling',
  'walking',
  'stationary',
  'unknown',
] as const;
export type MotionActivity = (typeof MOTION_ACTIVITIES)[number];

/** Indexed by expo-location's confidence value, 0 to 2. */
export const MOTION_CONFIDENCES = ['low', 'medium', 'high'] as const;
export type MotionConfidence = (typeof MOTION_CONFIDENCES)[number];

export interface MotionEvent {
  /** On iOS, the start of the activity, which can be long before its delivery. */
  timestampMs: number;
  activity: MotionActivity;
  confidence: MotionConfidence;
}

/** One delivery. With `nowMs` alone it is a clock tick. Events may be late, repeated or shuffled. */
export interface DetectorInput {
  /** The phone's clock at delivery. */
  nowMs: number;
  fixes?: readonly LocationFix[];
  motionEvents?: readonly MotionEvent[];
  hasExitedGeofence?: boolean;
}
