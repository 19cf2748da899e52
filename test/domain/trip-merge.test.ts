import * as fc from 'fast-check';
import { calculateTripCost } from '../../src/domain/cost';
import { HOUR_MS } from '../../src/domain/durations';
import { canMergeTrips, mergeTrips } from '../../src/domain/trip-merge';
import { findInvalidTripField } from '../../src/domain/trip-validation';
import { buildTrip } from '../support/build-trip';

const UPDATED_AT_MS = 20 * HOUR_MS;

const buildFirstTrip = (overrides = {}) =>
  buildTrip({ id: 'first', startedAtMs: 8 * HOUR_MS, endedAtMs: 9 * HOUR_MS, ...overrides });

const buildSecondTrip = (overrides = {}) =>
  buildTrip({ id: 'second', startedAtMs: 10 * HOUR_MS, endedAtMs: 13 * HOUR_MS, ...overrides });

const mergeWith = (firstOverrides, secondOverrides) =>
  mergeTrips(buildFirstTrip(firstOverrides), buildSecondTrip(secondOverrides), UPDATED_AT_MS);

describe('canMergeTrips', () => {
  test.each([
    ['a gap of exactly 3 hours', { startedAtMs: 12 * HOUR_MS }, true],
    ['a longer gap', { startedAtMs: 12 * HOUR_MS + 1 }, false],
    ['exactly 2,000 km in total', { distanceKm: 1900 }, true],
    ['more than 2,000 km in total', { distanceKm: 1900.1 }, false],
    ['another fuel type', { fuelType: 'diesel' }, false],
    ['a price on only one trip', { pricePerLitre: null }, false],
  ])('decides on %s', (_description, overrides, expected) => {
    expect(canMergeTrips(buildFirstTrip(), buildSecondTrip(overrides))).toBe(expected);
  });
});

describe('mergeTrips', () => {
  test('weights the consumption by distance and the price by litres', () => {
    const merged = mergeWith(
      { distanceKm: 100, consumptionL100: 10, pricePerLitre: 1 },
      { distanceKm: 300, consumptionL100: 5, pricePerLitre: 2 },
    );

    expect(merged).toMatchObject({ distanceKm: 400, consumptionL100: 6.25, pricePerLitre: 1.6 });
  });

  test('leaves an equal consumption and price unchanged', () => {
    const merged = mergeWith(
      { distanceKm: 23.4, pricePerLitre: 1.769 },
      { distanceKm: 7.7, pricePerLitre: 1.769 },
    );

    expect(merged).toMatchObject({ consumptionL100: 7, pricePerLitre: 1.769 });
  });

  test('spans from the first start to the second end', () => {
    expect(mergeWith({}, {})).toMatchObject({ startedAtMs: 8 * HOUR_MS, endedAtMs: 13 * HOUR_MS });
  });

  test('keeps the first end when it is the later one', () => {
    expect(mergeWith({ endedAtMs: 14 * HOUR_MS }, {}).endedAtMs).toBe(14 * HOUR_MS);
  });

  test('keeps the riders of the previous trip', () => {
    const merged = mergeWith({ riderIds: ['anna'], riderCount: 3 }, { riderIds: ['ben'] });

    expect(merged).toMatchObject({ riderIds: ['anna'], riderCount: 3 });
  });

  test.each([
    ['Lake', 'Lunch', 'Lake\nLunch'],
    ['Lake', 'Lake', 'Lake'],
    [null, 'Lunch', 'Lunch'],
    [null, null, null],
  ])('combines the notes %j and %j into %j', (firstNote, secondNote, expected) => {
    expect(mergeWith({ note: firstNote }, { note: secondNote }).note).toBe(expected);
  });

  test('leaves two trips without a price unpriced', () => {
    const merged = mergeWith({ pricePerLitre: null }, { pricePerLitre: null });

    expect(merged).toMatchObject({ pricePerLitre: null, priceSource: null });
  });

  test('rejects trips that cannot be merged', () => {
    expect(() => mergeWith({}, { fuelType: 'diesel' })).toThrow(RangeError);
  });

  describe('for any two trips', () => {
    const costInputs = fc.record({
      distanceKm: fc.double({ min: Number.MIN_VALUE, max: 1000, noNaN: true }),
      consumptionL100: fc.double({ min: 2, max: 30, noNaN: true }),
      pricePerLitre: fc.double({ min: 0.5, max: 5, noNaN: true }),
    });
    const assertProperty = (predicate) =>
      fc.assert(fc.property(costInputs, costInputs, predicate), { seed: 1, numRuns: 2000 });
    const getTotalCost = (input) => calculateTripCost({ ...input, riderCount: 1 }).totalCost;

    test('keeps the summed cost', () => {
      return assertProperty((first, second) => {
        const expectedCost = getTotalCost(first) + getTotalCost(second);

        expect(getTotalCost(mergeWith(first, second))).toBeCloseTo(expectedCost, 10);
      });
    });

    test('gives a valid trip', () => {
      return assertProperty((first, second) => {
        expect(findInvalidTripField(mergeWith(first, second))).toBeNull();
      });
    });
  });
});
