import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  progress: '{{stepNumber}} von {{stepCount}}',
  back: 'Zurück',
  continue: 'Weiter',
  fuelType: {
    title: 'Was tankst du?',
    message: 'Fuel Split berechnet die Spritkosten jeder Fahrt und teilt sie auf alle im Auto auf.',
    restore: 'Backup wiederherstellen',
  },
  consumption: {
    title: 'Wie viel verbraucht dein\u00a0Auto?',
    message: 'Ein grober Wert genügt. Du kannst ihn jederzeit ändern.',
  },
  detection: {
    title: 'Einfach losfahren',
    enable: 'Erkennung einschalten',
    decline: 'Nicht jetzt, ich starte selbst',
    privacy: {
      title: 'Deine Route bleibt bei dir',
      message: 'Für Spritpreise wird nur deine auf etwa 1\u00a0km gerundete Position gesendet.',
    },
    prompts: {
      title: 'Gleich fragt dein Handy',
      message:
        'Erlaube den Standort und wähle „{{alwaysOption}}“. Bewegungsdaten und Benachrichtigungen sind freiwillig.',
    },
    battery: {
      title: 'Beim Parken bleibt GPS aus',
      ios: 'Dein Handy weckt die App, wenn du losfährst.',
      android: 'Android zeigt dauerhaft eine Benachrichtigung, solange die Erkennung an ist.',
    },
  },
  enabled: {
    title: 'Erkennung ist an',
    message: 'Fahr einfach los. Wenige Minuten nach dem Parken ist die Fahrt gespeichert.',
    finish: 'Los geht’s',
  },
  blocked: {
    message:
      'Du kannst sie später in den Einstellungen einschalten. Fuel Split funktioniert auch ohne.',
    finish: 'Weiter ohne Erkennung',
    liveTrip: {
      title: 'Fahrt selbst starten',
      message: 'Einmal tippen beim Losfahren. Dein Standort wird nur für diese Fahrt gebraucht.',
    },
    manualTrip: {
      title: 'Oder später eintragen',
      message: 'Gib Strecke und Preis ein. Das geht ganz ohne Berechtigung.',
    },
  },
  declined:
    'Starte Fahrten hier oder trag sie später ein. Die Erkennung findest du in den Einstellungen.',
};
