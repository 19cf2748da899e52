import { act, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { renderApp } from '../support/render-app';
import { buildTripAt, seedTrips } from '../support/seed-trips';
import { queryTripRows } from '../support/trip-list';

const TRIPS = [
  buildTripAt('2027-01-06T08:00', { id: 'wednesday' }),
  // An imported id may contain a comma.
  buildTripAt('2027-01-07T08:00', { id: 'thursday,1', riderIds: ['ben'] }),
  buildTripAt('2027-01-08T08:00', { id: 'friday' }),
];

const renderHistory = (path = '/history') =>
  renderApp({ path, prepare: ({ storage }) => seedTrips(storage, TRIPS) });

const toggleCheckbox = (app, name) => app.user.press(screen.getByRole('checkbox', { name }));

async function renderWithTwoSelectedTrips() {
  const app = await renderHistory();
  await app.pressButton('Select trips');
  await toggleCheckbox(app, /Thu, 7 Jan/);
  await toggleCheckbox(app, /Fri, 8 Jan/);
  return app;
}

describe('the selection', () => {
  test('starts with a long press', async () => {
    const app = await renderHistory();

    await app.user.longPress(screen.getByRole('button', { name: /Thu, 7 Jan/ }));

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/Thu, 7 Jan/);
  });

  test('disables its actions while it is empty', async () => {
    const app = await renderHistory();

    await app.pressButton('Select trips');

    expect(screen.getByRole('button', { name: 'Set riders' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test('loses a trip that is tapped again', async () => {
    const app = await renderWithTwoSelectedTrips();

    await toggleCheckbox(app, /Fri, 8 Jan/);

    expect(screen.getByRole('heading', { name: '1 selected' })).toBeOnTheScreen();
  });

  test('ends with the Android back button', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderWithTwoSelectedTrips();
    const [, handleBackPress] = addEventListener.mock.lastCall;

    await act(async () => expect(handleBackPress()).toBe(true));

    expect(queryTripRows()).toHaveLength(3);
  });

  test('deletes the selected trips', async () => {
    const app = await renderWithTwoSelectedTrips();

    await app.pressButton('Delete');

    expect(queryTripRows()).toHaveLength(1);
  });

  test('is restored by one Undo, without the selection mode', async () => {
    const app = await renderWithTwoSelectedTrips();
    await app.pressButton('Delete');

    await app.pressButton('Undo');

    expect(queryTripRows()).toHaveLength(3);
  });
});

describe('setting riders', () => {
  async function renderWithAnnaChosen() {
    const app = await renderWithTwoSelectedTrips();
    await app.pressButton('Set riders');
    await toggleCheckbox(app, 'Anna');
    return app;
  }

  test('changes only the selected trips', async () => {
    const app = await renderWithAnnaChosen();

    await app.pressButton('Save');

    const riderIds = TRIPS.map(({ id }) => app.services.trips.getTrip(id).riderIds);
    expect(riderIds).toEqual([[], ['anna'], ['anna']]);
  });

  test('returns to the updated list and ends the selection', async () => {
    const app = await renderWithAnnaChosen();

    await app.pressButton('Save');

    expect(screen.getAllByRole('button', { name: /km · Anna/ })).toHaveLength(2);
  });

  test('shows the balance changes before saving', async () => {
    await renderWithAnnaChosen();

    expect(screen.getByText('+€12.60')).toBeOnTheScreen();
    expect(screen.getByText('−€6.30')).toBeOnTheScreen();
  });

  test('names the balance changes after saving', async () => {
    const app = await renderWithAnnaChosen();

    await app.pressButton('Save');

    expect(await screen.findByText(/Anna\s\+\u2060€12\.60, Ben\s−\u2060€6\.30/)).toBeOnTheScreen();
  });

  test('says that the selected trips have different riders', async () => {
    await renderWithAnnaChosen();

    expect(screen.getByText(/These trips have different riders/)).toBeOnTheScreen();
  });

  test('starts from the riders of a single trip', async () => {
    const app = await renderHistory();
    await app.user.longPress(screen.getByRole('button', { name: /Thu, 7 Jan/ }));

    await app.pressButton('Set riders');

    expect(screen.getByRole('checkbox', { name: 'Ben' })).toBeChecked();
  });

  test('keeps the selection when it is discarded', async () => {
    const app = await renderWithAnnaChosen();

    await app.pressButton('Close');
    await app.pressDialogButton('Discard');

    expect(screen.getByRole('heading', { name: '2 selected' })).toBeOnTheScreen();
  });

  test('keeps the form open when the write fails', async () => {
    const app = await renderWithAnnaChosen();
    app.ports.database.remainingWriteCount = 0;

    await app.pressButton('Save');

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Anna' })).toBeChecked();
  });

  test.each(['', '?ids=%5B', '?ids=%5B%22unknown%22%5D'])(
    'says that the trip is gone for the query "%s"',
    async (query) => {
      await renderHistory(`/set-riders${query}`);

      expect(screen.getByRole('heading', { name: /no longer exists/ })).toBeOnTheScreen();
    },
  );
});
