import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { MINUTE_MS } from '../../../src/domain/durations';
import { renderAppWithCar, renderLiveTrip } from '../../support/render-recording';

const getNewestTripPath = (app) => `/trip/${app.storage.trips.getNewestTrips(1)[0].id}`;

describe('"Stop" after a drive', () => {
  async function renderStoppedTrip() {
    const app = await renderLiveTrip();
    await app.drive(2);
    await app.pressButton('Stop');
    return app;
  }

  test('opens Trip detail with a haptic', async () => {
    const app = await renderStoppedTrip();

    expect(app.getPathname()).toBe(getNewestTripPath(app));
    expect(app.ports.nativeUi.playedHaptics.at(-1)).toBe('success');
  });

  test('leaves Home directly below Trip detail', async () => {
    const app = await renderStoppedTrip();

    await act(async () => router.back());

    expect(app.getPathname()).toBe('/');
  });

  test('keeps the trip running with an error when the write fails', async () => {
    const app = await renderLiveTrip();
    await app.drive(2);
    app.ports.database.remainingWriteCount = 0;

    await app.pressButton('Stop');

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/active-trip');
  });
});

describe('"Stop" at 0 km', () => {
  async function renderWithAnswer(label) {
    const app = await renderLiveTrip();
    await app.pressButton('Stop');
    await app.pressDialogButton(label);
    return app;
  }

  test('can discard the trip', async () => {
    await renderWithAnswer('Discard trip');

    expect(await screen.findByText('Trip discarded')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start trip' })).toBeOnTheScreen();
  });

  test('can keep recording, and stop later', async () => {
    const app = await renderWithAnswer('Keep recording');
    await app.drive(2);

    await app.pressButton('Stop');

    expect(app.getPathname()).toBe(getNewestTripPath(app));
  });

  test('can save a typed distance', async () => {
    const app = await renderWithAnswer('Enter distance');

    await app.fillField('Distance', '23,4');
    await app.pressButton('Save trip');

    expect(app.storage.trips.getNewestTrips(2)).toMatchObject([{ distanceKm: 23.4 }]);
    expect(app.getPathname()).toBe(getNewestTripPath(app));
  });

  test('refuses an ambiguous distance', async () => {
    const app = await renderWithAnswer('Enter distance');

    await app.fillField('Distance', '1.200');
    await app.pressButton('Save trip');

    expect(screen.getByText(/Thousands or decimals/)).toBeOnTheScreen();
  });
});

describe('a detected trip that ends by itself', () => {
  async function renderAfterParking(distanceKm, speedKmh?) {
    const app = await renderAppWithCar({ prepare: ({ services }) => services.detection.enable() });
    await app.drive(distanceKm, speedKmh);
    await app.pressButton(/^Trip detected/);
    await app.standStill(6 * MINUTE_MS);
    return app;
  }

  test('opens Trip detail', async () => {
    const app = await renderAfterParking(3);

    expect(app.getPathname()).toBe(getNewestTripPath(app));
  });

  test('returns to Home and says why when it is under 0.5 km', async () => {
    const app = await renderAfterParking(0.45, 18);

    expect(await screen.findByText('That trip was too short to save')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/');
  });
});

test('the route returns to Home when no trip is running', async () => {
  const app = await renderAppWithCar({ path: '/active-trip' });

  expect(app.getPathname()).toBe('/');
});
