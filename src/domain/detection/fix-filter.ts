import { SECOND_MS } from '../durations';
import { isInRange, TIMESTAMP_MS_RANGE } from '../limits';
import {
  MAX_ACCURACY_M,
  MAX_CAR_SPEED_MPS,
  RUN_CONFIRMATION_MS,
  SIGNAL_GAP_MS,
  STATIC_RUN_CONFIRMATION_MS,
} from './constants';
import type { LocationFix } from './events';
import { calculateDistanceM, type TimedPosition } from './geometry';

/** A fix with a valid position and a known accuracy. */
export interface ValidFix extends TimedPosition {
  accuracyM: number;
  speedMps: number | null;
}

/** Consecutive fixes that one car can have produced. */
interface Run {
  first: ValidFix;
  last: ValidFix;
}

export interface FixFilter {
  accepted: Run | null;
  /** The latest fixes that contradict `accepted` but agree with each other. */
  rejected: Run | null;
}

export const INITIAL_FIX_FILTER: FixFilter = { accepted: null, rejected: null };

/** With 'replaces-run', the fixes since the last 'starts-run' have turned out to be outliers. */
export type FixVerdict = 'outlier' | 'continues-run' | 'starts-run' | 'replaces-run';

/** Returns null for an unusable fix, and maps an unknown or impossible speed to null. */
export function validateFix(fix: LocationFix): ValidFix | null {
  const { timestampMs, latitude, longitude, accuracyM, speedMps } = fix;
  const isOnEarth = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
  // Receivers without a position report (0, 0).
  const hasPosition = isOnEarth && (latitude !== 0 || longitude !== 0);
  const hasAccuracy = accuracyM !== null && accuracyM > 0 && Number.isFinite(accuracyM);
  if (!hasPosition || !hasAccuracy || !isInRange(timestampMs, TIMESTAMP_MS_RANGE)) {
    return null;
  }
  const hasSpeed = speedMps !== null && speedMps > 0 && speedMps <= MAX_CAR_SPEED_MPS;
  return {
    timestampMs: Math.round(timestampMs),
    latitude,
    longitude,
    accuracyM,
    speedMps: hasSpeed ? speedMps : null,
  };
}

export function isReachable(from: ValidFix, to: ValidFix): boolean {
  const rangeM = (MAX_CAR_SPEED_MPS * (to.timestampMs - from.timestampMs)) / SECOND_MS;
  return calculateDistanceM(from, to) <= rangeM + from.accuracyM + to.accuracyM;
}

function getDurationMs(run: Run): number {
  return run.last.timestampMs - run.first.timestampMs;
}

/** Repeated outliers come within reach as time passes, so the nearer run claims the fix. */
function continuesRejectedRun(accepted: Run, rejected: Run, fix: ValidFix): boolean {
  return (
    isReachable(rejected.last, fix) &&
    calculateDistanceM(rejected.last, fix) < calculateDistanceM(accepted.last, fix)
  );
}

/** Outliers stay in one spot or scatter, so a run that travels is confirmed sooner. */
function isConfirmed(run: Run): boolean {
  const hasTravelled = calculateDistanceM(run.first, run.last) > MAX_ACCURACY_M;
  return getDurationMs(run) >= (hasTravelled ? RUN_CONFIRMATION_MS : STATIC_RUN_CONFIRMATION_MS);
}

function acceptRun(run: Run, verdict: FixVerdict) {
  return { filter: { accepted: run, rejected: null }, verdict };
}

/** Decides whether `fix`, which has passed the accuracy limit, belongs to the car's track. */
export function filterFix(
  { accepted, rejected }: FixFilter,
  fix: ValidFix,
): { filter: FixFilter; verdict: FixVerdict } {
  const newRun = { first: fix, last: fix };
  if (!accepted) {
    return acceptRun(newRun, 'starts-run');
  }

  if (rejected && continuesRejectedRun(accepted, rejected, fix)) {
    const run = { first: rejected.first, last: fix };
    if (!isConfirmed(accepted) && getDurationMs(run) > getDurationMs(accepted)) {
      return acceptRun(run, 'replaces-run');
    }
    return isConfirmed(run)
      ? acceptRun(run, 'starts-run')
      : { filter: { accepted, rejected: run }, verdict: 'outlier' };
  }

  if (!isReachable(accepted.last, fix)) {
    return { filter: { accepted, rejected: newRun }, verdict: 'outlier' };
  }
  return fix.timestampMs - accepted.last.timestampMs > SIGNAL_GAP_MS
    ? acceptRun(newRun, 'starts-run')
    : acceptRun({ first: accepted.first, last: fix }, 'continues-run');
}
