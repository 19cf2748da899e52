export const notifications = {
  channelName: 'Trips',
  tripRecorded: {
    title: 'Trip recorded: {{distance}}, {{cost}}',
    titleWithoutPrice: 'Trip recorded: {{distance}}',
    addRiders: 'Did anyone ride along? Tap to split the cost.',
    addPrice: 'Tap to add the fuel price.',
    withRiders: 'With {{names}}.',
    share: '{{amount}} each.',
    viewTrip: 'Tap to see the trip.',
  },
  parkedReminder: {
    title: 'Have you arrived?',
    body: 'You haven’t moved for 30 minutes and your trip is still running. Tap to stop it.',
  },
  needsAttention: {
    title: 'Trip detection needs you',
    body: 'Trips may be missed at the moment. Tap to fix it.',
  },
  liveTrip: {
    title: 'Recording your trip',
    body: 'Your route stays on this phone.',
  },
  detection: {
    title: 'Trip detection is on',
    body: 'GPS stays off until you set out.',
  },
  detectionPaused: {
    title: 'Trip detection is paused',
    body: 'Resumes by itself on {{date}} at {{time}}.',
  },
};
