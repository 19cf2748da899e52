import * as fc from 'fast-check';
import { parseNumberInput } from '../../src/domain/number-input';
import { english } from '../../src/i18n/resources';

test.each([
  ['price', '1,769', 1.769],
  ['price', '1.769', 1.769],
  ['price', ' 1,80 ', 1.8],
  ['price', '1,80\u00a0€', 1.8],
  ['price', '€1.80', 1.8],
  ['price', '1,769 €/l', 1.769],
  ['price', '€1.769/L', 1.769],
  ['price', ',9', 0.9],
  ['price', '0.5', 0.5],
  ['price', '5', 5],
  ['consumption', '6,8', 6.8],
  ['consumption', '7,', 7],
  ['consumption', '6,8 l/100 km', 6.8],
  ['consumption', '2', 2],
  ['consumption', '30', 30],
  ['distance', '1200', 1200],
  ['distance', '1.2', 1.2],
  ['distance', '0.750', 0.75],
  ['distance', '1.200,5', 1200.5],
  ['distance', '1,200.5', 1200.5],
  ['distance', '1 200', 1200],
  ['distance', '23,4 km', 23.4],
  ['distance', '2000', 2000],
  ['payment', '24,63', 24.63],
  ['payment', 'EUR 24.63', 24.63],
  ['payment', '\u202a24,63\u00a0€\u202c', 24.63],
  ['payment', '1.024,63 €', 1024.63],
])('parses the %s "%s" as %d', (field, text, expectedValue) => {
  expect(parseNumberInput(field, text)).toEqual({ value: expectedValue, error: null });
});

test.each([
  ['distance', '1.200', 'validation.ambiguous'],
  ['distance', '1,200', 'validation.ambiguous'],
  ['payment', '1.200', 'validation.ambiguous'],
  ['distance', '12abc', 'validation.notANumber'],
  ['distance', '1e3', 'validation.notANumber'],
  ['distance', '0x10', 'validation.notANumber'],
  ['distance', 'Infinity', 'validation.notANumber'],
  ['distance', '1.200.5', 'validation.notANumber'],
  ['distance', '1 2', 'validation.notANumber'],
  ['distance', ',', 'validation.notANumber'],
  ['distance', '  ', 'validation.required.distance'],
  ['distance', '0', 'validation.range.distance'],
  ['distance', '-5', 'validation.range.distance'],
  ['distance', '2000,1', 'validation.range.distance'],
  ['consumption', '1.9', 'validation.range.consumption'],
  ['consumption', '30.1', 'validation.range.consumption'],
  ['price', '0.49', 'validation.range.price'],
  ['price', '176,9', 'validation.range.price'],
  ['payment', '0.125', 'validation.wholeCents'],
])('rejects the %s "%s" with %s', (field, text, expectedError) => {
  expect(parseNumberInput(field, text)).toEqual({ value: null, error: expectedError });
});

test('any text gives a distance in range or an error that has a message', () => {
  const numberLikeText = fc.string({ unit: fc.constantFrom(...'0123456789.,- ekm€') });

  return fc.assert(
    fc.property(fc.oneof(numberLikeText, fc.string({ unit: 'binary' })), (text) => {
      const { value, error } = parseNumberInput('distance', text);

      if (error === null) {
        expect(value > 0 && value <= 2000).toBe(true);
      } else {
        expect(english).toHaveProperty(error);
      }
    }),
    { seed: 2, numRuns: 3000 },
  );
});
