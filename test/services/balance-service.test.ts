import { createTestServices } from '../support/create-test-services';
import { buildCommute, recordPayment, seedReferenceMonth } from '../support/reference-month';

const DECEMBER_MS = Date.parse('2026-12-15T12:00');
const JANUARY_MS = Date.parse('2027-01-15T12:00');
const FIRST_TRIP_ID = '2026-12-01T07:40';

function createReferenceMonth(...otherTrips) {
  const { services, storage } = createTestServices();
  seedReferenceMonth(storage, otherTrips);
  return {
    services,
    getBalance: (riderId = 'anna') => services.balances.getDetailedBalance(riderId),
    getStatement: (timeMs) => services.balances.getStatement('anna', timeMs),
  };
}

describe('a balance', () => {
  test('is the exact sum of the shares, rounded once', () => {
    expect(createReferenceMonth().getBalance().balanceCents).toBe(2463);
  });

  test('rounds half a cent up', () => {
    const trip = buildCommute('2027-01-04T07:40', {
      distanceKm: 20,
      consumptionL100: 5,
      pricePerLitre: 2.01,
      riderCount: 2,
      riderIds: ['ben'],
    });

    expect(createReferenceMonth(trip).getBalance('ben').balanceCents).toBe(101);
  });

  test.each([
    [2463, 0],
    [1000, 1463],
    [2500, -37],
  ])('after a payment of %i cents is %i cents', (amountCents, expectedCents) => {
    const { services, getBalance } = createReferenceMonth();

    recordPayment(services, amountCents);

    expect(getBalance().balanceCents).toBe(expectedCents);
  });

  test('exists for a rider without trips', () => {
    expect(createReferenceMonth().services.balances.getBalances()).toMatchObject([
      { riderId: 'anna', balanceCents: 2463 },
      { riderId: 'ben', balanceCents: 0 },
      { riderId: 'cem', balanceCents: 0 },
      { riderId: 'dana', balanceCents: 0 },
    ]);
  });

  test('omits a trip that is still recording', () => {
    const { getBalance } = createReferenceMonth(
      buildCommute('2027-01-11T09:00', { status: 'recording' }),
    );

    expect(getBalance().balanceCents).toBe(2463);
  });

  test('omits a trip whose deletion can still be undone', () => {
    const { services, getBalance } = createReferenceMonth();

    services.tripDeletion.deleteTrips([FIRST_TRIP_ID]);

    expect(getBalance().balanceCents).toBe(2391);
  });

  test('includes a trip again when its deletion is undone', () => {
    const { services, getBalance } = createReferenceMonth();

    services.tripDeletion.undoDeletion(services.tripDeletion.deleteTrips([FIRST_TRIP_ID]));

    expect(getBalance().balanceCents).toBe(2463);
  });

  test('reports the trips without a price', () => {
    const { getBalance } = createReferenceMonth(
      buildCommute('2027-01-05T07:40', { pricePerLitre: null }),
      buildCommute('2027-01-04T07:40', { pricePerLitre: null }),
    );

    expect(getBalance()).toMatchObject({
      balanceCents: 2463,
      unpricedTripCount: 2,
      unpricedTripId: '2027-01-04T07:40',
    });
  });
});

describe('the unpaid trips', () => {
  test('are all trips before the first payment', () => {
    expect(createReferenceMonth().getBalance().unpaidTrips).toEqual({
      tripCount: 34,
      distanceKm: expect.closeTo(795.6),
      firstStartedAtMs: Date.parse('2026-12-01T07:40'),
      lastStartedAtMs: Date.parse('2026-12-23T17:10'),
    });
  });

  test('omit the trips that a payment covers, whatever its date', () => {
    const { services, getBalance } = createReferenceMonth(buildCommute('2027-01-04T07:40'));

    recordPayment(services, 2463, '2027-01-09T12:00');

    expect(getBalance().unpaidTrips.tripCount).toBe(1);
  });

  test('include a partly paid trip', () => {
    const { services, getBalance } = createReferenceMonth();

    recordPayment(services, 100);

    expect(getBalance().unpaidTrips.tripCount).toBe(33);
  });
});

describe('a statement', () => {
  test('prints each share rounded to the cent', () => {
    const { trips } = createReferenceMonth().getStatement(DECEMBER_MS);

    expect(trips.map((trip) => trip.shareCents)).toEqual(Array(34).fill(72));
  });

  test('closes the gap to the balance with a rounding amount', () => {
    expect(createReferenceMonth().getStatement(DECEMBER_MS)).toMatchObject({
      carriedOverCents: 0,
      tripsCents: 2448,
      roundingCents: 15,
      openCents: 2463,
    });
  });

  test('shows a payment in the month of its date', () => {
    const { services, getStatement } = createReferenceMonth();

    recordPayment(services, 2463, '2027-01-01T00:00');

    expect(getStatement(JANUARY_MS)).toMatchObject({
      carriedOverCents: 2463,
      paidCents: 2463,
      openCents: 0,
    });
  });

  test('starts at local midnight', () => {
    const { getStatement } = createReferenceMonth(
      buildCommute('2026-12-31T23:59'),
      buildCommute('2027-01-01T00:00'),
    );

    expect(getStatement(JANUARY_MS).trips).toMatchObject([{ tripId: '2027-01-01T00:00' }]);
  });

  test('has no share for a trip without a price', () => {
    const { getStatement } = createReferenceMonth(
      buildCommute('2027-01-04T07:40', { pricePerLitre: null }),
    );

    expect(getStatement(JANUARY_MS).trips).toMatchObject([{ shareCents: null }]);
  });
});
