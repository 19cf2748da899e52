import { MINUTE_MS, SECOND_MS } from '../../../src/domain/durations';
import { DRIVE_START_MS } from '../../../dev/build-drive';
import { buildLeg, getDistancesKm, PARKING, runLegs } from './run-detector';

test('records a 10 km drive with its start, end and distance', () => {
  expect(runLegs([buildLeg(10), PARKING]).trips).toEqual([
    {
      source: 'auto',
      startedAtMs: DRIVE_START_MS,
      endedAtMs: DRIVE_START_MS + 10 * MINUTE_MS,
      distanceKm: expect.closeTo(10, 3),
    },
  ]);
});

test('dates the start at the departure, not at the first fix', () => {
  const { trips } = runLegs([{ durationMs: 2 * MINUTE_MS }, buildLeg(10), PARKING]);

  expect((trips[0].startedAtMs - DRIVE_START_MS) / MINUTE_MS).toBeCloseTo(2, 1);
});

test('is still probing after 58 s of driving', () => {
  expect(runLegs([{ durationMs: 58 * SECOND_MS, distanceKm: 1 }]).phase).toBe('probing');
});

test('records after 60 s at 16 km/h', () => {
  expect(runLegs([{ distanceKm: 16 / 60, speedKmh: 16 }]).phase).toBe('recording');
});

test('records nothing at 14 km/h', () => {
  expect(runLegs([{ distanceKm: 3, speedKmh: 14 }, PARKING]).trips).toEqual([]);
});

test('records as soon as the car moves after an automotive event', () => {
  expect(runLegs([{ ...buildLeg(0.1), activity: 'automotive' }]).phase).toBe('recording');
});

test('returns to idle when an automotive event is followed by no movement', () => {
  const result = runLegs([{ durationMs: 4 * MINUTE_MS, activity: 'automotive' }]);

  expect(result).toMatchObject({ phase: 'idle', trips: [] });
});

test('detects stop-and-go traffic that never holds 15 km/h for 60 s', () => {
  const block = [{ distanceKm: 0.3, speedKmh: 36 }, { durationMs: 20 * SECOND_MS }];

  expect(getDistancesKm(runLegs([...Array(10).fill(block).flat(), PARKING]))).toEqual([3]);
});

test.each([0, -1])('detects a drive whose speed is reported as %i', (reportedSpeedMps) => {
  expect(getDistancesKm(runLegs([buildLeg(10), PARKING], { reportedSpeedMps }))).toEqual([10]);
});

test('detects a drive with one fix per minute', () => {
  const result = runLegs([buildLeg(10), PARKING], { fixIntervalMs: MINUTE_MS });

  expect(getDistancesKm(result)).toEqual([10]);
});

describe('cycling events', () => {
  const ride = { distanceKm: 8, speedKmh: 22, activity: 'cycling' };

  test('keep a bicycle at 22 km/h from showing as an active trip', () => {
    expect(runLegs([ride]).activeTrip).toBeNull();
  });

  test('keep a bicycle at 22 km/h from completing as a trip', () => {
    expect(runLegs([ride, PARKING]).trips).toEqual([]);
  });

  test('discard a ride that had started as a trip before the first of them', () => {
    expect(runLegs([{ distanceKm: 1, speedKmh: 22 }, ride, PARKING]).trips).toEqual([]);
  });

  test('are overruled by motorway speed', () => {
    expect(getDistancesKm(runLegs([{ ...ride, speedKmh: 110 }, PARKING]))).toEqual([8]);
  });

  test('do not shorten a drive that is mostly automotive', () => {
    const drive = { distanceKm: 9, speedKmh: 30, activity: 'automotive' };

    expect(getDistancesKm(runLegs([drive, ride, PARKING]))).toEqual([17]);
  });
});
