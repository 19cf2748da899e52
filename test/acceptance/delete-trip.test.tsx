import { screen } from 'expo-router/testing-library';

import { renderApp } from '../support/render-app';
import { buildTripAt, seedTrips } from '../support/seed-trips';
import { queryTripRows, swipeAndDelete } from '../support/trip-list';

const TRIPS = ['2027-01-06T08:00', '2027-01-07T08:00', '2027-01-08T08:00'].map((start) =>
  buildTripAt(start),
);

const renderHistory = () =>
  renderApp({ path: '/history', prepare: ({ storage }) => seedTrips(storage, TRIPS) });

const countStoredTrips = (app) => app.ports.database.queryAll('SELECT id FROM trips').length;

test('check 9: Undo after a swipe-delete leaves 3 trips', async () => {
  const app = await renderHistory();
  await swipeAndDelete(/Thu, 7 Jan/);
  expect(queryTripRows()).toHaveLength(2);

  await app.pressButton('Undo');
  await app.advanceTime(5000);

  expect(queryTripRows()).toHaveLength(3);
  expect(countStoredTrips(app)).toBe(3);
});

test('check 9: deleting again without Undo leaves 2 trips after 5 s', async () => {
  const app = await renderHistory();
  await swipeAndDelete(/Thu, 7 Jan/);
  await app.pressButton('Undo');

  await swipeAndDelete(/Thu, 7 Jan/);
  await app.advanceTime(5000);

  expect(queryTripRows()).toHaveLength(2);
  expect(countStoredTrips(app)).toBe(2);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
