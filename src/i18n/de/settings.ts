import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  detection: {
    title: 'Fahrterkennung',
    switch: 'Automatisch erkennen',
    status: {
      on: 'An. Beim Parken bleibt GPS aus.',
      off: 'Aus. Du startest Fahrten selbst.',
      paused: 'Pausiert bis {{date}}',
      needsAttention: 'Bitte prüfen',
    },
    consent: {
      title: 'Fahrten automatisch erkennen?',
      privacy: 'Deine Route bleibt auf diesem Handy. Wähle bei der Abfrage „{{alwaysOption}}“.',
      confirm: 'Weiter',
    },
    pause: 'Pausieren bis …',
    pauseHint: 'Zum Beispiel im Urlaub',
    pausePicker: { title: 'Erkennung fortsetzen am', confirm: 'Pausieren' },
    resume: 'Jetzt fortsetzen',
    ruleCount_zero: 'Mitfahrende automatisch eintragen',
    ruleCount_one: '{{count}} Regel',
    ruleCount_other: '{{count}} Regeln',
  },
  location: {
    title: 'Standortzugriff',
    always: 'Immer',
    whileUsing: 'Nur beim Verwenden der App',
    approximateLocation: 'Nur ungefähr',
    permissionDenied: 'Nicht erlaubt',
    permissionNeeded: 'Noch nicht erteilt',
    locationServicesOff: 'Die Ortung ist ausgeschaltet',
  },
  prices: {
    title: 'Spritpreise',
    radius: 'Umkreis',
    radiusHint: 'Tankstellen für den Durchschnitt',
    radiusOption: '{{radiusKm}} km',
    manualPrice: 'Eigener Preis',
    manualPriceEntered: '{{price}}, eingetragen am {{date}}',
    manualPriceOptional: 'Trag ein, was du bezahlt hast',
    manualPriceRequired: 'Für Super Plus nötig',
    keyStatus: {
      personal: 'Dein eigener wird verwendet',
      build: 'Optional',
      none: 'Für Live-Preise nötig',
    },
  },
  data: {
    title: 'Deine Daten',
    payout: 'Bankverbindung',
    payoutEmpty: 'Damit du dein Geld bekommst',
    backup: 'Backup und Export',
    lastBackup: 'Letztes Backup: {{date}}',
    noBackup: 'Noch kein Backup',
  },
  about: 'Über die App',
  version: 'Fuel Split {{version}}',
  apiKey: {
    title: 'Preisdienst-Schlüssel',
    intro: {
      optional:
        'Live-Preise gibt es auch ohne eigenen Schlüssel. Ein persönlicher von Tankerkönig hilft, wenn der eingebaute ausgelastet ist oder abgelehnt wird.',
      required:
        'Diese Version der App hat keinen eingebauten Schlüssel. Für Live-Preise brauchst du einen kostenlosen von Tankerkönig. Bis dahin trägst du Preise selbst ein.',
      saved: 'Live-Preise werden mit deinem persönlichen Tankerkönig-Schlüssel abgerufen.',
    },
    rejected:
      'Der Preisdienst lehnt diesen Schlüssel ab. Ein neuer ist vielleicht noch nicht freigeschaltet.',
    savedKey: 'Dein Schlüssel',
    savedKeyLabel: 'Dein Schlüssel endet auf {{suffix}}',
    label: 'Schlüssel',
    replaceLabel: 'Neuer Schlüssel',
    placeholder: 'Aus der E-Mail einfügen',
    hint: 'Er geht nur an Tankerkönig und landet in keinem Backup.',
    request: 'Kostenlos beantragen',
    save: 'Schlüssel speichern',
    saved: 'Gespeichert. Der Schlüssel gilt ab dem nächsten Preisabruf.',
    remove: 'Schlüssel entfernen',
    removeDialog: {
      title: 'Deinen Schlüssel entfernen?',
      withBuildKey: 'Live-Preise nutzen dann wieder den eingebauten Schlüssel.',
      withoutBuildKey: 'Ohne Schlüssel trägst du Preise selbst ein.',
    },
  },
  licenses: {
    title: 'Lizenzen',
    priceData: 'Preisdaten',
    priceCredit:
      'Die Spritpreise stammen von Tankerkönig, mit Daten der Markttransparenzstelle für Kraftstoffe (MTS-K), lizenziert unter CC\u00a0BY\u00a04.0. Fuel Split zeigt regionale Durchschnittswerte dieser Preise.',
    software: 'Open-Source-Software',
    packageDetails: 'Version {{version}} · {{license}}',
  },
};
