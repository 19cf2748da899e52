import { INITIAL_DETECTOR_STATE, startLiveTrip } from '../../../src/domain/detection/detector';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/durations';
import { buildDrive, DRIVE_START_MS, moveNorth } from '../../../dev/build-drive';
import {
  buildLeg,
  buildParkedState,
  changeFixes,
  getDistancesKm,
  PARKING,
  runDrive,
} from './run-detector';

const liveState = startLiveTrip(INITIAL_DETECTOR_STATE, DRIVE_START_MS);

test.each([
  [5, 0.3],
  [5, -0.3],
  [30, -2],
])('with a fix every %i s, one that is %d km off adds no distance', (intervalS, offsetKm) => {
  const drive = buildDrive([buildLeg(10), PARKING], { fixIntervalMs: intervalS * SECOND_MS });

  const faulty = changeFixes(drive, 10, 1, (fix) => moveNorth(fix, offsetKm));

  expect(getDistancesKm(runDrive(faulty))).toEqual([10]);
});

test.each([1, 2])('%i wrong positions of a parked phone, 3 km off, are no trip', (count) => {
  const standstill = buildDrive([{ durationMs: HOUR_MS }], { fixIntervalMs: 2 * MINUTE_MS });

  const faulty = changeFixes(standstill, 0, count, (fix) => moveNorth(fix, 3));

  expect(runDrive(faulty, buildParkedState(DRIVE_START_MS)).trips).toEqual([]);
});

test('three wrong positions in one spot add no distance after parking', () => {
  const drive = buildDrive([buildLeg(10), PARKING], { fixIntervalMs: 30 * SECOND_MS });

  const faulty = changeFixes(drive, 23, 3, (fix) => moveNorth(fix, 2));

  expect(getDistancesKm(runDrive(faulty))).toEqual([10]);
});

test('jitter beyond the claimed accuracy adds no distance after parking', () => {
  const drive = buildDrive([buildLeg(10), { durationMs: 15 * MINUTE_MS, accuracyM: 10 }]);

  const jitter = changeFixes(drive, 301, Infinity, (fix, index) =>
    moveNorth(fix, (index % 2) * 0.033),
  );

  expect(getDistancesKm(runDrive(jitter))).toEqual([10]);
});

test('a turn that the reported speeds explain keeps its distance', () => {
  const legs = [buildLeg(2), buildLeg(-2), PARKING];

  expect(getDistancesKm(runDrive(buildDrive(legs, { fixIntervalMs: 30 * SECOND_MS })))).toEqual([
    4,
  ]);
});

test('two drives without fixes, there and back around a long stop, both count', () => {
  const there = { ...buildLeg(8), hasSignal: false };
  const back = { ...buildLeg(-8), hasSignal: false };

  const { activeTrip } = runDrive(buildDrive([PARKING, there, PARKING, back, PARKING]), liveState);

  expect(activeTrip.distanceKm).toBeCloseTo(16, 1);
});
