import { buildTripInput } from '../support/build-trip';
import { createTestServices } from '../support/create-test-services';
import { dumpDatabase } from '../support/database-faults';

const LARGE_TRIP = buildTripInput({ note: 'x'.repeat(100_000) });

/** SQLite raises its real SQLITE_FULL as soon as the database needs another page. */
function createServicesOnFullDisk() {
  const { services, ports } = createTestServices();
  services.trips.createTrip(buildTripInput());
  ports.database.execute('PRAGMA max_page_count = 1');
  return { services, database: ports.database };
}

test('a save on a full disk fails and changes nothing', () => {
  const { services, database } = createServicesOnFullDisk();
  const dumpBefore = dumpDatabase(database);

  expect(() => services.trips.createTrip(LARGE_TRIP)).toThrow('database or disk is full');
  expect(dumpDatabase(database)).toEqual(dumpBefore);
});

test('the same save succeeds once there is space again', () => {
  const { services, database } = createServicesOnFullDisk();
  expect(() => services.trips.createTrip(LARGE_TRIP)).toThrow('database or disk is full');
  database.execute('PRAGMA max_page_count = 100000');

  services.trips.createTrip(LARGE_TRIP);

  expect(services.trips.getRecentTrips()).toHaveLength(2);
});
