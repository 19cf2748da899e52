import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { buildTrip } from '../support/build-trip';
import { renderApp } from '../support/render-app';
import { chooseOption } from '../support/settings-actions';

async function openVehicleForm(prepare = undefined) {
  const app = await renderApp({ path: '/settings', prepare });
  await app.pressButton(/Your car/);
  return app;
}

test('Settings shows the saved vehicle', async () => {
  const app = await openVehicleForm();

  await chooseOption(app, /Diesel/);
  await chooseOption(app, /High/);
  await app.pressButton('Save');

  expect(await screen.findByText('Diesel · 9.5 L/100 km')).toBeOnTheScreen();
});

test('a change leaves past trips as they are', async () => {
  const trip = buildTrip({ fuelType: 'e10', consumptionL100: 7 });
  const app = await openVehicleForm(({ storage }) => storage.trips.saveTrip(trip));

  await chooseOption(app, /High/);
  await app.pressButton('Save');

  expect(app.storage.trips.getTrip(trip.id)).toEqual(trip);
});

test('an untouched custom consumption is saved without rounding', async () => {
  const app = await openVehicleForm(({ services }) =>
    services.settings.saveVehicle({
      fuelType: 'e5',
      consumptionPreset: 'custom',
      consumptionL100: 6.847,
    }),
  );

  await chooseOption(app, /Diesel/);
  await app.pressButton('Save');

  expect(app.storage.records.get('vehicle')).toMatchObject({
    fuelType: 'diesel',
    consumptionL100: 6.847,
  });
});

test('leaving with an unsaved change asks first', async () => {
  const app = await openVehicleForm();
  await chooseOption(app, /Diesel/);

  await act(async () => router.back());

  expect(app.ports.nativeUi.openDialog.title).toBe('Discard changes?');
});

test('a failed write shows an error and keeps the choice', async () => {
  const app = await openVehicleForm();
  await chooseOption(app, /Diesel/);
  app.ports.database.remainingWriteCount = 0;

  await app.pressButton('Save');

  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Diesel/ })).toBeChecked();
});
