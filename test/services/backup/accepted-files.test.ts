import {
  buildBackupFile,
  buildBackupText,
  buildFileTrip,
  createBackupFixture,
  PAYOUT_DETAILS,
} from '../../support/backup-files';
import { buildTrip } from '../../support/build-trip';

const buildTripText = (overrides) => buildBackupText({ trips: [buildFileTrip(overrides)] });
const reverseKeys = (object) => Object.fromEntries(Object.entries(object).reverse());

test.each([
  ['only the fields of the specification', buildBackupText()],
  ['a byte order mark', `\ufeff${buildBackupText()}`],
  ['CRLF line breaks', buildBackupText().replaceAll('\n', '\r\n')],
  [
    'reordered keys',
    JSON.stringify(reverseKeys(buildBackupFile({ trips: [reverseKeys(buildFileTrip())] }))),
  ],
  ['unknown keys', buildBackupText({ comment: 'x', trips: [buildFileTrip({ colour: 'red' })] })],
  ['a timestamp with an offset', buildTripText({ startedAt: '2027-01-11T07:42:00+01:00' })],
  ['an upper-case fuel type', buildTripText({ fuelType: ' E10' })],
  ['no note', buildTripText({ note: undefined })],
  ['no costs', buildTripText({ totalCost: undefined, perPersonCost: undefined })],
  ['null for the optional lists', buildBackupText({ riderProfiles: null, payments: null })],
])('imports the same trip from a file with %s', async (_description, text) => {
  const fixture = createBackupFixture();

  await fixture.importText(text);

  expect(fixture.getAllTrips()).toEqual([buildTrip()]);
});

test('recalculates a share that the file states wrongly', async () => {
  const fixture = createBackupFixture();
  const trip = buildFileTrip({ riders: 3, riderIds: ['anna'], totalCost: 99, perPersonCost: 33 });

  await fixture.importText(
    buildBackupText({ riderProfiles: [{ id: 'anna', name: 'Anna' }], trips: [trip] }),
  );

  expect(fixture.services.balances.getBalances()).toMatchObject([{ balanceCents: 420 }]);
});

test('imports a recording trip as a completed trip that needs a review', async () => {
  const fixture = createBackupFixture();

  await fixture.importText(buildTripText({ status: 'recording' }));

  expect(fixture.getAllTrips()).toMatchObject([{ status: 'completed', needsReview: true }]);
});

test('keeps two riders who have the same name', async () => {
  const fixture = createBackupFixture();
  fixture.services.riders.addRider('Anna');

  await fixture.importText(buildBackupText({ riderProfiles: [{ id: 'other', name: 'Anna' }] }));

  expect(fixture.services.riders.getRiders().map(({ name }) => name)).toEqual(['Anna', 'Anna']);
});

test("cleans a rider's name as the form does", async () => {
  const fixture = createBackupFixture();
  const riderProfiles = [{ id: 'anna', name: ' Anna\nMu\u0308ller\0' }];

  await fixture.importText(buildBackupText({ riderProfiles }));

  expect(fixture.services.riders.getRider('anna').name).toBe('Anna Müller');
});

test('stores an IBAN that is written in groups in electronic format', async () => {
  const fixture = createBackupFixture();
  const payoutDetails = { ...PAYOUT_DETAILS, iban: 'de89 3704 0044 0532 0130 00' };

  await fixture.importText(buildBackupText({ payoutDetails }));

  expect(fixture.services.payments.getPayoutDetails()).toEqual(PAYOUT_DETAILS);
});

test('reads a consumption that differs from its preset as a custom one', async () => {
  const fixture = createBackupFixture({ isOnboarded: false });
  const vehicle = { ...buildBackupFile().vehicle, consumptionL100: 6.2 };

  await fixture.importText(buildBackupText({ vehicle }));

  expect(fixture.services.store.get('vehicle').consumptionPreset).toBe('custom');
});
