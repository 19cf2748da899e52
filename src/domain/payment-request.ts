import { isSEPACountry } from 'ibantools';
import type { PayoutDetails } from './payout-details';
import { countUtf8Bytes, toSingleLine, truncateText } from './text';

// The limits of EPC069-12.
export const MAXIMUM_ACCOUNT_HOLDER_LENGTH = 70;
const MAXIMUM_REFERENCE_LENGTH = 140;
const MAXIMUM_GIRO_CODE_BYTES = 331;

/** These countries joined SEPA in 2025 and 2026, and ibantools 4.5 does not list them. */
const RECENT_SEPA_COUNTRY_CODES = ['AL', 'MD', 'ME', 'MK', 'RS'];

function isSepaIban(iban: string): boolean {
  const countryCode = iban.slice(0, 2);
  return isSEPACountry(countryCode) || RECENT_SEPA_COUNTRY_CODES.includes(countryCode);
}

function formatAmount(amountCents: number): string {
  return (amountCents / 100).toFixed(2);
}

export function buildPaypalUrl(paypalName: string, amountCents: number): string {
  return `https://paypal.me/${encodeURIComponent(paypalName)}/${formatAmount(amountCents)}EUR`;
}

/**
 * Returns the EPC069-12 payload, or null without an account holder and a SEPA IBAN. The reference
 * is shortened before the account holder, because banks check the holder's name.
 */
export function buildGiroCode(
  { accountHolder, iban }: PayoutDetails,
  amountCents: number,
  reference: string,
): string | null {
  if (accountHolder === null || iban === null || !isSepaIban(iban)) {
    return null;
  }
  const amount = `EUR${formatAmount(amountCents)}`;
  const joinLines = (holderLine: string, referenceLine: string) =>
    ['BCD', '002', '1', 'SCT', '', holderLine, iban, amount, '', '', referenceLine].join('\n');

  const holderLine = truncateText(
    toSingleLine(accountHolder),
    MAXIMUM_ACCOUNT_HOLDER_LENGTH,
    MAXIMUM_GIRO_CODE_BYTES - countUtf8Bytes(joinLines('', '')),
  );
  const referenceLine = truncateText(
    toSingleLine(reference),
    MAXIMUM_REFERENCE_LENGTH,
    MAXIMUM_GIRO_CODE_BYTES - countUtf8Bytes(joinLines(holderLine, '')),
  );
  // No separator may follow the last populated line.
  return joinLines(holderLine, referenceLine).trimEnd();
}
