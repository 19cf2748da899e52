import type { shell as english } from '../en/shell';

export const shell: typeof english = {
  tabs: { home: 'Start', history: 'Verlauf', riders: 'Mitfahrende', settings: 'Einstellungen' },
  attributionPrefix: 'Preise:',
  hideKeyboard: 'Tastatur ausblenden',
  tryAgain: 'Erneut versuchen',
  actionFailed: 'Das hat nicht geklappt. Bitte versuch es erneut.',
  stepper: { decrease: '{{label}} verringern', increase: '{{label}} erhöhen' },
  unsavedChanges: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingaben sind noch nicht gespeichert.',
    discard: 'Verwerfen',
    keepEditing: 'Weiter bearbeiten',
  },
  databaseError: {
    title: 'Deine Fahrten lassen sich nicht öffnen',
    message:
      'Es wurde nichts geändert oder gelöscht. Prüfe, ob dein Handy freien Speicher hat und die App aktuell ist, und versuch es dann erneut. Deinstalliere die App nicht, sonst gehen deine Fahrten verloren.',
  },
  unexpectedError: {
    title: 'Da ist etwas schiefgelaufen',
    message: 'Diese Ansicht konnte nicht geladen werden. Deine gespeicherten Fahrten sind sicher.',
  },
  notFound: {
    title: 'Diese Seite gibt es nicht',
    message: 'Der Link ist vielleicht veraltet.',
    goHome: 'Zur Startseite',
  },
};
