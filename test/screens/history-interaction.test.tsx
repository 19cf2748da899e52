import { act, fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '../support/render-app';
import { buildHourlyTrips, buildTripAt, seedTrips } from '../support/seed-trips';
import { queryTripRows, scrollList, swipeAndDelete, swipeRowOpen } from '../support/trip-list';

const THURSDAY_TRIP = buildTripAt('2027-01-07T08:00');
const FRIDAY_TRIP = buildTripAt('2027-01-08T08:00', { distanceKm: 50 });

const renderHistory = (trips, language = 'en') =>
  renderApp({ path: '/history', language, prepare: ({ storage }) => seedTrips(storage, trips) });

const queryRowByDistance = (distanceKm) =>
  screen.queryByRole('button', { name: new RegExp(`, ${distanceKm}\\.0\\skm`) });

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

  test('names the trip of an earlier deletion in its toast', async () => {
    await renderHistory([THURSDAY_TRIP, FRIDAY_TRIP]);

    await swipeAndDelete(/Fri, 8 Jan/);
    await swipeAndDelete(/Thu, 7 Jan/);

    expect(screen.getByText('Fri, 8 Jan, 08:00')).toBeOnTheScreen();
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
