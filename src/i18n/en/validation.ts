export const validation = {
  required: {
    distance: 'Enter the distance',
    consumption: 'Enter the consumption',
    price: 'Enter the price per litre',
    payment: 'Enter the amount',
  },
  range: {
    distance: 'Enter more than 0, up to 2000 km',
    consumption: 'Enter 2.0–30.0',
    price: 'Enter 0.50–5.00',
    payment: 'Enter 0.01–999,999.99',
  },
  notANumber: 'Enter a number, such as 12.5',
  ambiguous: 'Thousands or decimals? Write it like 1200 or 1.2',
  wholeCents: 'Use at most two decimals',
  riderName: {
    empty: 'Enter a name',
    tooLong: 'Use at most 40 characters',
    duplicate: 'Someone already has this name. Add an initial to tell them apart.',
    duplicateArchived: 'An archived rider has this name. Restore them under Riders.',
  },
  accountHolder: {
    required: 'Enter the account holder. A transfer needs the name.',
    tooLong: 'Use at most 70 characters',
  },
  iban: {
    country: 'An IBAN starts with a country code, such as DE',
    length: 'This IBAN is too short or too long. A German one has 22 characters.',
    checksum: 'This IBAN has a typo. Check it character by character.',
  },
  paypalName: {
    email: 'Enter the name from your PayPal.me link, not your email address',
    format: 'A PayPal.me name has up to 20 letters and digits',
  },
  apiKeyFormat: 'That isn’t a complete key. It has 36 characters, four of them hyphens.',
  apiKeyDemo: 'That is the demo key, which gives made-up prices. Enter your own key.',
};
