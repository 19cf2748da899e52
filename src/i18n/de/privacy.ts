import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  title: 'Datenschutz',
  headline: 'Deine Fahrten bleiben auf diesem Handy',
  summary: 'Kein Konto, kein Server, keine Werbung, kein Tracking.',
  sections: {
    stored: 'Was gespeichert wird',
    sent: 'Was das Handy verlässt',
    control: 'Was du bestimmst',
  },
  facts: {
    trips: {
      title: 'Fahrten und Mitfahrende',
      message:
        'Zeiten, Strecken, Preise, Notizen, Namen, Zahlungen und deine Bankverbindung, bis du sie löschst. Eine gespeicherte Fahrt enthält keine Orte.',
    },
    route: {
      title: 'Deine Route, solange du fährst',
      message: 'GPS-Punkte messen die Strecke und werden am Ende der Fahrt gelöscht.',
    },
    parking: {
      title: 'Dein letzter Parkplatz',
      message:
        'Auf etwa 100\u00a0m gerundet, damit die Erkennung merkt, wenn du losfährst. Schaltest du sie aus, wird er gelöscht. Auf dem iPhone kann er im Geräte-Backup landen.',
    },
    prices: {
      title: 'Eine gerundete Position für Preise',
      message:
        'Tankerkönig erhält höchstens alle 5 Minuten deine auf etwa 1\u00a0km gerundete Position, den Umkreis, den Schlüssel und die App-Version. Wie jede Website sieht der Dienst deine IP-Adresse.',
    },
    sharing: {
      title: 'Was du selbst teilst',
      message: 'Fahrten, Geldanforderungen und Exporte gehen nur an die App, die du auswählst.',
    },
    permissions: {
      title: 'Jede Berechtigung ist freiwillig',
      message:
        'Der Standort misst Fahrten und findet Preise in der Nähe. Bewegungsdaten unterscheiden Auto und Fahrrad. Ohne beides trägst du Fahrten manuell ein.',
    },
    backup: {
      title: 'Backups machst du selbst',
      message:
        'iCloud und Google sichern deine Fahrten nicht. Exportiere also vor dem Handywechsel ein Backup. Die Datei ist unverschlüsselt und enthält Namen und Bankverbindung.',
    },
    deletion: {
      title: 'Gelöscht ist gelöscht',
      message:
        'Eine gelöschte Fahrt wird überschrieben. Mit der App verschwindet alles, was sie gespeichert hat.',
    },
  },
};
