import type { riders as english } from '../en/riders';

export const riders: typeof english = {
  add: 'Person hinzufügen',
  empty: {
    title: 'Wer fährt bei dir mit?',
    message:
      'Trag ein, wen du mitnimmst. Dann siehst du, wer dir wie viel schuldet, und kannst direkt abrechnen.',
    action: 'Erste Person hinzufügen',
  },
  total: {
    open: 'Das bekommst du noch',
    nothingOpen: 'Nichts offen',
    fromRiders_one: 'von {{count}} Person',
    fromRiders_other: 'von {{count}} Personen',
    received: '{{amount}} im {{month}} erhalten',
    hint: 'Wähle bei einer Fahrt aus, wer dabei war. Die Anteile sammeln sich hier.',
  },
  row: {
    settled: 'Bezahlt',
    credit: '{{amount}} Guthaben',
    paidOn: 'Zahlung am {{date}}',
    noTrips: 'Noch keine Fahrten',
    archived: 'Archiviert',
    unpriced_one: '{{count}} Fahrt ohne Preis',
    unpriced_other: '{{count}} Fahrten ohne Preis',
  },
  archivedRiders: 'Archivierte Personen',
  rules: { title: 'Pendelregeln', subtitle: 'Mitfahrende automatisch eintragen' },
  payoutDetails: { title: 'Bankverbindung', subtitle: 'IBAN und PayPal zum Abrechnen' },
};
