import Papa from 'papaparse';
import { createBackupFixture } from '../../support/backup-files';
import { buildTrip } from '../../support/build-trip';
import { seedTrips } from '../../support/seed-trips';

const SHARED_TRIP = buildTrip({ riderCount: 3, riderIds: ['anna', 'ben'], note: 'Köln' });

function exportTrip(trip, language = 'en') {
  const { storage, exportCsvText } = createBackupFixture({ language });
  seedTrips(storage, [trip]);
  return exportCsvText();
}

function parseFirstRow(text: string) {
  return Papa.parse(text, { header: true }).data[0];
}

test('writes commas and decimal points in English', async () => {
  expect(await exportTrip(SHARED_TRIP, 'en')).toBe(
    '\ufeffDate,Time,Distance (km),Fuel,Consumption (L/100 km),Price per litre (EUR),Total (EUR),Riders,Per person (EUR),Rider names,Source,Note\r\n' +
      '2027-01-11,07:42,100.000,E10,7.00,1.800,12.60,3,4.20,"Anna, Ben",Manual trip,Köln\r\n',
  );
});

test('writes semicolons and decimal commas in German', async () => {
  expect(await exportTrip(SHARED_TRIP, 'de')).toBe(
    '\ufeffDatum;Uhrzeit;Strecke (km);Kraftstoff;Verbrauch (l/100 km);Preis pro Liter (EUR);Gesamt (EUR);Personen;Pro Person (EUR);Mitfahrende;Quelle;Notiz\r\n' +
      '11.01.2027;07:42;100,000;E10;7,00;1,800;12,60;3;4,20;Anna, Ben;Manuelle Fahrt;Köln\r\n',
  );
});

test('rounds 1.005 euros up, as the screens do', async () => {
  const trip = buildTrip({ distanceKm: 10, consumptionL100: 5, pricePerLitre: 2.01 });

  expect(parseFirstRow(await exportTrip(trip))['Total (EUR)']).toBe('1.01');
});

test('leaves the cost of a trip without a price empty', async () => {
  const text = await exportTrip(buildTrip({ pricePerLitre: null }));

  expect(parseFirstRow(text)['Total (EUR)']).toBe('');
});

test('preserves separators, quotes and line breaks in a note', async () => {
  const note = 'Über; "Köln",\nDüren';

  expect(parseFirstRow(await exportTrip(buildTrip({ note }), 'de')).Notiz).toBe(note);
});

test.each(['=1+1', '+49 171', '-5', '@SUM(A1)', '\tx', '\rx', ' =1+1', '=1+1\nsecond line'])(
  'prefixes the note %j with an apostrophe',
  async (note) => {
    expect(parseFirstRow(await exportTrip(buildTrip({ note }))).Note).toBe(`'${note}`);
  },
);

test('prefixes a rider name that is a formula with an apostrophe', async () => {
  const { services, storage, exportCsvText } = createBackupFixture();
  storage.trips.saveTrip(buildTrip({ riderIds: [services.riders.addRider('=1+1')] }));

  expect(parseFirstRow(await exportCsvText())['Rider names']).toBe("'=1+1");
});
