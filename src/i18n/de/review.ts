import type { review as english } from '../en/review';

export const review: typeof english = {
  title: 'Prüfen',
  intro_one: '{{count}} erkannte Fahrt. Wer war dabei?',
  intro_other: '{{count, number}} erkannte Fahrten. Wer war dabei?',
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
    action: 'Mit voriger Fahrt verbinden',
    title: 'Zu einer Fahrt verbinden?',
    message:
      'Diese Fahrt wird an die vorige angehängt ({{previousTrip}}). Zusammen: {{mergedTrip}}. Das lässt sich nicht rückgängig machen.',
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
    saved: 'Mitfahrende gespeichert',
    createRule: 'Regel anlegen',
  },
};
