import { screen } from 'expo-router/testing-library';

import { buildTrip } from '../support/build-trip';
import { renderApp } from '../support/render-app';

function renderDetail(overrides = {}) {
  return renderApp({
    path: '/trip/trip-1',
    async prepare({ services, storage }) {
      await services.prices.refreshPrices();
      storage.riders.saveRider({ id: 'anna', name: 'Anna', isArchived: false });
      storage.trips.saveTrip(buildTrip(overrides));
    },
  });
}

test('shows the source and the time', async () => {
  await renderDetail({ source: 'auto', endedAtMs: Date.parse('2027-01-11T08:15:00+01:00') });

  expect(screen.getByText('Detected trip · 07:42–08:15')).toBeOnTheScreen();
});

test('names the riders and counts the guests', async () => {
  await renderDetail({ riderIds: ['anna'], riderCount: 4 });

  expect(screen.getByText('You, Anna, 2 guests')).toBeOnTheScreen();
});

test('the riders row opens the rider picker', async () => {
  const app = await renderDetail({ riderIds: ['anna'] });

  await app.pressButton('You, Anna');

  expect(app.getPathname()).toBe('/set-riders');
});

test('shows no division for a trip with only the driver', async () => {
  await renderDetail({ riderCount: 1 });

  expect(screen.queryByText('Per person')).toBeNull();
});

test.each([
  ['live', 1],
  ['cached', 1],
  ['manual', 0],
])('a %s price has %d attribution links', async (priceSource, expectedCount) => {
  await renderDetail({ priceSource });

  expect(screen.queryAllByRole('link', { name: /Tankerkönig/ })).toHaveLength(expectedCount);
});

test('shares the calculation as text', async () => {
  const app = await renderDetail({ riderCount: 3, priceSource: 'live', note: 'Private' });

  await app.pressButton('Share summary');

  expect(app.ports.shareSheet.sharedTexts[0].replaceAll('\u00a0', ' ').split('\n')).toEqual([
    'Trip on 11 Jan 2027',
    '100.0 km × 7.0 L/100 km × €1.800 (E10) = €12.60',
    '€12.60 ÷ 3 riders = €4.20 per person',
    'Prices: Tankerkönig (tankerkoenig.de) / MTS-K, CC BY 4.0',
  ]);
});

test('a trip without a price asks for one', async () => {
  const app = await renderDetail({ pricePerLitre: null, riderCount: 3 });

  await app.pressButton('Enter price');
  await app.fillField('Price per litre', '1.80');
  await app.pressButton('Save trip');

  expect(await screen.findByText('per person · €12.60 total')).toBeOnTheScreen();
});

test('one tap repeats the trip at the current price', async () => {
  const app = await renderDetail({ riderCount: 2 });

  await app.pressButton('Repeat this trip today');

  expect(await screen.findByText('per person · €12.38 total')).toBeOnTheScreen();
});

test('the delete confirmation says whose balance changes', async () => {
  const app = await renderDetail({ riderIds: ['anna'] });

  await app.pressButton('Delete trip');

  expect(app.ports.nativeUi.openDialog.message).toBe('Balances change: Anna\u00a0−\u2060€6.30');
});

test.each([
  ['Delete', 0],
  ['Cancel', 1],
])('answering the delete confirmation with %s leaves %d trips', async (label, expectedCount) => {
  const app = await renderDetail();

  await app.pressButton('Delete trip');
  await app.pressDialogButton(label);

  expect(app.services.trips.getRecentTrips()).toHaveLength(expectedCount);
});

test('a deletion can be undone after the screen has closed', async () => {
  const app = await renderDetail();
  await app.pressButton('Delete trip');
  await app.pressDialogButton('Delete');

  await app.pressButton('Undo');

  expect(app.getPathname()).toBe('/');
  expect(app.services.trips.getRecentTrips()).toHaveLength(1);
});

test('says so when the trip no longer exists', async () => {
  await renderApp({ path: '/trip/unknown' });

  expect(screen.getByText('This trip no longer exists')).toBeOnTheScreen();
});
