import type { review as english } from '../en/review';

export const review: typeof english = {
  title: 'Prüfen',
  tripCount_one: '{{count}} erkannte Fahrt',
  tripCount_other: '{{count, number}} erkannte Fahrten',
  question: 'Wer war dabei?',
  confirm: 'Bestätigen',
  setRiders: 'Mitfahrende',
  notMyCar: 'Nicht mein Auto',
  suggestion: 'Mit {{riders}}',
  guests_one: '{{count}} Gast',
  guests_other: '{{count}} Gästen',
  confirmAll: {
    action: 'Alle bestätigen',
    title: '{{count, number}} Fahrten bestätigen?',
    message: 'Sie bleiben, wie sie sind. Mitfahrende kannst du im Verlauf weiterhin eintragen.',
  },
  merge: {
    action: 'Mit voriger verbinden',
    title: 'Zu einer Fahrt verbinden?',
    message:
      'Diese Fahrt wird an die vorige angehängt ({{previousTrip}}). Das lässt sich nicht rückgängig machen.\n\nZusammen: {{mergedTrip}}',
    confirm: 'Verbinden',
    done: 'Fahrten verbunden',
  },
  empty: {
    title: 'Nichts zu prüfen',
    message:
      'Erkannte Fahrten warten hier, bis du einträgst, wer dabei war. Eine Regel kann dir das abnehmen.',
  },
  riders: {
    balanceChanges: 'So ändern sich die Salden',
    mixed: 'Diese Fahrten haben verschiedene Mitfahrende. Nach dem Speichern haben alle dieselben.',
    saved: 'Gespeichert',
    createRule: 'Regel anlegen',
  },
};
