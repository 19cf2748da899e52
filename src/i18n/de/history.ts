import type { history as english } from '../en/history';

export const history: typeof english = {
  addTrip: 'Fahrt eintragen',
  startTrip: 'Fahrt starten',
  empty: {
    title: 'Noch keine Fahrten',
    message: 'Hier siehst du Monat für Monat deine Fahrten und was sie gekostet haben.',
  },
  chartSummary: 'Spritkosten der letzten sechs Monate: {{total}}',
  unpriced_one: 'Nicht enthalten: {{count}} Fahrt ohne Preis',
  unpriced_other: 'Nicht enthalten: {{count}} Fahrten ohne Preis',
  selection: {
    start: 'Fahrten auswählen',
    end: 'Auswahl beenden',
    select: 'Auswählen',
    count: '{{count}} ausgewählt',
  },
};
