import { createTripFormValues, getTripFormPrefill, toTripInput } from '../../src/domain/trip-form';
import { DEFAULT_VEHICLE } from '../../src/domain/vehicle';
import { buildTrip } from '../support/build-trip';

const CURRENT_PRICE = { pricePerLitre: 1.689, priceSource: 'live' };
const CACHED_TRIP = buildTrip({ distanceKm: 23.412345678901, priceSource: 'cached' });

function editTrip(trip, changes) {
  const values = { ...createTripFormValues(trip, DEFAULT_VEHICLE, 0), ...changes };
  const prefill = getTripFormPrefill({
    trip,
    vehicle: DEFAULT_VEHICLE,
    fuelType: values.fuelType,
    currentPrice: CURRENT_PRICE,
  });
  return toTripInput(values, prefill);
}

test('untouched fields keep their stored values', () => {
  expect(editTrip(CACHED_TRIP, { note: 'Office' })).toMatchObject({
    distanceKm: 23.412345678901,
    pricePerLitre: 1.8,
    priceSource: 'cached',
  });
});

test('another fuel type replaces a price from the service', () => {
  expect(editTrip(CACHED_TRIP, { fuelType: 'diesel' })).toMatchObject(CURRENT_PRICE);
});

test('another fuel type keeps a stored manual price', () => {
  expect(editTrip(buildTrip(), { fuelType: 'diesel' }).pricePerLitre).toBe(1.8);
});

test.each([
  ['1,75', 'manual'],
  ['1,80', 'cached'],
])('typing %s over a cached price of 1.8 gives the source %s', (price, expectedSource) => {
  expect(editTrip(CACHED_TRIP, { price }).priceSource).toBe(expectedSource);
});

test('a trip without a price does not get the current one unasked', () => {
  expect(editTrip(buildTrip({ pricePerLitre: null }), {})).toBeNull();
});
