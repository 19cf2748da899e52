import * as fc from 'fast-check';
import {
  CONSUMPTION_L100_RANGE,
  DISTANCE_KM_RANGE,
  PRICE_PER_LITRE_RANGE,
  TIMESTAMP_MS_RANGE,
} from '../../../src/domain/limits';
import { PRICE_SOURCES, TRIP_SOURCES } from '../../../src/domain/trip';
import { findInvalidTripField } from '../../../src/domain/trip-validation';
import { FUEL_TYPES } from '../../../src/domain/vehicle';
import {
  buildBackupText,
  buildFilePayment,
  buildFileTrip,
  createBackupFixture,
  PAYOUT_DETAILS,
} from '../../support/backup-files';
import { buildRule } from '../../support/build-rule';
import { seedTrips } from '../../support/seed-trips';

const SEED = 20270111;
const RIDER_IDS = ['anna', 'ben', 'cem', 'dana'];

const createDoubleArbitrary = ({ minimum, maximum }) =>
  fc.double({ min: minimum, max: maximum, noNaN: true });
const timeArbitrary = fc.integer({ min: 0, max: TIMESTAMP_MS_RANGE.maximum });
const idArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme', minLength: 1 }),
  fc.constantFrom('\ufffd', '__proto__', '007', "'; DROP TABLE trips"),
);
const noteArbitrary = fc.oneof(
  idArbitrary,
  fc.string({ unit: 'binary' }),
  fc.constantFrom('\ufeff', 'null', '"\\\r\n', 'a\0b', '\ud83d'),
);

const tripArbitrary = fc
  .record({
    id: idArbitrary,
    startedAtMs: timeArbitrary,
    endedAtMs: timeArbitrary,
    createdAtMs: timeArbitrary,
    updatedAtMs: timeArbitrary,
    distanceKm: createDoubleArbitrary(DISTANCE_KM_RANGE),
    consumptionL100: createDoubleArbitrary(CONSUMPTION_L100_RANGE),
    pricePerLitre: fc.option(createDoubleArbitrary(PRICE_PER_LITRE_RANGE)),
    priceSource: fc.constantFrom(...PRICE_SOURCES),
    riderCount: fc.integer({ min: 1, max: 9 }),
    riderIds: fc.subarray(RIDER_IDS),
    fuelType: fc.constantFrom(...FUEL_TYPES),
    source: fc.constantFrom(...TRIP_SOURCES),
    status: fc.constant('completed'),
    needsReview: fc.boolean(),
    note: fc.option(noteArbitrary),
  })
  .map((trip) => ({ ...trip, priceSource: trip.pricePerLitre && trip.priceSource }))
  .filter((trip) => findInvalidTripField(trip) === null);

const paymentArbitrary = fc.record({
  id: fc.uuid(),
  riderId: fc.constantFrom(...RIDER_IDS),
  amountCents: fc.integer({ min: 1, max: 99_999_999 }),
  paidAtMs: timeArbitrary,
});

const sourceArbitrary = fc
  .tuple(fc.array(tripArbitrary), fc.array(paymentArbitrary))
  .map(([trips, payments]) => {
    const source = createBackupFixture();
    seedTrips(source.storage, trips);
    payments.forEach(source.storage.payments.savePayment);
    source.services.riders.setArchived('dana', true);
    return source;
  });

test('every storable trip and every balance survives export and import', async () => {
  const property = fc.asyncProperty(sourceArbitrary, async (source) => {
    const target = createBackupFixture({ isOnboarded: false });

    await target.importText(await source.exportBackupText());

    expect(target.getAllTrips()).toEqual(source.getAllTrips());
    expect(target.services.balances.getBalances()).toEqual(source.services.balances.getBalances());
  });

  await fc.assert(property, { seed: SEED, numRuns: 80 });
});

test('an export has no changes for the database that it came from', async () => {
  const property = fc.asyncProperty(sourceArbitrary, async (source) => {
    const preview = await source.previewImport(await source.exportBackupText());

    expect(preview.hasChanges).toBe(false);
  });

  await fc.assert(property, { seed: SEED, numRuns: 40 });
});

describe('fuzzing', () => {
  const validText = buildBackupText({
    riderProfiles: [{ id: 'anna', name: 'Anna', isArchived: false }],
    payments: [buildFilePayment()],
    commuteRules: [buildRule()],
    payoutDetails: PAYOUT_DETAILS,
    trips: [buildFileTrip({ riders: 2, riderIds: ['anna'] }), buildFileTrip({ id: 'trip-2' })],
  });

  const splicedTextArbitrary = fc
    .tuple(fc.nat(validText.length), fc.oneof(fc.nat(3), fc.nat(2000)), fc.string({ maxLength: 2 }))
    .map(
      ([index, count, text]) => validText.slice(0, index) + text + validText.slice(index + count),
    );

  const replacedValueArbitrary = fc
    .tuple(fc.nat(75), fc.oneof(fc.jsonValue(), fc.double(), fc.nat(12), fc.constant(undefined)))
    .map(([targetIndex, replacement]) => {
      let index = 0;
      const replaceValue = (_key, value) => (index++ === targetIndex ? replacement : value);
      return JSON.stringify(JSON.parse(validText), replaceValue) ?? '';
    });

  test.each([
    ['spliced text', splicedTextArbitrary],
    ['a replaced value', replacedValueArbitrary],
  ])('a file with %s gives valid trips or a complete message', async (_description, arbitrary) => {
    const property = fc.asyncProperty(arbitrary, async (text) => {
      const fixture = createBackupFixture({ isOnboarded: false });

      const refusal = await fixture.getRefusal(text);

      if (refusal === null) {
        await fixture.services.backup.commitImport('replace');
        expect(fixture.getAllTrips().filter(findInvalidTripField)).toEqual([]);
      } else {
        expect(refusal.cause).not.toMatch(/^$|backup\.problem|{{\w+}}|\[object/);
      }
    });

    await fc.assert(property, { seed: SEED, numRuns: 400 });
  });
});
