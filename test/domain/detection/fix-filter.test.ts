import { INITIAL_DETECTOR_STATE, startLiveTrip } from '../../../src/domain/detection/detector';
import { MINUTE_MS } from '../../../src/domain/durations';
import { buildDrive, DRIVE_START_MS, moveNorth } from '../../../dev/build-drive';
import { buildLeg, changeFixes, getDistancesKm, PARKING, runDrive } from './run-detector';

describe('fixes that alternate 33 m apart at 30 m accuracy and speed 0', () => {
  const standstill = buildDrive([{ durationMs: 30 * MINUTE_MS, accuracyM: 30 }]);
  const jitter = changeFixes(standstill, 0, Infinity, (fix, index) =>
    moveNorth(fix, (index % 2) * 0.033),
  );

  test('start no trip', () => {
    expect(runDrive(jitter)).toMatchObject({ trips: [], phase: 'idle' });
  });

  test('add no distance to a live trip', () => {
    const state = startLiveTrip(INITIAL_DETECTOR_STATE, DRIVE_START_MS);

    expect(runDrive(jitter, state).activeTrip.distanceKm).toBe(0);
  });
});

describe.each([
  ['at (0, 0)', () => ({ latitude: 0, longitude: 0 })],
  ['in one spot on another continent', () => ({ latitude: -33.9, longitude: 151.2 })],
  ['in one spot 2 km off the road', () => ({ latitude: 50.14, longitude: 8.73 })],
  ['that scatter', (_, index) => ({ latitude: 40 + (index % 7), longitude: index % 5 })],
  ['with a latitude of NaN', () => ({ latitude: Number.NaN })],
  ['with a latitude out of range', () => ({ latitude: 123 })],
  ['with a timestamp out of range', () => ({ timestampMs: 1e18 })],
  ['with an accuracy over 50 m', () => ({ longitude: 8.701, accuracyM: 51 })],
  ['with an accuracy of 0', () => ({ longitude: 8.701, accuracyM: 0 })],
  ['with an accuracy of -1', () => ({ longitude: 8.701, accuracyM: -1 })],
])('outliers %s', (_, getChange) => {
  test.each([1, 20])('are ignored in a drive, %i in a row', (count) => {
    const drive = changeFixes(buildDrive([buildLeg(10), PARKING]), 100, count, getChange);

    expect(getDistancesKm(runDrive(drive))).toEqual([10]);
  });

  test.each([1, 5])('are ignored as the first %i of the fixes', (count) => {
    const drive = buildDrive([{ durationMs: MINUTE_MS }, buildLeg(10), PARKING]);

    expect(getDistancesKm(runDrive(changeFixes(drive, 0, count, getChange)))).toEqual([10]);
  });

  test('are ignored as the first fix after a tunnel', () => {
    const tunnel = { ...buildLeg(4), hasSignal: false };
    const drive = buildDrive([buildLeg(3), tunnel, buildLeg(3), PARKING]);

    expect(getDistancesKm(runDrive(changeFixes(drive, 91, 1, getChange)))).toEqual([10]);
  });
});

test('counts fixes with an accuracy of exactly 50 m', () => {
  const drive = buildDrive([{ ...buildLeg(10), accuracyM: 50 }, PARKING]);

  expect(getDistancesKm(runDrive(drive))).toEqual([10]);
});

test('follows a track that jumps 100 km and stays there, without adding the jump', () => {
  const drive = buildDrive([buildLeg(10), PARKING]);
  const displaced = changeFixes(drive, 150, Infinity, (fix) => moveNorth(fix, 100));

  expect(getDistancesKm(runDrive(displaced))).toEqual([9.8]);
});
