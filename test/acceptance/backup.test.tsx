import { act, screen } from 'expo-router/testing-library';

import { UNDO_WINDOW_MS } from '../../src/services/trip-deletion-service';
import { buildTrip } from '../support/build-trip';
import { dumpDatabase } from '../support/database-faults';
import { renderApp } from '../support/render-app';
import { seedTrips } from '../support/seed-trips';

const TRIPS = [
  buildTrip({ id: 'first', riderCount: 3, riderIds: ['anna'] }),
  buildTrip({ id: 'second', distanceKm: 10, consumptionL100: 5, pricePerLitre: 2.01 }),
];

function renderBackupScreen() {
  return renderApp({ path: '/backup', prepare: ({ storage }) => seedTrips(storage, TRIPS) });
}

test('check 10: deleted trips return from a backup with the same ids and costs', async () => {
  const app = await renderBackupScreen();
  await app.pressButton('Export backup');
  await screen.findByText('Today, 09:41');
  await act(async () => app.services.tripDeletion.deleteTrips(['first', 'second']));
  await app.advanceTime(UNDO_WINDOW_MS);

  app.ports.filePicker.nextFile = app.ports.shareSheet.sharedFiles[0];
  await app.pressButton(/^Import a backup/);
  await app.pressButton('Import');

  await screen.findByText('2 imported trips are in your history.');
  expect(dumpDatabase(app.ports.database).trips).toMatchObject([
    { id: 'first', total_cost: 12.6, per_person_cost: 4.2 },
    { id: 'second', total_cost: 1.005, per_person_cost: 1.005 },
  ]);
});

test('check 11: a file that is not JSON shows the error and changes nothing', async () => {
  const app = await renderBackupScreen();
  const dumpBefore = dumpDatabase(app.ports.database);

  app.ports.filePicker.nextFile = { content: 'Milk, eggs, bread' };
  await app.pressButton(/^Import a backup/);

  expect(await screen.findByText('File is not a valid backup')).toBeOnTheScreen();
  expect(dumpDatabase(app.ports.database)).toEqual(dumpBefore);
});
