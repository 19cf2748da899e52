import { screen } from 'expo-router/testing-library';
import * as ReactNative from 'react-native';

import { decodeQrCode, readQrCode } from '../support/decode-qr-code';
import { buildCommute, PAYOUT_DETAILS, recordPayment } from '../support/reference-month';
import { renderReferenceMonth } from '../support/render-reference-month';

function renderSettleUp(details = {}, prepare = (_context) => {}) {
  return renderReferenceMonth('/rider/anna/settle-up', (context) => {
    context.services.payments.savePayoutDetails({ ...PAYOUT_DETAILS, ...details });
    prepare(context);
  });
}

async function sendRequest(app) {
  await app.pressButton('Send request');
  return app.ports.shareSheet.sharedTexts[0].split('\n');
}

const NO_DETAILS = { accountHolder: null, iban: null, paypalName: null };
const GREETING = [
  'Hi Anna, your share of the fuel comes to €24.63.',
  '34 trips · 795.6\u00a0km · 1–23 Dec',
];
const queryGiroCode = () => screen.queryByRole('img', { name: /GiroCode/ });

describe('the rendered GiroCode', () => {
  test('decodes to the transfer', async () => {
    await renderSettleUp();

    expect(decodeQrCode(queryGiroCode()).data).toBe(
      'BCD\n002\n1\nSCT\n\nErika Müller\nDE89370400440532013000\nEUR24.63\n\n\nFuel for Anna up to 23 Dec 2026',
    );
  });

  // Version 13 holds 331 bytes at error correction level M only.
  test('needs version 13 for the longest payload', async () => {
    await renderSettleUp({ accountHolder: '€'.repeat(70) }, ({ services }) =>
      services.riders.renameRider('anna', '🚗'.repeat(40)),
    );

    expect(decodeQrCode(queryGiroCode()).version).toBe(13);
  });

  test('has a quiet zone of four modules', async () => {
    await renderSettleUp();
    const { darkModules, moduleCount } = readQrCode(queryGiroCode());

    expect(Math.min(...darkModules.flat())).toBe(4);
    expect(Math.max(...darkModules.flat())).toBe(moduleCount - 5);
  });

  test('is black on white in the dark theme', async () => {
    const colorScheme = jest.spyOn(ReactNative, 'useColorScheme').mockReturnValue('dark');
    await renderSettleUp();
    colorScheme.mockReturnValue('light');

    expect(readQrCode(queryGiroCode())).toMatchObject({
      foregroundArgb: 0xff000000,
      backgroundArgb: 0xffffffff,
    });
  });

  test('is absent for an IBAN outside SEPA', async () => {
    await renderSettleUp({ iban: 'TR330006100519786457841326' });

    expect(
      screen.getByText('There is no GiroCode for accounts in this country.'),
    ).toBeOnTheScreen();
  });
});

describe('the payment request', () => {
  test('has the amount, the IBAN, the reference and the PayPal link', async () => {
    expect(await sendRequest(await renderSettleUp())).toEqual([
      ...GREETING,
      '',
      'Account holder: Erika Müller',
      'IBAN: DE89 3704 0044 0532 0130 00',
      'Reference: Fuel for Anna up to 23 Dec 2026',
      '',
      'PayPal: https://paypal.me/Erika/24.63EUR',
    ]);
  });

  test('has only the link with PayPal alone', async () => {
    const app = await renderSettleUp({ ...NO_DETAILS, paypalName: 'Erika' });

    expect(await sendRequest(app)).toEqual([
      ...GREETING,
      '',
      'PayPal: https://paypal.me/Erika/24.63EUR',
    ]);
  });

  test('has only the amount without any details', async () => {
    expect(await sendRequest(await renderSettleUp(NO_DETAILS))).toEqual(GREETING);
  });

  test('says that a trip without a price is not included', async () => {
    const app = await renderSettleUp({}, ({ storage }) =>
      storage.trips.saveTrip(buildCommute('2027-01-04T07:40', { pricePerLitre: null })),
    );

    expect(await sendRequest(app)).toContain('1 trip has no price yet and isn’t included.');
  });

  test('is not offered when nothing is open', async () => {
    await renderSettleUp({}, ({ services }) => recordPayment(services, 2463));

    expect(screen.getByText('Nothing open')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send request' })).not.toBeOnTheScreen();
  });
});

test('copies the IBAN without spaces', async () => {
  const app = await renderSettleUp();

  await app.pressButton('Copy IBAN');

  expect(app.ports.nativeUi.copiedText).toBe('DE89370400440532013000');
});

describe('adding bank details', () => {
  async function submitDetails(iban) {
    const app = await renderSettleUp(NO_DETAILS);
    await app.pressButton('Add bank details');
    await app.fillField('Account holder', 'Erika Müller');
    await app.fillField('IBAN', iban);
    await app.pressButton('Save');
  }

  test('returns to a GiroCode for the pasted IBAN', async () => {
    await submitDetails('IBAN de89 3704 0044 0532 0130 00');

    expect(decodeQrCode(queryGiroCode()).data).toContain('\nDE89370400440532013000\n');
  });

  test('explains a wrong checksum', async () => {
    await submitDetails('DE89 3704 0044 0532 0130 01');

    expect(screen.getByRole('alert')).toHaveTextContent(/This IBAN has a typo/);
  });
});
