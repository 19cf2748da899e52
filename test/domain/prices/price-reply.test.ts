import * as fc from 'fast-check';
import { parsePriceReply } from '../../../src/domain/prices/price-reply';

function parseStations(stations) {
  const openStations = stations.map((station) => ({ isOpen: true, dist: 1, ...station }));
  return parsePriceReply(JSON.stringify({ ok: true, stations: openStations }), 10);
}

test('rounds the mean of each fuel type to three decimals', () => {
  const reply = parseStations([
    { e5: 1.749, diesel: 1.659 },
    { e5: 1.74, diesel: 1.669 },
  ]);

  expect(reply.averages).toEqual({
    e5: { pricePerLitre: 1.745, stationCount: 2 },
    diesel: { pricePerLitre: 1.664, stationCount: 2 },
  });
});

test.each([
  ['is closed', { e10: 1.2, isOpen: false }],
  ['is outside the radius', { e10: 1.2, dist: 10.1 }],
  ['reports null', { e10: null }],
  ['reports 0', { e10: 0 }],
  ['reports false', { e10: false }],
  ['reports 9.999', { e10: 9.999 }],
  ['omits the price', {}],
])('ignores a station that %s', (_description, station) => {
  expect(parseStations([{ e10: 1.769 }, station]).averages.e10).toEqual({
    pricePerLitre: 1.769,
    stationCount: 1,
  });
});

test('an empty station list gives no average and no failure', () => {
  expect(parseStations([])).toEqual({ failure: null, averages: {} });
});

test.each([
  ['{"ok":false,"message":"Key existiert nicht oder ist deaktiviert"}', 'rejectedKey'],
  ['{"ok":false,"message":"lng nicht angegeben"}', 'serviceError'],
  ['{"ok":true}', 'serviceError'],
  ['<html>Hotel login</html>', 'serviceError'],
  ['null', 'serviceError'],
])('reports the body %s as %s', (body, expectedFailure) => {
  expect(parsePriceReply(body, 10)).toEqual({ failure: expectedFailure });
});

test('any body gives a failure or averages from 0.50 to 5.00', () => {
  const price = fc.oneof(fc.double(), fc.double({ min: 0, max: 6 }), fc.jsonValue());
  const station = fc.oneof(
    fc.record({ isOpen: fc.boolean(), dist: fc.jsonValue(), e5: price, e10: price, diesel: price }),
    fc.jsonValue(),
  );
  const reply = fc.record({ ok: fc.constant(true), stations: fc.array(station) });
  const body = fc.oneof(
    reply.map((value) => JSON.stringify(value)),
    fc.json(),
    fc.string(),
  );

  return fc.assert(
    fc.property(body, (text) => {
      const { failure, averages = {} } = parsePriceReply(text, 10);
      const prices = Object.values(averages).map((average) => average.pricePerLitre);

      expect([null, 'serviceError', 'rejectedKey']).toContain(failure);
      expect(prices.filter((value) => !(value >= 0.5 && value <= 5))).toEqual([]);
    }),
    { seed: 3, numRuns: 1000 },
  );
});
