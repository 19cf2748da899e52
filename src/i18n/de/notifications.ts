export const notifications = {
  channelName: 'Fahrten',
  tripRecorded: {
    title: 'Fahrt aufgezeichnet: {{distance}}, {{cost}}',
    titleWithoutPrice: 'Fahrt aufgezeichnet: {{distance}}',
    addRiders: 'Ist jemand mitgefahren? Tippe, um die Kosten zu teilen.',
    addPrice: 'Tippe, um den Spritpreis einzutragen.',
    withRiders: 'Mit {{names}}.',
    share: '{{amount}} pro Person.',
    viewTrip: 'Tippe, um die Fahrt anzusehen.',
  },
  parkedReminder: {
    title: 'Bist du angekommen?',
    body: 'Du stehst seit 30 Minuten, und deine Fahrt läuft noch. Tippe, um sie zu beenden.',
  },
  needsAttention: {
    title: 'Die Fahrterkennung braucht dich',
    body: 'Im Moment können Fahrten fehlen. Tippe, um das zu beheben.',
  },
  liveTrip: {
    title: 'Deine Fahrt wird aufgezeichnet',
    body: 'Deine Route bleibt auf diesem Handy.',
  },
  detection: {
    title: 'Fahrterkennung ist an',
    body: 'GPS bleibt aus, bis du losfährst.',
  },
  detectionPaused: {
    title: 'Fahrterkennung pausiert',
    body: 'Geht am {{date}} um {{time}} Uhr von selbst weiter.',
  },
};
