import {
  buildBackupText,
  buildFilePayment,
  buildFileTrip,
  buildFileTrips,
  createBackupFixture,
  PAYOUT_DETAILS,
} from '../../support/backup-files';
import { buildRule } from '../../support/build-rule';
import { dumpDatabase } from '../../support/database-faults';

const title = 'File is not a valid backup';
const anna = { id: 'anna', name: 'Anna' };

test.each([
  ['The file is empty.', ' \n'],
  ['The file isn’t JSON. A backup’s name ends in “.json”.', 'Date,Distance\n2027-01-11,100'],
  ['The file is cut off. Copy or download it again.', buildBackupText().slice(0, -40)],
  ['The file’s JSON is incomplete or has a mistake, such as an extra comma.', '{"trips":[],}'],
  ['The file has no “schemaVersion”, so it doesn’t come from Fuel Split.', '[1, 2]'],
  [
    'The file isn’t UTF-8 text. If you edited it, save it again as UTF-8.',
    Buffer.from(buildBackupText({ trips: [buildFileTrip({ note: 'Köln' })] }), 'latin1').toString(),
  ],
])('refuses an unparsable file with: %s', async (cause, text) => {
  expect(await createBackupFixture().getRefusal(text)).toEqual({ title, cause });
});

test.each([
  [{ distanceKm: 2000.1 }, '“distanceKm” can’t be 2000.1.'],
  [{ distanceKm: 0, status: 'recording' }, '“distanceKm” can’t be 0.'],
  [{ distanceKm: undefined }, '“distanceKm” is missing.'],
  [{ riders: 10 }, '“riders” can’t be 10.'],
  [{ riders: 1.5 }, '“riders” can’t be 1.5.'],
  [{ pricePerLitre: 0 }, '“pricePerLitre” can’t be 0.'],
  [{ pricePerLitre: null }, '“pricePerLitre” is missing.'],
  [{ fuelType: 'lpg' }, '“fuelType” can’t be “lpg”.'],
  [
    { distanceKm: '1.200' },
    '“distanceKm” is the text “1.200”. Write the number without quotation marks.',
  ],
  [
    { startedAt: '2027-01-11T06:42' },
    '“startedAt” is “2027-01-11T06:42”, without a time zone. Add one, such as Z or +01:00.',
  ],
  [
    { createdAt: '2027-02-31T06:42Z' },
    '“createdAt” is “2027-02-31T06:42Z”, which isn’t a valid date and time like 2027-01-11T07:42:00Z.',
  ],
  [
    { endedAt: '2027-01-11T06:41:00.000Z' },
    '“endedAt” is “2027-01-11T06:41:00.000Z”, which is before “startedAt”.',
  ],
  [{ riders: 2, riderIds: ['ben'] }, '“riderIds” names “ben”, who isn’t in “riderProfiles”.'],
  [
    { riders: 1, riderIds: ['anna'] },
    '“riderIds” is [anna]. Each rider may appear once, and “riders” must count them and the driver.',
  ],
])('names the trip, the field and the value for %j', async (overrides, cause) => {
  const trips = [buildFileTrip(), buildFileTrip({ id: 'b', ...overrides })];

  const refusal = await createBackupFixture().getRefusal(
    buildBackupText({ riderProfiles: [anna], trips }),
  );

  expect(refusal).toEqual({ title, cause: `Trip 2 (b): ${cause}` });
});

test.each([
  ['“schemaVersion” can’t be 0.', { schemaVersion: 0 }],
  ['“trips” is missing.', { trips: undefined }],
  ['“vehicle.fuelType” is missing.', { vehicle: {} }],
  ['Trip 1: The entry can’t be null.', { trips: [null] }],
  [
    'Trip 301 (trip-0): The “id” “trip-0” appears twice.',
    { trips: [...buildFileTrips(300), buildFileTrip({ id: 'trip-0' })] },
  ],
  ['Rider 2 (anna): The “id” “anna” appears twice.', { riderProfiles: [anna, anna] }],
  [
    'Payment 2 (payment-1): The “id” “payment-1” appears twice.',
    { payments: [buildFilePayment(), buildFilePayment()] },
  ],
  [
    'Payment 1 (payment-1): “riderId” names “ben”, who isn’t in “riderProfiles”.',
    { payments: [buildFilePayment({ riderId: 'ben' })] },
  ],
  [
    'Payment 1 (payment-1): “amountCents” can’t be 24.63.',
    { payments: [buildFilePayment({ amountCents: 24.63 })] },
  ],
  [
    'Commute rule 1 (rule-1): “weekdays” can’t be [0, 1].',
    { commuteRules: [buildRule({ weekdays: [0, 1] })] },
  ],
  [
    'Commute rule 1 (rule-1): “riderIds” names “ben”, who isn’t in “riderProfiles”.',
    { commuteRules: [buildRule({ riderIds: ['ben'] })] },
  ],
  [
    '“payoutDetails.iban” can’t be “DE89370400440532013001”.',
    { payoutDetails: { ...PAYOUT_DETAILS, iban: 'DE89370400440532013001' } },
  ],
])('refuses a file with: %s', async (cause, overrides) => {
  const text = buildBackupText({ riderProfiles: [anna], ...overrides });

  expect(await createBackupFixture().getRefusal(text)).toEqual({ title, cause });
});

test.each(['', 'a\0b', 'a\ud83d'])('refuses the id %j', async (id) => {
  const text = buildBackupText({ trips: [buildFileTrip({ id })] });

  expect((await createBackupFixture().getRefusal(text)).cause).toMatch(/^Trip 1: “id” can’t be/);
});

test('asks for an update when schemaVersion is newer, whatever the shape', async () => {
  const refusal = await createBackupFixture().getRefusal('{"schemaVersion":2,"journeys":[]}');

  expect(refusal.title).toBe('Update the app to import this backup');
});

test('refuses a file above 50 MB without reading it', async () => {
  const { ports, services } = createBackupFixture();
  ports.filePicker.nextFile = { content: buildBackupText(), sizeBytes: 50_000_001 };

  await expect(services.backup.prepareImport()).rejects.toThrow('kind=tooLarge');
  expect(ports.filePicker).toMatchObject({ readCount: 0, releaseCount: 1 });
});

test('refuses a file that holds the id of the recording trip', async () => {
  const fixture = createBackupFixture();
  await fixture.services.recording.startTrip();
  const { id } = fixture.storage.trips.getRecordingTrip();

  const refusal = await fixture.getRefusal(buildBackupText({ trips: [buildFileTrip({ id })] }));

  expect(refusal.title).toBe('Stop the running trip first');
});

test('stores nothing when only the last of many trips is invalid', async () => {
  const fixture = createBackupFixture();
  const dumpBefore = dumpDatabase(fixture.ports.database);
  const trips = [...buildFileTrips(450), buildFileTrip({ id: 'last', riders: 0 })];

  await expect(fixture.importText(buildBackupText({ trips }))).rejects.toThrow('field=riders');

  expect(dumpDatabase(fixture.ports.database)).toEqual(dumpBefore);
});
