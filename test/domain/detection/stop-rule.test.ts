import * as fc from 'fast-check';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/durations';
import { buildDrive, DRIVE_START_MS, moveNorth, splitIntoBatches } from '../../../dev/build-drive';
import { buildLeg, getDistancesKm, PARKING, runBatches, runDrive, runLegs } from './run-detector';

function runLegsWithoutTicks(legs) {
  return runBatches(splitIntoBatches(buildDrive(legs)).filter((batch) => batch.fixes.length > 0));
}

describe('a standstill', () => {
  test('of 5 minutes ends the trip', () => {
    expect(getDistancesKm(runLegs([buildLeg(10), { durationMs: 5 * MINUTE_MS }]))).toEqual([10]);
  });

  test.each([240, 296])('of %i s stays within one trip', (durationS) => {
    const legs = [buildLeg(5), { durationMs: durationS * SECOND_MS }, buildLeg(5), PARKING];

    expect(getDistancesKm(runLegs(legs))).toEqual([10]);
  });

  test('with a stationary event at a red light stays within one trip', () => {
    const redLight = { durationMs: MINUTE_MS, activity: 'stationary' };

    expect(getDistancesKm(runLegs([buildLeg(5), redLight, buildLeg(5), PARKING]))).toEqual([10]);
  });

  test('of 6 minutes separates two trips', () => {
    expect(getDistancesKm(runLegs([buildLeg(5), PARKING, buildLeg(3), PARKING]))).toEqual([5, 3]);
  });

  test('ends the trip although its fixes scatter beyond their accuracy radius', () => {
    const drive = buildDrive([buildLeg(10), { durationMs: 8 * MINUTE_MS }]);
    const errorsM = fc.sample(fc.noBias(fc.integer({ min: -8, max: 8 })), {
      seed: 1,
      numRuns: drive.fixes.length,
    });
    const fixes = drive.fixes.map((fix, index) => ({
      ...fix,
      ...moveNorth(fix, errorsM[index] / 1000),
    }));

    expect(runDrive({ ...drive, fixes }).phase).toBe('idle');
  });

  test('with only Wi-Fi positions ends the trip', () => {
    expect(runLegs([buildLeg(5), { ...PARKING, accuracyM: 65 }]).phase).toBe('idle');
  });
});

test('keeps the distance of a 10-minute queue at 6 km/h', () => {
  const legs = [buildLeg(5), { distanceKm: 1, speedKmh: 6 }, buildLeg(5), PARKING];

  expect(getDistancesKm(runLegs(legs))).toEqual([11]);
});

test.each([
  [0.49, []],
  [0.51, [0.5]],
])('applies the 0.5 km minimum to a drive of %d km', (distanceKm, expectedKm) => {
  expect(getDistancesKm(runLegs([{ distanceKm, speedKmh: 25 }, PARKING]))).toEqual(expectedKm);
});

describe.each([
  ['with ticks', runLegs],
  ['without ticks', runLegsWithoutTicks],
])('a gap in the fixes, %s', (_, run) => {
  const tunnel = { durationMs: 6 * MINUTE_MS, distanceKm: 8, hasSignal: false };
  const garage = { durationMs: 3 * HOUR_MS, hasSignal: false };

  test('of 6 minutes and 8 km is part of one trip', () => {
    expect(getDistancesKm(run([buildLeg(5), tunnel, buildLeg(5), PARKING]))).toEqual([18]);
  });

  test('of 6 minutes and 8 km after a wait at the tunnel portal is part of one trip', () => {
    const legs = [buildLeg(5), { durationMs: MINUTE_MS }, tunnel, buildLeg(5), PARKING];

    expect(getDistancesKm(run(legs))).toEqual([18]);
  });

  test('of 3 hours at one position separates two trips', () => {
    expect(getDistancesKm(run([buildLeg(5), garage, buildLeg(3), PARKING]))).toEqual([5, 3]);
  });

  test('of 3 hours ends the first trip at its last movement', () => {
    const { trips } = run([buildLeg(5), garage, buildLeg(3), PARKING]);

    expect(trips[0].endedAtMs).toBe(DRIVE_START_MS + 5 * MINUTE_MS);
  });

  test('of 8 minutes at one position separates two trips', () => {
    const legs = [buildLeg(5), { ...garage, durationMs: 8 * MINUTE_MS }, buildLeg(3), PARKING];

    expect(getDistancesKm(run(legs))).toEqual([5, 3]);
  });
});

test.each(['stationary', 'automotive', 'walking', 'cycling'])(
  'keeps one trip when a %s event arrives in a tunnel',
  (activity) => {
    const halfTunnel = { durationMs: 3 * MINUTE_MS, distanceKm: 4, hasSignal: false, activity };
    const legs = [buildLeg(5), halfTunnel, halfTunnel, buildLeg(5), PARKING];

    expect(getDistancesKm(runLegs(legs))).toEqual([18]);
  },
);

describe('without fixes, a tick ends the trip', () => {
  const buildSilence = (minutes) => ({ durationMs: minutes * MINUTE_MS, hasSignal: false });

  test.each([
    [19, 'recording'],
    [20, 'idle'],
  ])('20 minutes after the car was seen moving: at minute %i it is %s', (minutes, phase) => {
    expect(runLegs([buildLeg(5), buildSilence(minutes)]).phase).toBe(phase);
  });

  test.each([
    [9, 'recording'],
    [10, 'idle'],
  ])('10 minutes after the car was seen to stop: at minute %i it is %s', (minutes, phase) => {
    const legs = [buildLeg(5), { durationMs: MINUTE_MS }, buildSilence(minutes - 1)];

    expect(runLegs(legs).phase).toBe(phase);
  });
});

describe('a walk after parking', () => {
  test.each([
    ['with walking events', { activity: 'walking' }, {}],
    ['without motion events', {}, {}],
    ['without motion events or speeds', {}, { reportedSpeedMps: -1 }],
  ])('adds no distance %s', (_, motion, options) => {
    const walk = { distanceKm: 1, speedKmh: 6, ...motion };

    expect(getDistancesKm(runLegs([buildLeg(10), walk, PARKING], options))).toEqual([10]);
  });

  test('does not delay the end time', () => {
    const { trips } = runLegs([buildLeg(10), { distanceKm: 1, speedKmh: 6 }, PARKING]);

    expect(trips[0].endedAtMs).toBe(DRIVE_START_MS + 10 * MINUTE_MS);
  });

  test('ends the trip 200 m from the car', () => {
    const walk = { distanceKm: 0.21, speedKmh: 5, activity: 'walking' };

    expect(runLegs([buildLeg(10), walk]).phase).toBe('idle');
  });

  test('to pay for fuel neither splits the trip nor adds distance', () => {
    const legs = [
      buildLeg(5),
      { distanceKm: 0.08, speedKmh: 5, activity: 'walking' },
      { distanceKm: -0.08, speedKmh: 5 },
      { ...buildLeg(5), activity: 'automotive' },
      PARKING,
    ];

    expect(getDistancesKm(runLegs(legs))).toEqual([10]);
  });
});
