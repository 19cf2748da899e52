import { createServices } from '../../src/services/create-services';
import { buildTrip } from '../support/build-trip';
import { createTestServices } from '../support/create-test-services';
import { dumpDatabase, getDumpsAfterEachFailedWrite } from '../support/database-faults';

function createServicesWithTrips(...ids) {
  const { services, ports, storage } = createTestServices();
  ids.forEach((id) => storage.trips.saveTrip(buildTrip({ id })));
  const getStoredIds = () => dumpDatabase(ports.database).trips.map((row) => row.id);
  return { services, ports, deletion: services.tripDeletion, getStoredIds };
}

test('hides a trip at once', () => {
  const { services, deletion } = createServicesWithTrips('a');

  deletion.deleteTrips(['a']);

  expect(services.trips.getRecentTrips()).toEqual([]);
});

test('undo restores the trip unchanged until just before 5 s', () => {
  const { services, ports, deletion } = createServicesWithTrips('a');
  const deletionId = deletion.deleteTrips(['a']);
  ports.clock.advanceBy(4999);

  deletion.undoDeletion(deletionId);
  ports.clock.advanceBy(5000);

  expect(services.trips.getTrip('a')).toEqual(buildTrip({ id: 'a' }));
});

test('removes the row after 5 s', () => {
  const { ports, deletion, getStoredIds } = createServicesWithTrips('a', 'b');
  deletion.deleteTrips(['a']);

  ports.clock.advanceBy(5000);

  expect(getStoredIds()).toEqual(['b']);
});

test('each of several deletions has its own undo window', () => {
  const ids = ['a', 'b', 'c', 'd', 'e', 'f'];
  const { ports, deletion } = createServicesWithTrips(...ids);
  const deletionIds = ids.map((id) => {
    const deletionId = deletion.deleteTrips([id]);
    ports.clock.advanceBy(1000);
    return deletionId;
  });

  expect(deletionIds.map(deletion.undoDeletion)).toEqual([false, false, true, true, true, true]);
});

test('a restart inside the undo window completes the deletion', () => {
  const { ports, deletion, getStoredIds } = createServicesWithTrips('a', 'b');
  deletion.deleteTrips(['a']);

  createServices(ports);

  expect(getStoredIds()).toEqual(['b']);
});

test('a pending deletion does not keep the app from starting on a full disk', () => {
  const { ports, deletion } = createServicesWithTrips('a');
  deletion.deleteTrips(['a']);
  ports.database.remainingWriteCount = 0;

  expect(createServices(ports).trips.getTrip('a')).toBeNull();
});

test('deletes no trip when any write fails', async () => {
  const { ports, deletion } = createServicesWithTrips('a', 'b');
  const dumpBefore = dumpDatabase(ports.database);

  const dumps = await getDumpsAfterEachFailedWrite(ports.database, () =>
    deletion.deleteTrips(['a', 'b']),
  );

  expect(dumps).toEqual([dumpBefore]);
});
