import type { validation as english } from '../en/validation';

export const validation: typeof english = {
  required: {
    distance: 'Gib die Strecke ein',
    consumption: 'Gib den Verbrauch ein',
    price: 'Gib den Literpreis ein',
    payment: 'Gib den Betrag ein',
  },
  range: {
    distance: 'Gib mehr als 0 bis 2000 km ein',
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
    duplicateArchived: 'Dieser Name ist archiviert. Du kannst ihn unter „Mitfahrende“ zurückholen.',
  },
  apiKeyFormat: 'Der Schlüssel ist unvollständig. Er hat 36 Zeichen, davon vier Bindestriche.',
  apiKeyDemo: 'Das ist der Demo-Schlüssel, er liefert erfundene Preise. Gib deinen eigenen ein.',
};
