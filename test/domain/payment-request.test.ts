import * as fc from 'fast-check';
import { buildGiroCode, buildPaypalUrl } from '../../src/domain/payment-request';

const IBAN = 'DE89370400440532013000';

function buildPayload({
  accountHolder = 'Erika Mustermann',
  iban = IBAN,
  reference = 'Fuel',
} = {}) {
  return buildGiroCode({ accountHolder, iban, paypalName: null }, 2463, reference);
}

const getReference = (payload) => payload.split('\n')[10];

test('the PayPal link has the amount with a point and two decimals', () => {
  expect(buildPaypalUrl('Erika', 120_450)).toBe('https://paypal.me/Erika/1204.50EUR');
});

describe('the GiroCode', () => {
  test('has the lines of EPC069-12', () => {
    expect(buildPayload()).toBe(
      'BCD\n002\n1\nSCT\n\nErika Mustermann\nDE89370400440532013000\nEUR24.63\n\n\nFuel',
    );
  });

  test('ends at the amount without a reference', () => {
    expect(buildPayload({ reference: '' })).toMatch(/\nEUR24\.63$/);
  });

  test.each([{ iban: null }, { accountHolder: null }, { iban: 'TR330006100519786457841326' }])(
    'does not exist for %j',
    (details) => {
      expect(buildPayload(details)).toBeNull();
    },
  );

  test.each([
    'AL47212110090000000235698741',
    'MD24AG000225100013104168',
    'ME25505000012345678951',
    'MK07250120000058984',
    'RS35260005601001611379',
  ])('exists for %s, from a country that joined SEPA recently', (iban) => {
    expect(buildPayload({ iban })).toContain(`\n${iban}\n`);
  });

  test.each(['\n', '\r', '\r\n', '\v', '\f', '\u001e', '\u0085', '\u2028', '\u2029'])(
    'replaces the line break %j with a space',
    (lineBreak) => {
      expect(
        buildPayload({
          accountHolder: `Erika${lineBreak}Mustermann`,
          reference: `Fuel${lineBreak}Anna`,
        }),
      ).toBe(buildPayload({ reference: 'Fuel Anna' }));
    },
  );

  test('limits the reference to 140 characters', () => {
    expect(getReference(buildPayload({ reference: 'a'.repeat(141) }))).toBe('a'.repeat(140));
  });

  // The other lines take 66 bytes, which leaves 265.
  test.each([
    ['ü', 132],
    ['🚗', 66],
    ['🇩🇪', 33],
    ['👩🏽‍🔧', 17],
  ])('shortens a reference of %s to %i whole characters', (character, count) => {
    expect(getReference(buildPayload({ reference: character.repeat(140) }))).toBe(
      character.repeat(count),
    );
  });

  test('keeps the whole account holder at the expense of the reference', () => {
    const accountHolder = 'ß'.repeat(70);

    expect(buildPayload({ accountHolder, reference: 'ü'.repeat(140) })).toContain(
      `\n${accountHolder}\n`,
    );
  });

  test('keeps its fields in place and within 331 bytes for any text', () => {
    const text = fc.string({
      unit: fc.constantFrom('a', 'ü', '€', '🚗', ' ', '\n', '\r', '\ud83d', '\u200d'),
      maxLength: 200,
      size: 'max',
    });

    return fc.assert(
      fc.property(text, text, (accountHolder, reference) => {
        const payload = buildPayload({ accountHolder, reference });

        expect(payload.split('\n').slice(6, 8)).toEqual([IBAN, 'EUR24.63']);
        expect(Buffer.byteLength(payload)).toBeLessThanOrEqual(331);
        expect(payload.isWellFormed()).toBe(true);
      }),
      { seed: 69 },
    );
  });
});
