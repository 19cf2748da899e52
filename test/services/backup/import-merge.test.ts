import { UNDO_WINDOW_MS } from '../../../src/services/trip-deletion-service';
import {
  buildBackupText,
  buildFilePayment,
  buildFileTrip,
  buildFileTrips,
  createBackupFixture,
  OTHER_PAYOUT_DETAILS,
  PAYOUT_DETAILS,
} from '../../support/backup-files';
import { buildRule } from '../../support/build-rule';
import { buildTrip } from '../../support/build-trip';
import { dumpDatabase } from '../../support/database-faults';

const STORED_FILE = {
  riderProfiles: [
    { id: 'anna', name: 'Anna' },
    { id: 'ben', name: 'Ben' },
  ],
  payments: [buildFilePayment()],
  commuteRules: [buildRule()],
  payoutDetails: PAYOUT_DETAILS,
  trips: [buildFileTrip({ riders: 2, riderIds: ['anna'] })],
};

/** Each of its records differs from the one in STORED_FILE, except the rider Ben. */
const CONFLICTING_TEXT = buildBackupText({
  riderProfiles: [
    { id: 'anna', name: 'Anne' },
    { id: 'ben', name: 'Ben' },
  ],
  payments: [buildFilePayment({ amountCents: 900 })],
  commuteRules: [buildRule({ distanceKm: 30 })],
  payoutDetails: OTHER_PAYOUT_DETAILS,
  trips: [buildFileTrip({ riders: 2, riderIds: ['ben'] })],
});

async function createFilledFixture() {
  const fixture = createBackupFixture();
  await fixture.importText(buildBackupText(STORED_FILE));
  return fixture;
}

describe('a second import of the same file', () => {
  test('finds no change and no conflict', async () => {
    const fixture = await createFilledFixture();

    const preview = await fixture.previewImport(buildBackupText(STORED_FILE));

    expect(preview).toMatchObject({ hasChanges: false, hasConflicts: false });
  });

  test.each(['keep', 'replace'])('changes no row with resolution=%s', async (resolution) => {
    const fixture = await createFilledFixture();
    const dumpBefore = dumpDatabase(fixture.ports.database);

    const writtenTripCount = await fixture.importText(buildBackupText(STORED_FILE), resolution);

    expect(writtenTripCount).toBe(0);
    expect(dumpDatabase(fixture.ports.database)).toEqual(dumpBefore);
  });
});

describe('conflicts', () => {
  test('are counted for each kind of record', async () => {
    const fixture = await createFilledFixture();

    expect(await fixture.previewImport(CONFLICTING_TEXT)).toMatchObject({
      changes: {
        trips: { newCount: 0, conflictCount: 1, identicalCount: 0 },
        riders: { newCount: 0, conflictCount: 1, identicalCount: 1 },
        payments: { newCount: 0, conflictCount: 1, identicalCount: 0 },
        commuteRules: { newCount: 0, conflictCount: 1, identicalCount: 0 },
      },
      payoutDetailsChange: 'conflict',
    });
  });

  test('leave every stored record as it is with resolution=keep', async () => {
    const fixture = await createFilledFixture();
    const dumpBefore = dumpDatabase(fixture.ports.database);

    await fixture.importText(CONFLICTING_TEXT, 'keep');

    expect(dumpDatabase(fixture.ports.database)).toEqual(dumpBefore);
  });

  test('take the records of the file with resolution=replace', async () => {
    const fixture = await createFilledFixture();

    await fixture.importText(CONFLICTING_TEXT, 'replace');

    expect(JSON.parse(await fixture.exportBackupText())).toMatchObject({
      riderProfiles: [{ name: 'Anne' }, { name: 'Ben' }],
      payments: [{ amountCents: 900 }],
      commuteRules: [{ distanceKm: 30 }],
      payoutDetails: OTHER_PAYOUT_DETAILS,
      trips: [{ riderIds: ['ben'] }],
    });
  });
});

test('keeps the stored records that the file lacks, also with resolution=replace', async () => {
  const fixture = await createFilledFixture();

  await fixture.importText(
    buildBackupText({ trips: [buildFileTrip({ id: 'trip-2' })] }),
    'replace',
  );

  expect(JSON.parse(await fixture.exportBackupText())).toMatchObject({
    ...STORED_FILE,
    trips: [{ id: 'trip-1' }, { id: 'trip-2' }],
  });
});

describe('a trip with a pending deletion', () => {
  function deleteStoredTrip() {
    const fixture = createBackupFixture();
    fixture.storage.trips.saveTrip(buildTrip({ note: 'mine' }));
    return { ...fixture, deletionId: fixture.services.tripDeletion.deleteTrips(['trip-1']) };
  }

  test('counts as absent', async () => {
    const preview = await deleteStoredTrip().previewImport(buildBackupText());

    expect(preview.changes.trips).toEqual({ newCount: 1, conflictCount: 0, identicalCount: 0 });
  });

  test('survives the deletion timer once it is imported', async () => {
    const fixture = deleteStoredTrip();

    await fixture.importText(buildBackupText());
    fixture.ports.clock.advanceBy(UNDO_WINDOW_MS);

    expect(fixture.getAllTrips()).toEqual([buildTrip()]);
  });

  test('is kept when the deletion is undone after the preview', async () => {
    const fixture = deleteStoredTrip();
    await fixture.previewImport(buildBackupText());

    fixture.services.tripDeletion.undoDeletion(fixture.deletionId);
    await fixture.services.backup.commitImport('keep');

    expect(fixture.getAllTrips()).toMatchObject([{ note: 'mine' }]);
  });
});

describe('a backup from before a rider was deleted', () => {
  test.each(['keep', 'replace'])('restores the balance with resolution=%s', async (resolution) => {
    const { services, importText } = await createFilledFixture();
    services.riders.deleteRider('anna');

    await importText(buildBackupText(STORED_FILE), resolution);

    expect(services.balances.getDetailedBalance('anna').balanceCents).toBe(130);
  });

  test('keeps the riders of a trip that was edited since', async () => {
    const { services, importText } = await createFilledFixture();
    services.riders.deleteRider('anna');
    services.trips.setRiders(['trip-1'], { riderCount: 2, riderIds: [] });

    await importText(buildBackupText(STORED_FILE), 'keep');

    expect(services.trips.getTrip('trip-1').riderIds).toEqual([]);
  });
});

describe('a backup from before three trips were merged', () => {
  const text = buildBackupText({ trips: buildFileTrips(3) });
  const getDistancesKm = (fixture) => fixture.getAllTrips().map((trip) => trip.distanceKm);

  async function createMergedFixture() {
    const fixture = createBackupFixture();
    await fixture.importText(text);
    fixture.services.review.mergeWithPreviousTrip('trip-2');
    fixture.services.review.mergeWithPreviousTrip('trip-1');
    return fixture;
  }

  test.each([
    ['keep', [300]],
    ['replace', [100, 100, 100]],
  ])('counts no distance twice with resolution=%s', async (resolution, expectedDistancesKm) => {
    const fixture = await createMergedFixture();

    await fixture.importText(text, resolution);

    expect(getDistancesKm(fixture)).toEqual(expectedDistancesKm);
  });

  test('restores all three once the merged trip is deleted', async () => {
    const fixture = await createMergedFixture();
    fixture.services.tripDeletion.deleteTrips(['trip-0']);

    await fixture.importText(text);

    expect(getDistancesKm(fixture)).toEqual([100, 100, 100]);
  });
});

describe('vehicle and settings', () => {
  test('come from the file before set-up, which the import finishes', async () => {
    const { importText, services } = createBackupFixture({ isOnboarded: false });

    await importText(buildBackupText());

    expect(services.store.get('vehicle')).toMatchObject({ fuelType: 'diesel', consumptionL100: 5 });
    expect(services.store.get('settings')).toMatchObject({ radiusKm: 25, onboardingDone: true });
  });

  test('count a restored file as the last backup', async () => {
    const { importText, services } = createBackupFixture({ isOnboarded: false });

    await importText(buildBackupText({ exportedAt: '2027-01-05T08:00Z' }));

    expect(services.store.get('settings').lastExportAtMs).toBe(Date.parse('2027-01-05T08:00Z'));
  });

  test('stay as they are after set-up', async () => {
    const { importText, services } = createBackupFixture();

    await importText(buildBackupText(), 'replace');

    expect(services.store.get('vehicle').fuelType).toBe('e10');
    expect(services.store.get('settings').radiusKm).toBe(10);
  });

  test('never switch automatic detection on', async () => {
    const { importText, services } = createBackupFixture({ isOnboarded: false });

    await importText(buildBackupText());

    expect(services.store.get('settings').autoDetect).toBe(false);
  });
});
