import * as fc from 'fast-check';
import { calculateTripCost } from '../../src/domain/cost';
import { roundToCents, roundToDecimals } from '../../src/domain/rounding';

test.each([
  [1.005, 101],
  [1.0049, 100],
  [1.00499999, 100],
  [8.345, 835],
  [1234567.005, 123456701],
  [0, 0],
])('rounds %d euros to %d cents', (amountEuros, expectedCents) => {
  expect(roundToCents(amountEuros)).toBe(expectedCents);
});

test('rounds a half up at three decimals', () => {
  expect(roundToDecimals(1.7445, 3)).toBe(1.745);
});

test('a rounded share equals the result of exact integer arithmetic', () => {
  const inputs = fc.record({
    distanceTenths: fc.integer({ min: 1, max: 2000 }).map((value) => value * 10),
    consumptionTenths: fc.integer({ min: 4, max: 60 }).map((value) => value * 5),
    priceThousandths: fc.integer({ min: 500, max: 5000 }),
    riderCount: fc.integer({ min: 1, max: 9 }),
  });

  return fc.assert(
    fc.property(inputs, ({ distanceTenths, consumptionTenths, priceThousandths, riderCount }) => {
      const numerator = BigInt(distanceTenths * consumptionTenths * priceThousandths);
      const denominator = BigInt(100_000 * riderCount);
      const { perPersonCost } = calculateTripCost({
        distanceKm: distanceTenths / 10,
        consumptionL100: consumptionTenths / 10,
        pricePerLitre: priceThousandths / 1000,
        riderCount,
      });

      expect(roundToCents(perPersonCost)).toBe(
        Number((2n * numerator + denominator) / (2n * denominator)),
      );
    }),
    { seed: 1, numRuns: 5000 },
  );
});
