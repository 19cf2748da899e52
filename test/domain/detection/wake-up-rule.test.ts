import { advanceDetector } from '../../../src/domain/detection/detector';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/durations';
import { buildDrive, DRIVE_ORIGIN, DRIVE_START_MS, moveNorth } from '../../../dev/build-drive';
import {
  buildLeg,
  buildParkedState,
  getDistancesKm,
  PARKING,
  runBatches,
  runDrive,
  runLegs,
} from './run-detector';

const parkedState = buildParkedState(DRIVE_START_MS);
const geofenceExit = { nowMs: DRIVE_START_MS, hasExitedGeofence: true };

function runAfterGeofenceExit(distanceKm, legs) {
  const drive = buildDrive(legs, { origin: moveNorth(DRIVE_ORIGIN, distanceKm) });
  return runDrive(drive, advanceDetector(parkedState, geofenceExit).state);
}

test('starts probing on a geofence exit', () => {
  expect(runBatches([geofenceExit], parkedState).phase).toBe('probing');
});

test.each([
  [1, 100, 'probing'],
  [0.2, 100, 'idle'],
  [1, 2000, 'idle'],
])('after an idle fix %d km away with %i m accuracy, is %s', (distanceKm, accuracyM, phase) => {
  const position = moveNorth(DRIVE_ORIGIN, distanceKm);
  const fix = { ...position, timestampMs: DRIVE_START_MS, accuracyM, speedMps: 0 };

  expect(runBatches([{ nowMs: DRIVE_START_MS, fixes: [fix] }], parkedState).phase).toBe(phase);
});

describe('the segment before the first accurate fix', () => {
  test('is included after a wake-up 1 km from the parked position', () => {
    expect(getDistancesKm(runAfterGeofenceExit(1, [buildLeg(9), PARKING]))).toEqual([10]);
  });

  test('is included when coarse fixes come first', () => {
    const legs = [{ ...buildLeg(1), accuracyM: 100 }, buildLeg(8), PARKING];

    expect(getDistancesKm(runAfterGeofenceExit(1, legs))).toEqual([10]);
  });

  test('is included when a coarse fix inside the geofence came just before', () => {
    const position = moveNorth(DRIVE_ORIGIN, 0.33);
    const nowMs = DRIVE_START_MS - SECOND_MS;
    const fixes = [{ ...position, timestampMs: nowMs, accuracyM: 100, speedMps: 0 }];
    const { state } = runBatches([{ nowMs, fixes }], parkedState);
    const drive = buildDrive([buildLeg(9.6), PARKING], { origin: moveNorth(DRIVE_ORIGIN, 0.4) });

    expect(getDistancesKm(runDrive(drive, state))).toEqual([10]);
  });

  test('dates the start back at 30 km/h', () => {
    const { trips } = runAfterGeofenceExit(1, [buildLeg(9), PARKING]);

    expect((DRIVE_START_MS - trips[0].startedAtMs) / MINUTE_MS).toBeCloseTo(2, 1);
  });

  test('is left out when the phone reappears 40 km away', () => {
    expect(getDistancesKm(runAfterGeofenceExit(40, [buildLeg(9), PARKING]))).toEqual([9]);
  });

  test('is no trip on its own', () => {
    expect(runAfterGeofenceExit(1, [PARKING]).trips).toEqual([]);
  });
});

describe('probing', () => {
  test.each([
    [170, 'probing'],
    [180, 'idle'],
  ])('at a standstill, after %i s, is %s', (durationS, phase) => {
    expect(runAfterGeofenceExit(0.3, [{ durationMs: durationS * SECOND_MS }]).phase).toBe(phase);
  });

  test('without fixes ends on a tick after 3 minutes', () => {
    const tick = { nowMs: DRIVE_START_MS + 3 * MINUTE_MS };

    expect(runBatches([geofenceExit, tick], parkedState).phase).toBe('idle');
  });

  test('ends on a tick after 3 minutes when only a cached fix has arrived', () => {
    const timestampMs = DRIVE_START_MS - 60 * MINUTE_MS;
    const fixes = [{ ...DRIVE_ORIGIN, timestampMs, accuracyM: 10, speedMps: 0 }];
    const tick = { nowMs: DRIVE_START_MS + 3 * MINUTE_MS };
    const batches = [geofenceExit, { nowMs: DRIVE_START_MS, fixes }, tick];

    expect(runBatches(batches, parkedState).phase).toBe('idle');
  });

  test('ends after 10 s with a walking event', () => {
    const walk = { durationMs: 10 * SECOND_MS, distanceKm: 0.014, activity: 'walking' };

    expect(runAfterGeofenceExit(0.3, [walk]).phase).toBe('idle');
  });

  test('ends after 30 s at walking pace without motion events', () => {
    const walk = { durationMs: 30 * SECOND_MS, distanceKm: 0.042 };

    expect(runAfterGeofenceExit(0.3, [walk]).phase).toBe('idle');
  });

  test('continues at walking pace with an automotive event', () => {
    const queue = { distanceKm: 0.1, speedKmh: 5, activity: 'automotive' };

    expect(runAfterGeofenceExit(0.3, [queue]).phase).toBe('probing');
  });

  test('continues at driving speed despite a walking event', () => {
    const legs = [{ ...buildLeg(9), activity: 'walking' }, PARKING];

    expect(getDistancesKm(runAfterGeofenceExit(1, legs))).toEqual([10]);
  });

  test('indoors moves the parked position to a Wi-Fi position', () => {
    const { parkedPosition } = runAfterGeofenceExit(1, [{ ...PARKING, accuracyM: 65 }]);

    expect(parkedPosition).toEqual({ latitude: 50.109, longitude: 8.7 });
  });
});

test('retains only one rounded position after a trip', () => {
  const origin = { latitude: 50.123456, longitude: 8.765432 };
  const { state } = runLegs([buildLeg(10), PARKING], { origin });

  const coordinates = JSON.stringify(state).match(/(?<="(?:latitude|longitude)":)[\d.]+/g);
  expect(new Set(coordinates)).toEqual(new Set(['50.213', '8.765']));
});
