import { act, fireEvent, screen } from 'expo-router/testing-library';

import { HOUR_MS } from '../../src/domain/durations';
import { buildTrip } from '../support/build-trip';
import { renderApp } from '../support/render-app';
import { buildTripAt, seedTrips } from '../support/seed-trips';
import { queryTripRows, scrollList, swipeAndDelete, swipeRowOpen } from '../support/trip-list';

const THURSDAY_TRIP = buildTripAt('2027-01-07T08:00');
const FRIDAY_TRIP = buildTripAt('2027-01-08T08:00', { distanceKm: 50 });

const renderHistory = (trips, language = 'en') =>
  renderApp({ path: '/history', language, prepare: ({ storage }) => seedTrips(storage, trips) });

/** One trip an hour, newest first. The trip at index n is n + 1 km long. */
const buildHourlyTrips = (tripCount) =>
  Array.from({ length: tripCount }, (_, index) =>
    buildTrip({
      id: `trip-${index}`,
      startedAtMs: Date.parse('2027-01-09T23:00') - index * HOUR_MS,
      distanceKm: index + 1,
    }),
  );

const queryRowByDistance = (distanceKm) =>
  screen.queryByRole('button', { name: new RegExp(`, ${distanceKm}\\.0\\skm`) });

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

describe('a long list', () => {
  async function renderScrolledHistory() {
    const app = await renderHistory(buildHourlyTrips(400));
    for (const offsetY of [4500, 9000, 12_500]) {
      await scrollList('history-list', offsetY);
      await app.advanceTime(500);
    }
    return app;
  }

  test('mounts only the rows near the viewport', async () => {
    await renderScrolledHistory();

    expect(queryRowByDistance(127)).toBeOnTheScreen();
    expect(queryRowByDistance(1)).toBeNull();
    expect(queryTripRows().length).toBeLessThan(25);
  });

  test('a deletion reads only the three pages around the viewport', async () => {
    const app = await renderScrolledHistory();
    const queryAll = jest.spyOn(app.ports.database, 'queryAll');

    await act(async () => app.services.tripDeletion.deleteTrips(['trip-123']));

    const rows = queryAll.mock.results.flatMap((result) => result.value);
    expect(rows.filter((row) => 'startedAtMs' in row)).toHaveLength(120);
  });

  test('omits a trip that was deleted out of view when the list scrolls back', async () => {
    const app = await renderScrolledHistory();
    await act(async () => app.services.tripDeletion.deleteTrips(['trip-1']));

    await scrollList('history-list', 0);
    await app.advanceTime(500);

    expect(queryRowByDistance(3)).toBeOnTheScreen();
    expect(queryRowByDistance(2)).toBeNull();
  });

  test.each([
    ['a deletion', ({ tripDeletion }) => tripDeletion.deleteTrips(['trip-123'])],
    [
      'an undo',
      ({ tripDeletion }) => tripDeletion.undoDeletion(tripDeletion.deleteTrips(['trip-123'])),
    ],
    ['an edit', ({ trips }) => trips.updateTrip('trip-123', { note: 'Detour' })],
  ])('keeps its scroll position after %s', async (_description, changeData) => {
    const app = await renderScrolledHistory();

    await act(async () => changeData(app.services));

    expect(queryRowByDistance(127)).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  const queryDeleteButtons = () => screen.queryAllByRole('button', { name: 'Delete' });

  test('is a screen-reader action', async () => {
    await renderHistory([THURSDAY_TRIP, FRIDAY_TRIP]);
    const row = queryRowByDistance(50);
    expect(row.props.accessibilityActions).toContainEqual({ name: 'delete', label: 'Delete' });

    await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

    expect(queryRowByDistance(50)).toBeNull();
  });

  test('updates the month total during the undo window', async () => {
    await renderHistory([THURSDAY_TRIP, FRIDAY_TRIP]);

    await swipeAndDelete(/Fri, 8 Jan/);

    expect(screen.getByRole('summary')).toHaveTextContent(/€12\.601 trip/);
  });

  test('gives each of six quick deletions its own undo', async () => {
    const app = await renderHistory(buildHourlyTrips(6));
    for (const distanceKm of [1, 2, 3, 4, 5, 6]) {
      await swipeAndDelete(new RegExp(`, ${distanceKm}\\.0\\skm`));
    }

    for (const undoButton of screen.getAllByRole('button', { name: 'Undo' })) {
      await app.user.press(undoButton);
    }

    expect(queryTripRows()).toHaveLength(6);
  });

  test('leaves no row open', async () => {
    const app = await renderHistory([THURSDAY_TRIP, FRIDAY_TRIP]);

    await swipeAndDelete(/Fri, 8 Jan/);
    await app.pressButton('Undo');

    expect(queryDeleteButtons()).toHaveLength(0);
  });

  test('closes the open row when another is swiped', async () => {
    await renderHistory([THURSDAY_TRIP, FRIDAY_TRIP]);

    await swipeRowOpen(/Fri, 8 Jan/);
    await swipeRowOpen(/Thu, 7 Jan/);

    expect(queryDeleteButtons()).toHaveLength(1);
  });

  test('closes the open row instead of opening a tapped trip', async () => {
    const app = await renderHistory([THURSDAY_TRIP, FRIDAY_TRIP]);
    await swipeRowOpen(/Fri, 8 Jan/);

    await app.pressButton(/Thu, 7 Jan/);

    expect(queryDeleteButtons()).toHaveLength(0);
    expect(app.getPathname()).toBe('/history');
  });

  test('closes a row that is recycled for another trip', async () => {
    const app = await renderHistory(buildHourlyTrips(50));
    await swipeRowOpen(/, 2\.0\skm/);

    await scrollList('history-list', 3000);
    await app.advanceTime(500);

    expect(queryDeleteButtons()).toHaveLength(0);
  });

  test('keeps the trip and says so when the write fails', async () => {
    const app = await renderHistory([THURSDAY_TRIP]);
    app.ports.database.remainingWriteCount = 0;

    await swipeAndDelete(/Thu, 7 Jan/);

    expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t delete/);
    expect(queryTripRows()).toHaveLength(1);
  });
});
