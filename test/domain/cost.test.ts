import { calculateTripCost } from '../../src/domain/cost';
import { buildTrip } from '../support/build-trip';

test('multiplies distance, consumption and price', () => {
  const trip = buildTrip({ distanceKm: 100, consumptionL100: 7, pricePerLitre: 1.8 });

  expect(calculateTripCost(trip).totalCost).toBeCloseTo(12.6, 10);
});

test('divides the unrounded total by the rider count', () => {
  const trip = buildTrip({ distanceKm: 23.4, pricePerLitre: 1.769, riderCount: 4 });

  expect(calculateTripCost(trip).perPersonCost).toBeCloseTo(0.7244055, 10);
});

test('gives no cost for a trip without a price', () => {
  expect(calculateTripCost(buildTrip({ pricePerLitre: null }))).toBeNull();
});
