import type { validation as english } from '../en/validation';

export const validation: typeof english = {
  required: {
    distance: 'Gib die Strecke ein',
    consumption: 'Gib den Verbrauch ein',
    price: 'Gib den Literpreis ein',
    payment: 'Gib den Betrag ein',
  },
  range: {
    distance: 'Gib mehr als 0 und höchstens 2000 km ein',
    consumption: 'Gib 2,0–30,0 ein',
    price: 'Gib 0,50–5,00 ein',
    payment: 'Gib 0,01–999.999,99 ein',
  },
  notANumber: 'Gib eine Zahl ein, z. B. 12,5',
  ambiguous: 'Tausender oder Komma? Schreib es wie 1200 oder 1,2',
  wholeCents: 'Höchstens zwei Nachkommastellen',
  riderName: {
    empty: 'Gib einen Namen ein',
    tooLong: 'Höchstens 40 Zeichen',
    duplicate: 'Diesen Namen gibt es schon. Ergänze z. B. den Nachnamen.',
    duplicateArchived:
      'Dieser Name ist archiviert. Du kannst ihn unter „Mitfahrende“ reaktivieren.',
  },
  accountHolder: {
    required: 'Gib den Namen ein. Ohne ihn klappt keine Überweisung.',
    tooLong: 'Höchstens 70 Zeichen',
  },
  iban: {
    country: 'Eine IBAN beginnt mit dem Ländercode, z. B. DE',
    length: 'Die IBAN ist zu kurz oder zu lang. Eine deutsche hat 22 Zeichen.',
    checksum: 'In der IBAN steckt ein Tippfehler. Prüfe sie Zeichen für Zeichen.',
  },
  paypalName: {
    email: 'Gib den Namen aus deinem PayPal.me-Link ein, nicht deine E-Mail-Adresse',
    format: 'Ein PayPal.me-Name hat bis zu 20 Buchstaben und Ziffern',
  },
  apiKeyFormat: 'Der Schlüssel ist unvollständig. Er hat 36 Zeichen, davon vier Bindestriche.',
  apiKeyDemo: 'Das ist der Demo-Schlüssel, er liefert erfundene Preise. Gib deinen eigenen ein.',
};
