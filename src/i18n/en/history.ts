export const history = {
  addTrip: 'Add trip',
  startTrip: 'Start trip',
  empty: {
    title: 'No trips yet',
    message: 'Your trips appear here, month by month, with what they cost.',
  },
  chartSummary: 'Fuel cost of the last six months: {{total}}',
  unpriced_one: 'Not included: {{count}} trip without a price',
  unpriced_other: 'Not included: {{count}} trips without a price',
  selection: {
    start: 'Select trips',
    end: 'Cancel selection',
    select: 'Select',
    count: '{{count}} selected',
  },
};
