import type { payoutDetails as english } from '../en/payout-details';

export const payoutDetails: typeof english = {
  title: 'Bankverbindung',
  privacyNote:
    'Alles freiwillig. Die Angaben bleiben auf diesem Handy und stehen nur in deinen Zahlungsanforderungen und Backups.',
  transfer: 'Überweisung',
  accountHolder: 'Name auf dem Konto',
  accountHolderHint: 'Genau wie bei deiner Bank. Banken prüfen, ob Name und IBAN zusammenpassen.',
  iban: 'IBAN',
  paypal: 'PayPal',
  paypalName: 'PayPal.me-Name',
  paypalNameHint: 'Der Teil nach paypal.me/, oder füge den ganzen Link ein.',
  saved: 'Bankverbindung gespeichert',
};
