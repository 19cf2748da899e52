import { screen } from 'expo-router/testing-library';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/durations';
import { renderAppWithCar, renderLiveTrip } from '../../support/render-recording';

let mockWakeLockCount = 0;

jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    jest.requireActual('react').useEffect(() => {
      mockWakeLockCount += 1;
      return () => (mockWakeLockCount -= 1);
    }, []),
}));

const removeApiKey = ({ ports }) => (ports.config.apiKey = null);

describe('the figures', () => {
  test('follow the drive', async () => {
    const app = await renderLiveTrip();
    await app.pressButton('Riders: one more');

    await app.drive(10);

    expect(screen.getByText('10.0')).toBeOnTheScreen();
    expect(screen.getByText('€0.62')).toBeOnTheScreen();
    expect(screen.getByText('€1.24 total so far')).toBeOnTheScreen();
  });

  test.each([
    [SECOND_MS, '0:01 min'],
    [38 * MINUTE_MS + 12 * SECOND_MS, '38:12 min'],
    [HOUR_MS + 5 * MINUTE_MS, '1:05 h'],
  ])('show %i ms as %s', async (elapsedMs, expectedText) => {
    const app = await renderLiveTrip();
    const [expectedValue, expectedUnit] = expectedText.split(' ');

    await app.advanceTime(elapsedMs);

    expect(screen.getByText(expectedValue)).toBeOnTheScreen();
    expect(screen.getByText(expectedUnit)).toBeOnTheScreen();
  });

  test('show no negative time after the clock is set back', async () => {
    const app = await renderLiveTrip();
    app.ports.clock.setTime(app.ports.clock.getTimeMs() - HOUR_MS);

    await app.advanceTime(SECOND_MS);

    expect(screen.getByText('0:00')).toBeOnTheScreen();
  });

  test('credit the price service', async () => {
    await renderLiveTrip();

    expect(screen.getByText(/^E10 at €1\.769 per litre/)).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: /Tankerkönig/ })).toBeOnTheScreen();
  });
});

test('a chosen rider is stored in the running trip', async () => {
  const app = await renderLiveTrip({
    prepare: ({ storage }) =>
      storage.riders.saveRider({ id: 'anna', name: 'Anna', isArchived: false }),
  });

  await app.user.press(screen.getByRole('checkbox', { name: 'Anna' }));

  expect(app.storage.trips.getRecordingTrip()).toMatchObject({ riderIds: ['anna'], riderCount: 2 });
});

describe('the status', () => {
  test('waits for GPS before the first fix', async () => {
    await renderLiveTrip();

    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
  });

  test('is "Recording" while fixes arrive', async () => {
    const app = await renderLiveTrip();

    await app.drive(1);

    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });

  test('offers no fix while nothing is wrong', async () => {
    await renderLiveTrip();

    const labels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);

    expect(labels).toEqual(['Minimise', 'Riders: one fewer', 'Riders: one more', 'Stop']);
  });

  test('reports a lost signal after a minute without a fix', async () => {
    const app = await renderLiveTrip();
    await app.drive(1);

    await app.advanceTime(MINUTE_MS);

    expect(screen.getByText('GPS signal lost')).toBeOnTheScreen();
  });

  test.each([
    [{ location: 'denied' }, /isn’t allowed to use your location/],
    [{ isLocationPrecise: false }, /Turn on precise location/],
  ])('explains %j and opens the settings', async (state, expectedMessage) => {
    const app = await renderLiveTrip();
    app.ports.permissions.setState(state);
    await app.enterForeground();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();

    await app.pressButton('Open settings');

    expect(app.ports.permissions.openedSettings).toEqual(['app']);
  });
});

describe('without a price', () => {
  test('the screen asks for one and shows no amount', async () => {
    const app = await renderLiveTrip({ prepare: removeApiKey });

    await app.drive(10);

    expect(screen.getByText('Price needed')).toBeOnTheScreen();
    expect(screen.queryByText(/€/)).toBeNull();
  });

  test('an entered price gives the cost, without attribution', async () => {
    const app = await renderLiveTrip({ prepare: removeApiKey });
    await app.drive(10);

    await app.pressButton('Enter price');
    await app.fillField('Price per litre', '2');
    await app.pressButton('Save price');

    expect(screen.getByText('€1.40')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });

  test('a detected trip that ends while the driver types still gets the price', async () => {
    const app = await renderAppWithCar({
      async prepare(context) {
        removeApiKey(context);
        await context.services.detection.enable();
      },
    });
    await app.drive(3);
    await app.pressButton(/^Trip detected/);
    await app.pressButton('Enter price');
    await app.fillField('Price per litre', '2');
    await app.standStill(6 * MINUTE_MS);

    await app.pressButton('Save price');

    const [trip] = app.storage.trips.getNewestTrips(1);
    expect(trip.pricePerLitre).toBe(2);
    expect(app.getPathname()).toBe(`/trip/${trip.id}`);
  });
});

describe('the display', () => {
  test('stays on while the screen is open', async () => {
    await renderLiveTrip();

    expect(mockWakeLockCount).toBe(1);
  });

  test('can sleep once the screen is minimised', async () => {
    const app = await renderLiveTrip();

    await app.pressButton('Minimise');

    expect(mockWakeLockCount).toBe(0);
  });

  test('can sleep while another screen covers it', async () => {
    const app = await renderLiveTrip({ prepare: removeApiKey });

    await app.pressButton('Enter price');

    expect(mockWakeLockCount).toBe(0);
  });
});
