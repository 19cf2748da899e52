import {
  advanceDetector,
  getDetectorStatus,
  INITIAL_DETECTOR_STATE,
  type RecordedTrip,
} from '../../../src/domain/detection/detector';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/durations';
import { buildDrive, splitIntoBatches } from '../../../dev/build-drive';

/** A standstill that outlasts the stop rule. */
export const PARKING = { durationMs: 6 * MINUTE_MS };

/** A leg at 60 km/h, so that each kilometre takes one minute. */
export function buildLeg(distanceKm) {
  return { distanceKm, speedKmh: 60 };
}

/** Merges the result of `getChange` into `count` fixes, from `startIndex` on. */
export function changeFixes(drive, startIndex, count, getChange) {
  const fixes = drive.fixes.map((fix, index) =>
    index >= startIndex && index < startIndex + count ? { ...fix, ...getChange(fix, index) } : fix,
  );
  return { ...drive, fixes };
}

export function runBatches(batches, initialState = INITIAL_DETECTOR_STATE) {
  let state = initialState;
  const trips: RecordedTrip[] = [];
  for (const batch of batches) {
    const result = advanceDetector(state, batch);
    state = result.state;
    trips.push(...result.completedTrips);
  }
  return { state, trips, ...getDetectorStatus(state) };
}

export function runDrive(drive, initialState = INITIAL_DETECTOR_STATE) {
  return runBatches(splitIntoBatches(drive), initialState);
}

export function runLegs(legs, options = {}) {
  return runDrive(buildDrive(legs, options));
}

/** An idle detector that is parked at DRIVE_ORIGIN, last seen there 8 hours before `startAtMs`. */
export function buildParkedState(startAtMs) {
  return runLegs([PARKING], { startAtMs: startAtMs - 8 * HOUR_MS }).state;
}

/** Rounded to 100 m. */
export function getDistancesKm({ trips }) {
  return trips.map((trip) => Number(trip.distanceKm.toFixed(1)));
}
