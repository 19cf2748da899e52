import { screen } from 'expo-router/testing-library';

import { renderApp } from '../support/render-app';
import { chooseOption } from '../support/settings-actions';

function openSettings(prepare = undefined) {
  return renderApp({ path: '/settings', prepare });
}

describe('Settings', () => {
  test.each([
    [/Commute rules/, '/rules'],
    [/Your own price/, '/price'],
    [/Bank details/, '/payout-details'],
    [/Backup and export/, '/backup'],
  ])('the row %s opens %s', async (rowName, expectedPath) => {
    const app = await openSettings();

    await app.pressButton(rowName);

    expect(app.getPathname()).toBe(expectedPath);
  });

  test('applies the chosen radius to the next price request', async () => {
    const app = await openSettings();

    await chooseOption(app, '25 km');
    await app.user.press(screen.getByLabelText('Home'));

    expect(app.ports.priceServer.requestUrls).toEqual([expect.stringContaining('rad=25')]);
  });

  test('keeps the radius when the write fails', async () => {
    const app = await openSettings();
    app.ports.database.remainingWriteCount = 0;

    await chooseOption(app, '25 km');

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '10 km' })).toBeChecked();
  });

  test('shows the manual price with its date', async () => {
    await openSettings(({ services }) => services.prices.setManualPrice('e10', 1.75));

    expect(screen.getByText('€1.750, entered on 11 Jan')).toBeOnTheScreen();
  });

  test('shows the date of the last backup', async () => {
    const lastExportAtMs = Date.parse('2026-12-24T10:00:00+01:00');

    await openSettings(({ services }) => services.settings.updateSettings({ lastExportAtMs }));

    expect(screen.getByText('Last backup: 24 Dec 2026')).toBeOnTheScreen();
  });

  test('shows only the end of the IBAN', async () => {
    const details = { accountHolder: 'Mia Roth', iban: 'DE89370400440532013000', paypalName: null };

    await openSettings(({ services }) => services.payments.savePayoutDetails(details));

    expect(screen.getByRole('button', { name: 'Bank details, IBAN …3000' })).toBeOnTheScreen();
  });

  test('shows the app version', async () => {
    await openSettings();

    expect(screen.getByText('Fuel Split 1.0.0')).toBeOnTheScreen();
  });
});

test('the privacy page names the recipient of the rounded position', async () => {
  const app = await openSettings();

  await app.pressButton('Privacy');

  expect(screen.getByText(/Tankerkönig receives your position rounded/)).toBeOnTheScreen();
});

describe('the licences', () => {
  async function openLicenses() {
    const app = await openSettings();
    await app.pressButton('Licences');
    return app;
  }

  test.each([
    [/^Tankerkönig/, 'https://www.tankerkoenig.de'],
    [/^CC BY 4\.0/, 'https://creativecommons.org/licenses/by/4.0/'],
  ])('link %s to %s', async (name, expectedUrl) => {
    const app = await openLicenses();

    await app.user.press(screen.getByRole('link', { name }));

    expect(app.ports.nativeUi.openedUrls).toEqual([expectedUrl]);
  });

  test('show the text of a package on tap', async () => {
    const app = await openLicenses();

    await app.pressButton(/@expo-google-fonts\/inter/);

    expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
  });

  test('mount only the first rows', async () => {
    await openLicenses();

    expect(screen.queryByText('tinybase')).not.toBeOnTheScreen();
  });

  test('open the list for an unknown package', async () => {
    const app = await renderApp({ path: '/settings/licenses/9999' });

    expect(app.getPathname()).toBe('/settings/licenses');
  });
});
