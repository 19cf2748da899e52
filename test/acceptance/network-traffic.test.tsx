import { act, screen } from 'expo-router/testing-library';
import { router } from 'expo-router';

import { DriveSimulator } from '../../dev/fakes/drive-simulator';
import { FAKE_API_KEY } from '../../dev/fakes/create-fake-ports';
import { MINUTE_MS } from '../../src/domain/durations';
import { PAYOUT_DETAILS } from '../support/backup-files';
import { renderFreshInstall } from '../support/settings-actions';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const READ_ONLY_PATHS = [
  '/history',
  '/review',
  '/rules',
  '/rules/new',
  '/payout-details',
  '/price',
  '/settings',
  '/settings/vehicle',
  '/settings/api-key',
  '/settings/privacy',
  '/settings/licenses',
];

async function openPath(path: string) {
  await act(async () => router.dismissTo('/'));
  await act(async () => router.navigate(path));
}

async function recordTrips(app) {
  const car = new DriveSimulator(app.services.recording, app.ports.clock);
  await app.advanceTime(20 * MINUTE_MS);
  await app.pressButton('Start trip');
  await act(() => car.drive(7.3));
  await app.pressButton('Stop');
  await app.pressButton('Share summary');
  await act(() => car.standStill(10 * MINUTE_MS));
  await act(() => car.driveAndPark(10));
}

async function addTripAndRequestPayment(app) {
  await openPath('/trip/new');
  await app.pressButton('Add a name');
  await app.fillField('Name', 'Anna');
  await app.pressButton('Add');
  await app.fillField('Distance', '100');
  await app.pressButton('Save trip');
  await act(async () => app.services.payments.savePayoutDetails(PAYOUT_DETAILS));
  await openPath('/riders');
  await app.pressButton(/^Anna/);
  await app.pressButton('Settle up');
  await app.pressButton('Send request');
}

async function exportAndImport(app) {
  await openPath('/backup');
  await app.pressButton('Export backup');
  await app.advanceTime(100);
  app.ports.filePicker.nextFile = app.ports.shareSheet.sharedFiles[0];
  await app.pressButton(/^Export trips as CSV/);
  await app.advanceTime(100);
  await app.pressButton(/^Import a backup/);
  await app.advanceTime(100);
  await screen.findByText('Nothing to import');
}

/** Uses every feature from a fresh install on. Returns the requests made through the fetch port. */
async function tourApp() {
  const app = await renderFreshInstall();
  await app.pressButton('Continue');
  await app.pressButton('Continue');
  await app.pressButton('Turn on detection');
  await screen.findByLabelText(/€1\.769/);
  await recordTrips(app);
  await addTripAndRequestPayment(app);
  await exportAndImport(app);
  for (const path of READ_ONLY_PATHS) {
    await openPath(path);
    expect(app.getPathname()).toBe(path);
  }
  return app.ports.priceServer.requestUrls;
}

test('check 12: a full tour sends only rounded positions, and only to the price service', async () => {
  // Records any request that bypasses the fetch port.
  const connectDirectly = jest.fn();
  NETWORK_GLOBALS.forEach((name) => Object.assign(globalThis, { [name]: connectDirectly }));

  const requestUrls = await tourApp();

  const buildUrl = (latitude, longitude) =>
    `https://creativecommons.tankerkoenig.de/json/list.php?lat=${latitude}&lng=${longitude}` +
    `&rad=10&sort=dist&type=all&apikey=${FAKE_API_KEY}`;
  expect(new Set(requestUrls)).toEqual(
    new Set([buildUrl('52.52', '13.40'), buildUrl('52.59', '13.40')]),
  );
  expect(connectDirectly).not.toHaveBeenCalled();
});
