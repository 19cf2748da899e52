import { act, screen } from 'expo-router/testing-library';

import { buildTrip } from '../support/build-trip';
import { renderApp } from '../support/render-app';

const renderAddForm = (options = {}) =>
  renderApp({
    path: '/trip/new',
    prepare: ({ services }) => services.prices.refreshPrices(),
    ...options,
  });

async function renderEditForm(overrides = {}) {
  const trip = buildTrip(overrides);
  const app = await renderApp({
    path: '/trip/trip-1/edit',
    async prepare({ services, storage }) {
      await services.prices.refreshPrices();
      storage.riders.saveRider({ id: 'anna', name: 'Anna', isArchived: false });
      storage.trips.saveTrip(trip);
    },
  });
  return { app, trip };
}

const getSavedTrips = (app) => app.services.trips.getRecentTrips();
const getPriceField = () => screen.getByLabelText('Price per litre');
const selectFuelType = (app, name) => app.user.press(screen.getByRole('radio', { name }));

describe('adding a trip', () => {
  test('shows the cost while the user types', async () => {
    const app = await renderAddForm();

    await app.fillField('Distance', '10');
    await app.fillField('Consumption', '5');
    await app.fillField('Price per litre', '2,01');

    expect(screen.getByText('Total €1.01')).toBeOnTheScreen();
  });

  test('stores the prefilled average as a live price', async () => {
    const app = await renderAddForm();

    await app.fillField('Distance', '100');
    await app.pressButton('Save trip');

    expect(getSavedTrips(app)).toMatchObject([{ pricePerLitre: 1.769, priceSource: 'live' }]);
  });

  test('stores a typed price as a manual price', async () => {
    const app = await renderAddForm();

    await app.fillField('Distance', '100');
    await app.fillField('Price per litre', '1.65');
    await app.pressButton('Save trip');

    expect(getSavedTrips(app)).toMatchObject([{ pricePerLitre: 1.65, priceSource: 'manual' }]);
  });

  test('credits the price service', async () => {
    await renderAddForm();

    expect(screen.getByRole('link', { name: /Tankerkönig/ })).toBeOnTheScreen();
  });

  test('prefills the price with a decimal comma in German', async () => {
    await renderAddForm({ language: 'de' });

    expect(screen.getByLabelText('Preis pro Liter')).toHaveDisplayValue('1,769');
  });

  test('a new fuel type updates a prefilled price', async () => {
    const app = await renderAddForm();

    await selectFuelType(app, 'Diesel');

    expect(getPriceField()).toHaveDisplayValue('1.689');
  });

  test('a new fuel type keeps a typed price', async () => {
    const app = await renderAddForm();
    await app.fillField('Price per litre', '1.65');

    await selectFuelType(app, 'Diesel');

    expect(getPriceField()).toHaveDisplayValue('1.65');
  });

  test('Super Plus empties a prefilled price', async () => {
    const app = await renderAddForm();

    await selectFuelType(app, 'Super Plus');

    expect(getPriceField()).toHaveDisplayValue('');
  });

  test.each([
    ['1.200', 'Thousands or decimals? Write it like 1200 or 1.2'],
    ['12abc', 'Enter a number, such as 12.5'],
    ['2001', 'Enter more than 0, up to 2000 km'],
    ['', 'Enter the distance'],
  ])('the distance "%s" blocks saving with "%s"', async (text, expectedMessage) => {
    const app = await renderAddForm();

    await app.fillField('Distance', text);
    await app.pressButton('Save trip');

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
    expect(getSavedTrips(app)).toEqual([]);
  });

  test('stores the picked date and time', async () => {
    const app = await renderAddForm();
    app.ports.nativeUi.nextPickedTimeMs = Date.parse('2027-01-09T10:05:00+01:00');

    await app.fillField('Distance', '100');
    await app.pressButton(/^Date and time/);
    await app.pressButton('Save trip');

    expect(getSavedTrips(app)[0].startedAtMs).toBe(Date.parse('2027-01-09T10:05:00+01:00'));
  });

  test('a double tap on Save stores one trip', async () => {
    const app = await renderAddForm();
    await app.fillField('Distance', '100');
    const saveButton = screen.getByRole('button', { name: 'Save trip' });

    await act(async () => {
      saveButton.props.onClick({ nativeEvent: {} });
      saveButton.props.onClick({ nativeEvent: {} });
    });

    expect(getSavedTrips(app)).toHaveLength(1);
  });

  test('a failed write shows an error and keeps the values', async () => {
    const app = await renderAddForm();
    await app.fillField('Distance', '100');
    app.ports.database.remainingWriteCount = 0;

    await app.pressButton('Save trip');

    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('100');
  });

  test('saving works again after a failed write', async () => {
    const app = await renderAddForm();
    await app.fillField('Distance', '100');
    app.ports.database.remainingWriteCount = 0;
    await app.pressButton('Save trip');
    app.ports.database.remainingWriteCount = Infinity;

    await app.pressButton('Save trip');

    expect(getSavedTrips(app)).toHaveLength(1);
  });

  test('closing asks before typed text is discarded', async () => {
    const app = await renderAddForm();
    await app.fillField('Distance', '100');

    await app.pressButton('Close');
    await app.pressDialogButton('Keep editing');

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('100');
  });
});

describe('editing a trip', () => {
  test('leaves untouched fields exactly as stored', async () => {
    const { app, trip } = await renderEditForm({
      source: 'auto',
      distanceKm: 23.456789012345,
      consumptionL100: 6.87654,
      pricePerLitre: 1.76543,
      priceSource: 'cached',
      startedAtMs: Date.parse('2026-10-25T02:30:17.123+01:00'),
      endedAtMs: Date.parse('2026-10-25T03:10:42.456+01:00'),
    });

    await app.fillField('Note', 'Night shift');
    await app.pressButton('Save trip');

    expect(getSavedTrips(app)).toEqual([
      { ...trip, note: 'Night shift', updatedAtMs: app.ports.clock.getTimeMs() },
    ]);
  });

  test('confirming the picker keeps a time in the repeated daylight-saving hour', async () => {
    const startedAtMs = Date.parse('2026-10-25T02:30:17+01:00');
    const { app } = await renderEditForm({ startedAtMs });
    app.ports.nativeUi.nextPickedTimeMs = Date.parse('2026-10-25T02:30:00+02:00');

    await app.pressButton(/^Date and time/);
    await app.pressButton('Save trip');

    expect(getSavedTrips(app)[0].startedAtMs).toBe(startedAtMs);
  });

  test('returning to the stored fuel type restores the stored price', async () => {
    const { app } = await renderEditForm({ pricePerLitre: 1.599, priceSource: 'live' });

    await selectFuelType(app, 'Diesel');
    await selectFuelType(app, 'E10');

    expect(getPriceField()).toHaveDisplayValue('1.599');
  });

  test('a new fuel type keeps a price that was typed when the trip was added', async () => {
    const { app } = await renderEditForm({ pricePerLitre: 1.599, priceSource: 'manual' });

    await selectFuelType(app, 'Diesel');

    expect(getPriceField()).toHaveDisplayValue('1.599');
  });

  test('does not fill in the current price for a trip without one', async () => {
    await renderEditForm({ pricePerLitre: null });

    expect(getPriceField()).toHaveDisplayValue('');
  });

  test('says whose balance changes', async () => {
    const { app } = await renderEditForm({ riderIds: ['anna'] });

    await app.fillField('Distance', '50');

    expect(screen.getByText('Balances change: Anna −\u2060€3.15')).toBeOnTheScreen();
  });

  test('the rider count cannot fall below the driver and the named riders', async () => {
    await renderEditForm({ riderIds: ['anna'] });

    expect(screen.getByRole('button', { name: 'Riders: one fewer' })).toBeDisabled();
  });
});
