import { HOUR_MS, MINUTE_MS } from '../../src/domain/durations';
import { createServices } from '../../src/services/create-services';
import { buildTrip, buildTripInput } from '../support/build-trip';
import { createTestServices } from '../support/create-test-services';
import { dumpDatabase, getDumpsAfterEachFailedWrite } from '../support/database-faults';

function createServicesWithTrip(overrides = {}) {
  const context = createTestServices();
  context.storage.riders.saveRider({ id: 'anna', name: 'Anna', isArchived: false });
  context.storage.riders.saveRider({ id: 'ben', name: 'Ben', isArchived: true });
  const trip = buildTrip(overrides);
  context.storage.trips.saveTrip(trip);
  return { ...context, trip };
}

describe('createTrip', () => {
  test('stores a trip that a restarted app can read', () => {
    const { services, ports } = createTestServices();

    const id = services.trips.createTrip(buildTripInput({ distanceKm: 42.5 }));

    expect(createServices(ports).trips.getTrip(id)).toMatchObject({ distanceKm: 42.5 });
  });

  test('stores SQL syntax in a note as text', () => {
    const { services } = createTestServices();

    const id = services.trips.createTrip(buildTripInput({ note: "'); DROP TABLE trips; --" }));

    expect(services.trips.getTrip(id).note).toBe("'); DROP TABLE trips; --");
  });

  test.each(['a\0b', 'a\ud83db', '\ufeffa', '👩🏽‍🔧', 'null'])(
    'keeps the note %j on a driver that ends text at a NUL',
    (note) => {
      const { services, ports } = createTestServices();
      const run = ports.database.run.bind(ports.database);
      const endAtNul = (value) => (typeof value === 'string' ? value.split('\0')[0] : value);
      ports.database.run = (sql, parameters) => run(sql, parameters?.map(endAtNul));

      const id = services.trips.createTrip(buildTripInput({ note }));

      expect(services.trips.getTrip(id).note).toBe(note);
    },
  );

  test.each([
    ['distanceKm', 0],
    ['distanceKm', 2000.1],
    ['distanceKm', NaN],
    ['consumptionL100', 1.9],
    ['pricePerLitre', 5.01],
    ['riderCount', 10],
    ['riderCount', 2.5],
    ['startedAtMs', 0.5],
  ])('rejects %s=%d', (field, value) => {
    const { services } = createTestServices();

    expect(() => services.trips.createTrip(buildTripInput({ [field]: value }))).toThrow(
      `invalid ${field}`,
    );
  });

  test('rejects a rider count that leaves no seat for the driver', () => {
    const { services } = createServicesWithTrip();

    expect(() =>
      services.trips.createTrip(buildTripInput({ riderCount: 1, riderIds: ['anna'] })),
    ).toThrow('invalid riderIds');
  });

  test('does not notify the screens of a failed write', () => {
    const { services, ports } = createTestServices();
    const revision = services.store.get('dataRevision');
    ports.database.remainingWriteCount = 0;

    expect(() => services.trips.createTrip(buildTripInput())).toThrow('disk is full');
    expect(services.store.get('dataRevision')).toBe(revision);
  });
});

test('getRecentTrips returns the three latest trips, newest first', () => {
  const { services, storage } = createTestServices();
  [2, 4, 1, 3].forEach((hour) =>
    storage.trips.saveTrip(buildTrip({ id: `hour-${hour}`, startedAtMs: hour * HOUR_MS })),
  );

  expect(services.trips.getRecentTrips().map(({ id }) => id)).toEqual([
    'hour-4',
    'hour-3',
    'hour-2',
  ]);
});

describe('updateTrip', () => {
  test('leaves the other fields exactly as stored', () => {
    const { services, ports, trip } = createServicesWithTrip({ distanceKm: 23.412345678901 });

    services.trips.updateTrip(trip.id, { note: 'Office' });

    expect(services.trips.getTrip(trip.id)).toEqual({
      ...trip,
      note: 'Office',
      updatedAtMs: ports.clock.getTimeMs(),
    });
  });

  test('keeps the duration when the start time changes', () => {
    const { services, trip } = createServicesWithTrip({
      startedAtMs: 0,
      endedAtMs: 30 * MINUTE_MS,
    });

    services.trips.updateTrip(trip.id, { startedAtMs: HOUR_MS });

    expect(services.trips.getTrip(trip.id).endedAtMs).toBe(90 * MINUTE_MS);
  });

  test('ends the review of a detected trip when its riders change', () => {
    const { services, trip } = createServicesWithTrip({ source: 'auto', needsReview: true });

    services.trips.updateTrip(trip.id, { riderCount: 2 });

    expect(services.trips.getTrip(trip.id).needsReview).toBe(false);
  });

  test('keeps a detected trip in review when only its price changes', () => {
    const { services, trip } = createServicesWithTrip({ source: 'auto', needsReview: true });

    services.trips.updateTrip(trip.id, { pricePerLitre: 1.7 });

    expect(services.trips.getTrip(trip.id).needsReview).toBe(true);
  });

  test('changes nothing when any of its writes fails', async () => {
    const { services, ports, trip } = createServicesWithTrip({ riderIds: ['anna'] });
    const dumpBefore = dumpDatabase(ports.database);

    const dumps = await getDumpsAfterEachFailedWrite(ports.database, () =>
      services.trips.updateTrip(trip.id, { distanceKm: 5, riderIds: ['ben'] }),
    );

    expect(dumps).toEqual([dumpBefore]);
  });
});

test('setRiders changes no trip when one of them does not exist', () => {
  const { services, trip } = createServicesWithTrip();

  expect(() =>
    services.trips.setRiders([trip.id, 'missing'], { riderCount: 2, riderIds: ['anna'] }),
  ).toThrow('does not exist');
  expect(services.trips.getTrip(trip.id)).toEqual(trip);
});

describe('repeatTrip', () => {
  test('copies the trip to the present at the current price', async () => {
    const { services, ports, trip } = createServicesWithTrip({ riderIds: ['anna'] });
    await services.prices.refreshPrices();

    const id = services.trips.repeatTrip(trip.id);

    expect(services.trips.getTrip(id)).toMatchObject({
      startedAtMs: ports.clock.getTimeMs(),
      distanceKm: 100,
      riderIds: ['anna'],
      pricePerLitre: 1.769,
      priceSource: 'live',
    });
  });

  test('turns an archived rider into a guest', () => {
    const { services, trip } = createServicesWithTrip({ riderIds: ['anna', 'ben'] });

    const id = services.trips.repeatTrip(trip.id);

    expect(services.trips.getTrip(id)).toMatchObject({ riderCount: 3, riderIds: ['anna'] });
  });

  test('leaves the price open when no current price is known', () => {
    const { services, trip } = createServicesWithTrip();

    const id = services.trips.repeatTrip(trip.id);

    expect(services.trips.getTrip(id).pricePerLitre).toBeNull();
  });
});

test('a vehicle change leaves past trips unchanged', () => {
  const { services, trip } = createServicesWithTrip();

  services.settings.saveVehicle({
    fuelType: 'diesel',
    consumptionPreset: 'high',
    consumptionL100: 9.5,
  });

  expect(services.trips.getTrip(trip.id)).toEqual(trip);
});
