import { act, screen } from 'expo-router/testing-library';

import { HOUR_MS, MINUTE_MS } from '../../src/domain/durations';
import { renderAppWithCar, renderLiveTrip, seedSnapshot } from '../support/render-recording';

describe('a live trip of 20 km with 2 riders', () => {
  async function renderSharedTrip() {
    const app = await renderLiveTrip({
      prepare: ({ services }) => {
        services.settings.saveVehicle({
          fuelType: 'superplus',
          consumptionPreset: 'normal',
          consumptionL100: 7,
        });
        services.prices.setManualPrice('superplus', 2);
      },
    });
    await app.pressButton('Riders: one more');
    await app.drive(20);
    return app;
  }

  test('check 4: changing to 4 riders halves the per-person cost at once', async () => {
    const app = await renderSharedTrip();
    expect(screen.getByText('€1.40')).toBeOnTheScreen();

    await app.pressButton('Riders: one more');
    await app.pressButton('Riders: one more');

    expect(screen.getByText('€0.70')).toBeOnTheScreen();
  });

  test('check 4: the saved trip stores 4 riders', async () => {
    const app = await renderSharedTrip();
    await app.pressButton('Riders: one more');
    await app.pressButton('Riders: one more');

    await app.pressButton('Stop');

    expect(app.storage.trips.getNewestTrips(2)).toMatchObject([{ source: 'live', riderCount: 4 }]);
  });
});

describe('airplane mode with a snapshot', () => {
  async function prepare(context) {
    await seedSnapshot(context, 16 * HOUR_MS);
    context.ports.priceServer.behavior = 'offline';
  }

  test('check 5: Home shows the offline banner with the old price', async () => {
    await renderAppWithCar({ prepare });

    expect(
      await screen.findByText('Offline – showing last price from yesterday, 17:41'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('€1.769 per litre')).toBeOnTheScreen();
  });

  test('check 5: a started trip stores the price as cached', async () => {
    const app = await renderLiveTrip({ prepare });

    expect(app.storage.trips.getRecordingTrip()).toMatchObject({
      pricePerLitre: 1.769,
      priceSource: 'cached',
    });
  });
});

describe('10 km and a stop of 5 minutes with detection on', () => {
  async function renderAfterDrive() {
    const app = await renderAppWithCar({ prepare: ({ services }) => services.detection.enable() });
    await app.drive(10);
    await app.standStill(5.5 * MINUTE_MS);
    return app;
  }

  test('check 7: a detected trip of 10 km appears on Home', async () => {
    await renderAfterDrive();

    expect(screen.getByRole('button', { name: /10\.0\skm.*Detected trip/ })).toBeOnTheScreen();
  });

  test('check 7: a notification announces the trip', async () => {
    const app = await renderAfterDrive();

    expect(app.ports.notifications.shown).toMatchObject([
      { title: 'Trip recorded: 10.0\u00a0km, €1.24' },
    ]);
  });

  test('check 7: the notification opens the trip', async () => {
    const { ports, storage, getPathname } = await renderAfterDrive();

    await act(async () => ports.notifications.open(ports.notifications.shown[0]));

    expect(getPathname()).toBe(`/trip/${storage.trips.getNewestTrips(1)[0].id}`);
  });
});
