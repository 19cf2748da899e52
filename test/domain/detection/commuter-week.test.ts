import {
  advanceDetector,
  getDetectorStatus,
  INITIAL_DETECTOR_STATE,
} from '../../../src/domain/detection/detector';
import { calculateDistanceM } from '../../../src/domain/detection/geometry';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/durations';
import { buildDrive, splitIntoBatches } from '../../../dev/build-drive';

const BATCH_INTERVAL_MS = 10 * SECOND_MS;
const TRIP_COUNT = 10;
const COMMUTE_KM = 20;
const COMMUTE_MINUTES = 24;

const buildWalk = (distanceKm) => ({ distanceKm, speedKmh: 5, activity: 'walking' });
const buildStay = (hours) => ({ durationMs: hours * HOUR_MS, activity: 'stationary' });
const buildCommute = (distanceKm) => ({
  distanceKm,
  durationMs: COMMUTE_MINUTES * MINUTE_MS,
  activity: 'automotive',
});

function buildWeek(carParkDistanceKm) {
  const day = [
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
  const legs = Array.from({ length: TRIP_COUNT / 2 }, () => day.map((leg) => ({ ...leg })));
  return buildDrive(legs.flat(), { fixIntervalMs: 5 * SECOND_MS });
}

/** While idle, the phone delivers a geofence exit and one coarse fix per 150 m and minute. */
function simulatePhone(week) {
  let state = INITIAL_DETECTOR_STATE;
  let activity = 'unknown';
  let lastIdleFix = null;
  let gpsMs = 0;
  const trips = [];

  for (const { nowMs, fixes, motionEvents } of splitIntoBatches(week, BATCH_INTERVAL_MS)) {
    const { phase, parkedPosition } = getDetectorStatus(state);
    const fix = fixes.at(-1);
    activity = motionEvents.at(-1)?.activity ?? activity;
    let input;
    if (phase === 'idle') {
      const isFixDue =
        !lastIdleFix ||
        (calculateDistanceM(lastIdleFix, fix) >= 150 &&
          fix.timestampMs - lastIdleFix.timestampMs >= MINUTE_MS);
      lastIdleFix = isFixDue ? fix : lastIdleFix;
      input = {
        fixes: isFixDue ? [{ ...fix, accuracyM: 100, speedMps: 0 }] : [],
        hasExitedGeofence: parkedPosition && calculateDistanceM(parkedPosition, fix) > 250,
      };
    } else {
      gpsMs += BATCH_INTERVAL_MS;
      const motionEvent = { timestampMs: nowMs, activity, confidence: 'high' };
      input = { fixes, motionEvents: [motionEvent] };
    }
    const result = advanceDetector(state, { nowMs, ...input });
    state = result.state;
    trips.push(...result.completedTrips);
  }
  return { trips, excessGpsMinutesPerTrip: gpsMs / MINUTE_MS / TRIP_COUNT - COMMUTE_MINUTES };
}

describe.each([0.05, 0.4])('a commuter week with the car park %d km from work', (distanceKm) => {
  const { trips, excessGpsMinutesPerTrip } = simulatePhone(buildWeek(distanceKm));

  test('yields every commute to within 0.5 km', () => {
    expect(trips.map((trip) => Math.round(trip.distanceKm))).toEqual(Array(TRIP_COUNT).fill(20));
  });

  test('uses at most 6 minutes of GPS per trip beyond the driving time', () => {
    expect(excessGpsMinutesPerTrip).toBeLessThanOrEqual(6);
  });
});
