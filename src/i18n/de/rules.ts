import type { rules as english } from '../en/rules';

export const rules: typeof english = {
  title: 'Pendelregeln',
  add: 'Regel anlegen',
  intro:
    'Passt eine erkannte Fahrt zu einer Regel, werden die Mitfahrenden automatisch eingetragen.',
  empty: {
    title: 'Noch keine Regeln',
    message:
      'Leg einmal fest, wer mit dir pendelt. Passende Fahrten werden dann von selbst geteilt.',
  },
  detection: {
    off: 'Die Fahrterkennung ist aus. Regeln gelten nur für erkannte Fahrten.',
    paused: 'Die Fahrterkennung pausiert. Regeln gelten nur für erkannte Fahrten.',
    needsAttention:
      'Die Fahrterkennung läuft gerade nicht. Regeln gelten nur für erkannte Fahrten.',
    action: 'Zu den Einstellungen',
  },
  everyDay: 'Täglich',
  approximateDistance: 'ca. {{distance}}',
  noRiders: 'Alle Mitfahrenden sind archiviert',
  editor: {
    newTitle: 'Neue Regel',
    editTitle: 'Regel bearbeiten',
    trips: 'Bei welchen Fahrten?',
    startTime: 'Abfahrt ab',
    endTime: 'Bis',
    nextDay: 'Am Folgetag',
    distance: 'Ungefähre Strecke',
    tolerance: 'Gilt für Fahrten von {{minimum}} bis {{maximum}}.',
    toleranceHint: 'Gilt auch für bis zu 20 % kürzere oder längere Fahrten.',
    riders: 'Wer fährt mit?',
    save: 'Regel speichern',
    delete: 'Regel löschen',
  },
  errors: {
    weekdays: 'Wähle mindestens einen Tag',
    endMinute: 'Wähle eine andere Zeit als den Beginn',
    riderIds: 'Wähle mindestens eine Person',
  },
  deleteDialog: {
    title: 'Diese Regel löschen?',
    message: 'Bereits gespeicherte Fahrten behalten ihre Mitfahrenden.',
  },
  applyDialog: {
    title: 'Regel gespeichert',
    message_one: 'Sie passt zu {{count}} noch ungeprüften Fahrt. {{riders}} dort eintragen?',
    message_other: 'Sie passt zu {{count}} noch ungeprüften Fahrten. {{riders}} dort eintragen?',
    apply: 'Eintragen',
    skip: 'Jetzt nicht',
  },
  missing: { title: 'Diese Regel gibt es nicht mehr', message: 'Vielleicht wurde sie gelöscht.' },
};
