import { findPayoutErrors, normalizePayoutInput } from '../../src/domain/payout-input';

const normalize = (input) =>
  normalizePayoutInput({ accountHolder: 'Erika Mustermann', iban: '', paypalName: '', ...input });
const findErrors = (input) => findPayoutErrors(normalize(input));

test('accepts empty fields', () => {
  expect(findErrors({ accountHolder: ' ' })).toEqual({});
});

describe('the IBAN', () => {
  test.each([
    'DE89 3704 0044 0532 0130 00',
    ' de89370400440532013000\n',
    'IBAN DE89 3704 0044 0532 0130 00',
    'iban: DE89-3704-0044-0532-0130-00',
    '\u202aDE89\u00a03704\u202f0044\u00a00532\u00a00130\u00a000\u202c',
  ])('%j is stored in the electronic format', (iban) => {
    expect(normalize({ iban }).iban).toBe('DE89370400440532013000');
  });

  test.each(['DE89370400440532013000', 'AT611904300234573201', 'TR330006100519786457841326'])(
    '%s is valid',
    (iban) => {
      expect(findErrors({ iban })).toEqual({});
    },
  );

  test.each([
    ['DE89370400440532013001', 'checksum'],
    ['DE8937040044053201300O', 'checksum'],
    ['DE8937040044053201300', 'length'],
    ['0532013000', 'country'],
  ])('%s has a wrong %s', (iban, reason) => {
    expect(findErrors({ iban })).toEqual({ iban: `validation.iban.${reason}` });
  });
});

describe('the account holder', () => {
  test('is required with an IBAN', () => {
    expect(findErrors({ accountHolder: '', iban: 'DE89370400440532013000' })).toEqual({
      accountHolder: 'validation.accountHolder.required',
    });
  });

  test('may have 70 characters', () => {
    expect(findErrors({ accountHolder: 'ü'.repeat(70) })).toEqual({});
  });

  test('may not have 71 characters', () => {
    expect(findErrors({ accountHolder: 'a'.repeat(71) })).toEqual({
      accountHolder: 'validation.accountHolder.tooLong',
    });
  });
});

describe('the PayPal.me name', () => {
  test.each([
    'Erika7',
    ' @Erika7 ',
    'PayPal.Me/Erika7',
    'https://www.paypal.me/Erika7/12.50EUR',
    'https://paypal.me/Erika7?country.x=DE&locale.x=de_DE',
    'https://www.paypal.com/paypalme/Erika7/',
    'Pay me here: https://paypal.me/Erika7',
  ])('is extracted from %j', (paypalName) => {
    expect(normalize({ paypalName }).paypalName).toBe('Erika7');
  });

  test.each([
    ['erika@example.com', 'email'],
    ['Erika Mustermann', 'format'],
    ['https://paypal.me/', 'format'],
    ['https://notpaypal.me/Erika7', 'format'],
    ['a'.repeat(21), 'format'],
  ])('%j gets the %s message', (paypalName, reason) => {
    expect(findErrors({ paypalName })).toEqual({ paypalName: `validation.paypalName.${reason}` });
  });
});
