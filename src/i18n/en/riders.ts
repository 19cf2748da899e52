export const riders = {
  add: 'Add rider',
  empty: {
    title: 'Who rides with you?',
    message:
      'Add the people you drive. You’ll see what each of them owes and can ask for it in a few taps.',
    action: 'Add your first rider',
  },
  total: {
    open: 'Still to come back to you',
    nothingOpen: 'Nothing open',
    fromRiders_one: 'from {{count}} rider',
    fromRiders_other: 'from {{count}} riders',
    received: '{{amount}} received in {{month}}',
    hint: 'Pick riders on a trip, and their shares add up here.',
  },
  row: {
    settled: 'Settled',
    credit: '{{amount}} credit',
    paidOn: 'Paid on {{date}}',
    noTrips: 'No trips yet',
    archived: 'Archived',
    unpriced_one: '{{count}} trip without a price',
    unpriced_other: '{{count}} trips without a price',
  },
  archivedRiders: 'Archived riders',
  rules: { title: 'Commute rules', subtitle: 'Add riders to regular trips automatically' },
  payoutDetails: { title: 'Bank details', subtitle: 'IBAN and PayPal for your requests' },
};
