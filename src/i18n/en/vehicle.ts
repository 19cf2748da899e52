export const vehicle = {
  title: 'Your car',
  fuelType: 'Fuel',
  fuelHint: {
    e5: 'Petrol with up to 5% ethanol',
    e10: 'Petrol with up to 10% ethanol',
    diesel: 'Standard diesel, B7',
    superplus: 'No live price: you enter it yourself',
  },
  consumption: 'Consumption',
  preset: { economy: 'Economical', normal: 'Normal', high: 'High', custom: 'My own value' },
  presetHint: {
    economy: 'Small car or hybrid',
    normal: 'Compact or estate',
    high: 'SUV or van',
    custom: 'From your trip computer',
  },
  customLabel: 'Average consumption',
  scope: 'Changes apply to new trips. Past trips keep their cost.',
};
