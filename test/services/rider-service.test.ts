import { buildRule } from '../support/build-rule';
import { createTestServices } from '../support/create-test-services';
import { dumpDatabase, getDumpsAfterEachFailedWrite } from '../support/database-faults';
import { recordPayment } from '../support/reference-month';
import { buildTripAt, seedTrips } from '../support/seed-trips';

const TRIP = buildTripAt('2027-01-08T07:42', { riderIds: ['anna', 'ben'] });

function createServicesWithRiders() {
  const context = createTestServices();
  seedTrips(context.storage, [TRIP]);
  return { ...context, riders: context.services.riders };
}

test('adds a rider under the cleaned name', () => {
  const { riders } = createServicesWithRiders();

  expect(riders.getRider(riders.addRider(' Emil '))).toMatchObject({
    name: 'Emil',
    isArchived: false,
  });
});

test('refuses a name that another rider has', () => {
  const { riders } = createServicesWithRiders();

  expect(() => riders.renameRider('anna', 'BEN')).toThrow(RangeError);
});

test("changes the case of a rider's own name", () => {
  const { riders } = createServicesWithRiders();

  riders.renameRider('anna', 'ANNA');

  expect(riders.getRider('anna').name).toBe('ANNA');
});

test('archiving keeps the balance', () => {
  const { riders, services } = createServicesWithRiders();

  riders.setArchived('anna', true);

  expect(services.balances.getBalances()[0]).toMatchObject({
    rider: { id: 'anna', isArchived: true },
    balanceCents: 420,
  });
});

describe('deleting a rider', () => {
  test('makes the rider a guest on past trips', () => {
    const { riders, services } = createServicesWithRiders();

    riders.deleteRider('anna');

    expect(services.trips.getTrip(TRIP.id)).toMatchObject({ riderCount: 3, riderIds: ['ben'] });
  });

  test("deletes only that rider's payments", () => {
    const { riders, services, storage } = createServicesWithRiders();
    recordPayment(services, 100);
    recordPayment(services, 200, '2027-01-09T12:00', 'ben');

    riders.deleteRider('anna');

    expect(storage.payments.getPayments()).toMatchObject([{ riderId: 'ben' }]);
  });

  test('removes the rider from a shared rule', () => {
    const { riders, storage } = createServicesWithRiders();
    storage.records.set('commuteRules', [buildRule({ riderIds: ['anna', 'ben'] })]);

    riders.deleteRider('anna');

    expect(storage.records.get('commuteRules')).toEqual([buildRule({ riderIds: ['ben'] })]);
  });

  test('deletes a rule that has no other rider', () => {
    const { riders, storage } = createServicesWithRiders();
    storage.records.set('commuteRules', [buildRule({ riderIds: ['anna'] })]);

    riders.deleteRider('anna');

    expect(storage.records.get('commuteRules')).toEqual([]);
  });

  test('changes nothing when a write fails', async () => {
    const { riders, ports } = createServicesWithRiders();
    const dump = dumpDatabase(ports.database);

    expect(
      await getDumpsAfterEachFailedWrite(ports.database, () => riders.deleteRider('anna')),
    ).toEqual([dump]);
  });
});
