/** Where riders send their payments. Each field is optional. */
export interface PayoutDetails {
  accountHolder: string | null;
  /** Electronic format: upper case, without spaces. */
  iban: string | null;
  paypalName: string | null;
}

export const EMPTY_PAYOUT_DETAILS: PayoutDetails = {
  accountHolder: null,
  iban: null,
  paypalName: null,
};
