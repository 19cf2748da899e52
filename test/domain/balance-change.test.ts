import { calculateBalanceChanges } from '../../src/domain/balance-change';
import { buildTrip } from '../support/build-trip';

const TRIP = buildTrip({ riderIds: ['anna'] });

test('a deletion lowers the balance of each named rider', () => {
  expect(calculateBalanceChanges([TRIP], [])).toEqual([{ riderId: 'anna', amountCents: -630 }]);
});

test('a further rider lowers the share of the others', () => {
  expect(calculateBalanceChanges([TRIP], [buildTrip({ riderIds: ['anna', 'ben'] })])).toEqual([
    { riderId: 'anna', amountCents: -210 },
    { riderId: 'ben', amountCents: 420 },
  ]);
});

test('a new note changes no balance', () => {
  expect(calculateBalanceChanges([TRIP], [{ ...TRIP, note: 'Office' }])).toEqual([]);
});
