import { friendlyFormatIBAN, validateIBAN, ValidationErrorsIBAN } from 'ibantools';
import { MAXIMUM_ACCOUNT_HOLDER_LENGTH } from './payment-request';
import type { PayoutDetails } from './payout-details';
import { countCharacters, toSingleLine } from './text';

/** The typed text of each field. */
export type PayoutInput = Record<keyof PayoutDetails, string>;

/** A message key. */
export type PayoutError =
  | `validation.accountHolder.${'required' | 'tooLong'}`
  | `validation.iban.${'country' | 'length' | 'checksum'}`
  | `validation.paypalName.${'email' | 'format'}`;

export type PayoutErrors = Partial<Record<keyof PayoutDetails, PayoutError>>;

const IBAN_LABEL_PATTERN = /^IBAN:?/;
const IBAN_SEPARATOR_PATTERN = /[ .-]/g;
/** Captures the name of paypal.me/name or paypal.com/paypalme/name, before an amount or a query. */
const PAYPAL_LINK_PATTERN = /(?:^|[\s/])(?:www\.)?paypal\.(?:me|com\/paypalme)\/([^\s/?#]+)/i;
const PAYPAL_NAME_PATTERN = /^[a-z\d]{1,20}$/i;

function normalizeIban(input: string): string {
  return toSingleLine(input)
    .toUpperCase()
    .replace(IBAN_SEPARATOR_PATTERN, '')
    .replace(IBAN_LABEL_PATTERN, '');
}

function normalizePaypalName(input: string): string {
  const text = toSingleLine(input);
  return (PAYPAL_LINK_PATTERN.exec(text)?.[1] ?? text).replace(/^@/, '');
}

/** Removes the labels, separators and link parts that pasted text has. An empty field becomes null. */
export function normalizePayoutInput(input: PayoutInput): PayoutDetails {
  return {
    accountHolder: toSingleLine(input.accountHolder) || null,
    iban: normalizeIban(input.iban) || null,
    paypalName: normalizePaypalName(input.paypalName) || null,
  };
}

function findAccountHolderError({ accountHolder, iban }: PayoutDetails): PayoutError | undefined {
  if (accountHolder === null) {
    return iban === null ? undefined : 'validation.accountHolder.required';
  }
  return countCharacters(accountHolder) > MAXIMUM_ACCOUNT_HOLDER_LENGTH
    ? 'validation.accountHolder.tooLong'
    : undefined;
}

function findIbanError({ iban }: PayoutDetails): PayoutError | undefined {
  if (iban === null) {
    return undefined;
  }
  const { valid, errorCodes } = validateIBAN(iban);
  if (errorCodes.includes(ValidationErrorsIBAN.NoIBANCountry)) {
    return 'validation.iban.country';
  }
  if (errorCodes.includes(ValidationErrorsIBAN.WrongBBANLength)) {
    return 'validation.iban.length';
  }
  return valid ? undefined : 'validation.iban.checksum';
}

function findPaypalNameError({ paypalName }: PayoutDetails): PayoutError | undefined {
  if (paypalName === null || PAYPAL_NAME_PATTERN.test(paypalName)) {
    return undefined;
  }
  return paypalName.includes('@') ? 'validation.paypalName.email' : 'validation.paypalName.format';
}

/** Has one entry for each invalid field. */
export function findPayoutErrors(details: PayoutDetails): PayoutErrors {
  const accountHolder = findAccountHolderError(details);
  const iban = findIbanError(details);
  const paypalName = findPaypalNameError(details);
  return {
    ...(accountHolder && { accountHolder }),
    ...(iban && { iban }),
    ...(paypalName && { paypalName }),
  };
}

/** In groups of four characters. */
export function formatIban(iban: string): string {
  return friendlyFormatIBAN(iban) ?? iban;
}
