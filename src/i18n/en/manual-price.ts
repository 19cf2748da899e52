export const manualPrice = {
  title: 'Price of {{fuel}}',
  label: 'Price per litre',
  save: 'Save price',
  hint: {
    trip: 'Applies to this trip, and to later ones until there’s a newer price.',
    superPlus: 'Applies to new trips until you change it.',
    feed: 'Applies to new trips until a live price arrives.',
  },
};
