import {
  getDetectorStatus,
  INITIAL_DETECTOR_STATE,
  startLiveTrip,
  stopTrip,
} from '../../../src/domain/detection/detector';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/durations';
import { buildDrive, DRIVE_ORIGIN, DRIVE_START_MS, moveNorth } from '../../../dev/build-drive';
import { buildLeg, PARKING, runBatches, runDrive, runLegs } from './run-detector';

const startedState = startLiveTrip(INITIAL_DETECTOR_STATE, DRIVE_START_MS);

function runLiveLegs(legs, options = {}) {
  return runDrive(buildDrive(legs, options), startedState);
}

test('is active before the first fix', () => {
  expect(getDetectorStatus(startedState).activeTrip).toEqual({
    source: 'live',
    startedAtMs: DRIVE_START_MS,
    distanceKm: 0,
    lastMovementAtMs: DRIVE_START_MS,
    lastAccurateFixAtMs: null,
  });
});

test('reports the last movement and the last accurate fix', () => {
  const legs = [buildLeg(2), { durationMs: MINUTE_MS }, { durationMs: MINUTE_MS, accuracyM: 80 }];

  expect(runLiveLegs(legs).activeTrip).toMatchObject({
    lastMovementAtMs: DRIVE_START_MS + 2 * MINUTE_MS,
    lastAccurateFixAtMs: DRIVE_START_MS + 3 * MINUTE_MS,
  });
});

test.each([true, false])('outlasts an hour of parking with hasSignal=%s', (hasSignal) => {
  const { activeTrip } = runLiveLegs([
    buildLeg(2),
    { durationMs: HOUR_MS, hasSignal },
    buildLeg(3),
  ]);

  expect(activeTrip.distanceKm).toBeCloseTo(5, 2);
});

test('bridges an hour without fixes in a straight line', () => {
  const legs = [buildLeg(2), { ...buildLeg(60), hasSignal: false }, PARKING];

  expect(runLiveLegs(legs).activeTrip.distanceKm).toBeCloseTo(62, 2);
});

test('leaves out a walk during a long stop', () => {
  const legs = [buildLeg(2), { distanceKm: 1, speedKmh: 6 }, PARKING, buildLeg(3)];

  expect(runLiveLegs(legs).activeTrip.distanceKm).toBeCloseTo(5, 1);
});

test('ignores a cached fix from before the start', () => {
  const position = moveNorth(DRIVE_ORIGIN, -3);
  const fix = { ...position, timestampMs: DRIVE_START_MS - HOUR_MS, accuracyM: 5, speedMps: 0 };
  const { state } = runBatches([{ nowMs: DRIVE_START_MS, fixes: [fix] }], startedState);

  expect(runDrive(buildDrive([buildLeg(2)]), state).activeTrip.distanceKm).toBeCloseTo(2, 2);
});

test('is unchanged by a second start', () => {
  const { state, activeTrip } = runLiveLegs([buildLeg(2)]);

  const restarted = startLiveTrip(state, DRIVE_START_MS + 2 * MINUTE_MS);

  expect(getDetectorStatus(restarted).activeTrip).toEqual(activeTrip);
});

test('takes over an active detected trip', () => {
  const state = startLiveTrip(runLegs([buildLeg(2)]).state, DRIVE_START_MS + 2 * MINUTE_MS);

  expect(getDetectorStatus(state).activeTrip).toMatchObject({
    source: 'live',
    distanceKm: expect.closeTo(2, 2),
  });
});

describe('a stop by hand', () => {
  const stoppedAtMs = DRIVE_START_MS + 5 * MINUTE_MS;

  function runAfterStop(legs, options = {}) {
    const { state } = stopTrip(runLiveLegs([buildLeg(5)]).state, stoppedAtMs);
    const origin = moveNorth(DRIVE_ORIGIN, 5);
    return runDrive(buildDrive(legs, { startAtMs: stoppedAtMs, origin, ...options }), state);
  }

  test('completes a trip under 0.5 km at the time of the stop', () => {
    const { completedTrips } = stopTrip(runLiveLegs([buildLeg(0.2)]).state, stoppedAtMs);

    expect(completedTrips).toEqual([
      {
        source: 'live',
        startedAtMs: DRIVE_START_MS,
        endedAtMs: stoppedAtMs,
        distanceKm: expect.closeTo(0.2, 3),
      },
    ]);
  });

  test('completes a detected trip', () => {
    const { completedTrips } = stopTrip(runLegs([buildLeg(5)]).state, stoppedAtMs);

    expect(completedTrips).toMatchObject([{ source: 'auto', distanceKm: expect.closeTo(5, 2) }]);
  });

  test('does nothing without an active trip', () => {
    expect(stopTrip(INITIAL_DETECTOR_STATE, stoppedAtMs).completedTrips).toEqual([]);
  });

  test('keeps the rest of the drive from being detected', () => {
    expect(runAfterStop([buildLeg(30), PARKING]).trips).toEqual([]);
  });

  test('stays idle on the sparse, coarse fixes of the rest of the drive', () => {
    const options = { fixIntervalMs: MINUTE_MS, reportedSpeedMps: 0 };

    expect(runAfterStop([{ ...buildLeg(30), accuracyM: 500 }], options).phase).toBe('idle');
  });

  test('lets a drive be detected that follows a walk from the car', () => {
    const walk = { distanceKm: 0.8, speedKmh: 5 };

    const { trips } = runAfterStop([walk, buildLeg(7), PARKING]);

    expect(trips).toMatchObject([{ distanceKm: expect.closeTo(7, 0) }]);
  });

  test('lets the next drive be detected', () => {
    const result = runAfterStop([buildLeg(2), PARKING, buildLeg(7), PARKING]);

    expect(result.trips).toMatchObject([{ distanceKm: expect.closeTo(7, 0) }]);
  });
});
