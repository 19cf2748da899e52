import { screen } from 'expo-router/testing-library';

import { renderApp } from '../support/render-app';
import { buildHourlyTrips, buildTripAt, seedTrips } from '../support/seed-trips';
import { queryTripRows } from '../support/trip-list';

const THURSDAY_TRIP = buildTripAt('2027-01-07T08:00');

const renderHistory = (trips, language = 'en') =>
  renderApp({ path: '/history', language, prepare: ({ storage }) => seedTrips(storage, trips) });

describe('without trips', () => {
  test('offers to add a trip', async () => {
    const app = await renderHistory([]);
    expect(screen.getByRole('heading', { name: 'No trips yet' })).toBeOnTheScreen();

    await app.pressButton('Add trip');

    expect(app.getPathname()).toBe('/trip/new');
  });

  test('offers to start a trip', async () => {
    const app = await renderHistory([]);

    await app.pressButton('Start trip');

    expect(app.getPathname()).toBe('/active-trip');
  });
});

describe('the list', () => {
  test('shows the date, distance, riders, total and share of a trip', async () => {
    await renderHistory([buildTripAt('2027-01-07T08:00', { riderIds: ['anna', 'ben'] })]);

    expect(queryTripRows()[0]).toHaveAccessibleName(
      'Thu, 7 Jan, 100.0 km · Anna, Ben, €12.60, €4.20 each, Manual trip',
    );
  });

  test('lists 00:30 on 1 November in Berlin under November', async () => {
    await renderHistory([buildTripAt('2026-10-31T23:30:00Z')]);

    expect(screen.getByRole('heading', { name: 'November 2026' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'October 2026' })).toBeNull();
  });

  test('totals the whole month when only part of it is loaded', async () => {
    // 1 + 2 + … + 100 km at €0.126 a kilometre. The chart and the month header both show it.
    await renderHistory(buildHourlyTrips(100));

    expect(screen.getAllByText('€636.30')).toHaveLength(2);
  });

  test('says that the total excludes a trip without a price', async () => {
    await renderHistory([THURSDAY_TRIP, buildTripAt('2027-01-08T08:00', { pricePerLitre: null })]);

    expect(screen.getByRole('button', { name: /Fri, 8 Jan.*Price needed/ })).toBeOnTheScreen();
    expect(screen.getAllByText('Not included: 1 trip without a price')).toHaveLength(2);
  });

  test('shows no total of €0.00 for a month whose trips have no price', async () => {
    await renderHistory([buildTripAt('2027-01-08T08:00', { pricePerLitre: null })]);

    expect(screen.queryByText('€0.00')).toBeNull();
  });

  test('opens a trip', async () => {
    const app = await renderHistory([buildTripAt('2027-01-07T08:00', { id: 'thursday' })]);

    await app.pressButton(/Thu, 7 Jan/);

    expect(app.getPathname()).toBe('/trip/thursday');
  });

  test('is translated into German', async () => {
    await renderHistory([THURSDAY_TRIP], 'de');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
      'Januar 2027, 12,60 €, 1 Fahrt · 100,0 km',
    );
  });
});

describe('the chart', () => {
  const trips = [THURSDAY_TRIP, buildTripAt('2026-11-20T08:00', { distanceKm: 200 })];

  test('has a spoken summary', async () => {
    await renderHistory(trips);

    expect(screen.getByRole('summary')).toHaveAccessibleName(
      'January 2027, €12.60, 1 trip · 100.0 km, Fuel cost of the last six months: €37.80',
    );
  });

  test('shows the figures of the month whose bar is tapped', async () => {
    const app = await renderHistory(trips);

    await app.user.press(screen.getByRole('radio', { name: /November 2026/ }));

    expect(screen.getByRole('summary')).toHaveTextContent(/November 2026€25\.201 trip/);
  });
});
