import type { detection as english } from '../en/detection';

export const detection: typeof english = {
  disclosure:
    'Fuel Split nutzt deinen Standort, um Fahrten zu erkennen und zu messen, auch wenn die App geschlossen ist oder nicht verwendet wird.',
  needsAttention: 'Erkennung gestört',
  staysOff: 'Erkennung bleibt aus',
  problem: {
    locationServicesOff:
      'Die Ortung ist ausgeschaltet. Schalte sie ein, damit Fahrten erkannt werden.',
    permissionNeeded: 'Fuel Split braucht deinen Standort, um Fahrten zu erkennen.',
    permissionDenied:
      'Fuel Split darf deinen Standort nicht nutzen. Stell den Zugriff auf „{{alwaysOption}}“.',
    approximateLocation:
      'Der ungefähre Standort reicht zum Messen nicht. Schalte den genauen Standort ein.',
    alwaysDenied: 'Die Erkennung braucht den Standortzugriff „{{alwaysOption}}“.',
    backgroundThrottled: 'Dein Handy hat die Erkennung im Hintergrund beendet.',
    trackingFailed: 'Die Erkennung ließ sich nicht starten.',
    storageFailed: 'Fahrten lassen sich nicht speichern. Gib Speicherplatz auf deinem Handy frei.',
  },
  alwaysOption: { ios: 'Immer', android: 'Immer zulassen' },
};
