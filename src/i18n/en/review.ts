export const review = {
  title: 'Review',
  tripCount_one: '{{count}} detected trip',
  tripCount_other: '{{count, number}} detected trips',
  question: 'Who rode along?',
  confirm: 'Confirm',
  setRiders: 'Set riders',
  notMyCar: 'Not my car',
  suggestion: 'With {{riders}}',
  guests_one: '{{count}} guest',
  guests_other: '{{count}} guests',
  confirmAll: {
    action: 'Confirm all',
    title: 'Confirm {{count, number}} trips?',
    message: 'They stay as they are. You can still set their riders in History.',
  },
  merge: {
    action: 'Merge with previous trip',
    title: 'Merge into one trip?',
    message:
      'This trip is added to the one before it ({{previousTrip}}). This can’t be undone.\n\nTogether: {{mergedTrip}}',
    confirm: 'Merge',
    done: 'Trips merged',
  },
  empty: {
    title: 'Nothing to review',
    message:
      'Detected trips wait here until you say who rode along. For your commute, a rule can do that.',
  },
  riders: {
    balanceChanges: 'Balance changes',
    mixed: 'These trips have different riders. Saving gives them all the same ones.',
    saved: 'Riders saved',
    createRule: 'Create rule',
  },
};
