import {
  buildBackupText,
  buildFilePayment,
  buildFileTrip,
  buildFileTrips,
  createBackupFixture,
  PAYOUT_DETAILS,
} from '../../support/backup-files';
import { buildRule } from '../../support/build-rule';
import { buildTrip } from '../../support/build-trip';
import { dumpDatabase, getDumpsAfterEachFailedWrite } from '../../support/database-faults';

const LARGE_TEXT = buildBackupText({ trips: buildFileTrips(450) });

test('resolves with null when the picker is cancelled', async () => {
  expect(await createBackupFixture().services.backup.prepareImport()).toBeNull();
});

test('reports the progress after each chunk', async () => {
  const checkedTripCounts = [];

  await createBackupFixture().previewImport(LARGE_TEXT, ({ checkedTripCount }) =>
    checkedTripCounts.push(checkedTripCount),
  );

  expect(checkedTripCounts).toEqual([0, 200, 400, 450]);
});

test('stores nothing before the commit', async () => {
  const { ports, previewImport } = createBackupFixture();
  const dumpBefore = dumpDatabase(ports.database);

  await previewImport(LARGE_TEXT);

  expect(dumpDatabase(ports.database)).toEqual(dumpBefore);
});

test('has no open transaction when another task runs between chunks', async () => {
  const { ports, previewImport } = createBackupFixture();
  const transactionStates = [];

  await previewImport(LARGE_TEXT, () =>
    setTimeout(() => transactionStates.push(ports.database.isInTransaction()), 0),
  );

  expect(transactionStates).toEqual([false, false, false, false]);
});

test('stops at the next chunk when it is cancelled', async () => {
  const { services, previewImport } = createBackupFixture();

  const preview = await previewImport(LARGE_TEXT, ({ checkedTripCount }) => {
    if (checkedTripCount === 200) {
      services.backup.cancelImport();
    }
  });

  expect(preview).toBeNull();
});

test('imports only the later file when two imports overlap', async () => {
  const fixture = createBackupFixture();
  const earlierPreview = fixture.previewImport(LARGE_TEXT);
  await new Promise((resolve) => setTimeout(resolve, 0));

  await fixture.importText(buildBackupText());
  await earlierPreview;

  expect(fixture.getAllTrips()).toEqual([buildTrip()]);
});

test('leaves the recording trip running', async () => {
  const { services, storage, importText } = createBackupFixture();
  await services.recording.startTrip();
  const { id } = storage.trips.getRecordingTrip();

  await importText(buildBackupText({ trips: [buildFileTrip({ status: 'recording' })] }));

  expect(storage.trips.getRecordingTrip().id).toBe(id);
});

describe('a failure at any write', () => {
  const text = buildBackupText({
    riderProfiles: [{ id: 'anna', name: 'Anna' }],
    payments: [buildFilePayment()],
    commuteRules: [buildRule()],
    payoutDetails: PAYOUT_DETAILS,
    trips: [buildFileTrip({ riders: 2, riderIds: ['anna'] }), buildFileTrip({ id: 'trip-2' })],
  });

  function createConflictingFixture() {
    const fixture = createBackupFixture({ isOnboarded: false });
    fixture.storage.trips.saveTrip(buildTrip({ note: 'mine' }));
    return fixture;
  }

  test('leaves the data wholly as before', async () => {
    const { ports, importText } = createConflictingFixture();
    const dumpBefore = dumpDatabase(ports.database);

    const dumps = await getDumpsAfterEachFailedWrite(ports.database, () =>
      importText(text, 'replace'),
    );

    expect(dumps).toEqual([dumpBefore]);
  });

  test('lets a repeated commit store the whole file', async () => {
    const reference = createConflictingFixture();
    await reference.importText(text, 'replace');
    const { ports, services, previewImport } = createConflictingFixture();
    await previewImport(text);

    await getDumpsAfterEachFailedWrite(ports.database, () =>
      services.backup.commitImport('replace'),
    );

    expect(dumpDatabase(ports.database)).toEqual(dumpDatabase(reference.ports.database));
  });
});
