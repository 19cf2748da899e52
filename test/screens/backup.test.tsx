import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { seedSampleData } from '../../dev/sample-data';
import {
  buildBackupText,
  buildFileTrip,
  OTHER_PAYOUT_DETAILS,
  PAYOUT_DETAILS,
} from '../support/backup-files';
import { buildTrip } from '../support/build-trip';
import { renderApp } from '../support/render-app';

const storeTrip = ({ storage }) => storage.trips.saveTrip(buildTrip());

async function pickFile(content: string, prepare?) {
  const app = await renderApp({ path: '/backup', prepare });
  app.ports.filePicker.nextFile = { content };
  await app.pressButton(/^Import a backup/);
  return app;
}

describe('export', () => {
  test('reminds the driver when many trips are in no backup', async () => {
    await renderApp({
      path: '/backup',
      prepare: ({ storage, ports }) => seedSampleData(storage, ports.clock.getTimeMs(), 30),
    });

    expect(screen.getByText('30 or more trips aren’t in a backup yet.')).toBeOnTheScreen();
  });

  test('shares a CSV', async () => {
    const app = await renderApp({ path: '/backup', prepare: storeTrip });

    await app.pressButton(/^Export trips as CSV/);
    await app.advanceTime(10);

    expect(app.ports.shareSheet.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]);
  });

  test('disables the CSV while there is no trip', async () => {
    await renderApp({ path: '/backup' });

    expect(screen.getByRole('button', { name: /^Export trips as CSV/ })).toBeDisabled();
  });

  test('shows an error when the file cannot be written', async () => {
    const app = await renderApp({ path: '/backup' });
    app.ports.shareSheet.shareFile = () => Promise.reject(new Error('disk is full'));

    await app.pressButton('Export backup');

    expect(await screen.findByText(/^Couldn’t export/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  test('previews the new, different and identical trips', async () => {
    const trips = ['same', 'changed', 'new'].map((id) => buildFileTrip({ id }));

    await pickFile(buildBackupText({ trips }), ({ storage }) => {
      storage.trips.saveTrip(buildTrip({ id: 'same' }));
      storage.trips.saveTrip(buildTrip({ id: 'changed', note: 'mine' }));
    });

    expect(await screen.findByText('1 new · 1 different · 1 already here')).toBeOnTheScreen();
  });

  test('stores nothing when the preview is cancelled', async () => {
    const app = await pickFile(buildBackupText());
    await screen.findByText('1 new trip');

    await app.pressButton('Cancel');

    expect(app.storage.trips.getTrip('trip-1')).toBeNull();
  });

  test('says that there is nothing to import when the file equals the stored data', async () => {
    await pickFile(buildBackupText(), storeTrip);

    expect(await screen.findByText('Nothing to import')).toBeOnTheScreen();
  });

  test.each([
    ['Keep mine', null],
    ['Replace', 'from the file'],
    ['Cancel', null],
  ])('"%s" in the conflict dialog leaves note=%s', async (label, expectedNote) => {
    const trips = [buildFileTrip({ note: 'from the file' })];
    const app = await pickFile(buildBackupText({ trips }), storeTrip);
    await app.pressButton('Import');

    await app.pressDialogButton(label);
    await app.advanceTime(10);

    expect(app.storage.trips.getTrip('trip-1').note).toBe(expectedNote);
  });

  test('names the IBAN of the file before it can replace the stored one', async () => {
    const app = await pickFile(
      buildBackupText({ payoutDetails: OTHER_PAYOUT_DETAILS }),
      ({ services }) => services.payments.savePayoutDetails(PAYOUT_DETAILS),
    );

    await app.pressButton('Import');

    expect(app.ports.nativeUi.openDialog.message).toContain('DE02 1203 0000 0000 2020 51');
  });

  test('can be repeated after a failed write', async () => {
    const app = await pickFile(buildBackupText());
    await screen.findByText('1 new trip');
    app.ports.database.remainingWriteCount = 0;
    await app.pressButton('Import');
    await screen.findByText(/^Nothing was imported/);

    app.ports.database.remainingWriteCount = Infinity;
    await app.pressButton('Import');

    expect(await screen.findByText('Backup imported')).toBeOnTheScreen();
  });

  test('names the cause of an invalid file', async () => {
    await pickFile(buildBackupText({ trips: [buildFileTrip({ riders: 12 })] }));

    expect(await screen.findByText('Trip 1 (trip-1): “riders” can’t be 12.')).toBeOnTheScreen();
  });

  test('does not call an unreadable file invalid', async () => {
    const app = await renderApp({ path: '/backup' });
    app.ports.filePicker.pickFile = () => Promise.reject(new Error('provider is offline'));

    await app.pressButton(/^Import a backup/);

    expect(await screen.findByText('The file couldn’t be read')).toBeOnTheScreen();
  });
});

describe('restore before set-up', () => {
  async function previewRestore() {
    const app = await renderApp({ isOnboarded: false });
    await app.pressButton('Restore a backup');
    app.ports.filePicker.nextFile = { content: buildBackupText() };
    await app.pressButton('Choose file');
    return app;
  }

  test('says that the vehicle comes from the backup', async () => {
    await previewRestore();

    expect(await screen.findByText(/^From the backup: Diesel, 5.0/)).toBeOnTheScreen();
  });

  test('says that detection has to be switched on again', async () => {
    const app = await previewRestore();

    await app.pressButton('Restore');

    expect(await screen.findByText(/^Trip detection is off/)).toBeOnTheScreen();
  });

  test('leads to Home, with no way back to onboarding', async () => {
    const app = await previewRestore();
    await app.pressButton('Restore');

    await app.pressButton('Done');

    expect(app.getPathname()).toBe('/');
    expect(router.canGoBack()).toBe(false);
  });
});
