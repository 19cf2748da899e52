export const payoutDetails = {
  title: 'Bank details',
  privacyNote:
    'All optional. They stay on this phone, and appear only in your payment requests and your backups.',
  transfer: 'Bank transfer',
  accountHolder: 'Account holder',
  accountHolderHint: 'Exactly as your bank has it. Banks check that the name matches the IBAN.',
  iban: 'IBAN',
  paypal: 'PayPal',
  paypalName: 'PayPal.me name',
  paypalNameHint: 'The part after paypal.me/, or paste the whole link.',
  saved: 'Bank details saved',
};
