import { screen } from 'expo-router/testing-library';

import { seedSampleData } from '../../../dev/sample-data';
import { DAY_MS } from '../../../src/domain/durations';
import { renderAppWithCar, renderLiveTrip } from '../../support/render-recording';

function renderWithTrips(tripCount) {
  return renderAppWithCar({
    prepare: ({ storage, ports }) => seedSampleData(storage, ports.clock.getTimeMs(), tripCount),
  });
}

function renderBlockedStart(permissionState) {
  return renderLiveTrip({ prepare: ({ ports }) => ports.permissions.setState(permissionState) });
}

describe('recent trips', () => {
  test('are replaced by an empty state when there are none', async () => {
    await renderAppWithCar();

    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
  });

  test('are the last 3', async () => {
    await renderWithTrips(5);

    expect(screen.getAllByRole('button', { name: /(Detected|Live|Manual) trip$/ })).toHaveLength(3);
  });

  test('open Trip detail', async () => {
    const app = await renderWithTrips(5);

    await app.pressButton(/^Today, 07:42/);

    expect(app.getPathname()).toBe('/trip/sample-0');
  });

  test('call a trip of today "Yesterday" on the next day', async () => {
    const app = await renderWithTrips(1);

    await app.advanceTime(DAY_MS);

    expect(screen.getByText('Yesterday, 07:42')).toBeOnTheScreen();
  });

  test('lead to History', async () => {
    const app = await renderWithTrips(5);

    await app.pressButton('See all');

    expect(app.getPathname()).toBe('/history');
  });
});

describe('the backup reminder', () => {
  test('is absent with few trips', async () => {
    await renderWithTrips(5);

    expect(screen.queryByText('Back up your trips')).toBeNull();
  });

  test('leads to the backup screen with many trips', async () => {
    const app = await renderWithTrips(100);

    await app.pressButton(/^Back up your trips/);

    expect(app.getPathname()).toBe('/backup');
  });
});

describe('"Start trip"', () => {
  test('opens Active trip with a haptic', async () => {
    const app = await renderLiveTrip();

    expect(app.getPathname()).toBe('/active-trip');
    expect(app.ports.nativeUi.playedHaptics).toEqual(['impact']);
  });

  test.each([
    [{ location: 'denied' }, /isn’t allowed to use your location/, 'app'],
    [{ isLocationPrecise: false }, /Turn on precise location/, 'app'],
    [{ areLocationServicesEnabled: false }, /Location is off/, 'location'],
  ])('explains %j and opens the settings', async (state, expectedMessage, expectedSettings) => {
    const app = await renderBlockedStart(state);
    expect(app.ports.nativeUi.openDialog.message).toMatch(expectedMessage);

    await app.pressDialogButton('Open settings');

    expect(app.ports.permissions.openedSettings).toEqual([expectedSettings]);
  });

  test('offers a manual trip without the permission', async () => {
    const app = await renderBlockedStart({ location: 'denied' });

    await app.pressDialogButton('Add trip manually');

    expect(app.getPathname()).toBe('/trip/new');
  });

  test('starts once a dismissed permission prompt is repeated and granted', async () => {
    const app = await renderLiveTrip({
      prepare({ ports: { permissions } }) {
        permissions.setState({ location: 'undetermined' });
        jest.spyOn(permissions, 'requestWhileUsingLocation').mockResolvedValueOnce();
      },
    });

    await app.pressDialogButton('Allow location');

    expect(app.getPathname()).toBe('/active-trip');
  });

  test('stays on Home with an error when the trip cannot be written', async () => {
    const app = await renderAppWithCar();
    app.ports.database.remainingWriteCount = 0;

    await app.pressButton('Start trip');

    expect(await screen.findByText('That didn’t work. Please try again.')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/');
  });
});

describe('a running trip', () => {
  test('replaces the start button with its live figures', async () => {
    const app = await renderLiveTrip();
    await app.pressButton('Minimise');

    await app.drive(10);

    expect(
      screen.getByRole('button', { name: 'Trip running, 10.0\u00a0km · since 09:41, €1.24' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start trip' })).toBeNull();
  });

  test('opens from its card, also when it was detected', async () => {
    const app = await renderAppWithCar({ prepare: ({ services }) => services.detection.enable() });
    await app.drive(3);

    await app.pressButton(/^Trip detected/);

    expect(screen.getByText('Recording detected trip')).toBeOnTheScreen();
  });

  test('says on its card that a revoked permission interrupts it', async () => {
    const app = await renderLiveTrip();
    await app.pressButton('Minimise');
    app.ports.permissions.setState({ location: 'denied' });

    await app.enterForeground();

    expect(screen.getByRole('button', { name: /^Not recording/ })).toBeOnTheScreen();
  });
});
