import { INITIAL_DETECTOR_STATE, startLiveTrip } from '../../../src/domain/detection/detector';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/durations';
import { buildDrive, DRIVE_START_MS, splitIntoBatches } from '../../../dev/build-drive';
import {
  buildLeg,
  buildParkedState,
  getDistancesKm,
  PARKING,
  runBatches,
  runDrive,
} from './run-detector';

const drive = buildDrive([buildLeg(10), PARKING]);

/** The change falls in the middle of a batch, halfway through the drive. */
function changeClock(clockChangeMs, fixChangeMs = clockChangeMs) {
  const changedAtMs = DRIVE_START_MS + 305 * SECOND_MS;
  const shiftTime = (timeMs, changeMs) => (timeMs > changedAtMs ? timeMs + changeMs : timeMs);
  return splitIntoBatches(drive).map(({ nowMs, fixes }) => ({
    nowMs: shiftTime(nowMs, clockChangeMs),
    fixes: fixes.map((fix) => ({ ...fix, timestampMs: shiftTime(fix.timestampMs, fixChangeMs) })),
  }));
}

const CHANGES_MS = [-DAY_MS, -HOUR_MS, -2 * MINUTE_MS, -30 * SECOND_MS, 2 * MINUTE_MS, HOUR_MS];

test.each(CHANGES_MS)(
  'a live trip keeps its distance when the clock moves by %i ms',
  (changeMs) => {
    const state = startLiveTrip(INITIAL_DETECTOR_STATE, DRIVE_START_MS);

    expect(runBatches(changeClock(changeMs), state).activeTrip.distanceKm).toBeCloseTo(10, 1);
  },
);

test.each([-DAY_MS, -HOUR_MS, -2 * MINUTE_MS, -30 * SECOND_MS, 2 * MINUTE_MS])(
  'a detected trip keeps its distance when the clock moves by %i ms',
  (changeMs) => {
    expect(getDistancesKm(runBatches(changeClock(changeMs)))).toEqual([10]);
  },
);

test('a clock set forward by an hour divides a detected trip like a stop of an hour', () => {
  expect(getDistancesKm(runBatches(changeClock(HOUR_MS)))).toEqual([5.1, 4.9]);
});

test('one fix that is stamped an hour ahead does not divide a trip', () => {
  const batches = splitIntoBatches(drive);
  batches[30].fixes[2] = { ...batches[30].fixes[2], timestampMs: DRIVE_START_MS + HOUR_MS };

  expect(getDistancesKm(runBatches(batches))).toEqual([10]);
});

test('a trip keeps its duration when the clock is set back', () => {
  const [trip] = runBatches(changeClock(-HOUR_MS)).trips;

  expect((trip.endedAtMs - trip.startedAtMs) / MINUTE_MS).toBeCloseTo(10, 0);
});

test.each([-HOUR_MS, HOUR_MS])(
  'fixes on satellite time give one trip when the clock moves by %i ms',
  (changeMs) => {
    expect(getDistancesKm(runBatches(changeClock(changeMs, 0)))).toEqual([10]);
  },
);

describe('after the clock was set back while parked', () => {
  const parkedState = buildParkedState(DRIVE_START_MS + DAY_MS);

  test('the next drive is detected', () => {
    expect(getDistancesKm(runDrive(drive, parkedState))).toEqual([10]);
  });

  test('a live trip starts at the current time', () => {
    const { activeTrip } = runDrive(drive, startLiveTrip(parkedState, DRIVE_START_MS));

    expect(activeTrip.startedAtMs).toBe(DRIVE_START_MS);
  });
});
