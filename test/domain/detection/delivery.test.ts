import * as fc from 'fast-check';

import { INITIAL_DETECTOR_STATE } from '../../../src/domain/detection/detector';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/durations';
import { buildDrive, splitIntoBatches } from '../../../dev/build-drive';
import { buildLeg, getDistancesKm, PARKING, runBatches, runLegs } from './run-detector';

// It turns back twice, so a dropped batch would shorten the distance.
const drive = buildDrive([
  { ...buildLeg(2.05), activity: 'automotive' },
  buildLeg(-1.1),
  { durationMs: 4 * MINUTE_MS, activity: 'stationary' },
  buildLeg(0.85),
  buildLeg(-2),
  { durationMs: 12 * MINUTE_MS },
]);
const batches = splitIntoBatches(drive);
const cleanTrips = runBatches(batches).trips;

function swapPairs(orderedBatches, offset) {
  return orderedBatches.map((batch, index) => {
    const isFirstOfPair = index % 2 === offset;
    const partner = orderedBatches[isFirstOfPair ? index + 1 : index - 1] ?? batch;
    return { ...partner, nowMs: Math.max(batch.nowMs, partner.nowMs) };
  });
}

test('clean delivery gives one trip', () => {
  expect(getDistancesKm({ trips: cleanTrips })).toEqual([6]);
});

describe('gives the result of clean delivery', () => {
  test('when every batch is 30 minutes late', () => {
    const late = batches.map((batch) => ({ ...batch, nowMs: batch.nowMs + 30 * MINUTE_MS }));

    expect(runBatches(late).trips).toEqual(cleanTrips);
  });

  test('when batches are held back for 5 minutes while ticks arrive', () => {
    const heldBack = splitIntoBatches(drive, 5 * MINUTE_MS).flatMap((batch) => [
      { nowMs: batch.nowMs - SECOND_MS },
      batch,
    ]);

    expect(runBatches(heldBack).trips).toEqual(cleanTrips);
  });

  test('when the whole drive arrives in one batch', () => {
    expect(runBatches(splitIntoBatches(drive, HOUR_MS)).trips).toEqual(cleanTrips);
  });

  test('when every batch is delivered again after the next', () => {
    const repeated = batches.flatMap((batch, index) => [
      batch,
      { ...batches[index - 1], nowMs: batch.nowMs },
    ]);

    expect(runBatches(repeated).trips).toEqual(cleanTrips);
  });

  test('when the completed drive is delivered again', () => {
    const again = batches.map((batch) => ({ ...batch, nowMs: drive.endAtMs + MINUTE_MS }));

    expect(runBatches([...batches, ...again]).trips).toEqual(cleanTrips);
  });

  test.each([
    [10, 0],
    [10, 1],
    [120, 0],
    [120, 1],
  ])('when neighbouring batches of %i s are swapped, from batch %i', (intervalS, offset) => {
    const swapped = swapPairs(splitIntoBatches(drive, intervalS * SECOND_MS), offset);

    expect(runBatches(swapped).trips).toEqual(cleanTrips);
  });

  test('when the batch of the first turn is overtaken for 4 minutes', () => {
    const turnIndex = 12;
    const arrivalIndex = turnIndex + 24;
    const lateBatch = { ...batches[turnIndex], nowMs: batches[arrivalIndex].nowMs };

    const overtaken = batches.toSpliced(turnIndex, 1).toSpliced(arrivalIndex, 0, lateBatch);

    expect(runBatches(overtaken).trips).toEqual(cleanTrips);
  });

  test('when the fixes are shuffled inside each batch', () => {
    const shuffledFixes = batches.map(({ fixes }) =>
      fc.shuffledSubarray(fixes, { minLength: fixes.length }),
    );
    const property = fc.property(fc.tuple(...shuffledFixes), (fixLists) => {
      const shuffled = batches.map((batch, index) => ({ ...batch, fixes: fixLists[index] }));

      expect(runBatches(shuffled).trips).toEqual(cleanTrips);
    });

    return fc.assert(property, { seed: 1, numRuns: 10 });
  });

  test('when the state passes through JSON before every batch', () => {
    let state = INITIAL_DETECTOR_STATE;
    const trips = batches.flatMap((batch) => {
      const result = runBatches([batch], JSON.parse(JSON.stringify(state)));
      state = result.state;
      return result.trips;
    });

    expect(trips).toEqual(cleanTrips);
  });
});

test('includes the newest fix in the active trip', () => {
  expect(runLegs([buildLeg(3)]).activeTrip.distanceKm).toBeCloseTo(3, 3);
});

test('keeps the state as small in hour 3 as in minute 5', () => {
  const getStateLength = (distanceKm) =>
    JSON.stringify(runLegs([buildLeg(distanceKm)]).state).length;

  expect(getStateLength(180) / getStateLength(5)).toBeLessThan(1.1);
});

test('retains at most 600 fixes of a very large batch', () => {
  const { state } = runBatches(splitIntoBatches(buildDrive([buildLeg(60)]), HOUR_MS));

  expect(state.recentFixes).toHaveLength(600);
});

test('reports whole milliseconds for fractional timestamps', () => {
  const { trips } = runLegs([buildLeg(1), PARKING], { startAtMs: 1_800_000_000_000.25 });

  expect(trips).toMatchObject([{ startedAtMs: 1_800_000_000_000, endedAtMs: 1_800_000_060_000 }]);
});

test('yields no trip that is reversed or too short, for arbitrary events', () => {
  const offsetMs = fc.integer({ min: -HOUR_MS, max: HOUR_MS });
  const fixChange = fc.record(
    { latitude: fc.double(), accuracyM: fc.double(), speedMps: fc.option(fc.double()) },
    { requiredKeys: [] },
  );
  const fault = fc.tuple(fc.nat(batches.length - 1), offsetMs, offsetMs, fixChange);
  const property = fc.property(fc.array(fault), (faults) => {
    const faulty = [...batches];
    for (const [index, clockOffsetMs, fixOffsetMs, change] of faults) {
      const { nowMs, fixes } = batches[index];
      faulty[index] = {
        nowMs: nowMs + clockOffsetMs,
        fixes: fixes.map((fix) => ({
          ...fix,
          ...change,
          timestampMs: fix.timestampMs + fixOffsetMs,
        })),
      };
    }

    for (const trip of runBatches(faulty).trips) {
      expect(trip.endedAtMs).toBeGreaterThanOrEqual(trip.startedAtMs);
      expect(trip.distanceKm).toBeGreaterThanOrEqual(0.5);
    }
  });

  return fc.assert(property, { seed: 1, numRuns: 30 });
});
